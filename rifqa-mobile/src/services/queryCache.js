import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { useState } from 'react';

const STALE_TIME_MS = 10_000;
const getCacheKey = (accountId) => `rifqa.cache.${accountId}`;

export function deleteQueryCache(accountId) {
  return AsyncStorage.removeItem(getCacheKey(accountId));
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // 'always' makes an offline mutation fail instead of waiting in a queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function createPersistOptions(accountId, seasonId) {
  return {
    persister: createAsyncStoragePersister({
      storage: accountId ? AsyncStorage : null,
      key: getCacheKey(accountId),
      retry: removeOldestQuery,
    }),
    buster: seasonId ?? '',
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is when the cache is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

/** Provides one account's query cache. With a null `accountId` the cache stays in memory. */
export function QueryCacheProvider({ accountId, seasonId, children }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(accountId, seasonId));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
