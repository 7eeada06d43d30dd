import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { requireSuccess } from '../../dev/httpClient.js';
import { payDueSalaries } from '../src/features/Bank/salary.service.js';
import { assertLedgerReconciles } from './support/coinFixtures.js';
import {
  actionArbitrary,
  buildRequest,
  COIN_LIMIT,
  createContendedSeason,
  OPENING_STOCK,
  PRIZE_BUDGET,
  REQUEST_TYPES,
} from './support/moneyActions.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { database } = server;

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1448),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 8),
  // The interleaving differs between runs, so shrinking would not converge.
  endOnFailure: true,
};

// The actions of one batch run in parallel. Each is sent `copyCount` times under one key.
const batchArbitrary = fc.array(
  fc.record({ action: actionArbitrary, copyCount: fc.constantFrom(1, 1, 2) }),
  { minLength: 15, maxLength: 30 },
);

/** Returns the action's type when it succeeded, or null. */
async function runAction(season, { action, copyCount }) {
  if (action.type === 'salary') {
    await payDueSalaries(database, server.clock.now());
    return action.type;
  }
  const request = buildRequest(season, action);
  if (!request) return null;

  const { caller, path, body, resultList } = request;
  const headers = { 'Idempotency-Key': randomUUID() };
  const responses = await Promise.all(
    Array.from({ length: copyCount }, () => caller.api.post(path, body, headers)),
  );
  for (const { status } of responses) assert.ok(status < 500, `POST ${path} answered ${status}`);
  const results = responses.filter(({ status }) => status < 300).map((response) => response.body);
  if (results.length === 0) return null;
  assert.deepEqual(results.at(-1), results[0]);
  if (resultList) season[resultList].push(results[0]);
  return action.type;
}

const runBatch = (season, batch) => Promise.all(batch.map((step) => runAction(season, step)));

async function assertLedgerHoldsConfirmedTxns({ association, txns, orders, violations }) {
  const rows = await database.queryRows(
    "SELECT id FROM coin_txns WHERE association_id = $1 AND kind NOT IN ('salary', 'refund')",
    [association.id],
  );
  const linkedTxnIds = [...orders, ...violations].map((record) => record.txnId).filter(Boolean);
  assert.deepEqual(
    rows.map((row) => row.id).sort(),
    [...txns.map((txn) => txn.id), ...linkedTxnIds].sort(),
  );
}

async function assertCirculationEqualsBalances({ association, admin, students }) {
  const balances = await Promise.all(students.map((student) => association.getBalance(student.id)));
  assert.ok(Math.min(...balances) >= 0);
  const { inCirculation } = await requireSuccess(admin.api.get('/coin-supply'));
  assert.equal(
    inCirculation,
    balances.reduce((total, balance) => total + balance),
  );
}

const UNREFUNDED_TXNS = `
  SELECT * FROM coin_txns txn
  WHERE association_id = $1 AND NOT EXISTS (SELECT FROM coin_txns WHERE refund_of_id = txn.id)`;

async function assertStockIsConserved({ association }) {
  const items = await database.queryRows(
    `WITH paid_line AS (
       SELECT item_id, qty FROM (
         SELECT item_id, qty, txn_id FROM orders
         UNION ALL SELECT item_id, qty, txn_id FROM counter_sale_lines
       ) line JOIN (${UNREFUNDED_TXNS}) txn ON txn.id = line.txn_id
     )
     SELECT stock, (SELECT coalesce(sum(qty), 0) FROM paid_line WHERE item_id = item.id) AS paid_qty
     FROM store_items item WHERE association_id = $1`,
    [association.id],
  );
  for (const { stock, paidQty } of items) {
    assert.ok(stock >= 0);
    assert.equal(stock + paidQty, OPENING_STOCK);
  }
}

async function assertGrantsAreWithinLimits({ association, staff }) {
  const grants = await database.queryRows(`${UNREFUNDED_TXNS} AND kind = 'grant'`, [
    association.id,
  ]);
  const sumGrants = (predicate) =>
    grants.filter(predicate).reduce((total, grant) => total + grant.amount, 0);
  assert.ok(sumGrants((grant) => grant.committeeId) <= PRIZE_BUDGET);
  for (const supervisor of staff.filter((person) => person.role === 'supervisor')) {
    const { coinsUsed } = await requireSuccess(supervisor.api.get('/me/allowance'));
    assert.ok(coinsUsed <= COIN_LIMIT);
    assert.equal(
      coinsUsed,
      sumGrants((grant) => grant.byId === supervisor.id && !grant.committeeId),
    );
  }
}

async function assertInvariants(season) {
  await assertLedgerReconciles(database);
  await assertLedgerHoldsConfirmedTxns(season);
  await assertCirculationEqualsBalances(season);
  await assertStockIsConserved(season);
  await assertGrantsAreWithinLimits(season);
}

test('random concurrent money actions neither lose nor create a coin', async () => {
  server.clock.set(new Date());
  const succeededTypes = [];
  const property = fc.asyncProperty(
    fc.array(batchArbitrary, { minLength: 3, maxLength: 4 }),
    async (batches) => {
      const season = await createContendedSeason(server);
      for (const batch of batches) {
        succeededTypes.push(...(await runBatch(season, batch)));
        await assertInvariants(season);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
  const untestedTypes = REQUEST_TYPES.filter((type) => !succeededTypes.includes(type));
  assert.deepEqual(untestedTypes, []);
});

test('closing the season amid money actions loses no coin and leaves no order pending', async () => {
  server.clock.set(new Date());
  const property = fc.asyncProperty(
    batchArbitrary,
    batchArbitrary,
    async (firstBatch, lastBatch) => {
      const season = await createContendedSeason(server);
      const { association, admin } = season;
      await runBatch(season, firstBatch);
      await Promise.all([
        runBatch(season, lastBatch.slice(0, 5)),
        requireSuccess(admin.api.post(`/seasons/${association.season.id}/close`)),
        runBatch(season, lastBatch.slice(5)),
      ]);
      await assertInvariants(season);
      const pendingOrders = await database.queryRows(
        "SELECT id FROM orders WHERE association_id = $1 AND status = 'pending'",
        [association.id],
      );
      assert.deepEqual(pendingOrders, []);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
