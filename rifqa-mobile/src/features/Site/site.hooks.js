import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';

export function useAssociation() {
  return useApiQuery('/association');
}

export function useSaveAssociation() {
  const { t } = useTranslation();
  return useApiMutation((api, fields) => api.upload('/association', fields, { method: 'PATCH' }), {
    successMessage: t('common.saved'),
  });
}
