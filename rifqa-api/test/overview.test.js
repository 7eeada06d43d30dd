import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

const getOverview = (admin) => requireSuccess(admin.api.get('/overview'));

test("today's activities are those of the season's day", async () => {
  server.clock.set('2031-06-10T21:30:00Z');
  const association = await createAssociation(server);
  await association.addActivity({ title: 'Yesterday', startsAt: '2031-06-10T15:00:00Z' });
  await association.addActivity({ title: 'Today', startsAt: '2031-06-11T15:00:00Z' });
  const { todayActivities } = await getOverview(await association.addPerson('admin'));
  assert.deepEqual(
    todayActivities.map((activity) => activity.title),
    ['Today'],
  );
});

test('the trend counts a student once a day', async () => {
  server.clock.set('2031-06-10T12:00:00Z');
  const association = await createAssociation(server);
  const admin = await association.addPerson('admin');
  const student = await association.addPerson('student');
  for (const activity of [await association.addActivity(), await association.addActivity()]) {
    await requireSuccess(
      admin.api.post('/attendance', { activityId: activity.id, personId: student.id }),
    );
  }
  assert.deepEqual((await getOverview(admin)).attendanceDays, [
    { date: '2031-06-10', presentCount: 1 },
  ]);
});

test('overdue compliance items are counted only for an admin who manages them', async () => {
  const association = await createAssociation(server, { season: null });
  await association.insert('compliance_items', { title: 'Licence', dueDate: '2020-01-01' });
  const restrictedAdmin = await association.addPerson('admin', {
    withdrawnAbilities: ['manageCompliance'],
  });
  assert.equal((await getOverview(await association.addPerson('admin'))).overdueComplianceCount, 1);
  assert.equal((await getOverview(restrictedAdmin)).overdueComplianceCount, null);
});
