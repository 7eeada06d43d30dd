import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { GreetingHeader } from '../../../components/layout/GreetingHeader';
import { Screen } from '../../../components/layout/Screen';
import { usePermission, usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { AttendanceTrend, TodayAttendance } from '../components/AttendanceSummary';
import { SeasonFigures } from '../components/SeasonFigures';
import { SetupSteps } from '../components/SetupSteps';
import { WaitingList } from '../components/WaitingList';
import { useOverview } from '../overview.hooks';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatHijriDay } = useFormatters();
  const { seasonId, seasonStatus } = usePerson();
  const overviewQuery = useOverview();
  const newSeasonAction = usePermission('manageSeasons')
    ? { icon: 'add', label: t('seasons.add'), onPress: () => navigation.navigate('SeasonForm') }
    : null;

  return (
    <Screen header={<GreetingHeader />}>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <>
            <AppText variant="label" tone="muted">
              {`${formatDay(overview.today, 'EEEE d MMMM')} · ${formatHijriDay(overview.today)}`}
            </AppText>
            <SetupSteps overview={overview} />
            {seasonStatus === 'active' ? (
              <>
                <SeasonFigures overview={overview} />
                <TodayAttendance overview={overview} />
              </>
            ) : (
              <StateMessage
                icon="sunny-outline"
                title={t(seasonId ? 'overview.closedTitle' : 'seasons.emptyTitle')}
                message={t(seasonId ? 'overview.closedMessage' : 'seasons.emptyMessage')}
                action={newSeasonAction}
              />
            )}
            <WaitingList overview={overview} />
            <AttendanceTrend days={overview.attendanceDays} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
