import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createScenario() {
  server.clock.set('2031-06-10T09:00:00Z');
  const association = await createAssociation(server);
  const team = await association.addTeam();
  const supervisor = await association.addPerson('supervisor');
  return {
    association,
    supervisor,
    addPoints: (points) =>
      supervisor.api.post('/team-points', { teamId: team.id, points, reason: 'Quiz' }),
    getTeamPoints: async () => (await supervisor.api.get('/teams')).body.items[0].points,
  };
}

test('a student reads why points were given', async () => {
  const { association, addPoints } = await createScenario();
  const student = await association.addPerson('student');
  assert.equal((await addPoints('٣٠')).status, 201);
  const [entry] = (await student.api.get('/team-points')).body.items;
  assert.deepEqual([entry.points, entry.reason], [30, 'Quiz']);
});

test('parallel requests cannot exceed the point allowance', async () => {
  const { addPoints, getTeamPoints } = await createScenario();
  const responses = await Promise.all(Array.from({ length: 8 }, () => addPoints(30)));
  assert.equal(
    responses.filter(({ body }) => body.message === 'Daily allowance exceeded').length,
    5,
  );
  assert.equal(await getTeamPoints(), 90);
});

test('parallel undos take the points back once and restore the allowance', async () => {
  const { supervisor, addPoints, getTeamPoints } = await createScenario();
  await addPoints(40);
  const entry = await requireSuccess(addPoints(30));
  await Promise.all([1, 2].map(() => supervisor.api.post(`/team-points/${entry.id}/undo`)));
  assert.equal(await getTeamPoints(), 40);
  assert.equal((await supervisor.api.get('/me/allowance')).body.pointsUsed, 40);
});

test("a supervisor cannot undo yesterday's points", async () => {
  const { supervisor, addPoints } = await createScenario();
  const entry = await requireSuccess(addPoints(30));
  server.clock.advance(DAY_MS);
  assertRefusal(
    await supervisor.api.post(`/team-points/${entry.id}/undo`),
    commonRefusals.NOT_ALLOWED,
  );
});

test('teams with equal points share a rank', async () => {
  const { association, supervisor } = await createScenario();
  await association.addTeam({ points: 20 });
  await association.addTeam({ points: 20 });
  assert.deepEqual(
    (await supervisor.api.get('/teams')).body.items.map((team) => team.rank),
    [1, 1, 3],
  );
});
