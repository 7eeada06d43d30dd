import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { useIsOnline } from '../../../services/connectivity';
import { useCorrectMark } from '../attendance.hooks';
import { removeScan } from '../scanQueue';
import { RollRow } from './RollRow';

/** Changes one student's mark. Without a `mark` the student is absent. */
export function MarkSheet({ activityId, student, mark, onMarkPresent, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const correction = useCorrectMark(activityId);
  const canCorrect = isOnline && !correction.isPending;

  function correctMark(status) {
    correction.mutate({ personId: student.id, status }, { onSuccess: onClose });
  }

  async function removeMark() {
    const isConfirmed = await confirmAction({
      tone: 'danger',
      icon: 'close-circle',
      title: t('attendance.removeTitle'),
      message: t('attendance.removeMessage'),
      confirmLabel: t('attendance.remove'),
    });
    if (!isConfirmed) return;
    if (isOnline) {
      correctMark('absent');
    } else {
      await removeScan({ activityId, personId: student.id });
      onClose();
    }
  }

  function markPresent() {
    onMarkPresent(student);
    onClose();
  }

  return (
    <Sheet title={t('attendance.changeMark')} onClose={onClose}>
      <RollRow student={student} mark={mark} />
      {isOnline ? null : <Banner icon="cloud-offline" message={t('attendance.correctOffline')} />}
      {mark?.status === 'present' ? null : (
        <Button icon="checkmark" label={t('attendance.markPresent')} onPress={markPresent} />
      )}
      {mark?.status === 'excused' ? null : (
        <Button
          variant="secondary"
          icon="document-text"
          label={t('attendance.markExcused')}
          disabled={!canCorrect}
          onPress={() => correctMark('excused')}
        />
      )}
      {mark ? (
        <Button
          variant="danger"
          icon="close"
          label={t('attendance.markAbsent')}
          disabled={!canCorrect && !mark.isPending}
          onPress={removeMark}
        />
      ) : null}
    </Sheet>
  );
}
