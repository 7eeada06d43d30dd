import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { Sheet } from '../../../components/layout/Sheet';
import { useWritePermission } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { NoTeamsMessage } from '../components/NoTeamsMessage';
import { PointEntryRow } from '../components/PointEntryRow';
import { Standings } from '../components/Standings';
import { TeamPointsForm } from '../components/TeamPointsForm';
import { usePointEntries, useTeams } from '../teams.hooks';

export function RankingScreen() {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const teamsQuery = useTeams();
  const entriesQuery = usePointEntries();
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = () => setIsAdding(false);
  const addAction = useWritePermission('addTeamPoints')
    ? { icon: 'add', label: t('teams.addPoints'), onPress: () => setIsAdding(true) }
    : null;

  if (!teamsQuery.data?.items.length) {
    return (
      <Screen title={t('teams.ranking')}>
        <QueryView query={teamsQuery}>{() => <NoTeamsMessage />}</QueryView>
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        title={t('teams.ranking')}
        actions={addAction ? <IconButton isPrimary {...addAction} /> : null}
        query={entriesQuery}
        empty={
          <StateMessage
            icon="trophy-outline"
            tone="coin"
            title={t('teams.noPointsTitle')}
            message={t('teams.noPointsMessage')}
            action={addAction}
          />
        }
        renderItem={(entry) => <PointEntryRow entry={entry} now={now} />}
      >
        <Standings teams={teamsQuery.data.items} />
        <Section title={t('teams.latestPoints')} />
      </ListScreen>
      {isAdding ? (
        <Sheet title={t('teams.addPoints')} onClose={closeSheet}>
          <TeamPointsForm onDone={closeSheet} />
        </Sheet>
      ) : null}
    </>
  );
}
