import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { ColumnChart } from '../../../components/display/ColumnChart';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { usePermission } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';

function ActivityAttendance({ activity, studentCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const openRoll = usePermission('takeAttendance')
    ? () => navigation.navigate('Roll', { activityId: activity.id })
    : undefined;
  const summary = t('overview.activitySummary', {
    present: activity.presentCount,
    excused: activity.excusedCount,
    total: studentCount,
  });
  return (
    <Card onPress={openRoll} className="gap-2">
      <View className="flex-row items-center gap-3">
        <AppText variant="strong" className="flex-1">
          {activity.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatTime(activity.startsAt)}
        </AppText>
      </View>
      <ProgressBar label={summary} value={activity.presentCount} max={studentCount} />
      <AppText variant="caption" tone="muted">
        {summary}
      </AppText>
    </Card>
  );
}

export function TodayAttendance({ overview }) {
  const { t } = useTranslation();
  return (
    <Section title={t('overview.todayTitle')}>
      {overview.todayActivities.length === 0 ? (
        <Banner tone="muted" icon="cafe" message={t('overview.noActivityToday')} />
      ) : null}
      {overview.todayActivities.map((activity) => (
        <ActivityAttendance
          key={activity.id}
          activity={activity}
          studentCount={overview.studentCount}
        />
      ))}
    </Section>
  );
}

export function AttendanceTrend({ days }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  if (days.length < 2) return null;
  return (
    <ColumnChart
      title={t('overview.trendTitle')}
      rows={days.map((day) => ({
        label: formatDay(day.date, 'd/M'),
        presentCount: day.presentCount,
      }))}
      series={[{ key: 'presentCount', label: t('overview.studentsPresent'), tone: 'primary' }]}
    />
  );
}
