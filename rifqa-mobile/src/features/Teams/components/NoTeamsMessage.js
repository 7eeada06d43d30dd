import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { useWritePermission } from '../../../services/seasonStatus';

export function NoTeamsMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageTeams = useWritePermission('manageTeams');
  const addAction = {
    icon: 'add',
    label: t('teams.add'),
    onPress: () => navigation.navigate('TeamForm'),
  };
  return (
    <StateMessage
      icon="flag-outline"
      title={t('teams.emptyTitle')}
      message={t('teams.emptyMessage')}
      action={canManageTeams ? addAction : null}
    />
  );
}
