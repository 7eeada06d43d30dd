import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from 'rifqa-core';
import { getActivityPhase } from 'rifqa-core/Schedule';
import { Tag } from '../../../components/display/Tag';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useNow } from '../../../services/time.hooks';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { useAttendanceCounts } from '../attendance.hooks';
import { DatedActivityRow } from '../components/DatedActivityRow';
import { NoActivitiesMessage } from '../components/NoActivitiesMessage';
import { UnsentScansLink } from '../components/UnsentScansLink';

function CountTags({ isInProgress, presentCount = 0, excusedCount = 0 }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const describeCount = (status, count) =>
    `${t(`attendance.statuses.${status}`)}: ${formatInteger(count)}`;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {isInProgress ? <Tag tone="coin" icon="time" label={t('attendance.inProgress')} /> : null}
      {presentCount > 0 ? (
        <Tag tone="success" label={describeCount('present', presentCount)} />
      ) : null}
      {excusedCount > 0 ? <Tag tone="info" label={describeCount('excused', excusedCount)} /> : null}
    </View>
  );
}

export function RollCallsScreen({ navigation }) {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const now = useNow(MINUTE_MS);
  const scheduleQuery = useSchedule();
  const counts = useAttendanceCounts().data?.items ?? [];
  const [period, setPeriod] = useState('elapsed');

  const today = getDay(now);
  const getPeriod = (activity) => (getDay(activity.startsAt) > today ? 'upcoming' : 'elapsed');
  const activities = (scheduleQuery.data?.items ?? []).filter(
    (activity) => activity.status === 'scheduled' && getPeriod(activity) === period,
  );

  return (
    <ListScreen
      title={t('attendance.title')}
      query={scheduleQuery}
      items={period === 'elapsed' ? activities.reverse() : activities}
      empty={<NoActivitiesMessage />}
      renderItem={(activity) => (
        <DatedActivityRow
          activity={activity}
          onPress={() => navigation.navigate('Roll', { activityId: activity.id })}
        >
          <CountTags
            isInProgress={getActivityPhase(activity, now) === 'inProgress'}
            {...counts.find(({ activityId }) => activityId === activity.id)}
          />
        </DatedActivityRow>
      )}
    >
      <UnsentScansLink />
      <SegmentedTabs
        value={period}
        onChange={setPeriod}
        options={['elapsed', 'upcoming'].map((value) => ({
          value,
          label: t(`attendance.periods.${value}`),
        }))}
      />
    </ListScreen>
  );
}
