import { useTranslation } from 'react-i18next';
import { usePerson } from '../../services/accountStore';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useFormatters } from '../../services/formatters';
import { useIdempotentConfig } from '../../services/idempotentConfig';
import { useSeason } from '../Seasons/seasons.hooks';

/** Returns what every certificate of the season prints about who issued it. */
export function useCertificateIssuer() {
  const { associationName } = usePerson();
  const { timezone } = useFormatters();
  const seasonName = useSeason().data?.name ?? '';
  return { associationName, seasonName, timezone };
}

export function useCertificateBatches() {
  return useApiList('/certificate-batches');
}

export function useCertificateBatch(batchId) {
  return useApiQuery(`/certificate-batches/${batchId}`, {
    enabled: Boolean(batchId),
    meta: { persist: false },
  });
}

/** Issues a batch when `batchId` is undefined. */
export function useSaveCertificateBatch(batchId) {
  const { t } = useTranslation();
  const createConfig = useIdempotentConfig();
  return useApiMutation(
    (api, body) =>
      batchId
        ? api.put(`/certificate-batches/${batchId}`, body)
        : api.post('/certificate-batches', body, createConfig),
    { successMessage: t(batchId ? 'common.saved' : 'certificates.issued') },
  );
}

export function useWithdrawCertificateBatch(batchId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/certificate-batches/${batchId}`), {
    successMessage: t('certificates.withdrawn'),
  });
}

export function useWithdrawCertificate(certificateId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/certificates/${certificateId}`), {
    successMessage: t('certificates.withdrawn'),
  });
}
