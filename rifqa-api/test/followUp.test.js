import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS, HOUR_MS } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { createStoreScenario } from './support/storeScenario.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

function advanceClock(durationMs) {
  server.clock.set(new Date(server.clock.now().getTime() + durationMs));
}

async function createScenario() {
  const scenario = await createStoreScenario(server);
  return { ...scenario, classmate: await scenario.association.addPerson('student') };
}

function addNote({ supervisor, student }) {
  const body = { studentId: student.id, category: 'Health', note: 'Peanut allergy' };
  return supervisor.api.post('/follow-ups', body);
}

function loadProfile({ supervisor, student }) {
  return requireSuccess(supervisor.api.get(`/students/${student.id}/profile`));
}

const loadFlags = async (scenario) => (await loadProfile(scenario)).flags;

/**
 * Adds one activity a day, and moves the clock past each. An outcome is the student's 'present',
 * 'excused' or 'absent'; or 'cancelled', 'inProgress' or 'unmarked' (nobody took attendance).
 */
async function addActivities({ association, supervisor, student, classmate }, outcomes) {
  for (const outcome of outcomes) {
    advanceClock(DAY_MS);
    const activity = await association.addActivity({
      status: outcome === 'cancelled' ? 'cancelled' : 'scheduled',
    });
    const markAttendance = (person, status) =>
      association.insert('attendance', {
        activityId: activity.id,
        personId: person.id,
        status,
        markedBy: supervisor.id,
        at: activity.startsAt,
      });
    if (outcome !== 'unmarked') await markAttendance(classmate, 'present');
    if (outcome === 'present' || outcome === 'excused') await markAttendance(student, outcome);
    if (outcome !== 'inProgress') advanceClock(3 * HOUR_MS);
  }
}

test('a new note is open and is listed with its author', async () => {
  const scenario = await createScenario();
  const { supervisor } = scenario;
  assert.equal((await addNote(scenario)).status, 201);
  const [note] = (await supervisor.api.get('/follow-ups')).body.items;
  assert.deepEqual([note.status, note.supervisorName], ['open', supervisor.displayName]);
});

test('a note leaves the open list when closed and returns when reopened', async () => {
  const scenario = await createScenario();
  const { api } = scenario.supervisor;
  const path = `/follow-ups/${(await addNote(scenario)).body.id}`;
  await api.patch(path, { status: 'closed' });
  assert.equal((await api.get('/follow-ups?status=open')).body.items.length, 0);
  await api.patch(path, { status: 'open' });
  assert.equal((await api.get('/follow-ups?status=open')).body.items.length, 1);
});

test("editing a closed note's text keeps its status and category", async () => {
  const scenario = await createScenario();
  const { api } = scenario.supervisor;
  const path = `/follow-ups/${(await addNote(scenario)).body.id}`;
  await api.patch(path, { status: 'closed' });
  await api.patch(path, { note: 'Sesame allergy' });
  const { body } = await api.get(path);
  assert.deepEqual([body.note, body.status, body.category], ['Sesame allergy', 'closed', 'Health']);
});

test('a deleted note is not found', async () => {
  const scenario = await createScenario();
  const path = `/follow-ups/${(await addNote(scenario)).body.id}`;
  await requireSuccess(scenario.supervisor.api.delete(path));
  assertRefusal(await scenario.supervisor.api.get(path), commonRefusals.NOT_FOUND);
});

test('a note cannot be about a supervisor', async () => {
  const { supervisor } = await createScenario();
  assertRefusal(await addNote({ supervisor, student: supervisor }), commonRefusals.NOT_FOUND);
});

test('the student, a classmate and a guest can read no follow-up data', async () => {
  const scenario = await createScenario();
  const { association, student, classmate } = scenario;
  const paths = [
    '/follow-ups',
    `/follow-ups/${(await addNote(scenario)).body.id}`,
    '/students/needing-attention',
    `/students/${student.id}/profile`,
  ];
  for (const { api } of [student, classmate, await association.addPerson('guest')]) {
    for (const path of paths) assertRefusal(await api.get(path), commonRefusals.NOT_ALLOWED);
  }
});

test("another association's student and note are not found", async () => {
  const scenario = await createScenario();
  const path = `/follow-ups/${(await addNote(scenario)).body.id}`;
  const { supervisor } = await createScenario();
  const responses = await Promise.all([
    addNote({ ...scenario, supervisor }),
    supervisor.api.get(`/follow-ups?studentId=${scenario.student.id}`),
    supervisor.api.get(path),
    supervisor.api.patch(path, { status: 'closed' }),
    supervisor.api.delete(path),
    supervisor.api.get(`/students/${scenario.student.id}/profile`),
  ]);
  for (const response of responses) assertRefusal(response, commonRefusals.NOT_FOUND);
});

