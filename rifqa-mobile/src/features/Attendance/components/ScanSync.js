import { useEffect } from 'react';
import { useIsOnline } from '../../../services/connectivity';
import { useServices } from '../../../services/servicesContext';
import { loadScans, useScanQueue } from '../scanQueue';
import { replayScans } from '../scanReplay';

const RETRY_INTERVAL_MS = 10_000;

/** Replays stored scans whenever the server answers, on any screen. */
export function ScanSync() {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const hasPendingScans = useScanQueue(({ scans }) =>
    scans.some(({ state }) => state === 'pending'),
  );

  useEffect(() => {
    loadScans();
  }, []);

  useEffect(() => {
    if (!isOnline || !hasPendingScans) return undefined;
    replayScans(apiClient);
    const timer = setInterval(() => replayScans(apiClient), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiClient, isOnline, hasPendingScans]);

  return null;
}
