import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupActivitiesByDay } from 'rifqa-core/Schedule';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { useSchedule } from '../schedule.hooks';
import { DayHeading } from './DayHeading';
import { WeekStrip } from './WeekStrip';

const CLOCK_INTERVAL_MS = 30_000;
const PERIODS = ['upcoming', 'past'];

const getGroupDay = (group) => group.day;

function filterGroups(groups, { period, selectedDay, today }) {
  if (period === 'past') return groups.filter(({ day }) => day < today).reverse();
  return groups.filter(({ day }) => (selectedDay ? day === selectedDay : day >= today));
}

/**
 * A screen that lists the schedule by day with `renderActivity(activity, now)`. `emptyState` holds
 * the `message` and `action` for a schedule with nothing upcoming. `children` go above the list.
 */
export function Agenda({ renderActivity, emptyState, children, ...frameProps }) {
  const { t } = useTranslation();
  const { getDay, timezone } = useFormatters();
  const scheduleQuery = useSchedule();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [period, setPeriod] = useState(useIsSeasonWritable() ? 'upcoming' : 'past');
  const [selectedDay, setSelectedDay] = useState(null);
  const today = getDay(now);
  const activities = scheduleQuery.data?.items;
  const groups = useMemo(
    () => groupActivitiesByDay(activities ?? [], today, timezone),
    [activities, today, timezone],
  );

  function getEmptyProps() {
    if (period === 'past') return { title: t('schedule.noPastTitle') };
    if (!selectedDay) return { title: t('schedule.emptyTitle'), ...emptyState };
    const action = { label: t('schedule.showAllDays'), onPress: () => setSelectedDay(null) };
    return { title: t('schedule.emptyDayTitle'), action };
  }

  return (
    <ListScreen
      {...frameProps}
      query={scheduleQuery}
      items={filterGroups(groups, { period, selectedDay, today })}
      getKey={getGroupDay}
      empty={<StateMessage icon="calendar-outline" {...getEmptyProps()} />}
      renderItem={(group) => (
        <View className="gap-2.5 pt-1.5">
          <DayHeading day={group.day} today={today} />
          {group.activities.map((activity) => (
            <View key={activity.id}>{renderActivity(activity, now)}</View>
          ))}
        </View>
      )}
    >
      {children}
      <SegmentedTabs
        options={PERIODS.map((value) => ({ value, label: t(`schedule.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'upcoming' ? (
        <WeekStrip
          today={today}
          activityDays={groups.map(getGroupDay)}
          selectedDay={selectedDay}
          onSelect={setSelectedDay}
        />
      ) : null}
    </ListScreen>
  );
}
