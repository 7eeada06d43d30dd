import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarDays } from 'rifqa-core';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { useFormatters } from '../../../services/formatters';

/** A day's Gregorian and Hijri dates. */
export function DayHeading({ day, today }) {
  const { t } = useTranslation();
  const { formatDay, formatHijriDay } = useFormatters();
  const relativeKey = {
    [addCalendarDays(today, -1)]: 'common.yesterday',
    [today]: 'common.today',
    [addCalendarDays(today, 1)]: 'common.tomorrow',
  }[day];
  return (
    <View className="flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <AppText role="heading" variant="strong">
          {formatDay(day, 'EEEE d MMMM')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatHijriDay(day)}
        </AppText>
      </View>
      {relativeKey ? (
        <Tag label={t(relativeKey)} tone={day === today ? 'primary' : 'muted'} />
      ) : null}
    </View>
  );
}
