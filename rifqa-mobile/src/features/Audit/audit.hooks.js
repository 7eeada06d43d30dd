import { useApiList, useApiQuery } from '../../services/api.hooks';

/** Only the unfiltered log is stored on the device. */
export function useAuditEntries(filters) {
  const isFiltered = Object.values(filters).some(Boolean);
  return useApiList('/audit-entries', {
    params: isFiltered ? filters : {},
    meta: { persist: !isFiltered },
  });
}

export function useAuditFilterOptions() {
  return useApiQuery('/audit-entries/filters', { meta: { persist: false } });
}
