import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, getDayInZone, MINUTE_MS, prayerTimesOn } from 'rifqa-core';
import { scheduleRefusals } from 'rifqa-core/Schedule';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

// A Sunday, 16:00 to 17:00 in Riyadh.
const ACTIVITY = {
  title: 'Football',
  type: 'activity',
  place: 'Main pitch',
  startsAt: '2027-01-10T13:00:00.000Z',
  endsAt: '2027-01-10T14:00:00.000Z',
};
const THREE_SUNDAYS = { weekdays: [0], until: '2027-01-24' };

async function createSchedule(options) {
  const association = await createAssociation(server, options);
  const { api } = await association.addPerson('admin');
  return {
    association,
    api,
    postActivity: (overrides) => api.post('/activities', { ...ACTIVITY, ...overrides }),
    listValues: async (fieldName) =>
      (await requireSuccess(api.get('/schedule'))).items.map((activity) => activity[fieldName]),
  };
}

/** Creates three weekly occurrences. `secondPath` is the URL of the middle one. */
async function createSeries() {
  const schedule = await createSchedule();
  await requireSuccess(schedule.postActivity({ repeat: THREE_SUNDAYS }));
  return { ...schedule, secondPath: `/activities/${(await schedule.listValues('id'))[1]}` };
}

function buildAfterAsrTimes(season) {
  const startsAt = new Date(prayerTimesOn(season, '2027-01-10').asr.getTime() + 20 * MINUTE_MS);
  return { startsAt, startPrayer: 'asr' };
}

test('a guest reads a created activity exactly as it was returned', async () => {
  const { association, postActivity } = await createSchedule();
  const created = await postActivity({ title: 'رحلة "البر" \\ <b>' });
  const guest = await association.addPerson('guest');
  assert.equal(created.status, 201);
  assert.deepEqual((await guest.api.get('/schedule')).body, {
    items: [created.body],
    nextCursor: null,
  });
});

test('the schedule is ordered by start time', async () => {
  const { postActivity, listValues } = await createSchedule();
  await postActivity({ title: 'Later' });
  await postActivity({ title: 'Earlier', startsAt: '2027-01-10T15:00:00+03:00' });
  assert.deepEqual(await listValues('title'), ['Earlier', 'Later']);
});

test('the schedule is empty before the first season', async () => {
  const { listValues } = await createSchedule({ season: null });
  assert.deepEqual(await listValues('id'), []);
});

test('a supervisor cannot add an activity', async () => {
  const { association } = await createSchedule();
  const supervisor = await association.addPerson('supervisor');
  assertRefusal(await supervisor.api.post('/activities', ACTIVITY), commonRefusals.NOT_ALLOWED);
});

const INVALID_ACTIVITIES = [
  ['an end at the start', { endsAt: ACTIVITY.startsAt }, 'endsAt', 'endNotAfterStart'],
  ['an end after 30 days', { endsAt: '2027-03-10T13:00:00Z' }, 'endsAt', 'activityTooLong'],
  ['a start before its prayer', { startPrayer: 'isha' }, 'startPrayer', 'invalid'],
  [
    'a repeat that ends before the start',
    { repeat: { weekdays: [0], until: '2027-01-01' } },
    'repeat.until',
    'repeatOutOfRange',
  ],
  [
    'a repeat longer than a year',
    { repeat: { weekdays: [0], until: '2029-01-01' } },
    'repeat.until',
    'repeatOutOfRange',
  ],
];
for (const [description, overrides, fieldName, code] of INVALID_ACTIVITIES) {
  test(`${description} is an error at ${fieldName}`, async () => {
    const { postActivity } = await createSchedule();
    assertFieldError(await postActivity(overrides), fieldName, code);
  });
}

test('a repeat adds the chosen weekdays up to and including its last day', async () => {
  const { postActivity, listValues } = await createSchedule();
  await postActivity({ repeat: { weekdays: [0, 2], until: '2027-01-19' } });
  assert.deepEqual(
    await listValues('startsAt'),
    ['10', '12', '17', '19'].map((day) => `2027-01-${day}T13:00:00.000Z`),
  );
});

test('a repeat keeps the wall-clock time across a daylight saving change', async () => {
  const { postActivity, listValues } = await createSchedule({
    season: { timezone: 'Europe/London' },
  });
  await postActivity({
    startsAt: '2027-03-21T16:00:00Z',
    endsAt: '2027-03-21T17:00:00Z',
    repeat: { weekdays: [0], until: '2027-03-28' },
  });
  assert.equal((await listValues('startsAt'))[1], '2027-03-28T15:00:00.000Z');
});

