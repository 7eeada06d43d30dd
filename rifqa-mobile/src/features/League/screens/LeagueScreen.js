import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { useWritePermission } from '../../../services/seasonStatus';
import { NoTeamsMessage } from '../../Teams/components/NoTeamsMessage';
import { LeagueTable } from '../components/LeagueTable';
import { MatchCard } from '../components/MatchCard';
import { useLeague } from '../league.hooks';

export function LeagueScreen({ navigation }) {
  const { t } = useTranslation();
  const canManage = useWritePermission('manageLeague');
  const leagueQuery = useLeague();
  const standings = leagueQuery.data?.table ?? [];
  const hasTeams = standings.length > 0;
  const addAction =
    canManage && standings.length > 1
      ? { icon: 'add', label: t('league.add'), onPress: () => navigation.navigate('MatchForm') }
      : null;

  return (
    <ListScreen
      title={t('league.title')}
      actions={addAction ? <IconButton isPrimary {...addAction} /> : null}
      query={leagueQuery}
      empty={
        hasTeams ? (
          <StateMessage
            icon="football-outline"
            title={t('league.emptyTitle')}
            message={t('league.emptyMessage')}
            action={addAction}
          />
        ) : (
          <NoTeamsMessage />
        )
      }
      renderItem={(match) => (
        <MatchCard
          match={match}
          standings={standings}
          onPress={
            canManage ? () => navigation.navigate('MatchForm', { matchId: match.id }) : undefined
          }
        />
      )}
    >
      {hasTeams ? (
        <>
          <LeagueTable standings={standings} />
          <Section title={t('league.results')} />
        </>
      ) : null}
    </ListScreen>
  );
}
