import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReminderDate } from 'rifqa-core/Alerts';
import { Button } from '../../../components/forms/Button';
import { useIsSeasonWritable, useWritePermission } from '../../../services/seasonStatus';
import { AlertPermissionBanner } from '../../Alerts/components/AlertPermissionBanner';
import { ReminderToggle } from '../../Alerts/components/AlertToggle';
import { ActivityRow } from '../components/ActivityRow';
import { ActivitySheet } from '../components/ActivitySheet';
import { Agenda } from '../components/Agenda';

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const canManageSchedule = useWritePermission('manageSchedule');
  const [selectedActivity, setSelectedActivity] = useState(null);
  const manageAction = {
    label: t('schedule.adminTitle'),
    onPress: () => navigation.navigate('ScheduleAdmin'),
  };

  return (
    <>
      <Agenda
        title={t('schedule.title')}
        actions={
          <Button
            isCompact
            variant="secondary"
            icon="moon"
            label={t('prayer.title')}
            onPress={() => navigation.navigate('PrayerTimes')}
          />
        }
        emptyState={{
          message: t('schedule.emptyMessage'),
          action: canManageSchedule ? manageAction : null,
        }}
        renderActivity={(activity, now) => (
          <ActivityRow
            activity={activity}
            now={now}
            onPress={() => setSelectedActivity(activity)}
            action={
              isSeasonWritable && getReminderDate(activity, now) ? (
                <ReminderToggle activity={activity} />
              ) : null
            }
          />
        )}
      >
        <AlertPermissionBanner />
      </Agenda>
      {selectedActivity ? (
        <ActivitySheet activity={selectedActivity} onClose={() => setSelectedActivity(null)} />
      ) : null}
    </>
  );
}
