import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../components/layout/ThemedRoot';

const HORIZON = 'M2 17h20';
const HALF_SUN = 'M7 17a5 5 0 0 1 10 0M4.5 10.5l1.4 1.3M19.5 10.5l-1.4 1.3';

// Each path shows the sun's position at that time.
const PATHS = {
  fajr: `${HORIZON}M8 21h8M12 9v4M5.5 11.5l2 2M18.5 11.5l-2 2M17 4h.01M7 5.5h.01`,
  sunrise: `${HORIZON}${HALF_SUN}M8 21h8M12 8.5V3M9.5 5.5 12 3l2.5 2.5`,
  dhuhr:
    'M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 2v2.5M12 19.5V22M2 12h2.5M19.5 12H22M5 5l1.7 1.7M19 5l-1.7 1.7M5 19l1.7-1.7M19 19l-1.7-1.7',
  asr: 'M2 21h20M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 3v2M3 12h2M19 12h2M5.6 5.6 7 7M18.4 5.6 17 7',
  maghrib: `${HORIZON}${HALF_SUN}M8 21h8M12 3v5.5M9.5 6 12 8.5 14.5 6`,
  isha: 'M11 4a8.5 8.5 0 1 0 9 10 7 7 0 0 1-9-10zM18 3v4M16 5h4',
};

export function PrayerIcon({ name, tone }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={24} height={24} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
