import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { storeRefusals } from 'rifqa-core/Store';
import { requireSuccess } from '../../dev/httpClient.js';
import { cancelPendingOrders } from '../src/features/Store/orders.service.js';
import { createStoreScenario } from './support/storeScenario.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function listOrderIds(person, path) {
  const { items } = await requireSuccess(person.api.get(path));
  return items.map((order) => order.id);
}

test('acceptance check 6: of two students who buy the last item at once, one gets "Out of stock"', async () => {
  const { association, student, item, getStock } = await createStoreScenario(server, { stock: 1 });
  const buyers = [student, await association.addPerson('student', { balance: 100 })];
  const responses = await Promise.all(
    buyers.map((buyer) => buyer.api.post('/orders', { itemId: item.id, qty: 1 })),
  );
  const balances = await Promise.all(buyers.map((buyer) => association.getBalance(buyer.id)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  assert.equal(responses.find((response) => response.status === 409).body.message, 'Out of stock');
  assert.deepEqual(
    balances,
    responses.map((response) => (response.status === 201 ? 90 : 100)),
  );
  assert.equal(await getStock(), 0);
});

test('an order is pending and has a six-character code', async () => {
  const order = await (await createStoreScenario(server)).createOrder();
  assert.equal(order.status, 'pending');
  assert.match(order.code, /^[A-Z0-9]{6}$/);
});

test('an order takes price × qty from the balance and qty from stock', async () => {
  const scenario = await createStoreScenario(server);
  await scenario.createOrder(3);
  assert.deepEqual(await scenario.getBalanceAndStock(), { balance: 70, stock: 2 });
});

test("an order's transaction names the item", async () => {
  const { student, createOrder } = await createStoreScenario(server);
  await createOrder(3);
  const [txn] = (await student.api.get('/me/txns')).body.items;
  assert.deepEqual([txn.kind, txn.note], ['purchase', 'Juice × 3']);
});

for (const [title, scenarioOptions, body, refusal] of [
  ['more than the stock', {}, { qty: 6 }, storeRefusals.OUT_OF_STOCK],
  ['more than the balance', { balance: 19 }, { qty: 2 }, commonRefusals.INSUFFICIENT_BALANCE],
  ['an archived item', { archived: true }, { qty: 1 }, storeRefusals.ITEM_ARCHIVED],
  ['a stale price', {}, { qty: 1, expectedPriceCoins: 8 }, storeRefusals.PRICE_CHANGED],
  [
    'a total beyond 32 bits',
    { priceCoins: 1e6, stock: 1e6 },
    { qty: 1e6 },
    storeRefusals.TOTAL_TOO_LARGE,
  ],
]) {
  test(`an order for ${title} is refused and changes nothing`, async () => {
    const { student, item, getBalanceAndStock } = await createStoreScenario(
      server,
      scenarioOptions,
    );
    const expectedState = await getBalanceAndStock();
    assertRefusal(await student.api.post('/orders', { itemId: item.id, ...body }), refusal);
    assert.deepEqual(await getBalanceAndStock(), expectedState);
  });
}

for (const [qty, code] of [
  [0, 'tooSmall'],
  [-1, 'tooSmall'],
  [1.5, 'notInteger'],
  [1e12, 'tooBig'],
]) {
  test(`qty ${qty} is refused`, async () => {
    const { student, item } = await createStoreScenario(server);
    assertFieldError(await student.api.post('/orders', { itemId: item.id, qty }), 'qty', code);
  });
}

test('parallel requests with one Idempotency-Key create one order', async () => {
  const { student, item, getBalanceAndStock } = await createStoreScenario(server);
  const sendOrder = () =>
    requireSuccess(
      student.api.post('/orders', { itemId: item.id, qty: 1 }, { 'Idempotency-Key': 'order' }),
    );
  const [first, second] = await Promise.all([sendOrder(), sendOrder()]);
  assert.deepEqual(second, first);
  assert.deepEqual(await getBalanceAndStock(), { balance: 90, stock: 4 });
});

test('cancelling refunds the price paid and restores stock', async () => {
  const { student, supervisor, item, createOrder, getBalanceAndStock } =
    await createStoreScenario(server);
  const order = await createOrder(2);
  await requireSuccess(supervisor.api.patch(`/store-items/${item.id}`, { priceCoins: 40 }));
  assert.equal((await student.api.post(`/orders/${order.id}/cancel`)).body.status, 'cancelled');
  assert.deepEqual(await getBalanceAndStock(), { balance: 100, stock: 5 });
});

test('parallel cancellations by the buyer and staff refund once', async () => {
  const { student, supervisor, createOrder, getBalanceAndStock } =
    await createStoreScenario(server);
  const path = `/orders/${(await createOrder()).id}/cancel`;
  const responses = await Promise.all([student.api.post(path), supervisor.api.post(path)]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
  assert.deepEqual(await getBalanceAndStock(), { balance: 100, stock: 5 });
});

for (const [firstAction, secondAction, refusal] of [
  ['collect', 'cancel', storeRefusals.ORDER_ALREADY_COLLECTED],
  ['collect', 'collect', storeRefusals.ORDER_ALREADY_COLLECTED],
  ['cancel', 'collect', storeRefusals.ORDER_ALREADY_CANCELLED],
]) {
  test(`${secondAction} after ${firstAction} is refused`, async () => {
    const { supervisor, createOrder } = await createStoreScenario(server);
    const order = await createOrder();
    await requireSuccess(supervisor.api.post(`/orders/${order.id}/${firstAction}`));
    assertRefusal(await supervisor.api.post(`/orders/${order.id}/${secondAction}`), refusal);
  });
}

test('of a parallel collect and cancel, exactly one succeeds', async () => {
  const { student, supervisor, createOrder, getBalanceAndStock } =
    await createStoreScenario(server);
  const order = await createOrder();
  const [cancellation, collection] = await Promise.all([
    student.api.post(`/orders/${order.id}/cancel`),
    supervisor.api.post(`/orders/${order.id}/collect`),
  ]);
  assert.deepEqual([cancellation.status, collection.status].sort(), [200, 409]);
  assert.deepEqual(
    await getBalanceAndStock(),
    cancellation.status === 200 ? { balance: 100, stock: 5 } : { balance: 90, stock: 4 },
  );
});

test("a classmate cannot read or cancel another student's order", async () => {
  const { association, createOrder } = await createStoreScenario(server);
  const order = await createOrder();
  const classmate = await association.addPerson('student');
  assertRefusal(await classmate.api.get(`/orders/${order.id}`), commonRefusals.NOT_FOUND);
  assertRefusal(await classmate.api.post(`/orders/${order.id}/cancel`), commonRefusals.NOT_FOUND);
  assert.deepEqual(await listOrderIds(classmate, `/me/orders?buyerId=${order.buyerId}`), []);
});

test('a supervisor without sellAtCounter cannot cancel an order', async () => {
  const { association, createOrder } = await createStoreScenario(server);
  const order = await createOrder();
  const { api } = await association.addPerson('supervisor', {
    withdrawnAbilities: ['sellAtCounter'],
  });
  assertRefusal(await api.post(`/orders/${order.id}/cancel`), commonRefusals.NOT_ALLOWED);
});

test("another association's order and item are not found", async () => {
  const order = await (await createStoreScenario(server)).createOrder();
  const { supervisor, student } = await createStoreScenario(server);
  const responses = await Promise.all([
    supervisor.api.get(`/orders/${order.id}`),
    supervisor.api.get(`/orders?buyerId=${order.buyerId}`),
    supervisor.api.post(`/orders/${order.id}/collect`),
    supervisor.api.post(`/orders/${order.id}/cancel`),
    student.api.post('/orders', { itemId: order.itemId, qty: 1 }),
  ]);
  for (const response of responses) assertRefusal(response, commonRefusals.NOT_FOUND);
});

test('staff find an order by its code, typed in lower case with a space', async () => {
  const { supervisor, createOrder } = await createStoreScenario(server);
  const order = await createOrder();
  await createOrder();
  const code = `${order.code.slice(0, 3)} ${order.code.slice(3)}`.toLowerCase();
  assert.deepEqual(await listOrderIds(supervisor, `/orders?code=${code}`), [order.id]);
});

test("staff list one buyer's pending orders", async () => {
  const { association, student, supervisor, createOrder } = await createStoreScenario(server);
  const pendingOrder = await createOrder();
  await supervisor.api.post(`/orders/${(await createOrder()).id}/collect`);
  await createOrder(1, await association.addPerson('student', { balance: 10 }));
  const path = `/orders?status=pending&buyerId=${student.id}`;
  assert.deepEqual(await listOrderIds(supervisor, path), [pendingOrder.id]);
});

test('the second page of orders starts after the first', async () => {
  const { student, createOrder } = await createStoreScenario(server, { priceCoins: 1, stock: 21 });
  const oldestOrder = await createOrder();
  await Promise.all(Array.from({ length: 20 }, () => createOrder()));
  const { nextCursor } = (await student.api.get('/me/orders')).body;
  assert.deepEqual(await listOrderIds(student, `/me/orders?cursor=${nextCursor}`), [
    oldestOrder.id,
  ]);
});

test('cancelPendingOrders refunds every pending order and no collected one', async () => {
  const { association, supervisor, createOrder, getBalanceAndStock } =
    await createStoreScenario(server);
  await createOrder(1);
  await createOrder(2);
  await supervisor.api.post(`/orders/${(await createOrder()).id}/collect`);
  const context = {
    associationId: association.id,
    seasonId: association.season.id,
    now: server.clock.now(),
  };
  await server.database.runTransaction((transaction) => cancelPendingOrders(transaction, context));
  assert.deepEqual(await getBalanceAndStock(), { balance: 90, stock: 4 });
});
