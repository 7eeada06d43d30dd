import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS, MINUTE_MS } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { enqueueJob } from '../src/config/jobQueue.js';
import { generateCard } from '../src/features/Participants/cardCodes.js';
import { createInstallation, createSessionClient, UNKNOWN_CODE } from './support/installation.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const PASSWORD = 'date palm lantern';
const SUMMER_SEASON = { startDate: '2030-06-01', endDate: '2030-07-31' };
// Midnight in Riyadh, 30 days after SUMMER_SEASON's last day.
const SUMMER_CARD_EXPIRY_MS = Date.parse('2030-08-31T00:00:00+03:00');

async function createStudent(associationOptions, personOptions) {
  const association = await createAssociation(server, associationOptions);
  const student = await association.addPerson('student', { isSignedIn: false, ...personOptions });
  return { association, student, phone: createInstallation(server) };
}

async function signInStudent(associationOptions) {
  const { student, phone, association } = await createStudent(associationOptions);
  const session = await requireSuccess(phone.signInWithCard(student.cardCode));
  return { association, student, phone, session };
}

const readProfile = (session) => createSessionClient(server, session).get('/me');

test('a card code signs its holder in', async () => {
  const { association, student, session } = await signInStudent();
  const { id, role, seasonId } = session.person;
  assert.deepEqual(
    { id, role, seasonId },
    { id: student.id, role: 'student', seasonId: association.season.id },
  );
  assert.deepEqual((await readProfile(session)).body, session.person);
});

test('a code is accepted in lower case, with a dash and Arabic-Indic digits', async () => {
  const { phone } = await createStudent({}, { cardCode: 'ACDE3467' });
  assert.equal((await phone.signInWithCard('\u200facde-٣٤٦٧ ')).status, 200);
});

test('a card number does not sign in', async () => {
  const { phone, student } = await createStudent();
  assertRefusal(await phone.signInWithCard(student.cardNumber), authRefusals.CODE_NOT_RECOGNISED);
});

test('a revoked card does not sign in', async () => {
  const { phone, student } = await createStudent({}, { cardStatus: 'revoked' });
  assertRefusal(await phone.signInWithCard(student.cardCode), authRefusals.CODE_NOT_RECOGNISED);
});

test('a card never signs in an admin', async () => {
  const { association, phone } = await createStudent();
  const { cardCode, ...cardColumns } = generateCard(server.keys);
  await association.addPerson('admin', cardColumns);
  assertRefusal(await phone.signInWithCard(cardCode), authRefusals.CODE_NOT_RECOGNISED);
});

test('an admin signs in before the first season, with an email in any case', async () => {
  const association = await createAssociation(server, { season: null });
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const { body } = await createInstallation(server).signInWithPassword(
    admin.email.toUpperCase(),
    PASSWORD,
  );
  assert.deepEqual([body.person.id, body.person.seasonId], [admin.id, null]);
});

test('a password does not sign in a supervisor', async () => {
  const { association, phone } = await createStudent();
  const { email } = await association.addPerson('supervisor', {
    email: 'supervisor@example.com',
    password: PASSWORD,
  });
  assertRefusal(await phone.signInWithPassword(email, PASSWORD), authRefusals.WRONG_CREDENTIALS);
});

test("a card expires 30 days after the season's last day", async () => {
  const { phone, student } = await createStudent({ season: SUMMER_SEASON });
  server.clock.set(SUMMER_CARD_EXPIRY_MS - 1);
  assert.equal((await phone.signInWithCard(student.cardCode)).status, 200);
  server.clock.set(SUMMER_CARD_EXPIRY_MS);
  assertRefusal(await phone.signInWithCard(student.cardCode), authRefusals.CODE_NOT_RECOGNISED);
});

test('a card expires 30 days after its season was closed early', async () => {
  const { phone, student } = await createStudent({
    season: { status: 'closed', closedAt: server.clock.now() },
  });
  server.clock.advance(30 * DAY_MS);
  assertRefusal(await phone.signInWithCard(student.cardCode), authRefusals.CODE_NOT_RECOGNISED);
});

test('joining a new season renews an expired card', async () => {
  const { association, phone, student } = await createStudent({
    season: { status: 'closed', closedAt: server.clock.now() },
  });
  server.clock.advance(200 * DAY_MS);
  const season = await association.addSeason();
  await association.insert('memberships', { seasonId: season.id, personId: student.id });
  assert.equal((await phone.signInWithCard(student.cardCode)).status, 200);
});

