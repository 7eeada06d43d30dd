import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { attendanceRefusals } from 'rifqa-core/Attendance';
import { scanRefusals } from 'rifqa-core/Scan';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { markSeasonClosed } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createScenario(activityOverrides) {
  const association = await createAssociation(server);
  const activity = await association.addActivity(activityOverrides);
  const student = await association.addPerson('student');
  const supervisor = await association.addPerson('supervisor');
  const markKey = { activityId: activity.id, personId: student.id };
  const marksPath = `/activities/${activity.id}/attendance`;
  return {
    association,
    student,
    supervisor,
    markKey,
    marksPath,
    admin: await association.addPerson('admin'),
    markPresent: (overrides) => supervisor.api.post('/attendance', { ...markKey, ...overrides }),
    correctMark: (status) => supervisor.api.put(`${marksPath}/${student.id}`, { status }),
    listStatuses: async () =>
      (await requireSuccess(supervisor.api.get(marksPath))).items.map((mark) => mark.status),
  };
}

/** Closes the season now, then moves the clock an hour on. */
async function closeSeason(association) {
  await markSeasonClosed(association);
  server.clock.advance(HOUR_MS);
}

test('marking present answers 201 with the Attendance', async () => {
  const { supervisor, markKey, markPresent } = await createScenario();
  server.clock.set(Date.now());
  const { status, body } = await markPresent();
  assert.equal(status, 201);
  assert.deepEqual(body, {
    ...markKey,
    id: body.id,
    markedBy: supervisor.id,
    at: server.clock.now().toISOString(),
    status: 'present',
    isFlagged: false,
  });
});

test('a second mark answers 409 "Already marked"', async () => {
  const { markPresent } = await createScenario();
  await markPresent();
  const { status, body } = await markPresent();
  assert.deepEqual([status, body], [409, { code: 'ALREADY_MARKED', message: 'Already marked' }]);
});

test('exactly one of ten parallel marks succeeds', async () => {
  const { markPresent } = await createScenario();
  const responses = await Promise.all(Array.from({ length: 10 }, () => markPresent()));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, ...Array(9).fill(409)]);
});

test('an excused student who comes becomes present', async () => {
  const { markPresent, correctMark, listStatuses } = await createScenario();
  await requireSuccess(correctMark('excused'));
  assert.equal((await markPresent()).status, 201);
  assert.deepEqual(await listStatuses(), ['present']);
});

test('a replayed scan keeps its time and its flag', async () => {
  const { association, markPresent } = await createScenario();
  const scannedAt = association.getTimeAfter(-5 * MINUTE_MS).toISOString();
  const { body } = await markPresent({ scannedAt, isFlagged: true });
  assert.deepEqual([body.at, body.isFlagged], [scannedAt, true]);
});

test("a scannedAt in the future is clamped to the server's time", async () => {
  const { association, markPresent } = await createScenario();
  server.clock.set(Date.now());
  const { body } = await markPresent({ scannedAt: association.getTimeAfter(HOUR_MS) });
  assert.equal(body.at, server.clock.now().toISOString());
});

test('a malformed scannedAt is an error at its field', async () => {
  const { markPresent } = await createScenario();
  assertFieldError(await markPresent({ scannedAt: 'yesterday' }), 'scannedAt', 'invalid');
});

test('a cancelled activity takes no attendance', async () => {
  const { markPresent } = await createScenario({ status: 'cancelled' });
  assertRefusal(await markPresent(), attendanceRefusals.ATTENDANCE_CANCELLED);
});

test('a student with a revoked card is refused', async () => {
  const { admin, student, markPresent } = await createScenario();
  await requireSuccess(admin.api.delete(`/people/${student.id}/card`));
  assertRefusal(await markPresent(), scanRefusals.CARD_VOID);
});

test('after a reissue only the new card number marks', async () => {
  const { admin, student, markPresent } = await createScenario();
  const { cardNumber } = await requireSuccess(admin.api.post(`/people/${student.id}/card`));
  assertRefusal(await markPresent({ cardNumber: student.cardNumber }), scanRefusals.CARD_VOID);
  assert.equal((await markPresent({ cardNumber })).status, 201);
});

