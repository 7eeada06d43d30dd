import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { createFormatters } from '../../../services/formatters';
import { usePrayerDay } from '../prayer.hooks';

const ICONS = {
  fajr: 'cloudy-night',
  sunrise: 'partly-sunny',
  dhuhr: 'sunny',
  asr: 'hourglass',
  maghrib: 'contrast',
  isha: 'moon',
};

function PrayerRow({ name, time, isNext }) {
  const { t } = useTranslation();
  const tone = isNext ? 'primary' : 'text';
  return (
    <View
      accessible
      className={`min-h-12 flex-row items-center gap-3 rounded-field px-3 ${isNext ? 'bg-primary-soft' : 'bg-card'}`}
    >
      <Icon
        name={isNext ? ICONS[name] : `${ICONS[name]}-outline`}
        tone={isNext ? 'primary' : 'muted'}
      />
      <AppText variant={isNext ? 'strong' : 'body'} tone={tone} className="flex-1">
        {t(`prayer.names.${name}`)}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {time}
      </AppText>
    </View>
  );
}

/** Today's five prayers and sunrise at `location` (`{ lat, lng, timezone }`). */
export function PrayerTimesCard({ location }) {
  const { i18n } = useTranslation();
  const { formatTime } = createFormatters(i18n.language, location.timezone);
  const { today, times, next } = usePrayerDay(location);
  return (
    <Card isPadded={false} className="p-2">
      {Object.entries(times).map(([name, date]) => (
        <PrayerRow
          key={name}
          name={name}
          time={formatTime(date)}
          isNext={next.day === today && next.prayer === name}
        />
      ))}
    </Card>
  );
}
