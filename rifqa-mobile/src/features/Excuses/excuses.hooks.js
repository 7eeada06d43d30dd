import { useTranslation } from 'react-i18next';
import {
  useApiList,
  useApiMutation,
  useApiQuery,
  useInvalidateQueries,
} from '../../services/api.hooks';
import { showErrorToast, showToast } from '../../services/toast';

export function useOwnExcuses() {
  return useApiList('/me/excuses');
}

export function usePendingExcuses(options) {
  return useApiQuery('/excuses/pending', options);
}

export function useDecidedExcuses() {
  return useApiList('/excuses', { params: { isDecided: true } });
}

export function useSubmitExcuse() {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.post('/excuses', body), {
    successMessage: t('excuses.sent'),
  });
}

export function useWithdrawExcuse(excuseId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/excuses/${excuseId}`), {
    successMessage: t('excuses.withdrawn'),
  });
}

/** The mutation takes `{ status, isCorrection? }`. */
export function useDecideExcuse(excuseId) {
  const { t } = useTranslation();
  const invalidateQueries = useInvalidateQueries();
  return useApiMutation((api, body) => api.post(`/excuses/${excuseId}/decision`, body), {
    onSuccess: (_excuse, { status }) => showToast(t(`excuses.decided.${status}`)),
    onError(error) {
      showErrorToast(error);
      // A colleague may have decided it first, or the student may have withdrawn it.
      invalidateQueries();
    },
  });
}