test('only a student can be marked', async () => {
  const { supervisor, markPresent } = await createScenario();
  assertRefusal(await markPresent({ personId: supervisor.id }), commonRefusals.NOT_FOUND);
});

test("another association's activity and student answer 404", async () => {
  const { supervisor, marksPath, markPresent } = await createScenario();
  const other = await createScenario();
  const { activityId, personId } = other.markKey;
  for (const response of [
    await markPresent({ activityId }),
    await markPresent({ personId }),
    await supervisor.api.get(other.marksPath),
    await supervisor.api.put(`${other.marksPath}/${personId}`, { status: 'absent' }),
    await supervisor.api.put(`${marksPath}/${personId}`, { status: 'absent' }),
  ]) {
    assertRefusal(response, commonRefusals.NOT_FOUND);
  }
});

test('a student can neither mark nor read the roll', async () => {
  const { student, markKey, marksPath } = await createScenario();
  assertRefusal(await student.api.post('/attendance', markKey), commonRefusals.NOT_ALLOWED);
  assertRefusal(await student.api.get(marksPath), commonRefusals.NOT_ALLOWED);
});

test('a scan made before the season closed syncs after it', async () => {
  const { association, markPresent } = await createScenario();
  const scannedAt = association.getTimeAfter(-MINUTE_MS);
  await closeSeason(association);
  assert.equal((await markPresent({ scannedAt })).status, 201);
});

test('a scan made before the season closed syncs once the next season is active', async () => {
  const { association, admin, markKey } = await createScenario();
  const scannedAt = association.getTimeAfter(-MINUTE_MS);
  await closeSeason(association);
  await association.addSeason();
  assert.equal((await admin.api.post('/attendance', { ...markKey, scannedAt })).status, 201);
});

test('a closed season refuses a scan made after it closed', async () => {
  const { association, markPresent } = await createScenario();
  await closeSeason(association);
  for (const scannedAt of [undefined, association.getTimeAfter(-MINUTE_MS)]) {
    assertRefusal(await markPresent({ scannedAt }), attendanceRefusals.ATTENDANCE_CLOSED);
  }
});

test('a closed season refuses a correction', async () => {
  const { association, correctMark } = await createScenario();
  await closeSeason(association);
  assertRefusal(await correctMark('excused'), commonRefusals.NO_ACTIVE_SEASON);
});

test('correcting a mark to absent removes it', async () => {
  const { markPresent, correctMark, listStatuses } = await createScenario();
  await requireSuccess(markPresent());
  await correctMark('absent');
  assert.deepEqual(await listStatuses(), []);
});

test('removing the mark of a student with an approved excuse restores excused', async () => {
  const { association, markKey, markPresent, correctMark, listStatuses } = await createScenario();
  const createdAt = server.clock.now();
  await association.insert('excuses', { ...markKey, reason: 'Ill', status: 'approved', createdAt });
  await requireSuccess(markPresent());
  await correctMark('absent');
  assert.deepEqual(await listStatuses(), ['excused']);
});

test('only a correction that changes a mark is audited', async () => {
  const { association, markPresent, correctMark } = await createScenario();
  await markPresent();
  await correctMark('absent');
  await correctMark('absent');
  const entries = await server.database.queryRows(
    'SELECT action FROM audit_entries WHERE association_id = $1',
    [association.id],
  );
  assert.deepEqual(entries, [{ action: 'attendance.corrected' }]);
});

test('the counts separate present from excused students', async () => {
  const { association, supervisor, markKey, markPresent, correctMark } = await createScenario();
  await correctMark('excused');
  await markPresent({ personId: (await association.addPerson('student')).id });
  await markPresent({ personId: (await association.addPerson('student')).id });
  assert.deepEqual((await supervisor.api.get('/attendance/counts')).body.items, [
    { activityId: markKey.activityId, presentCount: 2, excusedCount: 1 },
  ]);
});
