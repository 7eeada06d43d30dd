import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS } from 'rifqa-core';
import { IDEMPOTENCY_KEY_TTL_MS } from 'rifqa-core/Bank';
import { requireSuccess } from '../../dev/httpClient.js';
import { deleteExpiredIdempotencyKeys } from '../src/middleware/idempotency.js';
import { createCoinSeason, postGrant, postTransfer } from './support/coinFixtures.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const HEADERS = { 'Idempotency-Key': 'request-1' };

async function isCommittedFor(person) {
  return (await person.api.get('/me/request-status?key=request-1')).body.isCommitted;
}

test('a repeat returns the first result although the balance no longer covers it', async () => {
  const { student, classmate } = await createCoinSeason(server);
  const first = await postTransfer(student, classmate, 90, HEADERS);
  const repeat = await postTransfer(student, classmate, 90, HEADERS);
  assert.deepEqual([repeat.status, repeat.body], [201, first.body]);
});

test("a repeat returns the first result after the recipient's card is revoked", async () => {
  const { admin, student, classmate } = await createCoinSeason(server);
  const first = await postTransfer(student, classmate, 10, HEADERS);
  await requireSuccess(admin.api.delete(`/people/${classmate.id}/card`));
  assert.deepEqual((await postTransfer(student, classmate, 10, HEADERS)).body, first.body);
});

test('parallel requests with one key all succeed and move coins once', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await Promise.all(
    Array.from({ length: 25 }, () => requireSuccess(postTransfer(student, classmate, 10, HEADERS))),
  );
  assert.equal(await association.getBalance(classmate.id), 10);
});

test('a repeated grant uses the allowance once', async () => {
  const { supervisor, student } = await createCoinSeason(server);
  await postGrant(supervisor, student, 10, HEADERS);
  await postGrant(supervisor, student, 10, HEADERS);
  assert.equal((await supervisor.api.get('/me/allowance')).body.coinsUsed, 10);
});

test('a key cannot be reused with another body', async () => {
  const { student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 10, HEADERS);
  assertRefusal(
    await postTransfer(student, classmate, 11, HEADERS),
    commonRefusals.IDEMPOTENCY_KEY_REUSED,
  );
});

test('a refused request does not consume its key', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 100, HEADERS);
  await association.addCoins(student.id, 5);
  assert.equal((await postTransfer(student, classmate, 100, HEADERS)).status, 201);
});

test('only the sender of a request sees it as committed', async () => {
  const { student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 10, HEADERS);
  assert.deepEqual([await isCommittedFor(student), await isCommittedFor(classmate)], [true, false]);
});

test('a key is deleted only after its time to live', async () => {
  const { association, student, classmate } = await createCoinSeason(server);
  await postTransfer(student, classmate, 10, HEADERS);
  await deleteExpiredIdempotencyKeys(
    server.database,
    association.getTimeAfter(IDEMPOTENCY_KEY_TTL_MS - DAY_MS),
  );
  assert.equal(await isCommittedFor(student), true);
  await deleteExpiredIdempotencyKeys(
    server.database,
    association.getTimeAfter(IDEMPOTENCY_KEY_TTL_MS + DAY_MS),
  );
  assert.equal(await isCommittedFor(student), false);
});
