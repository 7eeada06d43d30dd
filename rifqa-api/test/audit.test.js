import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createAdmin(options) {
  const association = await createAssociation(server, options);
  return { association, admin: await association.addPerson('admin', { displayName: 'Saad' }) };
}

const createTeam = (admin, name) =>
  requireSuccess(admin.api.post('/teams', { name, color: '#0D9488' }));
const readLog = (admin, filters) =>
  requireSuccess(admin.api.get(`/audit-entries?${new URLSearchParams(filters)}`));

async function listLabels(admin, filters) {
  return (await readLog(admin, filters)).items.map(
    (entry) => entry.details.label ?? entry.personName,
  );
}

/** Logs a team by the admin, then a guest code by a supervisor. */
async function createTwoEntries() {
  const { association, admin } = await createAdmin();
  const supervisor = await association.addPerson('supervisor');
  await createTeam(admin, 'Falcons');
  await supervisor.api.post('/guest-codes', { hours: 1, displayName: 'أحمد بن علي' });
  return { admin, supervisor };
}

test('an entry names the actor, the affected person and the change', async () => {
  const { association, admin } = await createAdmin({ season: null });
  const supervisor = await association.addPerson('supervisor', { displayName: 'Majed' });
  await admin.api.patch(`/people/${supervisor.id}/permissions`, {
    abilities: { grantCoins: false },
  });
  const [entry] = (await readLog(admin)).items;
  assert.deepEqual(
    [entry.action, entry.actorName, entry.personName, entry.details.withdrawnAbilities],
    ['permissions.changed', 'Saad', 'Majed', ['grantCoins']],
  );
});

test('pages run newest first and are stable while entries arrive', async () => {
  const { admin } = await createAdmin();
  for (let index = 1; index <= 22; index += 1) await createTeam(admin, `Team ${index}`);
  const { nextCursor } = await readLog(admin);
  await createTeam(admin, 'Newest');
  assert.deepEqual(await listLabels(admin, { cursor: nextCursor }), ['Team 2', 'Team 1']);
});

test('the log filters by action and by actor', async () => {
  const { admin, supervisor } = await createTwoEntries();
  assert.deepEqual(await listLabels(admin, { action: 'team.created' }), ['Falcons']);
  assert.deepEqual(await listLabels(admin, { actorId: supervisor.id }), ['أحمد بن علي']);
});

test('search matches a label or the words of a name, and treats % as text', async () => {
  const { admin } = await createTwoEntries();
  assert.deepEqual(await listLabels(admin, { search: 'falc' }), ['Falcons']);
  assert.deepEqual(await listLabels(admin, { search: 'احمد علي' }), ['أحمد بن علي']);
  assert.deepEqual(await listLabels(admin, { search: '%' }), []);
});

test("day filters use the season's midnight", async () => {
  const { admin } = await createAdmin();
  server.clock.set('2030-03-01T23:59:00+03:00');
  await createTeam(admin, 'Before');
  server.clock.set('2030-03-02T00:00:00+03:00');
  await createTeam(admin, 'After');
  assert.deepEqual(await listLabels(admin, { toDay: '2030-03-01' }), ['Before']);
  assert.deepEqual(await listLabels(admin, { fromDay: '2030-03-02' }), ['After']);
});

test('the filter options are the actions and staff in the log', async () => {
  const { admin, supervisor } = await createTwoEntries();
  const { actions, actors } = await requireSuccess(admin.api.get('/audit-entries/filters'));
  assert.deepEqual(actions, ['guestCode.created', 'team.created']);
  assert.deepEqual(
    actors.map((actor) => actor.id),
    [admin.id, supervisor.id],
  );
});

test("another association's entries are never listed", async () => {
  await createTwoEntries();
  assert.deepEqual(await listLabels((await createAdmin()).admin), []);
});

test("filtering by another association's actor answers 404", async () => {
  const { supervisor } = await createTwoEntries();
  const { admin } = await createAdmin();
  assertRefusal(
    await admin.api.get(`/audit-entries?actorId=${supervisor.id}`),
    commonRefusals.NOT_FOUND,
  );
});

test('a supervisor cannot read the log', async () => {
  const { supervisor } = await createTwoEntries();
  assertRefusal(await supervisor.api.get('/audit-entries'), commonRefusals.NOT_ALLOWED);
});
