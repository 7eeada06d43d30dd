import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS } from 'rifqa-core';
import { seasonsRefusals } from 'rifqa-core/Seasons';
import { requireSuccess } from '../../dev/httpClient.js';
import { payDueSalaries } from '../src/features/Bank/salary.service.js';
import { createManagedAssociation } from './support/people.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

const SEASON = {
  name: 'Summer',
  city: 'Riyadh',
  lat: 24.688,
  lng: 46.722,
  timezone: 'Asia/Riyadh',
  startDate: '2031-06-01',
  endDate: '2031-08-01',
  salaryCoins: 30,
  salaryEveryDays: 7,
  customsRatePct: 2.5,
};
const ALL_PARTS = ['people', 'teams', 'store', 'limits'];

const createSeason = (admin, overrides) =>
  requireSuccess(admin.api.post('/seasons', { ...SEASON, ...overrides }));
const closeSeason = (admin, season) =>
  requireSuccess(admin.api.post(`/seasons/${season.id}/close`));

test("acceptance check 1: the first season is active and becomes the admin's season", async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  const { status, body } = await admin.api.post('/seasons', SEASON);
  assert.deepEqual([status, body.status, body.customsRatePct], [201, 'active', 2.5]);
  assert.equal((await admin.api.get('/season')).body.id, body.id);
});

test('of seasons created in parallel, exactly one is active', async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  const seasons = await Promise.all([1, 2, 3].map(() => createSeason(admin)));
  assert.deepEqual(seasons.map((season) => season.status).sort(), ['active', 'draft', 'draft']);
});

for (const [description, now, expected] of [
  ['the start, when the season is ahead', '2031-05-01T09:00:00Z', '2031-06-07T21:00:00.000Z'],
  ["the season's today, when it has begun", '2031-06-10T22:00:00Z', '2031-06-17T21:00:00.000Z'],
]) {
  test(`the first salary is one period after ${description}`, async () => {
    const { admin } = await createManagedAssociation(server, { season: null });
    server.clock.set(now);
    assert.equal((await createSeason(admin)).nextSalaryAt, expected);
  });
}

for (const [fieldName, value, expectedCode] of [
  ['endDate', '2031-05-31', 'endDateBeforeStart'],
  ['customsRatePct', 21, 'tooBig'],
  ['customsRatePct', 2.555, 'tooManyDecimals'],
  ['timezone', 'Asia/Atlantis', 'notTimezone'],
  ['nextSalaryAt', '2020-01-01T00:00:00Z', 'invalid'],
]) {
  test(`${fieldName} ${value} is an error at that field`, async () => {
    const { admin } = await createManagedAssociation(server, { season: null });
    assertFieldError(
      await admin.api.post('/seasons', { ...SEASON, [fieldName]: value }),
      fieldName,
      expectedCode,
    );
  });
}

test('renaming a season keeps its next salary', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const { body } = await admin.api.patch(`/seasons/${association.season.id}`, { name: 'Renamed' });
  assert.deepEqual(
    [body.name, body.nextSalaryAt],
    ['Renamed', association.season.nextSalaryAt.toISOString()],
  );
});

test('postponing the start postpones the first salary', async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  server.clock.set('2031-05-01T09:00:00Z');
  const season = await createSeason(admin);
  const { body } = await admin.api.patch(`/seasons/${season.id}`, { startDate: '2031-07-01' });
  assert.equal(body.nextSalaryAt, '2031-07-07T21:00:00.000Z');
});

test('the next salary cannot be moved into the past', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const response = await admin.api.patch(`/seasons/${association.season.id}`, {
    nextSalaryAt: association.getTimeAfter(-DAY_MS),
  });
  assertFieldError(response, 'nextSalaryAt', 'invalid');
});

test('a draft cannot be activated while another season is active', async () => {
  const { admin } = await createManagedAssociation(server);
  const draft = await createSeason(admin);
  assertRefusal(
    await admin.api.post(`/seasons/${draft.id}/activate`),
    seasonsRefusals.ANOTHER_SEASON_ACTIVE,
  );
});

