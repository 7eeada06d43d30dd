import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountStore, usePermission, usePerson } from '../../services/accountStore';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';

/** Reads the caller's season. The query is disabled before the association's first season. */
export function useSeason() {
  return useApiQuery('/season', { enabled: usePerson().seasonId !== null });
}

/** Returns false while an admin browses a past season, when the API client refuses every write. */
export function useIsCurrentSeason() {
  return useAccountStore((state) => state.viewedSeason === null);
}

export function useSeasons() {
  return useApiQuery('/seasons', { enabled: usePermission('manageSeasons') });
}

/** Creates a season when `seasonId` is undefined. It settles once the list holds the result. */
export function useSaveSeason(seasonId) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, body) =>
      seasonId ? api.patch(`/seasons/${seasonId}`, body) : api.post('/seasons', body),
    {
      successMessage: t('common.saved'),
      onSuccess: () =>
        queryClient.refetchQueries({ queryKey: ['/seasons'] }, { cancelRefetch: false }),
    },
  );
}

/** `transition` is 'activate' or 'close'. */
export function useSeasonTransition(seasonId, transition) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/seasons/${seasonId}/${transition}`), {
    successMessage: t(`seasons.${transition}.done`),
  });
}

export function useDeleteSeason(seasonId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/seasons/${seasonId}`), {
    successMessage: t('common.deleted'),
  });
}

export function useCarryOver(onSuccess) {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.post('/season/carry-over', body), {
    successMessage: t('seasons.carryOver.done'),
    onSuccess,
  });
}
