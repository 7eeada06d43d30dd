import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, isCardNumber } from 'rifqa-core';
import { participantsRefusals } from 'rifqa-core/Participants';
import { requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation, listPeople } from './support/people.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const STUDENT = { displayName: 'Omar', role: 'student' };

async function listNames(caller, query) {
  return (await listPeople(caller, query)).map((person) => person.displayName);
}

test('a new student gets a card, a team and a committee', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const team = await association.addTeam();
  const committee = await association.addCommittee();
  const { status, body } = await admin.api.post('/people', {
    ...STUDENT,
    teamId: team.id,
    committeeId: committee.id,
  });
  assert.equal(status, 201);
  assert.match(body.cardCode, /^[A-Z\d]{8}$/);
  assert.ok(isCardNumber(body.cardNumber));
  assert.deepEqual(
    [body.teamName, body.committeeName, body.committeeRole],
    [team.name, committee.name, 'member'],
  );
});

test('a phone number in Arabic digits is stored as E.164', async () => {
  const { admin } = await createManagedAssociation(server);
  const { body } = await admin.api.post('/people', { ...STUDENT, phone: '٠٥٠ ١٢٣ ٤٥٦٧' });
  assert.equal(body.phone, '+966501234567');
});

test('a short phone number is an error at its field', async () => {
  const { admin } = await createManagedAssociation(server);
  assertFieldError(
    await admin.api.post('/people', { ...STUDENT, phone: '0501' }),
    'phone',
    'notPhone',
  );
});

test('a repeated request adds one person and stores no card code with its key', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const headers = { 'Idempotency-Key': 'add-omar' };
  const first = await admin.api.post('/people', STUDENT, headers);
  const second = await admin.api.post('/people', STUDENT, headers);
  assert.deepEqual(second.body, first.body);
  const stored = await server.database.queryRows(
    'SELECT response FROM idempotency_keys WHERE association_id = $1',
    [association.id],
  );
  assert.deepEqual(stored, [{ response: { id: first.body.id } }]);
});

test('a student cannot be added without an active season', async () => {
  const { admin } = await createManagedAssociation(server, { season: null });
  assertRefusal(await admin.api.post('/people', STUDENT), commonRefusals.NO_ACTIVE_SEASON);
});

test("another association's team is not found, and nobody is added", async () => {
  const { admin } = await createManagedAssociation(server);
  const foreignTeam = await (await createManagedAssociation(server)).association.addTeam();
  assertRefusal(
    await admin.api.post('/people', { ...STUDENT, teamId: foreignTeam.id }),
    commonRefusals.NOT_FOUND,
  );
  assert.deepEqual((await admin.api.get('/people-counts')).body, {
    student: 0,
    supervisor: 0,
    admin: 1,
    former: 0,
  });
});

test("another association's person is not found on any route", async () => {
  const { admin } = await createManagedAssociation(server);
  const { id } = await (await createManagedAssociation(server)).association.addPerson('student');
  const routes = [
    'GET ',
    'PATCH ',
    'GET /card',
    'POST /card',
    'DELETE /card',
    'PUT /membership',
    'DELETE /membership',
    'POST /invitation',
  ];
  for (const [method, suffix] of routes.map((route) => route.split(' '))) {
    assertRefusal(
      await admin.api.sendRequest(method, `/people/${id}${suffix}`),
      commonRefusals.NOT_FOUND,
    );
  }
});

test('search ignores hamza forms, spaces and word order', async () => {
  const { association, admin } = await createManagedAssociation(server);
  await association.addPerson('student', { displayName: 'إبراهيم عبد الله' });
  await association.addPerson('student', { displayName: 'إبراهيم سعد' });
  assert.deepEqual(await listNames(admin, { search: 'عبدالله ابراهيم' }), ['إبراهيم عبد الله']);
});

test('search treats a wildcard as text', async () => {
  const { admin } = await createManagedAssociation(server);
  assert.deepEqual(await listNames(admin, { search: '%' }), []);
});

