import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';

export function useComplianceItems() {
  return useApiQuery('/compliance-items');
}

/** Creates an item when `itemId` is undefined. */
export function useSaveComplianceItem(itemId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      itemId ? api.patch(`/compliance-items/${itemId}`, body) : api.post('/compliance-items', body),
    { successMessage: t('common.saved') },
  );
}

export function useDeleteComplianceItem(itemId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/compliance-items/${itemId}`), {
    successMessage: t('common.deleted'),
  });
}
