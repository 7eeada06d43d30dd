import { useCallback } from 'react';
import { MINUTE_MS } from 'rifqa-core';
import { useApi, useApiQuery } from '../../services/api.hooks';

const ROSTER_TIMEOUT_MS = MINUTE_MS;
const OFFLINE_SCAN_OPTIONS = {
  staleTime: 2 * MINUTE_MS,
  meta: { isPinned: true, refetchAfterWrite: false },
};

/** Reads `{ seasonId, generatedAt, students }`. An unchanged roster is not downloaded again. */
export function useRoster(options) {
  const api = useApi();
  async function fetchRoster({ client, queryKey }) {
    const cachedRoster = client.getQueryData(queryKey);
    const params = { version: cachedRoster?.version };
    const roster = await api.get('/scans/roster', params, { timeout: ROSTER_TIMEOUT_MS });
    return roster.students ? roster : cachedRoster;
  }
  return useApiQuery('/scans/roster', {
    ...OFFLINE_SCAN_OPTIONS,
    queryFn: fetchRoster,
    ...options,
  });
}

/** Reads `{ publicKey, serverTime, clockOffsetMs }`. The offset is server minus phone time. */
export function useScanKey(options) {
  const api = useApi();
  async function fetchScanKey() {
    const scanKey = await api.get('/scans/key');
    return { ...scanKey, clockOffsetMs: Date.parse(scanKey.serverTime) - Date.now() };
  }
  return useApiQuery('/scans/key', { ...OFFLINE_SCAN_OPTIONS, queryFn: fetchScanKey, ...options });
}

/** Returns `toServerTime(phoneTime)`, which corrects epoch milliseconds for a wrong phone clock. */
export function useServerClock() {
  const scanKey = useScanKey().data;
  return useCallback(
    (phoneTime) =>
      scanKey
        ? Math.max(phoneTime + scanKey.clockOffsetMs, Date.parse(scanKey.serverTime))
        : phoneTime,
    [scanKey],
  );
}
