import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { usePerson } from '../../services/accountStore';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useFormatters } from '../../services/formatters';
import { useMoneyAction } from '../../services/moneyAction';

/** A limit lowered during the day can be below the usage. */
export const getRemaining = (limit, used) => Math.max(0, limit - used);

/** Disabled for an admin, who has no allowance. Polling picks up the reset at midnight. */
export function useAllowance() {
  return useApiQuery('/me/allowance', {
    enabled: usePerson().role === 'supervisor',
    refetchInterval: MINUTE_MS,
  });
}

const addRecordIds = ({ items }) => ({
  items: items.map((allowance) => ({ ...allowance, id: allowance.supervisorId })),
});

export function useAllowances() {
  return useApiQuery('/allowances', { select: addRecordIds });
}

/** `onSent` runs unless the server refused the grant. */
export function useGrantCoins(student, onSent) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const describeGrant = (key, { amount }) =>
    t(key, { coins: formatCoins(amount), name: student.displayName });
  const { submit, isPending, isDisabled } = useMoneyAction({
    path: '/grants',
    successMessage: (_txn, body) => describeGrant('allowance.grant.done', body),
    onSuccess: onSent,
    onUnknown: onSent,
  });
  const grantCoins = (body) =>
    submit(body, { description: describeGrant('allowance.grant.description', body) });
  return { grantCoins, isPending, isDisabled };
}

export function useSaveSupervisorLimits(supervisorId) {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.put(`/people/${supervisorId}/limits`, body), {
    successMessage: t('common.saved'),
  });
}

export function useResetSupervisorLimits(supervisorId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/people/${supervisorId}/limits`), {
    successMessage: t('common.saved'),
  });
}

export function useSaveDefaultLimits() {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.put('/season/default-limits', body), {
    successMessage: t('common.saved'),
  });
}
