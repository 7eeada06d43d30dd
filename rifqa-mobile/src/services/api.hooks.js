import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccountStore, usePerson } from './accountStore';
import { useServices } from './servicesContext';
import { showErrorToast, showToast } from './toast';

/** Returns the API calls of the active account. */
export function useApi() {
  const { apiClient } = useServices();
  const accountId = usePerson()?.id ?? null;
  const viewedSeasonId = useAccountStore((state) => state.viewedSeason?.id);
  return useMemo(
    () => apiClient.forAccount(accountId, viewedSeasonId),
    [apiClient, accountId, viewedSeasonId],
  );
}

/**
 * Reads `path` through the account's cache. Besides react-query's options it takes `params`,
 * `meta.persist: false` (secrets, searches, large data) and `meta.refetchAfterWrite: false`.
 */
export function useApiQuery(path, { params = {}, ...options } = {}) {
  const api = useApi();
  return useQuery({ queryKey: [path, params], queryFn: () => api.get(path, params), ...options });
}

const flattenPages = (data) => ({ items: data.pages.flatMap((page) => page.items) });

/** Like useApiQuery for a cursor-paged list. `data.items` holds every loaded page. */
export function useApiList(path, { params = {}, ...options } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/** Returns a function that marks cached reads stale, so that every list shows a saved change. */
export function useInvalidateQueries() {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.invalidateQueries({
      predicate: (query) => query.meta?.refetchAfterWrite !== false,
    });
  }, [queryClient]);
}

/** Runs `sendRequest(api, variables)`. Success refreshes cached reads; failure shows a toast. */
export function useApiMutation(sendRequest, { successMessage, onSuccess, ...options } = {}) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(result, variables) {
      invalidateQueries();
      if (successMessage) showToast(successMessage);
      return onSuccess?.(result, variables);
    },
    onError: (error) => showErrorToast(error),
    ...options,
  });
}
