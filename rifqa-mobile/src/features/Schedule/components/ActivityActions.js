import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { useCancelActivity, useDeleteActivity, useRestoreActivity } from '../schedule.hooks';

/** Cancel for a scheduled activity; restore and delete for a cancelled one. */
export function ActivityActions({ activity, includeFollowing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelActivity = useCancelActivity(activity.id, { includeFollowing });
  const restoreActivity = useRestoreActivity(activity.id, { includeFollowing });
  const deleteActivity = useDeleteActivity(activity.id, { includeFollowing });
  const { title } = activity;
  const leaveOnSuccess = { onSuccess: () => navigation.goBack() };

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t(includeFollowing ? 'schedule.cancelSeriesTitle' : 'schedule.cancelTitle', { title }),
      message: t('schedule.cancelMessage'),
      confirmLabel: t('schedule.cancel'),
      cancelLabel: t('schedule.keep'),
      icon: 'close-circle',
      tone: 'danger',
    });
    if (isConfirmed) cancelActivity.mutate(undefined, leaveOnSuccess);
  }

  if (activity.status === 'scheduled') {
    return (
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('schedule.cancel')}
        isBusy={cancelActivity.isPending}
        onPress={confirmCancellation}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="arrow-undo"
        label={t('schedule.restore')}
        isBusy={restoreActivity.isPending}
        onPress={() => restoreActivity.mutate(undefined, leaveOnSuccess)}
      />
      <DeleteButton
        label={t('schedule.delete')}
        title={t(includeFollowing ? 'schedule.deleteSeriesTitle' : 'schedule.deleteTitle', {
          title,
        })}
        message={t('schedule.deleteMessage')}
        mutation={deleteActivity}
      />
    </>
  );
}