test('search finds a card number', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  assert.deepEqual(await listNames(admin, { search: student.cardNumber }), [student.displayName]);
});

test('pages list each namesake once', async () => {
  const { association, admin } = await createManagedAssociation(server);
  for (let index = 0; index < 45; index += 1) {
    await association.addPerson('student', { displayName: 'Omar', isSignedIn: false });
  }
  const people = await listPeople(admin, { role: 'student' });
  assert.deepEqual([people.length, new Set(people.map(({ id }) => id)).size], [45, 45]);
});

test('the list filters by team and status', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const { id: teamId } = await association.addTeam();
  await association.addPerson('student', { displayName: 'Active', teamId });
  await association.addPerson('student', { displayName: 'Revoked', teamId, cardStatus: 'revoked' });
  await association.addPerson('student', { displayName: 'Unassigned' });
  assert.deepEqual(await listNames(admin, { teamId, status: 'active' }), ['Active']);
  assert.deepEqual(await listNames(admin, { status: 'revoked' }), ['Revoked']);
  assert.deepEqual(await listNames(admin, { status: 'unassigned' }), ['Unassigned']);
});

test('the list holds no card code and no guest', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  const guest = await association.addPerson('guest');
  assert.doesNotMatch(
    JSON.stringify(await listPeople(admin)),
    new RegExp(`${student.cardCode}|${guest.id}`),
  );
});

test('a supervisor sees no contact details', async () => {
  const { association } = await createManagedAssociation(server);
  const student = await association.addPerson('student', {
    email: 'home@example.com',
    phone: '+966501234567',
  });
  const supervisor = await association.addPerson('supervisor');
  assert.doesNotMatch(JSON.stringify(await listPeople(supervisor)), /example\.com|\+966/);
  assertRefusal(await supervisor.api.get(`/people/${student.id}`), commonRefusals.NOT_ALLOWED);
});

test('an edit changes only the fields it names', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const team = await association.addTeam();
  const student = await association.addPerson('student', {
    teamId: team.id,
    email: 'home@example.com',
    phone: '+966501234567',
  });
  const { body } = await admin.api.patch(`/people/${student.id}`, {
    displayName: 'أنس',
    email: '',
  });
  assert.deepEqual([body.email, body.phone, body.teamId], [null, student.phone, team.id]);
  assert.deepEqual(await listNames(admin, { search: 'انس' }), ['أنس']);
});

test('a treasurer who moves to another committee becomes a member', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const [first, second] = [await association.addCommittee(), await association.addCommittee()];
  const student = await association.addPerson('student', {
    committeeId: first.id,
    committeeRole: 'treasurer',
  });
  const { body } = await admin.api.patch(`/people/${student.id}`, { committeeId: second.id });
  assert.deepEqual([body.committeeId, body.committeeRole], [second.id, 'member']);
});

test("a closed season's teams cannot be changed", async () => {
  const { association, admin } = await createManagedAssociation(server, {
    season: { status: 'closed' },
  });
  const team = await association.addTeam();
  const student = await association.addPerson('student');
  assertRefusal(
    await admin.api.patch(`/people/${student.id}`, { teamId: team.id }),
    commonRefusals.NO_ACTIVE_SEASON,
  );
});

test('someone from an earlier season joins with their card and an empty wallet', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { balance: 30 });
  const season = await startNextSeason(association);
  assert.deepEqual(await listNames(admin, { status: 'former' }), [student.displayName]);
  const { body } = await admin.api.put(`/people/${student.id}/membership`);
  assert.deepEqual(
    [body.seasonId, body.cardNumber, body.balance],
    [season.id, student.cardNumber, 0],
  );
});

test('someone without records can be removed from the season', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  await requireSuccess(admin.api.delete(`/people/${student.id}/membership`));
  assert.deepEqual(await listNames(admin, { role: 'student' }), []);
});

test('someone with coins cannot be removed from the season', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { balance: 5 });
  assertRefusal(
    await admin.api.delete(`/people/${student.id}/membership`),
    participantsRefusals.HAS_SEASON_RECORDS,
  );
});