test("each repeat after a prayer follows its own day's prayer time", async () => {
  const { association, postActivity, listValues } = await createSchedule();
  const { season } = association;
  await postActivity({ ...buildAfterAsrTimes(season), repeat: THREE_SUNDAYS });
  const offsets = (await listValues('startsAt')).map((startsAt) => {
    const { asr } = prayerTimesOn(season, getDayInZone(startsAt, season.timezone));
    return (Date.parse(startsAt) - asr) / MINUTE_MS;
  });
  assert.deepEqual(offsets, [20, 20, 20]);
});

test('a new start without a prayer clears the prayer offset', async () => {
  const { association, api, postActivity } = await createSchedule();
  const { id } = await requireSuccess(postActivity(buildAfterAsrTimes(association.season)));
  const { body } = await api.patch(`/activities/${id}`, { startsAt: '2027-01-10T07:00:00Z' });
  assert.deepEqual([body.startPrayer, body.startOffsetMinutes], [null, null]);
});

test('an edit changes only the addressed occurrence by default', async () => {
  const { api, secondPath, listValues } = await createSeries();
  await api.patch(secondPath, { place: 'Hall' });
  assert.deepEqual(await listValues('place'), ['Main pitch', 'Hall', 'Main pitch']);
});

test('an edit with includeFollowing moves the later occurrences within their own days', async () => {
  const { api, secondPath, listValues } = await createSeries();
  await api.patch(secondPath, { startsAt: '2027-01-17T12:00:00Z', includeFollowing: true });
  assert.deepEqual(await listValues('startsAt'), [
    '2027-01-10T13:00:00.000Z',
    '2027-01-17T12:00:00.000Z',
    '2027-01-24T12:00:00.000Z',
  ]);
});

test('an edit that moves the start past the stored end is an error', async () => {
  const { api, secondPath } = await createSeries();
  assertFieldError(
    await api.patch(secondPath, { startsAt: '2027-01-17T18:00:00Z' }),
    'endsAt',
    'endNotAfterStart',
  );
});

test('simultaneous edits of different fields are both kept', async () => {
  const { api, secondPath, listValues } = await createSeries();
  await Promise.all([
    api.patch(secondPath, { place: 'Hall' }),
    api.patch(secondPath, { title: 'Chess' }),
  ]);
  assert.deepEqual(
    [(await listValues('title'))[1], (await listValues('place'))[1]],
    ['Chess', 'Hall'],
  );
});

test('cancelling with includeFollowing leaves earlier occurrences scheduled', async () => {
  const { api, secondPath, listValues } = await createSeries();
  await api.post(`${secondPath}/cancel`, { includeFollowing: true });
  assert.deepEqual(await listValues('status'), ['scheduled', 'cancelled', 'cancelled']);
});

test('a cancelled activity can be restored', async () => {
  const { api, secondPath } = await createSeries();
  await requireSuccess(api.post(`${secondPath}/cancel`));
  assert.equal((await api.post(`${secondPath}/restore`)).body.status, 'scheduled');
});

test('deleting with includeFollowing removes the later occurrences', async () => {
  const { api, secondPath, listValues } = await createSeries();
  await api.delete(`${secondPath}?includeFollowing=true`);
  assert.deepEqual(await listValues('startsAt'), [ACTIVITY.startsAt]);
});

test('an activity with attendance cannot be deleted', async () => {
  const { association, api } = await createSchedule();
  const activity = await association.addActivity();
  const student = await association.addPerson('student');
  await requireSuccess(api.post('/attendance', { activityId: activity.id, personId: student.id }));
  assertRefusal(await api.delete(`/activities/${activity.id}`), commonRefusals.STILL_IN_USE);
});

test("a series that exceeds the season's limit is refused", async () => {
  const { postActivity } = await createSchedule();
  const repeat = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2028-01-09' };
  for (let count = 0; count < 5; count += 1) await requireSuccess(postActivity({ repeat }));
  assertRefusal(await postActivity({ repeat }), scheduleRefusals.SCHEDULE_FULL);
});

test("another association's activity answers 404", async () => {
  const { secondPath } = await createSeries();
  const { api } = await createSchedule();
  assertRefusal(await api.patch(secondPath, { title: 'Chess' }), commonRefusals.NOT_FOUND);
  assertRefusal(await api.post(`${secondPath}/cancel`), commonRefusals.NOT_FOUND);
  assertRefusal(await api.delete(secondPath), commonRefusals.NOT_FOUND);
});

test("a closed season's activity cannot be edited from the next season", async () => {
  const { association, api, secondPath } = await createSeries();
  await requireSuccess(api.post(`/seasons/${association.season.id}/close`));
  await association.addSeason();
  assertRefusal(await api.patch(secondPath, { title: 'Chess' }), commonRefusals.NOT_FOUND);
});

test('a series is audited as one entry', async () => {
  const { association } = await createSeries();
  const entries = await server.database.queryRows(
    'SELECT action, details FROM audit_entries WHERE association_id = $1',
    [association.id],
  );
  assert.deepEqual(entries, [
    { action: 'activity.created', details: { label: 'Football', count: 3 } },
  ]);
});
