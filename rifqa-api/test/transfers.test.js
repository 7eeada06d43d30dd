import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { bankRefusals } from 'rifqa-core/Bank';
import { ATTEMPT_LIMITS } from '../src/features/Auth/attemptLimits.js';
import { createCoinSeason, postTransfer } from './support/coinFixtures.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const CLASSMATE_FIELDS = ['avatar', 'displayName', 'id', 'teamColor', 'teamName'];

test('acceptance check 5: 50 of 100 coins at 5% customs leaves 47 and shows a fee of 3', async () => {
  const { student, classmate } = await createCoinSeason(server, { customsRatePct: 5 });
  const response = await postTransfer(student, classmate, 50);
  assert.equal(response.status, 201);
  assert.equal(response.body.fee, 3);
  assert.equal((await student.api.get('/me/wallet')).body.balance, 47);
  assert.equal((await classmate.api.get('/me/wallet')).body.balance, 50);
  assert.equal((await student.api.get('/me/txns')).body.items[0].fee, 3);
});

test('a fractional customs rate is applied exactly', async () => {
  const { student, classmate } = await createCoinSeason(server, { customsRatePct: 2.5 });
  assert.equal((await postTransfer(student, classmate, 80)).body.fee, 2);
});

for (const [label, buildRecipientKey] of Object.entries({
  'card number': (person) => ({ toCardCode: person.cardNumber }),
  'lower-case card code with spaces': (person) => ({
    toCardCode: ` ${person.cardCode.toLowerCase()} `,
  }),
  'person id': (person) => ({ toPersonId: person.id }),
})) {
  test(`a transfer finds its recipient by ${label}`, async () => {
    const { student, classmate } = await createCoinSeason(server);
    const { body } = await student.api.post('/transfers', {
      ...buildRecipientKey(classmate),
      amount: 10,
    });
    assert.equal(body.toId, classmate.id);
  });
}

test('Arabic-Indic digits are read as an amount', async () => {
  const { student, classmate } = await createCoinSeason(server);
  assert.equal((await postTransfer(student, classmate, '٥٠')).body.amount, 50);
});

for (const [amount, code] of [
  [-5, 'tooSmall'],
  [0, 'tooSmall'],
  [1.5, 'notInteger'],
  [501, 'tooBig'],
  [1e30, 'tooBig'],
  ['many', 'notNumber'],
  [null, 'required'],
]) {
  test(`a transfer of ${amount} is refused as ${code}`, async () => {
    const { student, classmate } = await createCoinSeason(server);
    assertFieldError(await postTransfer(student, classmate, amount), 'amount', code);
  });
}

test('a transfer without a recipient is an error at toCardCode', async () => {
  const { student } = await createCoinSeason(server);
  assertFieldError(await student.api.post('/transfers', { amount: 5 }), 'toCardCode', 'required');
});

test('a balance that covers the amount but not the fee moves nothing', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  assertRefusal(await postTransfer(student, classmate, 96), commonRefusals.INSUFFICIENT_BALANCE);
  assert.equal(await association.getBalance(student.id), 100);
});

test('a transfer to oneself is refused', async () => {
  const { student } = await createCoinSeason(server);
  assertRefusal(await postTransfer(student, student, 5), bankRefusals.TRANSFER_TO_SELF);
});

test('a transfer to a revoked card is refused', async () => {
  const { association, student } = await createCoinSeason(server);
  const revoked = await association.addPerson('student', { cardStatus: 'revoked' });
  assertRefusal(await postTransfer(student, revoked, 5), bankRefusals.RECIPIENT_REVOKED);
});

test("a supervisor's card is an unknown recipient", async () => {
  const { student, supervisor } = await createCoinSeason(server);
  assertRefusal(await postTransfer(student, supervisor, 5), bankRefusals.RECIPIENT_NOT_FOUND);
});

