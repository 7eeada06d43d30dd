import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/theme';
import { AppText } from '../display/AppText';

const CORNER_PATH = 'M2 24V12A10 10 0 0 1 12 2H24';
const CORNER_ANGLES = [0, 90, 180, 270];

/** Corner marks over the camera preview, in the dark theme's colour for `tone`. */
export function Viewfinder({ size, tone = 'text', caption }) {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-black/30">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {CORNER_ANGLES.map((angle) => (
          <Path
            key={angle}
            d={CORNER_PATH}
            transform={`rotate(${angle} 50 50)`}
            fill="none"
            stroke={PALETTE.dark[tone]}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {caption ? (
        <View className="absolute top-3 max-w-[90%] rounded-full bg-card px-4 py-1.5">
          <AppText variant="strong" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
