import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS, MINUTE_MS } from 'rifqa-core';
import { excusesRefusals } from 'rifqa-core/Excuses';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

const listIds = async (responsePromise) =>
  (await requireSuccess(responsePromise)).items.map(({ id }) => id);

async function createUpcomingActivity(overrides) {
  const association = await createAssociation(server);
  const activity = await association.addActivity({
    startsAt: association.getTimeAfter(10 * MINUTE_MS),
    ...overrides,
  });
  const student = await association.addPerson('student');
  const supervisor = await association.addPerson('supervisor');
  return {
    association,
    activity,
    student,
    supervisor,
    sendExcuse: (activityId = activity.id) =>
      student.api.post('/excuses', { activityId, reason: 'Dentist' }),
    markPresent: () =>
      requireSuccess(
        supervisor.api.post('/attendance', { activityId: activity.id, personId: student.id }),
      ),
    async getAttendanceStatus() {
      const row = await server.database.queryRow(
        'SELECT status FROM attendance WHERE association_id = $1',
        [association.id],
      );
      return row?.status ?? null;
    },
  };
}

async function createPendingExcuse() {
  const fixture = await createUpcomingActivity();
  const excuse = await requireSuccess(fixture.sendExcuse());
  const postDecision = (status, options) =>
    fixture.supervisor.api.post(`/excuses/${excuse.id}/decision`, { status, ...options });
  return { ...fixture, excuse, postDecision };
}

test('an excuse sent before the start is pending', async () => {
  const { sendExcuse } = await createUpcomingActivity();
  const { status, body } = await sendExcuse();
  assert.deepEqual([status, body.status, body.reason], [201, 'pending', 'Dentist']);
});

test('an excuse sent at the start is too late', async () => {
  const { activity, sendExcuse } = await createUpcomingActivity();
  server.clock.set(activity.startsAt);
  assertRefusal(await sendExcuse(), excusesRefusals.EXCUSE_TOO_LATE);
});

test('a cancelled activity takes no excuse', async () => {
  const { sendExcuse } = await createUpcomingActivity({ status: 'cancelled' });
  assertRefusal(await sendExcuse(), excusesRefusals.EXCUSE_NOT_NEEDED);
});

test('two simultaneous excuses for one activity create one', async () => {
  const { sendExcuse } = await createUpcomingActivity();
  const responses = await Promise.all([sendExcuse(), sendExcuse()]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('a student can send a new excuse after a rejection', async () => {
  const { postDecision, sendExcuse } = await createPendingExcuse();
  await postDecision('rejected');
  assert.equal((await sendExcuse()).status, 201);
});

test('the student sees the decision and who made it', async () => {
  const { student, supervisor, postDecision } = await createPendingExcuse();
  await postDecision('approved');
  const [excuse] = (await student.api.get('/me/excuses')).body.items;
  assert.deepEqual([excuse.status, excuse.decidedBy], ['approved', supervisor.id]);
});

test('an approval sets attendance to excused', async () => {
  const { postDecision, getAttendanceStatus } = await createPendingExcuse();
  await postDecision('approved');
  assert.equal(await getAttendanceStatus(), 'excused');
});

test('a rejection records no attendance', async () => {
  const { postDecision, getAttendanceStatus } = await createPendingExcuse();
  await requireSuccess(postDecision('rejected'));
  assert.equal(await getAttendanceStatus(), null);
});

test('an approval never overwrites present', async () => {
  const { markPresent, postDecision, getAttendanceStatus } = await createPendingExcuse();
  await markPresent();
  await requireSuccess(postDecision('approved'));
  assert.equal(await getAttendanceStatus(), 'present');
});

test('an excused student who comes anyway becomes present', async () => {
  const { markPresent, postDecision, getAttendanceStatus } = await createPendingExcuse();
  await requireSuccess(postDecision('approved'));
  await markPresent();
  assert.equal(await getAttendanceStatus(), 'present');
});

test('of two simultaneous decisions one is refused', async () => {
  const { postDecision } = await createPendingExcuse();
  const responses = await Promise.all([postDecision('approved'), postDecision('rejected')]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('correcting an approval removes the excused attendance', async () => {
  const { postDecision, getAttendanceStatus } = await createPendingExcuse();
  await requireSuccess(postDecision('approved'));
  await postDecision('rejected', { isCorrection: true });
  assert.equal(await getAttendanceStatus(), null);
});

test('correcting an approval keeps a present mark', async () => {
  const { markPresent, postDecision, getAttendanceStatus } = await createPendingExcuse();
  await postDecision('approved');
  await markPresent();
  await requireSuccess(postDecision('rejected', { isCorrection: true }));
  assert.equal(await getAttendanceStatus(), 'present');
});

test('a student withdraws a pending excuse', async () => {
  const { student, excuse } = await createPendingExcuse();
  await student.api.delete(`/excuses/${excuse.id}`);
  assert.deepEqual(await listIds(student.api.get('/me/excuses')), []);
});

test('a decided excuse cannot be withdrawn', async () => {
  const { student, excuse, postDecision } = await createPendingExcuse();
  await postDecision('rejected');
  assertRefusal(
    await student.api.delete(`/excuses/${excuse.id}`),
    excusesRefusals.EXCUSE_ALREADY_DECIDED,
  );
});

test("a classmate cannot read another student's excuse", async () => {
  const { association } = await createPendingExcuse();
  const classmate = await association.addPerson('student');
  assert.deepEqual(await listIds(classmate.api.get('/me/excuses')), []);
  assertRefusal(await classmate.api.get('/excuses'), commonRefusals.NOT_ALLOWED);
});

test("a classmate cannot withdraw another student's excuse", async () => {
  const { association, excuse } = await createPendingExcuse();
  const classmate = await association.addPerson('student');
  assertRefusal(await classmate.api.delete(`/excuses/${excuse.id}`), commonRefusals.NOT_FOUND);
});

test("another association's activity and excuse answer 404", async () => {
  const { activity, excuse } = await createPendingExcuse();
  const other = await createUpcomingActivity();
  assertRefusal(await other.sendExcuse(activity.id), commonRefusals.NOT_FOUND);
  assertRefusal(
    await other.supervisor.api.post(`/excuses/${excuse.id}/decision`, { status: 'approved' }),
    commonRefusals.NOT_FOUND,
  );
});

test('pending excuses are listed by earliest activity', async () => {
  const { association, supervisor, sendExcuse } = await createUpcomingActivity();
  const laterActivity = await association.addActivity({
    startsAt: association.getTimeAfter(DAY_MS),
  });
  const laterExcuse = await requireSuccess(sendExcuse(laterActivity.id));
  const earlierExcuse = await requireSuccess(sendExcuse());
  assert.deepEqual(await listIds(supervisor.api.get('/excuses/pending')), [
    earlierExcuse.id,
    laterExcuse.id,
  ]);
});

test('a decided excuse moves from the pending list to the decided list', async () => {
  const { supervisor, excuse, postDecision } = await createPendingExcuse();
  assert.deepEqual(await listIds(supervisor.api.get('/excuses?isDecided=true')), []);
  await postDecision('approved');
  assert.deepEqual(await listIds(supervisor.api.get('/excuses/pending')), []);
  assert.deepEqual(await listIds(supervisor.api.get('/excuses?isDecided=true')), [excuse.id]);
});

test('cancelling an activity removes its excuses from the pending list', async () => {
  const { association, activity } = await createPendingExcuse();
  const admin = await association.addPerson('admin');
  await admin.api.post(`/activities/${activity.id}/cancel`);
  assert.deepEqual(await listIds(admin.api.get('/excuses/pending')), []);
});
