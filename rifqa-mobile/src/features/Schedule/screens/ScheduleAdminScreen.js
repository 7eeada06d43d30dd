import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/forms/IconButton';
import { ActivityRow } from '../components/ActivityRow';
import { Agenda } from '../components/Agenda';
import { SeasonLoader } from '../components/SeasonLoader';

export function ScheduleAdminScreen({ navigation }) {
  const { t } = useTranslation();
  const openForm = (activityId) => navigation.navigate('ActivityForm', { activityId });
  const addAction = { icon: 'add', label: t('schedule.add'), onPress: () => openForm() };

  function renderAgenda(season) {
    const isEditable = season.status === 'active';
    return (
      <Agenda
        title={t('schedule.adminTitle')}
        subtitle={isEditable ? null : t('schedule.readOnly')}
        actions={isEditable ? <IconButton isPrimary {...addAction} /> : null}
        emptyState={
          isEditable ? { message: t('schedule.adminEmptyMessage'), action: addAction } : null
        }
        renderActivity={(activity, now) => (
          <ActivityRow
            activity={activity}
            now={now}
            onPress={isEditable ? () => openForm(activity.id) : null}
          />
        )}
      />
    );
  }

  return <SeasonLoader title={t('schedule.adminTitle')}>{renderAgenda}</SeasonLoader>;
}
