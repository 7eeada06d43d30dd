import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIdempotentUpload } from '../../services/idempotentUpload';
import { useMoneyAction } from '../../services/moneyAction';
import { showToast } from '../../services/toast';

export function useCommittees() {
  return useApiQuery('/committees');
}

export function useCommittee(committeeId) {
  return useApiQuery(`/committees/${committeeId}`, { enabled: Boolean(committeeId) });
}

export function useMyCommittee() {
  return useApiQuery('/me/committee');
}

/** Creates a committee when `committeeId` is undefined. */
export function useSaveCommittee(committeeId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      committeeId ? api.patch(`/committees/${committeeId}`, body) : api.post('/committees', body),
    { successMessage: t('common.saved') },
  );
}

export function useDeleteCommittee(committeeId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/committees/${committeeId}`), {
    successMessage: t('common.deleted'),
  });
}

export function useAddMembers(committeeId, onSuccess) {
  return useApiMutation(
    (api, personIds) => api.post(`/committees/${committeeId}/members`, { personIds }),
    { onSuccess },
  );
}

export function useSetMemberRole(committeeId, personId, onSuccess) {
  return useApiMutation(
    (api, committeeRole) =>
      api.patch(`/committees/${committeeId}/members/${personId}`, { committeeRole }),
    { onSuccess },
  );
}

export function useRemoveMember(committeeId, personId, onSuccess) {
  return useApiMutation((api) => api.delete(`/committees/${committeeId}/members/${personId}`), {
    onSuccess,
  });
}

export function useExpenses(filter, options) {
  return useApiList('/expenses', { params: filter, ...options });
}

export function useExpense(expenseId) {
  return useApiQuery(`/expenses/${expenseId}`);
}

export function useSubmitExpense() {
  const { t } = useTranslation();
  return useIdempotentUpload('/expenses', { successMessage: t('expenses.sent') });
}

export function useInvoiceCheck() {
  return useApiMutation((api, invoiceQr) => api.post('/invoice-checks', { invoiceQr }));
}

export function useDecideExpense(expenseId) {
  const { t } = useTranslation();
  return useApiMutation((api, decision) => api.post(`/expenses/${expenseId}/decision`, decision), {
    onSuccess: (expense) => showToast(t(`expenses.decided.${expense.status}`)),
  });
}

export function useWithdrawExpense(expenseId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/expenses/${expenseId}`), {
    successMessage: t('expenses.withdrawn'),
  });
}

export function usePrizeBudgets() {
  return useApiQuery('/prize-budgets');
}

export function usePrizes() {
  return useApiList('/prizes');
}

/** `onSent` runs unless the server refused the prize. */
export function usePayPrize(onSent) {
  const { t } = useTranslation();
  return useMoneyAction({
    path: '/prizes',
    successMessage: t('prizes.paid'),
    onSuccess: onSent,
    onUnknown: onSent,
  });
}
