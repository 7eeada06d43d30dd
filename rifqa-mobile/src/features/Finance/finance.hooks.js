import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIdempotentUpload } from '../../services/idempotentUpload';
import { useIsCurrentSeason } from '../Seasons/seasons.hooks';

export function useFinanceSummary(period) {
  return useApiQuery('/finance/summary', { params: { period } });
}

export function useLedgerEntries(filter) {
  return useApiList('/ledger-entries', { params: filter });
}

export function useLedgerEntry(entryId) {
  return useApiQuery(`/ledger-entries/${entryId}`);
}

/** Returns the props of a button that opens the entry form, or null while a past season is viewed. */
export function useAddEntryAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    icon: 'add',
    label: t('finance.add'),
    onPress: () => navigation.navigate('LedgerEntryForm'),
  };
  return useIsCurrentSeason() ? action : null;
}

export function useAddLedgerEntry() {
  const { t } = useTranslation();
  return useIdempotentUpload('/ledger-entries', { successMessage: t('common.saved') });
}

export function useReverseLedgerEntry(entryId) {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.post(`/ledger-entries/${entryId}/reversal`, body), {
    successMessage: t('finance.reversalSaved'),
  });
}

export function useAttachLedgerDocument(entryId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, document) =>
      api.upload(`/ledger-entries/${entryId}/document`, { document }, { method: 'PUT' }),
    { successMessage: t('common.saved') },
  );
}
