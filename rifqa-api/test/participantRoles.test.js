import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { participantsRefusals } from 'rifqa-core/Participants';
import { permissionsRefusals } from 'rifqa-core/Permissions';
import { createHttpClient, requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation, getSignInStatus } from './support/people.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const PASSWORD = 'a long enough password';

const buildAdmin = () => ({
  displayName: 'Huda',
  role: 'admin',
  email: `${randomUUID()}@example.com`,
});

async function getStaffSignInStatus({ email }) {
  return (await createHttpClient(server.url).post('/auth/staff', { email, password: PASSWORD }))
    .status;
}

async function createRestrictedAdmin(withdrawnAbilities) {
  const { association, admin } = await createManagedAssociation(server);
  return {
    association,
    admin,
    restrictedAdmin: await association.addPerson('admin', { withdrawnAbilities }),
  };
}

test('an admin is added before any season, with an invitation and no card', async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  const person = await requireSuccess(admin.api.post('/people', buildAdmin()));
  await server.jobQueue.runDueJobs();
  assert.deepEqual([person.cardCode, person.cardNumber], [null, null]);
  assert.equal(server.mailer.messages.filter(({ to }) => to === person.email).length, 1);
});

test('an admin needs an email', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  assertFieldError(
    await admin.api.patch(`/people/${supervisor.id}`, { role: 'admin' }),
    'email',
    'adminNeedsEmail',
  );
});

test("another admin's email is an error at its field", async () => {
  const { admin } = await createManagedAssociation(server);
  assertFieldError(
    await admin.api.post('/people', { ...buildAdmin(), email: admin.email }),
    'email',
    'emailTaken',
  );
});

test('promotion to admin ends the card and its sessions', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  await requireSuccess(admin.api.patch(`/people/${supervisor.id}`, buildAdmin()));
  assertRefusal(await supervisor.api.get('/me'), commonRefusals.NOT_SIGNED_IN);
  assert.equal(await getSignInStatus(server, supervisor.cardCode), 401);
});

test('a demoted admin signs in with a card instead of a password', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const colleague = await association.addPerson('admin', { password: PASSWORD });
  await requireSuccess(admin.api.patch(`/people/${colleague.id}`, { role: 'supervisor' }));
  const { cardCode } = await requireSuccess(admin.api.get(`/people/${colleague.id}/card`));
  assert.equal(await getSignInStatus(server, cardCode), 200);
  assert.equal(await getStaffSignInStatus(colleague), 401);
});

test('a suspended admin signs in again only after reinstatement', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const colleague = await association.addPerson('admin', { password: PASSWORD });
  await requireSuccess(admin.api.delete(`/people/${colleague.id}/card`));
  assert.equal(await getStaffSignInStatus(colleague), 401);
  await requireSuccess(admin.api.post(`/people/${colleague.id}/invitation`));
  assert.equal(await getStaffSignInStatus(colleague), 200);
});

test('the last full admin can be neither demoted nor suspended', async () => {
  const { admin } = await createManagedAssociation(server);
  assertRefusal(
    await admin.api.patch(`/people/${admin.id}`, { role: 'student' }),
    permissionsRefusals.LAST_FULL_ADMIN,
  );
  assertRefusal(
    await admin.api.delete(`/people/${admin.id}/card`),
    permissionsRefusals.LAST_FULL_ADMIN,
  );
});

test('of two admins who suspend each other at once, one remains', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const colleague = await association.addPerson('admin');
  const responses = await Promise.all([
    admin.api.delete(`/people/${colleague.id}/card`),
    colleague.api.delete(`/people/${admin.id}/card`),
  ]);
  assert.equal(responses.filter(({ status }) => status === 204).length, 1);
});

test('creating or promoting an admin needs managePermissions', async () => {
  const { association, restrictedAdmin } = await createRestrictedAdmin(['managePermissions']);
  const student = await association.addPerson('student');
  assertRefusal(
    await restrictedAdmin.api.post('/people', buildAdmin()),
    participantsRefusals.PERSON_NOT_MANAGEABLE,
  );
  assertRefusal(
    await restrictedAdmin.api.patch(`/people/${student.id}`, buildAdmin()),
    participantsRefusals.PERSON_NOT_MANAGEABLE,
  );
});

for (const role of ['supervisor', 'admin']) {
  test(`a new or promoted ${role} lacks what the restricted caller lacks`, async () => {
    const { association, restrictedAdmin } = await createRestrictedAdmin(['grantCoins']);
    const student = await association.addPerson('student');
    const created = await restrictedAdmin.api.post('/people', { ...buildAdmin(), role });
    const promoted = await restrictedAdmin.api.patch(`/people/${student.id}`, {
      ...buildAdmin(),
      role,
    });
    assert.deepEqual(created.body.withdrawnAbilities, ['grantCoins']);
    assert.deepEqual(promoted.body.withdrawnAbilities, ['grantCoins']);
  });
}

test("a restricted admin cannot change a full admin's email", async () => {
  const { admin, restrictedAdmin } = await createRestrictedAdmin(['manageFinance']);
  assertRefusal(
    await restrictedAdmin.api.patch(`/people/${admin.id}`, { email: 'other@example.com' }),
    participantsRefusals.PERSON_NOT_MANAGEABLE,
  );
});

test('a restricted admin cannot read the code of a supervisor with more abilities', async () => {
  const { association, restrictedAdmin } = await createRestrictedAdmin(['grantCoins']);
  const supervisor = await association.addPerson('supervisor');
  assertRefusal(
    await restrictedAdmin.api.get(`/people/${supervisor.id}/card`),
    participantsRefusals.PERSON_NOT_MANAGEABLE,
  );
  assert.deepEqual(
    (await restrictedAdmin.api.post('/card-prints', { kind: 'slips' })).body.items,
    [],
  );
});
