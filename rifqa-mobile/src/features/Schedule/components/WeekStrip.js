import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { addCalendarDays } from 'rifqa-core';
import { getWeekday } from 'rifqa-core/Schedule';
import { AppText } from '../../../components/display/AppText';
import { useFormatters } from '../../../services/formatters';

const DAY_COUNT = 7;

function DayTile({ day, isToday, isSelected, hasActivities, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const borderClass = isToday || isSelected ? 'border-primary' : 'border-border';
  const dotClass = isSelected ? 'bg-on-primary' : 'bg-primary';
  return (
    <Pressable
      role="checkbox"
      aria-label={formatDay(day, 'EEEE d MMMM')}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={2}
      className={`flex-1 items-center rounded-field border py-2 active:opacity-70 ${borderClass} ${isSelected ? 'bg-primary' : 'bg-card'}`}
    >
      <AppText
        variant="tag"
        tone={isSelected ? 'onPrimary' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`schedule.shortWeekdays.${getWeekday(day)}`)}
      </AppText>
      <AppText variant="heading" tone={isSelected ? 'onPrimary' : 'text'}>
        {formatDay(day, 'd')}
      </AppText>
      <View className={`h-1.5 w-1.5 rounded-full ${hasActivities ? dotClass : 'bg-transparent'}`} />
    </Pressable>
  );
}

/** Seven days from `today`. A tap selects a day, and a second tap selects null. */
export function WeekStrip({ today, activityDays, selectedDay, onSelect }) {
  const { t } = useTranslation();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  return (
    <View role="group" aria-label={t('schedule.dayFilter')} className="-mx-1.5 flex-row gap-1">
      {days.map((day) => (
        <DayTile
          key={day}
          day={day}
          isToday={day === today}
          isSelected={day === selectedDay}
          hasActivities={activityDays.includes(day)}
          onPress={() => onSelect(day === selectedDay ? null : day)}
        />
      ))}
    </View>
  );
}