test('an expired card cannot refresh', async () => {
  server.clock.set(SUMMER_CARD_EXPIRY_MS - DAY_MS);
  const { phone, session } = await signInStudent({ season: SUMMER_SEASON });
  server.clock.set(SUMMER_CARD_EXPIRY_MS);
  assertRefusal(await phone.refreshSession(session), commonRefusals.NOT_SIGNED_IN);
});

test('a refresh replaces an expired access token and rotates the refresh token', async () => {
  const { phone, session } = await signInStudent();
  server.clock.advance(16 * MINUTE_MS);
  assertRefusal(await readProfile(session), commonRefusals.NOT_SIGNED_IN);
  const refreshed = await requireSuccess(phone.refreshSession(session));
  assert.notEqual(refreshed.refreshToken, session.refreshToken);
  assert.equal((await readProfile(refreshed)).status, 200);
});

test('parallel refreshes all get the same working successor', async () => {
  const { phone, session } = await signInStudent();
  const results = await Promise.all(
    Array.from({ length: 12 }, () => requireSuccess(phone.refreshSession(session))),
  );
  assert.equal(new Set(results.map((result) => result.refreshToken)).size, 1);
  assert.equal((await phone.refreshSession(results[0])).status, 200);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const { phone, session } = await signInStudent();
  await phone.refreshSession(session);
  server.clock.advance(3 * DAY_MS);
  const repeated = await requireSuccess(phone.refreshSession(session));
  assert.equal((await phone.refreshSession(repeated)).status, 200);
});

test('a late repeat of a refresh invalidates the first successor', async () => {
  const { phone, session } = await signInStudent();
  const firstSuccessor = await requireSuccess(phone.refreshSession(session));
  server.clock.advance(2 * MINUTE_MS);
  await phone.refreshSession(session);
  assertRefusal(await phone.refreshSession(firstSuccessor), commonRefusals.NOT_SIGNED_IN);
});

test('reusing a refresh token after its successor ends the session', async () => {
  const { phone, session } = await signInStudent();
  const second = await requireSuccess(phone.refreshSession(session));
  const third = await requireSuccess(phone.refreshSession(second));
  assertRefusal(await phone.refreshSession(session), commonRefusals.NOT_SIGNED_IN);
  assertRefusal(await readProfile(third), commonRefusals.NOT_SIGNED_IN);
});

test('access and refresh tokens are not interchangeable', async () => {
  const { phone, session } = await signInStudent();
  assertRefusal(
    await phone.refreshSession({ refreshToken: session.token }),
    commonRefusals.NOT_SIGNED_IN,
  );
  assertRefusal(await readProfile({ token: session.refreshToken }), commonRefusals.NOT_SIGNED_IN);
});

test('a session that was idle for 60 days cannot refresh', async () => {
  const { phone, session } = await signInStudent();
  server.clock.advance(60 * DAY_MS);
  assertRefusal(await phone.refreshSession(session), commonRefusals.NOT_SIGNED_IN);
});

test('signing out invalidates both tokens', async () => {
  const { phone, session } = await signInStudent();
  await requireSuccess(createSessionClient(server, session).post('/auth/sign-out'));
  assertRefusal(await readProfile(session), commonRefusals.NOT_SIGNED_IN);
  assertRefusal(await phone.refreshSession(session), commonRefusals.NOT_SIGNED_IN);
});

test('only its own installation can revoke a session without tokens', async () => {
  const { phone, session } = await signInStudent();
  await createInstallation(server).post('/auth/revoke', session.person);
  assert.equal((await readProfile(session)).status, 200);
  await phone.post('/auth/revoke', session.person);
  assertRefusal(await readProfile(session), commonRefusals.NOT_SIGNED_IN);
});

test('the cleanup job deletes idle sessions and expired counters, and keeps live ones', async () => {
  const { association, student, phone } = await signInStudent();
  await phone.signInWithCard(UNKNOWN_CODE);
  server.clock.advance(61 * DAY_MS);
  const live = await requireSuccess(createInstallation(server).signInWithCard(student.cardCode));
  await enqueueJob(server.database, 'deleteExpiredAuthRecords', {});
  await server.jobQueue.runDueJobs();
  const { database, clock } = server;
  assert.deepEqual(
    await database.queryRows('SELECT id FROM sessions WHERE association_id = $1', [association.id]),
    [{ id: live.person.sessionId }],
  );
  assert.deepEqual(
    await database.queryRows('SELECT key FROM attempt_counters WHERE expires_at <= $1', [
      clock.now(),
    ]),
    [],
  );
});
