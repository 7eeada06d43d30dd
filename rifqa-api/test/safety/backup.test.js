import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { DEMO_ADMIN, DEMO_CARD_CODES } from '../../../dev/demo/logins.js';
import { createHttpClient, requireSuccess } from '../../../dev/httpClient.js';
import { startLocalServer } from '../../../dev/localServer.js';
import { countTableRows, SCHEMA_FIXTURES_DIRECTORY } from '../../../dev/schemaFixtures/facts.js';
import { assertMigrated, migrateDatabase } from '../../src/config/migrations.js';
import { reconcileWallets } from '../../src/features/Bank/reconciliation.js';
import { startTestServer } from '../support/testServer.js';
import { createScenario, SCENARIO_TIME } from './scenario.js';
import { createSnapshotReader } from './snapshots.js';

const server = await startTestServer();

/** Starts a server at `time` on an empty database that `restore(databaseUrl)` has filled. */
async function startRestoredServer(context, time, restore) {
  const database = await createTemporaryDatabase({ isEmpty: true });
  await restore(database.url);
  const restored = await startLocalServer({ databaseUrl: database.url });
  context.after(() => restored.stop().then(database.drop));
  restored.clock.set(time);
  return restored;
}

async function signInAsAdmin(url, credentials) {
  const { token } = await requireSuccess(createHttpClient(url).post('/auth/staff', credentials));
  return createHttpClient(url, { getToken: () => token });
}

test('a backup restored with the commands in docs/server.md', async (context) => {
  const { association, records, clients } = await createScenario(server);
  const dump = execFileSync('pg_dump', ['--format=custom', server.settings.databaseUrl]);
  const restored = await startRestoredServer(context, SCENARIO_TIME, async (databaseUrl) => {
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', databaseUrl], {
      input: dump,
    });
    await assertMigrated(databaseUrl);
  });
  const adminApi = createHttpClient(restored.url, { getToken: clients.admin.getToken });

  await context.test('has every row', async () => {
    const readOriginal = await createSnapshotReader(server.database);
    const readRestored = await createSnapshotReader(restored.database);
    assert.deepEqual(await readRestored(association.id), await readOriginal(association.id));
  });

  await context.test('serves the same files to an existing session', async () => {
    server.clock.set(SCENARIO_TIME);
    const path = `/expenses/${records.expenseId}/invoice`;
    assert.deepEqual(
      await requireSuccess(adminApi.get(path)),
      await requireSuccess(clients.admin.get(path)),
    );
  });

  await context.test('signs in an existing card', async () => {
    const { person } = await requireSuccess(
      createHttpClient(restored.url).post('/auth/card', { code: records.cardCode }),
    );
    assert.equal(person.id, records.newcomerId);
  });
});

for (const fileName of readdirSync(SCHEMA_FIXTURES_DIRECTORY).filter((name) =>
  name.endsWith('.sql.gz'),
)) {
  const dumpPath = join(SCHEMA_FIXTURES_DIRECTORY, fileName);
  const expected = JSON.parse(readFileSync(dumpPath.replace('.sql.gz', '.json')));

  test(`the stored database ${fileName}, once migrated`, async (context) => {
    const restored = await startRestoredServer(context, expected.createdAt, async (databaseUrl) => {
      execFileSync(
        'psql',
        ['--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1', databaseUrl],
        { input: gunzipSync(readFileSync(dumpPath)) },
      );
      await migrateDatabase(databaseUrl);
    });

    await context.test('has every row', async () => {
      assert.deepEqual(
        await countTableRows(restored.database, Object.keys(expected.rowCounts)),
        expected.rowCounts,
      );
    });

    await context.test('reconciles', async () => {
      assert.deepEqual((await reconcileWallets(restored.database)).mismatches, []);
    });

    await context.test('accepts a printed QR and decrypts its card code', async () => {
      const adminApi = await signInAsAdmin(restored.url, DEMO_ADMIN);
      const { person } = await requireSuccess(
        adminApi.post('/scans', { token: expected.printedToken }),
      );
      const { cardCode } = await requireSuccess(adminApi.get(`/people/${person.id}/card`));
      assert.equal(cardCode, DEMO_CARD_CODES.student);
    });

    await context.test('signs in a card and shows its balance', async () => {
      const { token } = await requireSuccess(
        createHttpClient(restored.url).post('/auth/card', { code: DEMO_CARD_CODES.student }),
      );
      const wallet = await requireSuccess(
        createHttpClient(restored.url, { getToken: () => token }).get('/me/wallet'),
      );
      assert.equal(wallet.balance, expected.balance);
    });
  });
}
