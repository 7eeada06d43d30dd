import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../../components/display/AppText';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { useFormatters } from '../../../services/formatters';
import { useNow } from '../../../services/time.hooks';
import { usePrayerDay } from '../prayer.hooks';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** Returns HH:mm:ss. */
function formatCountdown(durationMs) {
  const seconds = Math.max(0, Math.ceil(durationMs / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function Countdown({ date }) {
  const now = useNow(1000);
  return (
    <AppText role="timer" variant="display" tone="onPrimary" style={TABULAR_DIGITS}>
      {formatCountdown(date - now)}
    </AppText>
  );
}

function MosqueDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute bottom-0 end-3">
      <Svg width={132} height={132} viewBox="0 0 120 120">
        <G fill={colors.onPrimary} opacity={0.16}>
          <Path d="M8 120V62H5v-6h4V40l6-14 6 14v16h4v6h-3v34h10v-8h4c-7-18 10-28 24-40 14 12 31 22 24 40h4v8h10V62h-3v-6h4V40l6-14 6 14v16h4v6h-3v58H69v-10c0-6-4-9-9-13-5 4-9 7-9 13v10z" />
          <Path d="M59 16a11 11 0 1 0 12 14 9 9 0 0 1-12-14z" />
          <Circle cx={38} cy={20} r={1.6} />
          <Circle cx={85} cy={12} r={2} />
          <Circle cx={84} cy={42} r={1.4} />
        </G>
      </Svg>
    </View>
  );
}

export function NextPrayerCard({ location }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { today, next } = usePrayerDay(location);
  return (
    <View className="overflow-hidden rounded-card bg-primary px-5 py-4">
      <MosqueDrawing />
      <AppText variant="caption" tone="onPrimary">
        {t('prayer.next')}
      </AppText>
      <AppText variant="heading" tone="onPrimary">
        {t(next.day > today ? 'prayer.nextTomorrow' : 'prayer.nextToday', {
          prayer: t(`prayer.names.${next.prayer}`),
          time: formatTime(next.date),
        })}
      </AppText>
      <Countdown date={next.date} />
    </View>
  );
}
