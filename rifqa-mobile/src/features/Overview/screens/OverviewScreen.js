import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { QueryView } from '../../../components/feedback/QueryView';
import { GreetingHeader } from '../../../components/layout/GreetingHeader';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { usePermission } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useIsCurrentSeason, useSeason } from '../../Seasons/seasons.hooks';
import { AttendanceTrend, TodayAttendance } from '../components/AttendanceSummary';
import { SeasonFigures } from '../components/SeasonFigures';
import { SeasonPrompt } from '../components/SeasonPrompt';
import { SetupSteps } from '../components/SetupSteps';
import { WaitingList } from '../components/WaitingList';
import { useOverview } from '../overview.hooks';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatHijriDay } = useFormatters();
  const isCurrentSeason = useIsCurrentSeason();
  const isSeasonWritable = useIsSeasonWritable();
  const canExport = usePermission('exportData');
  const { data: season } = useSeason();
  const overviewQuery = useOverview();

  return (
    <Screen header={<GreetingHeader />}>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <>
            <View>
              {season ? (
                <AppText variant="strong" tone="primary">
                  {season.name}
                </AppText>
              ) : null}
              <AppText variant="caption" tone="muted">
                {`${formatDay(overview.today, 'EEEE d MMMM')} · ${formatHijriDay(overview.today)}`}
              </AppText>
            </View>
            {isCurrentSeason ? <SeasonPrompt today={overview.today} /> : null}
            {isSeasonWritable ? <SetupSteps overview={overview} /> : null}
            {overview.studentCount > 0 ? <SeasonFigures overview={overview} /> : null}
            {season?.status === 'closed' && canExport ? (
              <ListRow
                title={t('reports.title')}
                leading={<IconBadge icon="document-text" />}
                onPress={() => navigation.navigate('Reports')}
              />
            ) : null}
            {isCurrentSeason ? <WaitingList overview={overview} /> : null}
            {isSeasonWritable ? (
              <>
                <TodayAttendance overview={overview} />
                <AttendanceTrend days={overview.attendanceDays} />
              </>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
