import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueryPersister, deleteQueryCache } from '../src/services/queryPersister';

const ACCOUNT_ID = 'account';
// Arabic letters take two bytes each.
const MEGABYTE_TEXT = 'ع'.repeat(500_000);

beforeEach(() => AsyncStorage.clear());

function buildQuery(queryHash, data, { dataUpdatedAt = 1, meta } = {}) {
  return { queryHash, queryKey: [queryHash], meta, state: { data, dataUpdatedAt } };
}

/** Resolves to the restored queries and a function that saves others. */
async function openCache(seasonId = 'season') {
  const persister = createQueryPersister(ACCOUNT_ID, seasonId);
  const { queries } = (await persister.restoreClient()).clientState;
  return {
    queries,
    queryHashes: queries.map((query) => query.queryHash).sort(),
    saveQueries: (...nextQueries) =>
      persister.persistClient({ clientState: { queries: nextQueries } }),
  };
}

test('a change to one query rewrites only its row', async () => {
  const { saveQueries } = await openCache();
  const roster = buildQuery('roster', { students: [] });
  await saveQueries(roster, buildQuery('wallet', { balance: 1 }));
  AsyncStorage.setItem.mockClear();
  await saveQueries(roster, buildQuery('wallet', { balance: 2 }));
  expect(AsyncStorage.setItem.mock.calls).toEqual([
    [expect.stringMatching(/wallet$/), expect.any(String)],
  ]);
});

test('over the size limit, the oldest unpinned query is evicted', async () => {
  const { saveQueries } = await openCache();
  const pinned = buildQuery('pinned', MEGABYTE_TEXT, { meta: { isPinned: true } });
  const older = buildQuery('older', MEGABYTE_TEXT, { dataUpdatedAt: 2 });
  await saveQueries(pinned, older);
  await saveQueries(pinned, older, buildQuery('newer', MEGABYTE_TEXT, { dataUpdatedAt: 3 }));
  expect((await openCache()).queryHashes).toEqual(['newer', 'pinned']);
});

test("a query over Android's row limit is not stored", async () => {
  const { saveQueries } = await openCache();
  await saveQueries(buildQuery('large', MEGABYTE_TEXT.repeat(2)), buildQuery('small', 'text'));
  expect((await openCache()).queryHashes).toEqual(['small']);
});

test('a paged list keeps its first three pages', async () => {
  const { saveQueries } = await openCache();
  await saveQueries(buildQuery('txns', { pages: [1, 2, 3, 4], pageParams: [null, 2, 3, 4] }));
  const [query] = (await openCache()).queries;
  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 2, 3] });
});

test("another season's queries are not restored", async () => {
  await (await openCache('previous')).saveQueries(buildQuery('wallet', { balance: 1 }));
  expect((await openCache('next')).queryHashes).toEqual([]);
});

test('a write after sign-out does not recreate the cache', async () => {
  const { saveQueries } = await openCache();
  await saveQueries(buildQuery('wallet', { balance: 1 }));
  await deleteQueryCache(ACCOUNT_ID);
  await saveQueries(buildQuery('wallet', { balance: 2 }));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
