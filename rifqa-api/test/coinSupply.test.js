import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import {
  createCoinSeason,
  getRiyadhInstant,
  postGrant,
  postTransfer,
} from './support/coinFixtures.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const getSupply = (admin) => requireSuccess(admin.api.get('/coin-supply'));

test('the totals account for every coin issued', async () => {
  const { association, admin, supervisor, student, classmate } = await createCoinSeason(server);
  const item = await association.addStoreItem({ priceCoins: 10 });
  await postGrant(supervisor, classmate, 40);
  await postTransfer(student, classmate, 50);
  await student.api.post('/orders', { itemId: item.id, qty: 1 });
  await supervisor.api.post('/counter-sales', {
    personId: classmate.id,
    items: [{ itemId: item.id, qty: 2 }],
  });
  await supervisor.api.post('/violations', { personId: student.id, type: 'Late', fineCoins: 7 });
  const { days, grantsBySupervisor, ...totals } = await getSupply(admin);
  assert.deepEqual(totals, {
    issued: 140,
    salaries: 100,
    granted: 40,
    spent: 30,
    fined: 7,
    customs: 3,
    inCirculation: 100,
  });
});

test('a cancelled order does not count as spent', async () => {
  const { association, admin, student } = await createCoinSeason(server);
  const item = await association.addStoreItem();
  const order = await requireSuccess(student.api.post('/orders', { itemId: item.id, qty: 1 }));
  await student.api.post(`/orders/${order.id}/cancel`);
  assert.equal((await getSupply(admin)).spent, 0);
});

test('grants are totalled per supervisor without the undone ones', async () => {
  const { admin, supervisor, student } = await createCoinSeason(server);
  await postGrant(supervisor, student, 10);
  await postGrant(supervisor, student, 15);
  const mistakenGrant = await requireSuccess(postGrant(supervisor, student, 50));
  await admin.api.post(`/txns/${mistakenGrant.id}/undo`);
  const { grantsBySupervisor } = await getSupply(admin);
  assert.deepEqual(
    grantsBySupervisor.map((total) => [total.personId, total.amount, total.grantCount]),
    [[supervisor.id, 25, 2]],
  );
});

test("days split at the season's midnight", async () => {
  server.clock.set(getRiyadhInstant(0, '23:59'));
  const { admin, student } = await createCoinSeason(server);
  server.clock.advance(MINUTE_MS);
  await postGrant(admin, student, 10);
  const { days } = await getSupply(admin);
  assert.deepEqual(
    days.map((day) => day.inCirculation),
    [100, 110],
  );
});

test('the supply is zero before the first season', async () => {
  const association = await createAssociation(server, { season: null });
  assert.equal((await getSupply(await association.addPerson('admin'))).issued, 0);
});
