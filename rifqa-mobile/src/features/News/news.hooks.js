import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIdempotentConfig } from '../../services/idempotentConfig';

/** Reads the feed, or only its posts of `type`. */
export function usePosts(type) {
  return useApiList('/posts', { params: { type } });
}

export function usePost(postId) {
  // A form must start from the current text, so the result is not cached.
  return useApiQuery(`/posts/${postId}`, {
    enabled: Boolean(postId),
    gcTime: 0,
    meta: { persist: false, refetchAfterWrite: false },
  });
}

/** Publishes a post when `postId` is undefined. */
export function useSavePost(postId) {
  const { t } = useTranslation();
  const createConfig = useIdempotentConfig();
  return useApiMutation(
    (api, body) =>
      postId ? api.patch(`/posts/${postId}`, body) : api.post('/posts', body, createConfig),
    { successMessage: t(postId ? 'common.saved' : 'news.published') },
  );
}

export function useWithdrawPost(postId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/posts/${postId}`), {
    successMessage: t('news.withdrawn'),
  });
}
