import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { commonRefusals, HOUR_MS } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { permissionsRefusals } from 'rifqa-core/Permissions';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { startLocalServer } from '../../dev/localServer.js';
import { createLogger } from '../src/config/logger.js';
import { enqueueAdminInvitation } from '../src/features/Auth/invitations.js';
import { createInstallation } from './support/installation.js';
import { startSmtpServer } from './support/smtpServer.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const OLD_PASSWORD = 'date palm lantern';
const NEW_PASSWORD = 'قمر نخلة مصباح';
const logLines = [];
const smtp = await startSmtpServer();
const server = await startTestServer({
  mailer: smtp.mailer,
  env: { PUBLIC_URL: 'https://rifqa.example' },
  logger: createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } }),
});
after(() => smtp.stop());

const postAnonymously = (path, body) => createInstallation(server).post(path, body);
const requestReset = (email) => postAnonymously('/auth/password-reset', { email });
const setUpPassword = (token, password = NEW_PASSWORD) =>
  postAnonymously('/auth/password-setup', { token, password });
const signIn = ({ email }, password) =>
  createInstallation(server).signInWithPassword(email, password);
const extractToken = (text) =>
  text.match(/https:\/\/rifqa\.example\/app\/set-password\?token=(\S+)/)[1];
const changePassword = (admin, currentPassword) =>
  admin.api.post('/auth/password-change', { currentPassword, password: NEW_PASSWORD });

async function createAdmin(associationOptions) {
  const association = await createAssociation(server, associationOptions);
  return { ...(await association.addPerson('admin', { password: OLD_PASSWORD })), association };
}

async function inviteAdmin(association) {
  const invitee = await association.addPerson('admin', { isSignedIn: false });
  await enqueueAdminInvitation(
    server.database,
    { associationId: association.id, now: server.clock.now() },
    invitee.id,
  );
  return invitee;
}

async function receiveMail({ email }) {
  await server.jobQueue.runDueJobs();
  return smtp.findMessages(email).at(-1);
}

async function obtainResetToken(admin) {
  await requireSuccess(requestReset(admin.email));
  return extractToken((await receiveMail(admin)).text);
}

test('an invitation link sets the password and signs the admin in', async () => {
  const invitee = await inviteAdmin(await createAssociation(server));
  const session = await requireSuccess(
    setUpPassword(extractToken((await receiveMail(invitee)).text)),
  );
  assert.equal(session.person.id, invitee.id);
  assert.equal((await signIn(invitee, NEW_PASSWORD)).status, 200);
});

test("an invitation is in both languages and escapes the association's name", async () => {
  const mail = await receiveMail(
    await inviteAdmin(await createAssociation(server, { name: '<b>Club</b>' })),
  );
  assert.equal(mail.subject, 'دعوة إلى رفقة | Your invitation to Rifqa');
  assert.match(mail.html, /dir="rtl".*&lt;b&gt;Club.*dir="ltr".*&lt;b&gt;Club/s);
});

test('a copied invitation link sets the password', async () => {
  const admin = await createAdmin();
  const invitee = await inviteAdmin(admin.association);
  const { url } = await requireSuccess(admin.api.post(`/people/${invitee.id}/invitation-link`));
  assert.equal((await setUpPassword(extractToken(url))).body.person.id, invitee.id);
});

test('no invitation link is created for an admin who has a password', async () => {
  const admin = await createAdmin();
  const colleague = await admin.association.addPerson('admin');
  assertRefusal(
    await colleague.api.post(`/people/${admin.id}/invitation-link`),
    authRefusals.INVITATION_ALREADY_ACCEPTED,
  );
});

test('an admin cannot copy the invitation link of an admin with more abilities', async () => {
  const association = await createAssociation(server);
  const restricted = await association.addPerson('admin', {
    withdrawnAbilities: ['manageFinance'],
  });
  const invitee = await inviteAdmin(association);
  assertRefusal(
    await restricted.api.post(`/people/${invitee.id}/invitation-link`),
    permissionsRefusals.ABILITY_NOT_HELD,
  );
});

test("another association's invitation answers 404", async () => {
  const invitee = await inviteAdmin(await createAssociation(server));
  assertRefusal(
    await (await createAdmin()).api.post(`/people/${invitee.id}/invitation-link`),
    commonRefusals.NOT_FOUND,
  );
});

