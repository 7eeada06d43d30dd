import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createCoinSeason, postTransfer } from './support/coinFixtures.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const RECONCILE_SCRIPT = fileURLToPath(new URL('../src/scripts/reconcile.js', import.meta.url));

function runReconcileCommand() {
  const env = { ...process.env, DATABASE_URL: server.settings.databaseUrl };
  return spawnSync(process.execPath, [RECONCILE_SCRIPT], { env, encoding: 'utf8' });
}

function overwriteBalance(person, balance) {
  return server.database.execute('UPDATE memberships SET balance = $2 WHERE person_id = $1', [
    person.id,
    balance,
  ]);
}

test('reconcile exits with 0 when every wallet matches the ledger', async () => {
  const { student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 50);
  const { status, stdout } = runReconcileCommand();
  assert.match(stdout, /Differences: 0/);
  assert.equal(status, 0);
});

test('reconcile names a wallet that differs and exits with 1', async (t) => {
  const { classmate } = await createCoinSeason(server);
  await overwriteBalance(classmate, 9);
  t.after(() => overwriteBalance(classmate, 0));
  const { status, stderr } = runReconcileCommand();
  assert.match(stderr, new RegExp(`${classmate.id}: stored balance 9, ledger balance 0`));
  assert.equal(status, 1);
});

test('the database rejects a negative balance', async () => {
  const { student } = await createCoinSeason(server);
  await assert.rejects(overwriteBalance(student, -1), /balance_not_negative/);
});

for (const statement of ['UPDATE coin_txns SET amount = 1', 'DELETE FROM coin_txns']) {
  test(`the database rejects "${statement}"`, async () => {
    await assert.rejects(server.database.execute(statement), /append-only/);
  });
}
