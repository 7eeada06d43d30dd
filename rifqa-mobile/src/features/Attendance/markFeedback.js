import { attendanceRefusals } from 'rifqa-core/Attendance';
import { playHaptic } from '../../services/haptics';
import { i18n, translateError } from '../../services/i18n';
import { showToast } from '../../services/toast';

/** Returns how to present an attempt to mark a student. `refusal` is null for a success. */
export function describeMarkResult(refusal) {
  if (!refusal) {
    const message = i18n.t('attendance.markedPresent');
    return { message, tone: 'success', icon: 'checkmark-circle', haptic: 'success' };
  }
  const message = translateError(refusal);
  return refusal.code === attendanceRefusals.ALREADY_MARKED.code
    ? { message, tone: 'info', icon: 'checkmark-done-circle', haptic: 'warning' }
    : { message, tone: 'danger', icon: 'close-circle', haptic: 'error' };
}

export function showMarkToast(refusal) {
  const { message, tone, haptic } = describeMarkResult(refusal);
  playHaptic(haptic);
  showToast(message, tone);
}