test("another association's card is an unknown recipient", async () => {
  const { student } = await createCoinSeason(server);
  const other = await createCoinSeason(server);
  assertRefusal(await postTransfer(student, other.student, 5), bankRefusals.RECIPIENT_NOT_FOUND);
});

test("another association's person id is an unknown recipient", async () => {
  const { student } = await createCoinSeason(server);
  const other = await createCoinSeason(server);
  const response = await student.api.post('/transfers', {
    toPersonId: other.student.id,
    amount: 5,
  });
  assertRefusal(response, bankRefusals.RECIPIENT_NOT_FOUND);
});

test("a card of the association's previous season is an unknown recipient", async () => {
  const { association, classmate } = await createCoinSeason(server);
  await startNextSeason(association);
  const sender = await association.addPerson('student', { balance: 50 });
  assertRefusal(await postTransfer(sender, classmate, 5), bankRefusals.RECIPIENT_NOT_FOUND);
});

test('a fee that differs from the confirmed one is refused', async () => {
  const { student, classmate } = await createCoinSeason(server, { customsRatePct: 10 });
  const transfer = { toPersonId: classmate.id, amount: 50, expectedFee: 3 };
  assertRefusal(await student.api.post('/transfers', transfer), bankRefusals.CUSTOMS_CHANGED);
});

test('guessing recipients locks the sender out of card lookups', async () => {
  const { student, classmate } = await createCoinSeason(server);
  for (let index = 0; index < ATTEMPT_LIMITS.recipientBySender.maxAttempts; index += 1) {
    await student.api.post('/recipient-lookups', { cardCode: `GUESS${index}` });
  }
  assertRefusal(await postTransfer(student, classmate, 5), commonRefusals.TOO_MANY_ATTEMPTS);
});

test('parallel transfers cannot overdraw a wallet', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await Promise.all(Array.from({ length: 30 }, () => postTransfer(student, classmate, 20)));
  assert.equal(await association.getBalance(student.id), 16);
  assert.equal(await association.getBalance(classmate.id), 80);
});

test('parallel transfers in opposite directions all succeed', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await association.addCoins(classmate.id, 100);
  const requests = Array.from({ length: 20 }, () => [
    postTransfer(student, classmate, 1),
    postTransfer(classmate, student, 1),
  ]);
  const responses = await Promise.all(requests.flat());
  assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([201]));
});

test('a card lookup returns only the name, avatar and team', async () => {
  const { student, classmate } = await createCoinSeason(server);
  const { body } = await student.api.post('/recipient-lookups', { cardCode: classmate.cardNumber });
  assert.deepEqual(Object.keys(body).sort(), CLASSMATE_FIELDS);
});

test('the classmate search returns only the name, avatar and team', async () => {
  const { student } = await createCoinSeason(server);
  const { body } = await student.api.get('/classmates');
  assert.deepEqual(Object.keys(body.items[0]).sort(), CLASSMATE_FIELDS);
});

async function listClassmateIds(student, search = '') {
  const { body } = await student.api.get(`/classmates?${new URLSearchParams({ search })}`);
  return body.items.map((classmate) => classmate.id);
}

test('the classmate search omits the caller, staff and revoked cards', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await association.addPerson('student', { cardStatus: 'revoked' });
  assert.deepEqual(await listClassmateIds(student), [classmate.id]);
});

test('the classmate search ignores hamza forms and spaces inside a name', async () => {
  const { association, student } = await createCoinSeason(server);
  const match = await association.addPerson('student', { displayName: 'أحمد عبد الله' });
  assert.deepEqual(await listClassmateIds(student, 'عبدالله احمد'), [match.id]);
});

test('the classmate search has no wildcard characters', async () => {
  const { student } = await createCoinSeason(server);
  assert.deepEqual(await listClassmateIds(student, '%'), []);
});

test('the latest recipient is listed first', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  const recipient = await association.addPerson('student', { displayName: 'Ziyad' });
  await postTransfer(student, recipient, 5);
  assert.deepEqual(await listClassmateIds(student), [recipient.id, classmate.id]);
});
