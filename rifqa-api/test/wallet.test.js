import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import {
  createCoinSeason,
  getRiyadhInstant,
  postGrant,
  postTransfer,
} from './support/coinFixtures.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const listAmounts = (response) => response.body.items.map((txn) => txn.amount);

test('the wallet holds the balance and the next salary', async () => {
  const { association, student } = await createCoinSeason(server);
  const { balance, nextSalaryAt, salaryCoins } = (await student.api.get('/me/wallet')).body;
  assert.deepEqual(
    { balance, nextSalaryAt, salaryCoins },
    { balance: 100, nextSalaryAt: association.season.nextSalaryAt.toISOString(), salaryCoins: 20 },
  );
});

test("the wallet announces no salary after the season's last day", async () => {
  const { student } = await createCoinSeason(server, {
    nextSalaryAt: getRiyadhInstant(90, '00:00'),
  });
  assert.equal((await student.api.get('/me/wallet')).body.nextSalaryAt, null);
});

test('a new transaction between two pages neither repeats nor skips a row', async () => {
  const { association, admin, student, classmate } = await createCoinSeason(server);
  await association.addCoins(student.id, 900);
  const amounts = Array.from({ length: 30 }, (_item, index) => index + 1);
  for (const amount of amounts) {
    await (amount % 2
      ? postGrant(admin, student, amount)
      : postTransfer(student, classmate, amount));
  }
  const firstPage = await student.api.get('/me/txns');
  await postGrant(admin, student, 77);
  const secondPage = await student.api.get(`/me/txns?cursor=${firstPage.body.nextCursor}`);
  assert.deepEqual(
    [...listAmounts(firstPage), ...listAmounts(secondPage)],
    [100, 900, ...amounts].reverse(),
  );
});

test('a transfer names both students', async () => {
  const { student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 5);
  const [{ fromName, toName }] = (await classmate.api.get('/me/txns')).body.items;
  assert.deepEqual([fromName, toName], [student.displayName, classmate.displayName]);
});

test("a student cannot list a classmate's transactions", async () => {
  const { student, classmate } = await createCoinSeason(server);
  assert.deepEqual(listAmounts(await classmate.api.get(`/me/txns?personId=${student.id}`)), []);
  assertRefusal(
    await classmate.api.get(`/txns?personId=${student.id}`),
    commonRefusals.NOT_ALLOWED,
  );
});

test('a malformed cursor is a field error', async () => {
  const { student } = await createCoinSeason(server);
  assertFieldError(await student.api.get('/me/txns?cursor=abc'), 'cursor', 'invalid');
});

for (const [filterName, buildQuery, expectedAmounts] of [
  ['nothing', () => '', [7, 5, 100]],
  ['student', (student) => `personId=${student.id}`, [5, 100]],
  ['kind', () => 'kind=grant', [7, 5]],
  ['their own entries', () => 'isByCaller=true', [5]],
]) {
  test(`staff list transactions filtered by ${filterName}`, async () => {
    const { admin, supervisor, student, classmate } = await createCoinSeason(server);
    await postGrant(supervisor, student, 5);
    await postGrant(admin, classmate, 7);
    assert.deepEqual(
      listAmounts(await supervisor.api.get(`/txns?${buildQuery(student)}`)),
      expectedAmounts,
    );
  });
}

test("the transactions of another association's student answer 404", async () => {
  const { admin } = await createCoinSeason(server);
  const other = await createCoinSeason(server);
  assertRefusal(
    await admin.api.get(`/txns?personId=${other.student.id}`),
    commonRefusals.NOT_FOUND,
  );
});
