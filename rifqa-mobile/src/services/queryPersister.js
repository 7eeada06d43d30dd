// Stores each query in an AsyncStorage row of its own, so a change serialises only that query.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialQueue } from './serialQueue';
import { listStorageKeys, readStorageRows, removeStorageRows } from './storageRows';

const FORMAT_VERSION = 1;
// Android reads at most 2 MB a row and stores 6 MB in all, which unsent scans share.
const MAX_ROW_BYTES = 1_900_000;
const MAX_ACCOUNT_BYTES = 2_400_000;
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 3;

// One queue keeps a sign-out's deletion behind the account's last write.
const runSerially = createSerialQueue();
/** Maps the id of each open account to a Map from storage key to the query data stored there. */
const storedDataByAccount = new Map();

const getAccountPrefix = (accountId) => `rifqa.cache.${accountId}.`;
const countBytes = (text) => new TextEncoder().encode(text).length;

async function removeAccountRows(accountId) {
  storedDataByAccount.get(accountId)?.clear();
  await removeStorageRows(await listStorageKeys(getAccountPrefix(accountId)));
}

/** Deletes the account's stored queries. Its persister writes nothing afterwards. */
export function deleteQueryCache(accountId) {
  return runSerially(() => {
    storedDataByAccount.delete(accountId);
    return removeAccountRows(accountId);
  });
}

function trimPages(data) {
  if (!data?.pageParams) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function serializeQuery(query) {
  const state = {
    ...query.state,
    data: trimPages(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    // A restored query is refetched as soon as it is shown online.
    isInvalidated: true,
  };
  return JSON.stringify({ ...query, state });
}

/** Orders pinned queries first, then the most recently fetched. */
function compareRetention(first, second) {
  const getPinRank = (query) => (query.meta?.isPinned ? 0 : 1);
  return (
    getPinRank(first) - getPinRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Returns a react-query Persister for one account, with `setSeasonId` for a change of season. */
export function createQueryPersister(accountId, initialSeasonId) {
  const sizesByQueryHash = new Map();
  let seasonId = initialSeasonId;
  let unsavedQueries = null;

  const getKeyPrefix = () => `${getAccountPrefix(accountId)}v${FORMAT_VERSION}.${seasonId}.`;

  function recordSize({ queryHash, state }, json) {
    sizesByQueryHash.set(queryHash, { data: state.data, byteCount: countBytes(json) });
  }

  function getByteCount(query) {
    if (sizesByQueryHash.get(query.queryHash)?.data !== query.state.data) {
      recordSize(query, serializeQuery(query));
    }
    return sizesByQueryHash.get(query.queryHash).byteCount;
  }

  /** Returns a Map from storage key to query, of those that fit the limits. */
  function selectRetainedQueries(queries) {
    const retainedQueries = new Map();
    let totalBytes = 0;
    for (const query of [...queries].sort(compareRetention).slice(0, MAX_QUERY_COUNT)) {
      const byteCount = getByteCount(query);
      if (byteCount <= MAX_ROW_BYTES && totalBytes + byteCount <= MAX_ACCOUNT_BYTES) {
        totalBytes += byteCount;
        retainedQueries.set(getKeyPrefix() + query.queryHash, query);
      }
    }
    return retainedQueries;
  }

  async function saveQueries() {
    const storedData = storedDataByAccount.get(accountId);
    if (!storedData || !unsavedQueries) return;
    const retainedQueries = selectRetainedQueries(unsavedQueries);
    unsavedQueries = null;

    const evictedKeys = [...storedData.keys()].filter((key) => !retainedQueries.has(key));
    await removeStorageRows(evictedKeys);
    evictedKeys.forEach((key) => storedData.delete(key));
    for (const [key, query] of retainedQueries) {
      if (storedData.get(key) === query.state.data) continue;
      // Recorded first, so that a row which the storage rejects does not block the others.
      storedData.set(key, query.state.data);
      await AsyncStorage.setItem(key, serializeQuery(query));
    }
  }

  async function restoreQueries() {
    const storedData = new Map();
    storedDataByAccount.set(accountId, storedData);
    const queries = [];
    for (const [key, json] of await readStorageRows(getAccountPrefix(accountId))) {
      // A row of another season or format is not restored, so the next save evicts it.
      const query = key.startsWith(getKeyPrefix()) ? JSON.parse(json) : null;
      storedData.set(key, query?.state.data);
      if (query) {
        recordSize(query, json);
        queries.push(query);
      }
    }
    return { timestamp: Date.now(), buster: '', clientState: { mutations: [], queries } };
  }

  return {
    restoreClient: () => runSerially(restoreQueries),
    removeClient: () => runSerially(() => removeAccountRows(accountId)),
    persistClient({ clientState }) {
      unsavedQueries = clientState.queries;
      return runSerially(saveQueries);
    },
    setSeasonId(nextSeasonId) {
      seasonId = nextSeasonId;
    },
  };
}