for (const [outcomes, isFlagged] of [
  [['absent', 'absent'], false],
  [['present', 'absent', 'absent', 'absent'], true],
  [['absent', 'absent', 'absent', 'present'], false],
  [['absent', 'excused', 'absent', 'absent'], false],
  [['absent', 'absent', 'cancelled'], false],
  [['absent', 'absent', 'unmarked'], false],
  [['absent', 'absent', 'inProgress'], false],
  [['absent', 'unmarked', 'absent', 'cancelled', 'absent'], true],
]) {
  test(`repeatedAbsence is ${isFlagged} after ${outcomes.join(', ')}`, async () => {
    const scenario = await createScenario();
    await addActivities(scenario, outcomes);
    assert.deepEqual(await loadFlags(scenario), isFlagged ? ['repeatedAbsence'] : []);
  });
}

test('activities before a student joined are not absences', async () => {
  const scenario = await createScenario();
  await addActivities(scenario, ['absent', 'absent']);
  const student = await scenario.association.addPerson('student');
  await addActivities(scenario, ['absent']);
  const { flags, attendance } = await loadProfile({ ...scenario, student });
  assert.deepEqual([flags, attendance.length], [[], 1]);
});

test('a student is unrewarded 14 days after joining', async () => {
  const scenario = await createScenario();
  advanceClock(14 * DAY_MS - HOUR_MS);
  assert.deepEqual(await loadFlags(scenario), []);
  advanceClock(2 * HOUR_MS);
  assert.deepEqual(await loadFlags(scenario), ['unrewarded']);
});

test('a grant clears the unrewarded flag for 14 days', async () => {
  const scenario = await createScenario();
  advanceClock(15 * DAY_MS);
  await scenario.supervisor.api.post('/grants', { personId: scenario.student.id, amount: 5 });
  assert.deepEqual(await loadFlags(scenario), []);
  advanceClock(15 * DAY_MS);
  assert.deepEqual(await loadFlags(scenario), ['unrewarded']);
});

test('an honour clears the unrewarded flag', async () => {
  const scenario = await createScenario();
  advanceClock(15 * DAY_MS);
  const { association, student, supervisor } = scenario;
  await association.insert('posts', {
    seasonId: association.season.id,
    type: 'honour',
    title: 'Star of the week',
    bodyMd: 'Well done',
    personId: student.id,
    byId: supervisor.id,
    publishedAt: server.clock.now(),
  });
  assert.deepEqual(await loadFlags(scenario), []);
});

test('salary and an undone grant are not rewards', async () => {
  const scenario = await createScenario();
  const { association, student } = scenario;
  const { api } = await association.addPerson('admin');
  advanceClock(15 * DAY_MS);
  await association.addCoins(student.id, 20);
  const grant = await requireSuccess(api.post('/grants', { personId: student.id, amount: 5 }));
  await requireSuccess(api.post(`/txns/${grant.id}/undo`));
  assert.deepEqual(await loadFlags(scenario), ['unrewarded']);
});

test('days before the season starts do not count towards unrewarded', async () => {
  server.clock.set(new Date('2027-03-01T09:00:00Z'));
  const season = { startDate: '2027-03-20', endDate: '2027-06-01' };
  const association = await createAssociation(server, { season });
  const supervisor = await association.addPerson('supervisor');
  const student = await association.addPerson('student');
  advanceClock(25 * DAY_MS);
  assert.deepEqual(await loadFlags({ supervisor, student }), []);
});

test('an open note and a pending order flag only their student', async () => {
  const scenario = await createScenario();
  await addNote(scenario);
  await scenario.createOrder();
  assert.deepEqual(await loadFlags(scenario), ['openNote', 'pendingOrder']);
  assert.deepEqual(await loadFlags({ ...scenario, student: scenario.classmate }), []);
});

test('the attention list has absentees first, and omits new students and revoked cards', async () => {
  const scenario = await createScenario();
  const { association, supervisor, student, classmate } = scenario;
  await association.addPerson('student', { cardStatus: 'revoked' });
  advanceClock(14 * DAY_MS);
  await addActivities(scenario, ['absent', 'absent', 'absent']);
  await association.addPerson('student');
  const { body } = await supervisor.api.get('/students/needing-attention');
  assert.deepEqual(
    body.items.map((item) => item.id),
    [student.id, classmate.id],
  );
});

test("a profile lists the student's attendance, newest first", async () => {
  const scenario = await createScenario();
  await addActivities(scenario, ['present', 'cancelled', 'excused', 'unmarked', 'absent']);
  const { attendance } = await loadProfile(scenario);
  assert.deepEqual(
    attendance.map((record) => record.status),
    ['absent', 'excused', 'present'],
  );
});

test("a profile has the student's balance, violation count and excuses", async () => {
  const scenario = await createScenario();
  const { association, supervisor, student } = scenario;
  const activity = await association.addActivity({ startsAt: association.getTimeAfter(DAY_MS) });
  await student.api.post('/excuses', { activityId: activity.id, reason: 'Travel' });
  await supervisor.api.post('/violations', { personId: student.id, type: 'Late', fineCoins: 5 });
  const { balance, violationCount, excuses } = await loadProfile(scenario);
  assert.deepEqual([balance, violationCount, excuses[0].reason], [95, 1, 'Travel']);
});
