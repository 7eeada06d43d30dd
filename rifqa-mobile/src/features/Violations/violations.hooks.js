import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useFormatters } from '../../services/formatters';
import { useMoneyAction } from '../../services/moneyAction';

/** Lists every student's violations when `personId` is undefined. */
export function useViolations(personId) {
  return useApiList('/violations', { params: { personId } });
}

export function useOwnViolations() {
  return useApiList('/me/violations');
}

/** Returns a function that words a fine: `fineCoins` taken out of `dueCoins`. */
export function useFineFormatter() {
  const { t } = useTranslation();
  const { formatCoins, formatInteger } = useFormatters();
  return function formatFine({ fineCoins, dueCoins = fineCoins }) {
    if (dueCoins === 0) return t('violations.noFine');
    return t(fineCoins === dueCoins ? 'violations.fineTaken' : 'violations.fineCapped', {
      coins: formatCoins(dueCoins),
      taken: formatInteger(fineCoins),
    });
  };
}

/** `onSent` runs unless the server refused the violation. */
export function useRecordViolation(onSent) {
  const { t } = useTranslation();
  const formatFine = useFineFormatter();
  return useMoneyAction({
    path: '/violations',
    successMessage: (violation) => t('violations.recorded', { fine: formatFine(violation) }),
    onSuccess: onSent,
    onUnknown: onSent,
  });
}

export function useUndoViolation(violationId) {
  const { t } = useTranslation();
  return useMoneyAction({
    path: `/violations/${violationId}/undo`,
    successMessage: t('violations.undoDone'),
  });
}

export function useViolationTypes() {
  return useApiQuery('/violation-types');
}

/** Creates a type when `typeId` is undefined. */
export function useSaveViolationType(typeId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      typeId ? api.patch(`/violation-types/${typeId}`, body) : api.post('/violation-types', body),
    { successMessage: t('common.saved') },
  );
}

export function useDeleteViolationType(typeId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/violation-types/${typeId}`), {
    successMessage: t('common.deleted'),
  });
}