test('a draft activated late owes no back pay', async () => {
  const { association, admin } = await createManagedAssociation(server);
  server.clock.set('2031-05-01T09:00:00Z');
  const draft = await createSeason(admin);
  await closeSeason(admin, association.season);
  server.clock.set('2031-07-01T09:00:00Z');
  const { body } = await admin.api.post(`/seasons/${draft.id}/activate`);
  assert.deepEqual([body.status, body.nextSalaryAt], ['active', '2031-07-07T21:00:00.000Z']);
});

test('only a draft can be deleted', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const draft = await createSeason(admin);
  assert.equal((await admin.api.delete(`/seasons/${draft.id}`)).status, 204);
  assertRefusal(
    await admin.api.delete(`/seasons/${association.season.id}`),
    seasonsRefusals.SEASON_NOT_DRAFT,
  );
});

test('closing refunds every pending order, also those placed at the same time', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { balance: 100 });
  const item = await association.addStoreItem();
  const placeOrder = () => student.api.post('/orders', { itemId: item.id, qty: 1 });
  await requireSuccess(placeOrder());
  await Promise.all([
    placeOrder(),
    closeSeason(admin, association.season),
    placeOrder(),
    placeOrder(),
  ]);
  assert.equal(await association.getBalance(student.id), 100);
});

test('a closed season pays no salary', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  await closeSeason(admin, association.season);
  await payDueSalaries(server.database, association.getTimeAfter(8 * DAY_MS));
  assert.equal(await association.getBalance(student.id), 0);
});

test('a closed season is readable but refuses writes', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { balance: 40 });
  await closeSeason(admin, association.season);
  assert.equal((await student.api.get('/me/wallet')).body.balance, 40);
  assertRefusal(
    await admin.api.post('/grants', { personId: student.id, amount: 5 }),
    commonRefusals.NO_ACTIVE_SEASON,
  );
});

test('a student who is not carried over stays in the closed season', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  await closeSeason(admin, association.season);
  await createSeason(admin);
  assert.equal((await student.api.get('/season')).body.id, association.season.id);
});

async function startNextSeason() {
  const { association, admin } = await createManagedAssociation(server, {
    season: { defaultCoinLimit: 70 },
  });
  const team = await association.addTeam({ name: 'Falcons', points: 90 });
  const student = await association.addPerson('student', { teamId: team.id, balance: 40 });
  const supervisor = await association.addPerson('supervisor');
  await association.addPerson('student', { cardStatus: 'revoked' });
  await association.addStoreItem({ name: 'Ball' });
  await association.addStoreItem({ archived: true });
  await requireSuccess(
    admin.api.put(`/people/${supervisor.id}/limits`, { coinLimit: 25, pointLimit: 15 }),
  );
  await closeSeason(admin, association.season);
  await createSeason(admin);
  const carryOver = () =>
    requireSuccess(
      admin.api.post('/season/carry-over', {
        fromSeasonId: association.season.id,
        parts: ALL_PARTS,
      }),
    );
  return { association, admin, student, supervisor, carryOver, counts: await carryOver() };
}

test('carrying over skips revoked cards and archived items', async () => {
  const { counts } = await startNextSeason();
  assert.deepEqual(counts, { teamCount: 1, personCount: 2, itemCount: 1 });
});

test('carrying over twice adds nothing', async () => {
  const { carryOver } = await startNextSeason();
  assert.deepEqual(await carryOver(), { teamCount: 0, personCount: 0, itemCount: 0 });
});

test('a carried-over student keeps their team and starts with an empty wallet', async () => {
  const { student } = await startNextSeason();
  assert.equal((await student.api.get('/me')).body.teamName, 'Falcons');
  assert.equal((await student.api.get('/me/wallet')).body.balance, 0);
});

test('carrying over copies personal and default limits', async () => {
  const { admin, supervisor } = await startNextSeason();
  assert.equal((await supervisor.api.get('/me/allowance')).body.coinLimit, 25);
  assert.equal((await admin.api.get('/season')).body.defaultCoinLimit, 70);
});

test("an admin reads the last season's history with ?seasonId=", async () => {
  const { association, admin } = await startNextSeason();
  const { body } = await admin.api.get(`/teams?seasonId=${association.season.id}`);
  assert.equal(body.items[0].points, 90);
});
