import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { committeesRefusals } from 'rifqa-core/Committees';
import { requireSuccess } from '../../dev/httpClient.js';
import { createCommitteeFixture, submitExpense } from './support/committeeFixture.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createPrizeFixture(budgetCoins = 200) {
  const fixture = await createCommitteeFixture(server, { budgetCoins });
  const supervisor = await fixture.association.addPerson('supervisor');
  const prize = { committeeId: fixture.committee.id, personId: fixture.member.id };
  const payPrize = (fields, headers) =>
    supervisor.api.post('/prizes', { ...prize, ...fields }, headers);
  return { ...fixture, supervisor, payPrize };
}

test('a new committee has its whole budget remaining', async () => {
  const { admin } = await createCommitteeFixture(server);
  const { status, body } = await admin.api.post('/committees', {
    name: 'Media',
    budgetMoney: '١٬٥٠٠٫٥',
  });
  assert.deepEqual(
    [status, body.budgetMoney, body.spent, body.remaining, body.budgetCoins],
    [201, '1500.50', '0.00', '1500.50', null],
  );
});

test('a duplicate name is an error at the name field', async () => {
  const { admin, committee } = await createCommitteeFixture(server);
  const response = await admin.api.post('/committees', { name: committee.name, budgetMoney: 1 });
  assertFieldError(response, 'name', 'nameTaken');
});

test('an edit keeps the fields that it does not name', async () => {
  const { admin, committee } = await createCommitteeFixture(server, { budgetCoins: 50 });
  const { body } = await admin.api.patch(`/committees/${committee.id}`, { budgetMoney: '20' });
  assert.deepEqual([body.name, body.budgetMoney, body.budgetCoins], [committee.name, '20.00', 50]);
});

test('an added member can read the committee at once', async () => {
  const { association, admin, committee } = await createCommitteeFixture(server);
  const student = await association.addPerson('student');
  await admin.api.post(`/committees/${committee.id}/members`, { personIds: [student.id] });
  assert.equal((await student.api.get('/me/committee')).body.members.length, 3);
});

test('a removed member loses access at once', async () => {
  const { admin, committee, member } = await createCommitteeFixture(server);
  await admin.api.delete(`/committees/${committee.id}/members/${member.id}`);
  assertRefusal(await member.api.get('/me/committee'), commonRefusals.NOT_ALLOWED);
});

test("adding another association's person adds nobody", async () => {
  const { association, admin, committee } = await createCommitteeFixture(server);
  const other = await createCommitteeFixture(server);
  const personIds = [(await association.addPerson('student')).id, other.member.id];
  const response = await admin.api.post(`/committees/${committee.id}/members`, { personIds });
  assertRefusal(response, commonRefusals.NOT_FOUND);
  assert.equal((await admin.api.get(`/committees/${committee.id}`)).body.memberCount, 2);
});

test("removing another association's person answers 404", async () => {
  const { admin, committee } = await createCommitteeFixture(server);
  const { member } = await createCommitteeFixture(server);
  const response = await admin.api.delete(`/committees/${committee.id}/members/${member.id}`);
  assertRefusal(response, commonRefusals.NOT_FOUND);
});

test('a new treasurer replaces the previous one', async () => {
  const { admin, committee, member, treasurer } = await createCommitteeFixture(server);
  const { body } = await admin.api.patch(`/committees/${committee.id}/members/${member.id}`, {
    committeeRole: 'treasurer',
  });
  assert.deepEqual(
    body.members.map((person) => [person.id, person.committeeRole]),
    [
      [member.id, 'treasurer'],
      [treasurer.id, 'member'],
    ],
  );
});

test('deleting a committee releases its members', async () => {
  const { admin, committee, member } = await createCommitteeFixture(server);
  assert.equal((await admin.api.delete(`/committees/${committee.id}`)).status, 204);
  assert.equal((await member.api.get('/me')).body.committeeId, null);
});

test('a committee with an expense cannot be deleted', async () => {
  const { admin, committee, member } = await createCommitteeFixture(server);
  await submitExpense(member);
  assertRefusal(await admin.api.delete(`/committees/${committee.id}`), commonRefusals.STILL_IN_USE);
});

