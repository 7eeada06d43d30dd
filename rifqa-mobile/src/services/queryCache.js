import { QueryClient, QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useRef, useState } from 'react';
import { createQueryPersister } from './queryPersister';

export { deleteQueryCache } from './queryPersister';

const STALE_TIME_MS = 10_000;

const DEHYDRATE_OPTIONS = {
  // The default drops a query whose last refetch failed, which is when the cache is needed.
  shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
};

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // 'always' makes an offline mutation fail instead of waiting in a queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Mounts screens with their cached data, instead of rendering a loading state first. */
function RestoreGuard({ children }) {
  return useIsRestoring() ? null : children;
}

function PersistedCacheProvider({ client, accountId, seasonId, children }) {
  const [persister] = useState(() => createQueryPersister(accountId, seasonId));
  const cachedSeasonIdRef = useRef(seasonId);

  useEffect(() => {
    if (cachedSeasonIdRef.current === seasonId) return;
    cachedSeasonIdRef.current = seasonId;
    persister.setSeasonId(seasonId);
    client.resetQueries({ type: 'inactive' });
    client.invalidateQueries();
  }, [client, persister, seasonId]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{ persister, maxAge: Infinity, dehydrateOptions: DEHYDRATE_OPTIONS }}
    >
      <RestoreGuard>{children}</RestoreGuard>
    </PersistQueryClientProvider>
  );
}

/** Provides one account's query cache. With a null `accountId` the cache stays in memory. */
export function QueryCacheProvider({ accountId, seasonId, children }) {
  const [client] = useState(createQueryClient);
  if (!accountId) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistedCacheProvider client={client} accountId={accountId} seasonId={seasonId}>
      {children}
    </PersistedCacheProvider>
  );
}
