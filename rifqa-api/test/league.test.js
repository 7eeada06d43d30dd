import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertFieldError, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createPlayedMatch() {
  const association = await createAssociation(server);
  const { api } = await association.addPerson('supervisor');
  const home = await association.addTeam({ name: 'Home' });
  const away = await association.addTeam({ name: 'Away' });
  const match = await requireSuccess(
    api.post('/league-matches', {
      homeTeamId: home.id,
      awayTeamId: away.id,
      homeScore: 2,
      awayScore: 1,
    }),
  );
  const getPoints = async () =>
    (await api.get('/league-matches')).body.table.map(({ name, points }) => `${name} ${points}`);
  return { api, match, getPoints };
}

test('a result enters the table', async () => {
  const { getPoints } = await createPlayedMatch();
  assert.deepEqual(await getPoints(), ['Home 3', 'Away 0']);
});

test('a corrected result replaces the first', async () => {
  const { api, match, getPoints } = await createPlayedMatch();
  await api.put(`/league-matches/${match.id}`, { ...match, awayScore: 4 });
  assert.deepEqual(await getPoints(), ['Away 3', 'Home 0']);
});

test('a deleted result leaves the table', async () => {
  const { api, match, getPoints } = await createPlayedMatch();
  await api.delete(`/league-matches/${match.id}`);
  assert.deepEqual(await getPoints(), ['Away 0', 'Home 0']);
});

test('a team cannot play itself', async () => {
  const { api, match } = await createPlayedMatch();
  assertFieldError(
    await api.post('/league-matches', { ...match, awayTeamId: match.homeTeamId }),
    'awayTeamId',
    'sameTeam',
  );
});
