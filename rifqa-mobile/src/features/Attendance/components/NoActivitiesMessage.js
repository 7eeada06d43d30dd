import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { useWritePermission } from '../../../services/seasonStatus';

export function NoActivitiesMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageSchedule = useWritePermission('manageSchedule');
  const addAction = {
    icon: 'add',
    label: t('attendance.addActivity'),
    onPress: () => navigation.navigate('ActivityForm'),
  };
  return (
    <StateMessage
      icon="calendar-outline"
      title={t('attendance.noActivitiesTitle')}
      message={t('attendance.noActivitiesMessage')}
      action={canManageSchedule ? addAction : undefined}
    />
  );
}
