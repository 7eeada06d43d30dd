import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { allowanceRefusals } from 'rifqa-core/Allowance';
import { bankRefusals } from 'rifqa-core/Bank';
import { requireSuccess } from '../../dev/httpClient.js';
import { createCoinSeason, getRiyadhInstant, postGrant } from './support/coinFixtures.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const getAllowance = (person) => requireSuccess(person.api.get('/me/allowance'));

function putLimits(admin, supervisor, overrides) {
  return admin.api.put(`/people/${supervisor.id}/limits`, {
    coinLimit: 100,
    pointLimit: 100,
    ...overrides,
  });
}

test('acceptance check 4: with 90 of 100 coins used, a grant of 20 is refused', async () => {
  const { association, supervisor, classmate } = await createCoinSeason(server);
  await requireSuccess(postGrant(supervisor, classmate, 90));
  const { status, body } = await postGrant(supervisor, classmate, 20);
  assert.deepEqual([status, body.message], [409, 'Daily allowance exceeded']);
  assert.equal(await association.getBalance(classmate.id), 90);
});

test("the day's first grant cannot exceed the limit", async () => {
  const { supervisor, student } = await createCoinSeason(server);
  assertRefusal(await postGrant(supervisor, student, 101), allowanceRefusals.ALLOWANCE_EXCEEDED);
});

test('parallel grants use exactly the limit', async () => {
  const { supervisor, student, classmate } = await createCoinSeason(server);
  const responses = await Promise.all(
    Array.from({ length: 40 }, (_item, index) =>
      postGrant(supervisor, index % 2 ? student : classmate, 10),
    ),
  );
  assert.equal(responses.filter((response) => response.status === 201).length, 10);
  assert.equal((await getAllowance(supervisor)).coinsUsed, 100);
});

test("the allowance resets at the season's midnight", async () => {
  const { supervisor, student } = await createCoinSeason(server);
  server.clock.set(getRiyadhInstant(1, '23:59'));
  await requireSuccess(postGrant(supervisor, student, 100));
  server.clock.advance(MINUTE_MS);
  assert.equal((await postGrant(supervisor, student, 100)).status, 201);
});

test('the allowance does not reset at midnight UTC', async () => {
  const { supervisor, student } = await createCoinSeason(server);
  server.clock.set(getRiyadhInstant(1, '02:30'));
  await requireSuccess(postGrant(supervisor, student, 100));
  server.clock.advance(HOUR_MS);
  assertRefusal(await postGrant(supervisor, student, 1), allowanceRefusals.ALLOWANCE_EXCEEDED);
});

test('an admin grants without an allowance', async () => {
  const { admin, student } = await createCoinSeason(server);
  assert.equal((await postGrant(admin, student, 5000)).status, 201);
  assert.equal((await getAllowance(admin)).coinLimit, null);
});

for (const [amount, code] of [
  [-10, 'tooSmall'],
  [0, 'tooSmall'],
  [2.5, 'notInteger'],
  [2 ** 31, 'tooBig'],
]) {
  test(`a grant of ${amount} is refused as ${code}`, async () => {
    const { admin, student } = await createCoinSeason(server);
    assertFieldError(await postGrant(admin, student, amount), 'amount', code);
  });
}

test('a supervisor cannot grant coins to themself', async () => {
  const { supervisor } = await createCoinSeason(server);
  assertRefusal(await postGrant(supervisor, supervisor, 5), commonRefusals.NOT_FOUND);
});

test('a grant to a revoked card is refused', async () => {
  const { association, supervisor } = await createCoinSeason(server);
  const revoked = await association.addPerson('student', { cardStatus: 'revoked' });
  assertRefusal(await postGrant(supervisor, revoked, 5), bankRefusals.RECIPIENT_REVOKED);
});

test("a grant to another association's student answers 404", async () => {
  const { supervisor } = await createCoinSeason(server);
  const other = await createCoinSeason(server);
  assertRefusal(await postGrant(supervisor, other.student, 5), commonRefusals.NOT_FOUND);
});

