import { Fragment, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hasPermission, MINUTE_MS } from 'rifqa-core';
import { useAccountStore, usePerson } from '../../../services/accountStore';
import { useApiList, useApiQuery } from '../../../services/api.hooks';
import { useIsOnline } from '../../../services/connectivity';
import { useRoster, useScanKey } from '../../Scan/roster.hooks';

// Lets the home screen load first.
const PREFETCH_DELAY_MS = 1500;
const MAX_AGE_MS = 10 * MINUTE_MS;
// A disabled query is not refetched after every write and on every change of screen.
const DISABLED = { enabled: false };

/** Refetches a disabled query that is older than MAX_AGE_MS: at launch, reconnect and return. */
function usePrefetch({ dataUpdatedAt, refetch }) {
  const isOnline = useIsOnline();
  const refetchIfOld = useEffectEvent(() => {
    if (Date.now() - dataUpdatedAt > MAX_AGE_MS) refetch({ cancelRefetch: false });
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(() => refetchIfOld(), PREFETCH_DELAY_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refetchIfOld();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isOnline]);
}

function NewsPrefetch() {
  usePrefetch(useApiList('/posts', DISABLED));
  return null;
}

function StudentPrefetch() {
  usePrefetch(useApiQuery('/me/wallet', DISABLED));
  usePrefetch(useApiList('/me/txns', DISABLED));
  usePrefetch(useApiList('/me/orders', DISABLED));
  usePrefetch(useApiQuery('/store-items', DISABLED));
  usePrefetch(useApiQuery('/teams', DISABLED));
  return null;
}

function StaffPrefetch() {
  usePrefetch(useScanKey(DISABLED));
  usePrefetch(useRoster(DISABLED));
  return null;
}

/** Caches what a role needs offline before its screens are opened. AlertSync adds the schedule. */
export function OfflinePrefetch() {
  const person = usePerson();
  const isCurrentSeason = useAccountStore((state) => state.viewedSeason === null);
  if (!isCurrentSeason || person.seasonId === null) return null;
  return (
    <Fragment key={person.seasonId}>
      <NewsPrefetch />
      {hasPermission(person, 'student') ? <StudentPrefetch /> : null}
      {hasPermission(person, 'staff') ? <StaffPrefetch /> : null}
    </Fragment>
  );
}
