import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ROSTER_ROWS, rosterImportRefusals } from 'rifqa-core/RosterImport';
import { requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation, listPeople } from './support/people.js';
import { importRoster, previewRoster } from './support/rosters.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const ROSTER = `name,role,team,phone
Anas,student,Falcons,0551110001
Badr,supervisor,Stars,`;

async function countStudents(admin) {
  return (await admin.api.get('/people-counts')).body.student;
}

const listOutcomes = (response) => response.body.rows.map((row) => row.outcome);

test('a preview names the new teams and saves nothing', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addTeam({ name: 'FALCONS' });
  const { status, body } = await previewRoster(admin, ROSTER);
  assert.deepEqual([status, body.newTeams], [200, ['Stars']]);
  assert.equal(await countStudents(admin), 0);
});

test('an import adds the people with their teams', async () => {
  const { admin } = await createManagedAssociation(server);
  assert.equal((await importRoster(admin, ROSTER)).status, 201);
  const cardHolders = (await listPeople(admin)).filter((person) => person.cardNumber);
  assert.deepEqual(
    cardHolders.map(({ displayName, role, teamName, phone }) => [
      displayName,
      role,
      teamName,
      phone,
    ]),
    [
      ['Anas', 'student', 'Falcons', '+966551110001'],
      ['Badr', 'supervisor', 'Stars', null],
    ],
  );
});

test('a request needs a file or pasted text', async () => {
  const { admin } = await createManagedAssociation(server);
  assertFieldError(await admin.api.post('/people/import', {}), 'file', 'required');
});

test('one invalid row saves nothing, and the message names its line and value', async () => {
  const { admin } = await createManagedAssociation(server);
  const response = await importRoster(admin, `${ROSTER}\nZiyad,student,Stars,0551`);
  assertRefusal(response, rosterImportRefusals.ROSTER_HAS_PROBLEMS);
  assert.match(response.body.message, /Line 4, phone "0551"/);
  assert.equal(await countStudents(admin), 0);
  assert.deepEqual((await admin.api.get('/teams')).body.items, []);
});

test('a skipped line does not block the others', async () => {
  const { admin } = await createManagedAssociation(server);
  await requireSuccess(
    importRoster(admin, `${ROSTER}\nZiyad,student,Stars,0551`, { skippedLines: '4' }),
  );
  assert.equal(await countStudents(admin), 1);
});

test('parallel imports of one file add nobody twice', async () => {
  const { admin } = await createManagedAssociation(server);
  await Promise.all([1, 2, 3].map(() => requireSuccess(importRoster(admin, ROSTER))));
  assert.equal(await countStudents(admin), 1);
});

test('a row matches a person despite spelling, a new team and a missing phone', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addPerson('student', { displayName: 'أحمد عبد الله', phone: '+966551110001' });
  assert.deepEqual(listOutcomes(await previewRoster(admin, 'name,team\nاحمد عبدالله,Stars')), [
    'existing',
  ]);
});

test('a namesake with another phone is a new person, flagged as a likely duplicate', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addPerson('student', { displayName: 'Anas', phone: '+966551119999' });
  const [row] = (await previewRoster(admin, ROSTER)).body.rows;
  assert.deepEqual([row.outcome, row.isLikelyDuplicate], ['new', true]);
});

test('siblings who share a phone are both added', async () => {
  const { admin } = await createManagedAssociation(server);
  await requireSuccess(importRoster(admin, 'name,phone\nAnas,0551110001\nBadr,0551110001'));
  assert.equal(await countStudents(admin), 2);
});

test('an identical row is added once', async () => {
  const { admin } = await createManagedAssociation(server);
  assert.deepEqual(listOutcomes(await previewRoster(admin, 'name\nAnas\nAnas')), [
    'new',
    'repeated',
  ]);
});

test('names that differ only in their apostrophe are one person', async () => {
  const { admin } = await createManagedAssociation(server);
  assert.deepEqual(listOutcomes(await previewRoster(admin, "name\nSa'ad\nSa’ad")), [
    'new',
    'repeated',
  ]);
});

test('namesakes in two teams are two people, also after a second import', async () => {
  const { admin } = await createManagedAssociation(server);
  const roster = 'name,team\nAnas,Falcons\nAnas,Stars';
  await requireSuccess(importRoster(admin, roster));
  await requireSuccess(importRoster(admin, roster));
  assert.equal(await countStudents(admin), 2);
});

test('someone from an earlier season joins with the same card', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { displayName: 'Anas' });
  await startNextSeason(association);
  await requireSuccess(importRoster(admin, ROSTER));
  const students = await listPeople(admin, { role: 'student' });
  assert.deepEqual(
    students.map(({ cardNumber, teamName }) => [cardNumber, teamName]),
    [[student.cardNumber, 'Falcons']],
  );
});

test("another association's people are not matched", async () => {
  const { association } = await createManagedAssociation(server);
  await association.addPerson('student', { displayName: 'Anas' });
  const { admin } = await createManagedAssociation(server);
  assert.deepEqual(listOutcomes(await previewRoster(admin, ROSTER)), ['new', 'new']);
});

test('a new team needs manageTeams', async () => {
  const { association } = await createManagedAssociation(server);
  const admin = await association.addPerson('admin', { withdrawnAbilities: ['manageTeams'] });
  const { body } = await importRoster(admin, ROSTER);
  assert.equal(body.rows[0].problems[0].code, 'unknownTeam');
});

test('the largest roster is imported whole', async () => {
  const { admin } = await createManagedAssociation(server);
  const lines = Array.from(
    { length: MAX_ROSTER_ROWS },
    (_item, index) => `Anas ${index},Team ${index % 20}`,
  );
  await requireSuccess(importRoster(admin, ['name,team', ...lines].join('\n')));
  assert.equal(await countStudents(admin), MAX_ROSTER_ROWS);
});