test('a raised limit is in force at once', async () => {
  const { admin, supervisor, student } = await createCoinSeason(server);
  await postGrant(supervisor, student, 100);
  await putLimits(admin, supervisor, { coinLimit: 120 });
  assert.equal((await postGrant(supervisor, student, 20)).status, 201);
});

test("a limit lowered below today's usage is in force at once", async () => {
  const { admin, supervisor, student } = await createCoinSeason(server);
  await postGrant(supervisor, student, 50);
  await putLimits(admin, supervisor, { coinLimit: 10 });
  assertRefusal(await postGrant(supervisor, student, 1), allowanceRefusals.ALLOWANCE_EXCEEDED);
});

test('the default limits apply only to supervisors without limits of their own', async () => {
  const { association, admin, supervisor } = await createCoinSeason(server);
  await putLimits(admin, supervisor, { coinLimit: 70 });
  await admin.api.put('/season/default-limits', { coinLimit: 30, pointLimit: 40 });
  const newSupervisor = await association.addPerson('supervisor');
  assert.equal((await getAllowance(newSupervisor)).coinLimit, 30);
  assert.equal((await getAllowance(supervisor)).coinLimit, 70);
});

test("deleting a supervisor's limits restores the default", async () => {
  const { admin, supervisor } = await createCoinSeason(server);
  await requireSuccess(putLimits(admin, supervisor, { coinLimit: 70 }));
  await admin.api.delete(`/people/${supervisor.id}/limits`);
  assert.equal((await getAllowance(supervisor)).coinLimit, 100);
});

test('an absent cap is kept and a null cap is removed', async () => {
  const { admin, supervisor } = await createCoinSeason(server);
  await putLimits(admin, supervisor, { saleCap: 30, fineCap: 10 });
  await putLimits(admin, supervisor, { fineCap: null });
  const { saleCap, fineCap } = await getAllowance(supervisor);
  assert.deepEqual({ saleCap, fineCap }, { saleCap: 30, fineCap: null });
});

test('a sale over the cap is refused', async () => {
  const { association, admin, supervisor, student } = await createCoinSeason(server);
  const item = await association.addStoreItem({ priceCoins: 10 });
  await putLimits(admin, supervisor, { saleCap: 29 });
  const sale = { personId: student.id, items: [{ itemId: item.id, qty: 3 }] };
  assertRefusal(
    await supervisor.api.post('/counter-sales', sale),
    allowanceRefusals.SALE_CAP_EXCEEDED,
  );
});

test('a fine may equal the cap but not exceed it', async () => {
  const { admin, supervisor, student } = await createCoinSeason(server);
  await putLimits(admin, supervisor, { fineCap: 10 });
  const postFine = (fineCoins) =>
    supervisor.api.post('/violations', { personId: student.id, type: 'Late', fineCoins });
  assert.equal((await postFine(10)).status, 201);
  assertRefusal(await postFine(11), allowanceRefusals.FINE_CAP_EXCEEDED);
});

test("the admin's list holds each supervisor with today's usage", async () => {
  const { admin, supervisor, student } = await createCoinSeason(server);
  await postGrant(supervisor, student, 35);
  const { items } = await requireSuccess(admin.api.get('/allowances'));
  assert.deepEqual(
    items.map((item) => [item.supervisorId, item.coinsUsed]),
    [[supervisor.id, 35]],
  );
});

test('a supervisor cannot change their own limits', async () => {
  const { supervisor } = await createCoinSeason(server);
  assertRefusal(await putLimits(supervisor, supervisor), commonRefusals.NOT_ALLOWED);
});

test("the limits of another association's supervisor answer 404", async () => {
  const { admin } = await createCoinSeason(server);
  const other = await createCoinSeason(server);
  assertRefusal(await putLimits(admin, other.supervisor), commonRefusals.NOT_FOUND);
});
