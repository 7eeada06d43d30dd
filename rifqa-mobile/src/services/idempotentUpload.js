import { useTranslation } from 'react-i18next';
import { commonRefusals } from 'rifqa-core';
import { useApiMutation, useInvalidateQueries } from './api.hooks';
import { useIdempotentConfig } from './idempotentConfig';
import { showErrorToast, showToast } from './toast';

/**
 * A mutation that uploads a form to `path` and creates at most one record. The form keeps one
 * Idempotency-Key while it is mounted, so sending it again after a lost reply adds nothing.
 */
export function useIdempotentUpload(path, { successMessage }) {
  const { t } = useTranslation();
  const invalidateQueries = useInvalidateQueries();
  const config = useIdempotentConfig();

  return useApiMutation((api, fields) => api.upload(path, fields, config), {
    successMessage,
    onError(error) {
      if (error.code === commonRefusals.IDEMPOTENCY_KEY_REUSED.code) {
        invalidateQueries();
        showToast(t('files.alreadySaved'), 'info');
      } else {
        showErrorToast(error);
      }
    },
  });
}
