import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { commonRefusals, MINUTE_MS } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { createAssociation } from '../../dev/fixtures.js';
import { startLocalServer } from '../../dev/localServer.js';
import { ATTEMPT_LIMITS } from '../src/features/Auth/attemptLimits.js';
import { createInstallation, UNKNOWN_CODE } from './support/installation.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

// Client addresses are documentation ranges, passed as X-Forwarded-For to the loopback server.
const server = await startTestServer({ env: { TRUST_PROXY: '1' } });
const association = await createAssociation(server);
const PASSWORD = 'date palm lantern';
const ADDRESS_LIMIT = ATTEMPT_LIMITS.signInByAddress;

beforeEach(() => server.clock.set(Date.now()));

const addStudent = () => association.addPerson('student', { isSignedIn: false });
const runInParallel = (count, action) =>
  Promise.all(Array.from({ length: count }, (_value, index) => action(index)));
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;

async function runInSequence(count, action) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await action(index));
  return results;
}

async function createLockedPhone() {
  const phone = createInstallation(server);
  await runInSequence(3, () => phone.signInWithCard(UNKNOWN_CODE));
  return phone;
}

function signInWithoutInstallId(address, target = server) {
  const headers = { 'X-Install-Id': '', 'X-Forwarded-For': address };
  return createInstallation(target).post('/auth/card', { code: UNKNOWN_CODE }, headers);
}

test('only the third failure in a row answers 401 with retryAfter 60', async () => {
  const phone = createInstallation(server);
  const responses = await runInSequence(3, () => phone.signInWithCard(UNKNOWN_CODE));
  assert.deepEqual(
    responses.map(({ status, body }) => [status, body.message, body.retryAfter]),
    [undefined, undefined, 60].map((retryAfter) => [401, 'Code not recognised', retryAfter]),
  );
});

test('a correct code during the lockout answers 429 with the remaining seconds', async () => {
  const phone = await createLockedPhone();
  server.clock.advance(20_000);
  const response = await phone.signInWithCard((await addStudent()).cardCode);
  assertRefusal(response, commonRefusals.TOO_MANY_ATTEMPTS);
  assert.deepEqual([response.body.retryAfter, response.headers.get('retry-after')], [40, '40']);
});

test('tries during the lockout do not extend it', async () => {
  const phone = await createLockedPhone();
  server.clock.advance(59_000);
  await phone.signInWithCard(UNKNOWN_CODE);
  server.clock.advance(1000);
  assert.equal((await phone.signInWithCard((await addStudent()).cardCode)).status, 200);
});

test("a success resets the installation's count", async () => {
  const phone = createInstallation(server);
  await runInSequence(2, () => phone.signInWithCard(UNKNOWN_CODE));
  await phone.signInWithCard((await addStudent()).cardCode);
  assert.equal((await phone.signInWithCard(UNKNOWN_CODE)).body.retryAfter, undefined);
});

test('of 40 parallel wrong codes, exactly three are answered', async () => {
  const phone = createInstallation(server);
  const responses = await runInParallel(40, () => phone.signInWithCard(UNKNOWN_CODE));
  assert.deepEqual([countStatus(responses, 401), countStatus(responses, 429)], [3, 37]);
});

test('parallel correct sign-ins from one installation all succeed', async () => {
  const { email } = await association.addPerson('admin', { password: PASSWORD });
  const phone = createInstallation(server);
  assert.equal(
    countStatus(await runInParallel(12, () => phone.signInWithPassword(email, PASSWORD)), 200),
    12,
  );
});

test('an email is locked after three failures from different installations', async () => {
  const { email } = await association.addPerson('admin', { password: PASSWORD });
  const responses = await runInParallel(8, () =>
    createInstallation(server).signInWithPassword(email, 'wrong'),
  );
  assert.equal(countStatus(responses, 401), 3);
  assertRefusal(
    await createInstallation(server).signInWithPassword(email, PASSWORD),
    commonRefusals.TOO_MANY_ATTEMPTS,
  );
});

test('an unknown email gets the same answers as a wrong password', async () => {
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const collectBodies = (email) =>
    runInSequence(
      4,
      async () => (await createInstallation(server).signInWithPassword(email, 'wrong')).body,
    );
  assert.deepEqual(await collectBodies('unknown@example.com'), await collectBodies(admin.email));
});

test('without X-Install-Id, failures count per address', async () => {
  await runInSequence(3, () => signInWithoutInstallId('192.0.2.1'));
  assertRefusal(await signInWithoutInstallId('192.0.2.1'), commonRefusals.TOO_MANY_ATTEMPTS);
  assertRefusal(await signInWithoutInstallId('192.0.2.2'), authRefusals.CODE_NOT_RECOGNISED);
});

test('the addresses of one IPv6 /64 network share a count', async () => {
  await runInSequence(3, (index) => signInWithoutInstallId(`2001:db8:0:1::${index + 1}`));
  assertRefusal(await signInWithoutInstallId('2001:db8:0:1::ff'), commonRefusals.TOO_MANY_ATTEMPTS);
  assertRefusal(await signInWithoutInstallId('2001:db8:0:2::1'), authRefusals.CODE_NOT_RECOGNISED);
});

test('a lockout holds on a second server that shares the database', async (testContext) => {
  const secondServer = await startLocalServer({
    databaseUrl: server.settings.databaseUrl,
    env: { TRUST_PROXY: '1' },
    clock: server.clock,
  });
  testContext.after(() => secondServer.stop());
  await runInSequence(3, () => signInWithoutInstallId('192.0.2.3'));
  assertRefusal(
    await signInWithoutInstallId('192.0.2.3', secondServer),
    commonRefusals.TOO_MANY_ATTEMPTS,
  );
});

test('a client that changes its id and owns a valid code stops at the address ceiling', async () => {
  const { cardCode } = await addStudent();
  const signIn = (code) =>
    createInstallation(server, { address: '192.0.2.4' }).signInWithCard(code);
  const batches = await runInSequence(11, async () => {
    await signIn(cardCode);
    return runInParallel(ADDRESS_LIMIT.maxAttempts / 10 + 1, () => signIn(UNKNOWN_CODE));
  });
  assert.equal(countStatus(batches.flat(), 401), ADDRESS_LIMIT.maxAttempts);
  assertRefusal(await signIn(cardCode), commonRefusals.TOO_MANY_ATTEMPTS);
  server.clock.advance(ADDRESS_LIMIT.lockoutMs);
  assert.equal((await signIn(cardCode)).status, 200);
});

test('opening morning: 300 children on one address sign in while a guesser is stopped', async () => {
  const hallNetwork = { address: '192.0.2.5' };
  const groups = await runInSequence(10, () => runInParallel(30, addStudent));
  const guesser = createInstallation(server, hallNetwork);
  const childResponses = [];
  const guesserResponses = [];

  async function signInChild(student, index) {
    const phone = createInstallation(server, hallNetwork);
    if (index % 3 === 0) childResponses.push(await phone.signInWithCard(UNKNOWN_CODE));
    childResponses.push(await phone.signInWithCard(student.cardCode));
  }

  for (const students of groups) {
    const guesses = runInParallel(20, () => guesser.signInWithCard(UNKNOWN_CODE));
    await Promise.all(students.map(signInChild));
    guesserResponses.push(...(await guesses));
    server.clock.advance((2 * MINUTE_MS) / groups.length);
  }

  assert.deepEqual(
    [200, 401, 429].map((status) => countStatus(childResponses, status)),
    [300, 100, 0],
  );
  assert.deepEqual(
    [401, 429].map((status) => countStatus(guesserResponses, status)),
    [6, 194],
  );
});
