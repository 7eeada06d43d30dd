import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createManagedAssociation } from './support/people.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('a created team is listed with a normalised name', async () => {
  const { admin } = await createManagedAssociation(server);
  const response = await admin.api.post('/teams', { name: ' \u200fالصقور ', color: '#0D9488' });
  assert.equal(response.status, 201);
  const { body } = await admin.api.get('/teams');
  assert.deepEqual(
    body.items.map((team) => team.name),
    ['الصقور'],
  );
});

test('a duplicate name is an error at the name field', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addTeam({ name: 'Falcons' });
  assertFieldError(
    await admin.api.post('/teams', { name: 'Falcons', color: '#0D9488' }),
    'name',
    'nameTaken',
  );
});

test('a team cannot be created without an active season', async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  assertRefusal(
    await admin.api.post('/teams', { name: 'Falcons', color: '#0D9488' }),
    commonRefusals.NO_ACTIVE_SEASON,
  );
});

test('a team with members cannot be deleted', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const team = await association.addTeam();
  await association.addPerson('student', { teamId: team.id, balance: 5 });
  assertRefusal(await admin.api.delete(`/teams/${team.id}`), commonRefusals.STILL_IN_USE);
});
