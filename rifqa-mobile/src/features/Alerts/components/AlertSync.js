import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from 'rifqa-core';
import { usePerson } from '../../../services/accountStore';
import { useApiQuery } from '../../../services/api.hooks';
import { useHasHydrated } from '../../../services/persistedStore';
import { useServices } from '../../../services/servicesContext';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';
import { fetchAlertSources } from '../alertRefresh';
import { syncAlerts, syncAlertsOnChange } from '../alertScheduler';
import { saveActivities, saveSeason, useAlertStore } from '../alertStore';

// Lets the first screen render before any alert is planned.
const LAUNCH_DELAY_MS = 800;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Copies the active account's season and schedule to the alert store, and keeps them current. */
function SourceSync({ accountId }) {
  const { apiClient, notifier } = useServices();
  // Disabled queries receive what screens fetch, without a refetch after every write.
  const { data: season, refetch: refetchSeason } = useApiQuery('/season', { enabled: false });
  const {
    data: schedule,
    dataUpdatedAt,
    refetch: refetchSchedule,
  } = useSchedule({ enabled: false });

  useEffect(() => {
    if (season) saveSeason(accountId, season);
  }, [accountId, season]);

  useEffect(() => {
    if (schedule) saveActivities(accountId, schedule.items, dataUpdatedAt);
  }, [accountId, schedule, dataUpdatedAt]);

  useEffect(() => {
    function refetchSources() {
      refetchSeason({ cancelRefetch: false });
      refetchSchedule({ cancelRefetch: false });
      fetchAlertSources(apiClient, { excludedAccountId: accountId });
    }

    function handleForeground() {
      syncAlerts(notifier, { isForced: true });
      refetchSources();
    }

    handleForeground();
    const timer = setInterval(refetchSources, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [accountId, apiClient, notifier, refetchSeason, refetchSchedule]);

  return null;
}

/** Keeps pending alerts equal to the plan: at launch, on return to the app and after any change. */
export function AlertSync() {
  const { notifier } = useServices();
  const person = usePerson();
  const isCurrentSeason = useIsCurrentSeason();
  const hasHydrated = useHasHydrated(useAlertStore);
  const [hasLaunched, setHasLaunched] = useState(false);

  // Hydration counts as a change, and would schedule every alert before the first screen is drawn.
  useEffect(
    () => (hasHydrated ? syncAlertsOnChange(notifier) : undefined),
    [notifier, hasHydrated],
  );
  useEffect(() => {
    const timer = setTimeout(() => setHasLaunched(true), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasLaunched || !hasHydrated || !isCurrentSeason || person.seasonId === null) return null;
  return <SourceSync key={`${person.seasonId}:${person.seasonStatus}`} accountId={person.id} />;
}
