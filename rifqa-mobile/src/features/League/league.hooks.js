import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';

/** `data.items` are the matches and `data.table` the standings. */
export function useLeague() {
  return useApiQuery('/league-matches');
}

/** Creates a match when `matchId` is undefined. */
export function useSaveMatch(matchId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      matchId ? api.put(`/league-matches/${matchId}`, body) : api.post('/league-matches', body),
    { successMessage: t('common.saved') },
  );
}

export function useDeleteMatch(matchId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/league-matches/${matchId}`), {
    successMessage: t('common.deleted'),
  });
}
