import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/forms/IconButton';
import { ActivityRow } from '../components/ActivityRow';
import { Agenda } from '../components/Agenda';

export function ScheduleAdminScreen({ navigation }) {
  const { t } = useTranslation();
  const openForm = (activityId) => navigation.navigate('ActivityForm', { activityId });
  const addAction = { icon: 'add', label: t('schedule.add'), onPress: () => openForm() };

  return (
    <Agenda
      title={t('schedule.adminTitle')}
      actions={<IconButton isPrimary {...addAction} />}
      emptyState={{ message: t('schedule.adminEmptyMessage'), action: addAction }}
      renderActivity={(activity, now) => (
        <ActivityRow activity={activity} now={now} onPress={() => openForm(activity.id)} />
      )}
    />
  );
}