test('a reset replaces the password and ends the existing sessions', async () => {
  const admin = await createAdmin();
  await requireSuccess(setUpPassword(await obtainResetToken(admin)));
  assertRefusal(await signIn(admin, OLD_PASSWORD), authRefusals.WRONG_CREDENTIALS);
  assertRefusal(await admin.api.get('/me'), commonRefusals.NOT_SIGNED_IN);
});

test('a link works once, also under parallel requests', async () => {
  const token = await obtainResetToken(await createAdmin());
  const responses = await Promise.all([
    setUpPassword(token),
    setUpPassword(token),
    setUpPassword(token),
  ]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 401, 401]);
});

test('a reset link expires after an hour', async () => {
  const token = await obtainResetToken(await createAdmin());
  server.clock.advance(HOUR_MS);
  assertRefusal(await setUpPassword(token), authRefusals.PASSWORD_LINK_INVALID);
});

for (const assignment of [
  "email = 'changed@example.com'",
  "role = 'supervisor'",
  "card_status = 'revoked'",
]) {
  test(`a link is invalid after ${assignment}`, async () => {
    const admin = await createAdmin();
    const token = await obtainResetToken(admin);
    await server.database.execute(`UPDATE people SET ${assignment} WHERE id = $1`, [admin.id]);
    assertRefusal(await setUpPassword(token), authRefusals.PASSWORD_LINK_INVALID);
  });
}

test('a password that is too short does not consume the link', async () => {
  const token = await obtainResetToken(await createAdmin());
  assertFieldError(await setUpPassword(token, 'short'), 'password', 'tooShort');
  assert.equal((await setUpPassword(token)).status, 200);
});

test('a reset for an unknown email answers 204 and sends nothing', async () => {
  assert.equal((await requestReset('unknown@example.com')).status, 204);
  assert.equal(await receiveMail({ email: 'unknown@example.com' }), undefined);
});

test('the fourth reset request answers 429 for known and unknown emails alike', async () => {
  for (const email of [(await createAdmin()).email, 'nobody@example.com']) {
    const responses = await Promise.all(Array.from({ length: 4 }, () => requestReset(email)));
    assert.deepEqual(responses.map((response) => response.status).sort(), [204, 204, 204, 429]);
  }
});

test('a server without SMTP refuses a reset request', async (testContext) => {
  const serverWithoutMail = await startLocalServer({
    databaseUrl: server.settings.databaseUrl,
    mailer: null,
  });
  testContext.after(() => serverWithoutMail.stop());
  assertRefusal(
    await createInstallation(serverWithoutMail).post('/auth/password-reset', {
      email: 'admin@example.com',
    }),
    authRefusals.PASSWORD_MAIL_UNAVAILABLE,
  );
});

test('a mail that failed is sent later, with no token in the queue or the log', async () => {
  const admin = await createAdmin();
  await smtp.stop();
  await requireSuccess(requestReset(admin.email));
  assert.equal(await receiveMail(admin), undefined);
  const jobs = await server.database.queryRows(
    'SELECT payload, last_error FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await smtp.start();
  const [tokenHeader] = extractToken((await receiveMail(admin)).text).split('.');
  assert.equal(JSON.stringify([jobs, logLines]).includes(tokenHeader), false);
});

test("a password change keeps the caller's session and ends the others", async () => {
  const admin = await createAdmin({ season: null });
  const otherSession = await admin.association.openSession(admin.id);
  await requireSuccess(changePassword(admin, OLD_PASSWORD));
  assert.equal((await admin.api.get('/me')).status, 200);
  assertRefusal(await otherSession.get('/me'), commonRefusals.NOT_SIGNED_IN);
  assert.equal((await signIn(admin, NEW_PASSWORD)).status, 200);
});

test('three wrong current passwords lock the password change', async () => {
  const admin = await createAdmin();
  for (let attempt = 0; attempt < 3; attempt += 1) {
    assertFieldError(await changePassword(admin, 'wrong'), 'currentPassword', 'wrongPassword');
  }
  assertRefusal(await changePassword(admin, OLD_PASSWORD), commonRefusals.TOO_MANY_ATTEMPTS);
});
