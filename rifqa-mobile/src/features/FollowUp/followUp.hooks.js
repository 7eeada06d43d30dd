import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';

export function useStudentsNeedingAttention() {
  return useApiQuery('/students/needing-attention');
}

export function useStudentProfile(personId) {
  return useApiQuery(`/students/${personId}/profile`);
}

/** `params` is `{ studentId?, status? }`. */
export function useFollowUps(params) {
  return useApiList('/follow-ups', { params });
}

export function useFollowUp(followUpId) {
  return useApiQuery(`/follow-ups/${followUpId}`, { enabled: Boolean(followUpId) });
}

/** Creates a note when `followUpId` is undefined. */
export function useSaveFollowUp(followUpId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      followUpId ? api.patch(`/follow-ups/${followUpId}`, body) : api.post('/follow-ups', body),
    { successMessage: t('common.saved') },
  );
}

export function useSetFollowUpStatus(followUpId, status) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.patch(`/follow-ups/${followUpId}`, { status }), {
    successMessage: t(`followUp.statusChanged.${status}`),
  });
}

export function useDeleteFollowUp(followUpId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/follow-ups/${followUpId}`), {
    successMessage: t('common.deleted'),
  });
}
