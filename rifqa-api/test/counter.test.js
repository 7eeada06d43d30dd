import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { allowanceRefusals } from 'rifqa-core/Allowance';
import { counterRefusals } from 'rifqa-core/Counter';
import { storeRefusals } from 'rifqa-core/Store';
import { requireSuccess } from '../../dev/httpClient.js';
import { createStoreScenario } from './support/storeScenario.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const INITIAL_STATE = { balance: 100, stock: 5 };

const buildLine = (item, qty) => ({ itemId: item.id, qty });

function sellItems({ supervisor, student }, items, headers) {
  return supervisor.api.post('/counter-sales', { personId: student.id, items }, headers);
}

test('a basket is charged as one transaction that names its items', async () => {
  const scenario = await createStoreScenario(server);
  const pen = await scenario.association.addStoreItem({ name: 'Pen', priceCoins: 3 });
  const { status, body } = await sellItems(scenario, [
    buildLine(scenario.item, 2),
    buildLine(pen, 1),
  ]);
  assert.deepEqual(
    [status, body.kind, body.amount, body.note],
    [201, 'counter', 23, 'Juice × 2 + Pen'],
  );
  assert.deepEqual(await scenario.getBalanceAndStock(), { balance: 77, stock: 3 });
});

test('one line out of stock refuses the whole basket and names the item', async () => {
  const scenario = await createStoreScenario(server);
  const pen = await scenario.association.addStoreItem({ name: 'Pen', stock: 0 });
  const response = await sellItems(scenario, [buildLine(scenario.item, 2), buildLine(pen, 1)]);
  assertRefusal(response, storeRefusals.OUT_OF_STOCK);
  assert.equal(response.body.itemName, 'Pen');
  assert.deepEqual(await scenario.getBalanceAndStock(), INITIAL_STATE);
});

test('a basket above the balance leaves stock unchanged', async () => {
  const scenario = await createStoreScenario(server, { priceCoins: 60 });
  assertRefusal(
    await sellItems(scenario, [buildLine(scenario.item, 2)]),
    commonRefusals.INSUFFICIENT_BALANCE,
  );
  assert.deepEqual(await scenario.getBalanceAndStock(), INITIAL_STATE);
});

test('lines of the same item count together against its stock', async () => {
  const scenario = await createStoreScenario(server);
  const line = buildLine(scenario.item, 3);
  assertRefusal(await sellItems(scenario, [line, line]), storeRefusals.OUT_OF_STOCK);
});

test('a stale expectedPriceCoins refuses the sale', async () => {
  const scenario = await createStoreScenario(server);
  const line = { ...buildLine(scenario.item, 1), expectedPriceCoins: 9 };
  assertRefusal(await sellItems(scenario, [line]), storeRefusals.PRICE_CHANGED);
});

test('an empty basket is refused', async () => {
  assertFieldError(await sellItems(await createStoreScenario(server), []), 'items', 'tooFew');
});

test('a repeated Idempotency-Key charges once', async () => {
  const scenario = await createStoreScenario(server);
  const headers = { 'Idempotency-Key': 'sale' };
  await requireSuccess(sellItems(scenario, [buildLine(scenario.item, 1)], headers));
  await requireSuccess(sellItems(scenario, [buildLine(scenario.item, 1)], headers));
  assert.deepEqual(await scenario.getBalanceAndStock(), { balance: 90, stock: 4 });
});

test('parallel baskets with their items in opposite order all succeed', async () => {
  const scenario = await createStoreScenario(server, { priceCoins: 1, stock: 20 });
  const pen = await scenario.association.addStoreItem({ priceCoins: 1, stock: 20 });
  const lines = [buildLine(scenario.item, 1), buildLine(pen, 1)];
  const baskets = Array.from({ length: 10 }, () => [lines, lines.toReversed()]).flat();
  await Promise.all(baskets.map((basket) => requireSuccess(sellItems(scenario, basket))));
  assert.deepEqual(await scenario.getBalanceAndStock(), { balance: 60, stock: 0 });
});

test("a sale may equal the supervisor's cap but not exceed it", async () => {
  const scenario = await createStoreScenario(server);
  const admin = await scenario.association.addPerson('admin');
  const limits = { coinLimit: 100, pointLimit: 100, saleCap: 20 };
  await requireSuccess(admin.api.put(`/people/${scenario.supervisor.id}/limits`, limits));
  assertRefusal(
    await sellItems(scenario, [buildLine(scenario.item, 3)]),
    allowanceRefusals.SALE_CAP_EXCEEDED,
  );
  assert.equal((await sellItems(scenario, [buildLine(scenario.item, 2)])).status, 201);
});

test('a student with a revoked card cannot be charged', async () => {
  const { association, supervisor, item } = await createStoreScenario(server);
  const student = await association.addPerson('student', { balance: 50, cardStatus: 'revoked' });
  assertRefusal(
    await sellItems({ supervisor, student }, [buildLine(item, 1)]),
    counterRefusals.PAYER_REVOKED,
  );
});

test("another association's student and item are not found", async () => {
  const scenario = await createStoreScenario(server);
  const { student, item } = await createStoreScenario(server);
  assertRefusal(await sellItems(scenario, [buildLine(item, 1)]), commonRefusals.NOT_FOUND);
  assertRefusal(
    await sellItems({ ...scenario, student }, [buildLine(scenario.item, 1)]),
    commonRefusals.NOT_FOUND,
  );
});

test('undoing a sale restores the coins and the stock of every line', async () => {
  const scenario = await createStoreScenario(server);
  const lines = [buildLine(scenario.item, 2), buildLine(scenario.item, 1)];
  const sale = await requireSuccess(sellItems(scenario, lines));
  await requireSuccess(scenario.supervisor.api.post(`/txns/${sale.id}/undo`));
  assert.deepEqual(await scenario.getBalanceAndStock(), INITIAL_STATE);
});
