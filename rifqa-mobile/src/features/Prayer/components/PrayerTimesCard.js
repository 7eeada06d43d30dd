import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { createFormatters } from '../../../services/formatters';
import { usePrayerDay } from '../prayer.hooks';
import { PrayerIcon } from './PrayerIcon';

function PrayerRow({ name, time, isNext, action }) {
  const { t } = useTranslation();
  const tone = isNext ? 'primary' : 'text';
  return (
    <View
      className={`min-h-12 flex-row items-center gap-3 rounded-field px-3 py-1.5 ${isNext ? 'bg-primary-soft' : 'bg-card'}`}
    >
      <PrayerIcon name={name} tone={isNext ? 'primary' : 'muted'} />
      <AppText variant={isNext ? 'strong' : 'body'} tone={tone} className="flex-1">
        {t(`prayer.names.${name}`)}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {time}
      </AppText>
      {action}
    </View>
  );
}

/**
 * Today's five prayers and sunrise at `location` (`{ lat, lng, timezone }`).
 * `renderAction(name)` adds a control to each row.
 */
export function PrayerTimesCard({ location, renderAction }) {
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
          action={renderAction?.(name)}
        />
      ))}
    </Card>
  );
}
