import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { permissionsRefusals } from 'rifqa-core/Permissions';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation } from './support/people.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

const changeAbilities = (caller, person, abilities) =>
  caller.api.patch(`/people/${person.id}/permissions`, { abilities });

test('the list holds the active admins and supervisors', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  await association.addPerson('supervisor', { cardStatus: 'revoked' });
  await association.addPerson('student');
  const { items } = await requireSuccess(admin.api.get('/permissions'));
  assert.deepEqual(
    items.map((person) => person.id),
    [admin.id, supervisor.id],
  );
});

test('withdrawing and granting an ability take effect on the next request', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  await changeAbilities(admin, supervisor, { inviteGuests: false });
  assertRefusal(await supervisor.api.get('/guest-codes'), commonRefusals.NOT_ALLOWED);
  await changeAbilities(admin, supervisor, { inviteGuests: true });
  assert.equal((await supervisor.api.get('/guest-codes')).status, 200);
});

test('parallel changes to different abilities are both kept', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  await Promise.all([
    changeAbilities(admin, supervisor, { grantCoins: false }),
    changeAbilities(admin, supervisor, { manageStore: false }),
  ]);
  const { withdrawnAbilities } = await requireSuccess(supervisor.api.get('/me'));
  assert.deepEqual(withdrawnAbilities.sort(), ['grantCoins', 'manageStore']);
});

test("an unknown ability and one outside the person's role are invalid", async () => {
  const { association, admin } = await createManagedAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  for (const abilities of [{ staff: false }, { manageFinance: true }]) {
    assertRefusal(
      await changeAbilities(admin, supervisor, abilities),
      commonRefusals.INVALID_INPUT,
    );
  }
});

test('the last full admin stays, and restricted, revoked or invited admins do not count', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addPerson('admin', { withdrawnAbilities: ['manageSite'] });
  await association.addPerson('admin', { cardStatus: 'revoked' });
  await association.addPerson('admin', { invitedAt: server.clock.now() });
  assertRefusal(
    await changeAbilities(admin, admin, { manageSite: false }),
    permissionsRefusals.LAST_FULL_ADMIN,
  );
});

test('when every admin gives up an ability at once, one stays full', async () => {
  const association = await createAssociation(server);
  const admins = await Promise.all(Array.from({ length: 8 }, () => association.addPerson('admin')));
  await Promise.all(admins.map((admin) => changeAbilities(admin, admin, { manageSite: false })));
  const { items } = await requireSuccess(admins[0].api.get('/permissions'));
  assert.equal(items.filter((admin) => admin.withdrawnAbilities.length === 0).length, 1);
});

test('an admin cannot grant an ability that they lack, to themself or to another', async () => {
  const { association } = await createManagedAssociation(server);
  const options = { withdrawnAbilities: ['grantCoins'] };
  const restricted = await association.addPerson('admin', options);
  for (const person of [restricted, await association.addPerson('supervisor', options)]) {
    assertRefusal(
      await changeAbilities(restricted, person, { grantCoins: true }),
      permissionsRefusals.ABILITY_NOT_HELD,
    );
  }
});

test("a student's id and another association's admin answer 404", async () => {
  const { association, admin } = await createManagedAssociation(server);
  for (const person of [
    await association.addPerson('student'),
    (await createManagedAssociation(server)).admin,
  ]) {
    assertRefusal(
      await changeAbilities(admin, person, { grantCoins: false }),
      commonRefusals.NOT_FOUND,
    );
  }
});