test("another association's committee answers 404", async () => {
  const { admin } = await createCommitteeFixture(server);
  const { committee, member } = await createCommitteeFixture(server);
  const path = `/committees/${committee.id}`;
  const responses = await Promise.all([
    admin.api.get(path),
    admin.api.patch(path, { name: 'Taken' }),
    admin.api.delete(path),
    admin.api.delete(`${path}/members/${member.id}`),
    admin.api.get(`/expenses?committeeId=${committee.id}`),
  ]);
  responses.forEach((response) => assertRefusal(response, commonRefusals.NOT_FOUND));
});

test("a closed season's committee is readable but frozen", async () => {
  const { association, admin, committee } = await createCommitteeFixture(server);
  await startNextSeason(association);
  const path = `/committees/${committee.id}?seasonId=${committee.seasonId}`;
  assert.equal((await admin.api.get(path)).status, 200);
  assertRefusal(await admin.api.patch(path, { name: 'Late' }), commonRefusals.NOT_FOUND);
});

test('a prize above the daily allowance is paid from the coin budget', async () => {
  const { association, member, supervisor, payPrize } = await createPrizeFixture();
  assert.equal((await payPrize({ amount: 150 })).status, 201);
  assert.equal(await association.getBalance(member.id), 150);
  assert.equal((await member.api.get('/me/committee')).body.coinsRemaining, 50);
  assert.equal((await supervisor.api.get('/me/allowance')).body.coinsUsed, 0);
});

test('parallel prizes never exceed the coin budget', async () => {
  const { association, member, payPrize } = await createPrizeFixture(100);
  const responses = await Promise.all(Array.from({ length: 12 }, () => payPrize({ amount: 30 })));
  const refusals = responses.filter(({ body }) => body.code === 'COIN_BUDGET_EXCEEDED');
  assert.equal(refusals.length, 9);
  assert.equal(await association.getBalance(member.id), 90);
});

test('a committee without a coin budget pays no prize', async () => {
  const { payPrize } = await createPrizeFixture(null);
  assertRefusal(await payPrize({ amount: 1 }), committeesRefusals.COIN_BUDGET_EXCEEDED);
});

test('a retried prize is paid once', async () => {
  const { association, member, payPrize } = await createPrizeFixture();
  const headers = { 'Idempotency-Key': 'prize-1' };
  await Promise.all([payPrize({ amount: 40 }, headers), payPrize({ amount: 40 }, headers)]);
  assert.equal(await association.getBalance(member.id), 40);
});

test('an undone prize returns to the coin budget', async () => {
  const { supervisor, payPrize } = await createPrizeFixture();
  const prize = await requireSuccess(payPrize({ amount: 200 }));
  await requireSuccess(supervisor.api.post(`/txns/${prize.id}/undo`, {}));
  assert.equal((await supervisor.api.get('/prize-budgets')).body.items[0].coinsRemaining, 200);
  const { items } = (await supervisor.api.get('/prizes')).body;
  assert.deepEqual(
    items.map((item) => item.isUndone),
    [true],
  );
});

test('a prize goes only to a student', async () => {
  const { supervisor, payPrize } = await createPrizeFixture();
  assertRefusal(await payPrize({ amount: 5, personId: supervisor.id }), commonRefusals.NOT_FOUND);
});

test('the coin budget cannot drop below the prizes already paid', async () => {
  const { admin, committee, payPrize } = await createPrizeFixture();
  await payPrize({ amount: 60 });
  const response = await admin.api.patch(`/committees/${committee.id}`, { budgetCoins: 59 });
  assertFieldError(response, 'budgetCoins', 'belowPaidPrizes');
});

test('prize budgets hold no riyal figure', async () => {
  const { supervisor } = await createPrizeFixture();
  const [budget] = (await supervisor.api.get('/prize-budgets')).body.items;
  assert.deepEqual(Object.keys(budget), [
    'id',
    'name',
    'budgetCoins',
    'coinsSpent',
    'coinsRemaining',
  ]);
});
