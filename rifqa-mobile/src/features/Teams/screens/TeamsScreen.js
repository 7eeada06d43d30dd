import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { TeamCrest } from '../components/TeamCrest';
import { useTeams } from '../teams.hooks';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const teamsQuery = useTeams();
  const addAction = {
    icon: 'add',
    label: t('teams.add'),
    onPress: () => navigation.navigate('TeamForm'),
  };

  return (
    <ListScreen
      title={t('teams.title')}
      actions={<IconButton isPrimary {...addAction} />}
      query={teamsQuery}
      empty={
        <StateMessage
          icon="flag-outline"
          title={t('teams.emptyTitle')}
          message={t('teams.emptyMessage')}
          action={addAction}
        />
      }
      renderItem={(team) => (
        <ListRow
          title={team.name}
          subtitle={formatPoints(team.points)}
          leading={<TeamCrest color={team.color} />}
          onPress={() => navigation.navigate('TeamForm', { teamId: team.id })}
        />
      )}
    />
  );
}
