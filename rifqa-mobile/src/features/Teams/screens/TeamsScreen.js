import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { TeamCrest } from '../components/TeamCrest';
import { useTeams } from '../teams.hooks';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const isSeasonWritable = useIsSeasonWritable();
  const teamsQuery = useTeams();
  const openForm = (teamId) => navigation.navigate('TeamForm', { teamId });
  const addAction = { icon: 'add', label: t('teams.add'), onPress: openForm };

  return (
    <ListScreen
      title={t('teams.title')}
      actions={isSeasonWritable ? <IconButton isPrimary {...addAction} /> : null}
      query={teamsQuery}
      empty={
        <StateMessage
          icon="flag-outline"
          title={t('teams.emptyTitle')}
          message={t('teams.emptyMessage')}
          action={isSeasonWritable ? addAction : null}
        />
      }
      renderItem={(team) => (
        <ListRow
          title={team.name}
          subtitle={formatPoints(team.points)}
          leading={<TeamCrest color={team.color} />}
          onPress={isSeasonWritable ? () => openForm(team.id) : null}
        />
      )}
    />
  );
}
