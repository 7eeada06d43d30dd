import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { NoTeamsMessage } from '../components/NoTeamsMessage';
import { TeamCrest } from '../components/TeamCrest';
import { useTeams } from '../teams.hooks';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const isSeasonWritable = useIsSeasonWritable();
  const teamsQuery = useTeams();
  const openForm = (teamId) => navigation.navigate('TeamForm', { teamId });

  return (
    <ListScreen
      title={t('teams.title')}
      actions={
        isSeasonWritable ? (
          <IconButton isPrimary icon="add" label={t('teams.add')} onPress={openForm} />
        ) : null
      }
      query={teamsQuery}
      empty={<NoTeamsMessage />}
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
