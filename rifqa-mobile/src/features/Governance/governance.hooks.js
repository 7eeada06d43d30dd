import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIdempotentUpload } from '../../services/idempotentUpload';

function nestDecisions({ items }) {
  return {
    items: items.map((item) => ({
      ...item,
      decisions: items.filter(({ meetingId }) => meetingId === item.id),
    })),
  };
}

/** Lists meetings and decisions alike. A meeting also holds its own in `decisions`. */
export function useGovernanceItems() {
  return useApiQuery('/governance-items', { select: nestDecisions });
}

/** Creates an item when `itemId` is undefined. */
export function useSaveGovernanceItem(itemId) {
  const { t } = useTranslation();
  const options = { successMessage: t('common.saved') };
  const createItem = useIdempotentUpload('/governance-items', options);
  const updateItem = useApiMutation(
    (api, fields) => api.upload(`/governance-items/${itemId}`, fields, { method: 'PATCH' }),
    options,
  );
  return itemId ? updateItem : createItem;
}

export function useDeleteGovernanceItem(itemId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/governance-items/${itemId}`), {
    successMessage: t('common.deleted'),
  });
}
