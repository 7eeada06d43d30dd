import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { commonRefusals, DAY_MS } from 'rifqa-core';
import { permissionsRefusals } from 'rifqa-core/Permissions';
import { requireSuccess } from '../../dev/httpClient.js';
import { reconcileWallets } from '../src/features/Bank/reconciliation.js';
import { createManagedAssociation, getSignInStatus, listPeople } from './support/people.js';
import { startNextSeason } from './support/seasons.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const DETAILS = { displayName: 'أنس الحربي', email: 'anas@example.com', phone: '+966551110001' };
const PRIVATE_TEXT = 'confidential';

function postRecord(caller, path, body) {
  return requireSuccess(caller.api.post(path, body, { 'Idempotency-Key': randomUUID() }));
}

/** Creates a student with one record of each kind, whose free text is PRIVATE_TEXT. */
async function createStudentWithRecords() {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { ...DETAILS, balance: 100 });
  const classmate = await association.addPerson('student');
  const item = await association.addStoreItem({ stock: 3 });
  const currentActivity = await association.addActivity();
  const nextActivity = await association.addActivity({
    startsAt: association.getTimeAfter(DAY_MS),
  });
  const personId = student.id;
  await postRecord(student, '/transfers', { toCardCode: classmate.cardNumber, amount: 20 });
  await postRecord(student, '/orders', { itemId: item.id, qty: 1 });
  await postRecord(student, '/excuses', { activityId: nextActivity.id, reason: PRIVATE_TEXT });
  await postRecord(admin, '/attendance', { personId, activityId: currentActivity.id });
  await postRecord(admin, '/grants', { personId, amount: 5, note: PRIVATE_TEXT });
  await postRecord(admin, '/violations', { personId, type: PRIVATE_TEXT, fineCoins: 2 });
  await postRecord(admin, '/follow-ups', {
    studentId: personId,
    category: PRIVATE_TEXT,
    note: PRIVATE_TEXT,
  });
  await postRecord(admin, '/posts', {
    personId,
    type: 'honour',
    title: PRIVATE_TEXT,
    bodyMd: PRIVATE_TEXT,
  });
  await postRecord(admin, `/people/${personId}/code-deliveries`, { channel: 'mail' });
  return { association, admin, student, classmate };
}

/** Returns every row of the association, from every table, as one text. */
async function dumpAssociation(associationId) {
  const tables = await server.database.queryRows(
    `SELECT table_name FROM information_schema.columns
     WHERE (table_schema, column_name) = ('public', 'association_id')`,
  );
  const selectRows = ({ tableName }) =>
    server.database.queryRows(`SELECT * FROM ${tableName} WHERE association_id = $1`, [
      associationId,
    ]);
  return JSON.stringify(await Promise.all(tables.map(selectRows)));
}

/** Publishes `bodyMd`, erases a student with DETAILS, and returns what is left of the post. */
async function readNewsAfterErasure(bodyMd, otherName = 'Badr') {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', DETAILS);
  await association.addPerson('student', { displayName: otherName });
  await postRecord(admin, '/posts', { type: 'news', title: 'Results', bodyMd });
  await requireSuccess(admin.api.delete(`/people/${student.id}`));
  return (await admin.api.get('/posts')).body.items[0].bodyMd;
}

test("an export holds the person's records, also of a closed season", async () => {
  const { association, admin, student } = await createStudentWithRecords();
  await startNextSeason(association);
  const data = await requireSuccess(admin.api.get(`/people/${student.id}/data`));
  assert.equal(data.person.email, DETAILS.email);
  assert.deepEqual(
    data.coinTxns.map((txn) => txn.kind),
    ['salary', 'transfer', 'purchase', 'grant', 'fine'],
  );
  for (const section of [
    'seasons',
    'orders',
    'attendance',
    'excuses',
    'violations',
    'followUps',
    'posts',
  ]) {
    assert.equal(data[section].length, 1, section);
  }
});

test('an export holds no card code and nothing that identifies a classmate', async () => {
  const { admin, student, classmate } = await createStudentWithRecords();
  const data = await requireSuccess(admin.api.get(`/people/${student.id}/data`));
  assert.doesNotMatch(
    JSON.stringify(data),
    new RegExp([student.cardCode, classmate.id, classmate.displayName].join('|')),
  );
});

test('erasure leaves no detail or text about the person in any table', async () => {
  const { association, admin, student, classmate } = await createStudentWithRecords();
  await postRecord(admin, '/grants', {
    personId: classmate.id,
    amount: 1,
    note: `ساعد ${DETAILS.displayName}`,
  });
  await requireSuccess(admin.api.delete(`/people/${student.id}`));
  const dump = await dumpAssociation(association.id);
  const personalValues = [
    ...Object.values(DETAILS),
    student.searchName,
    student.cardNumber,
    PRIVATE_TEXT,
  ];
  assert.deepEqual(
    personalValues.filter((value) => dump.includes(value)),
    [],
  );
});

test('after erasure the ledger reconciles and a classmate keeps their coins', async () => {
  const { association, admin, student, classmate } = await createStudentWithRecords();
  await requireSuccess(admin.api.delete(`/people/${student.id}`));
  assert.deepEqual((await reconcileWallets(server.database)).mismatches, []);
  assert.equal(await association.getBalance(classmate.id), 20);
});

test('erasure returns a pending order to stock', async () => {
  const { admin, student } = await createStudentWithRecords();
  await requireSuccess(admin.api.delete(`/people/${student.id}`));
  assert.equal((await admin.api.get('/store-items')).body.items[0].stock, 3);
});

test('an erased person is signed out, unlisted and cannot get a new card', async () => {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student');
  await requireSuccess(admin.api.delete(`/people/${student.id}`));
  assertRefusal(await student.api.get('/me'), commonRefusals.NOT_SIGNED_IN);
  assert.equal(await getSignInStatus(server, student.cardCode), 401);
  assert.deepEqual(await listPeople(admin, { role: 'student' }), []);
  assertRefusal(await admin.api.post(`/people/${student.id}/card`), commonRefusals.NOT_FOUND);
});

test('mentions in other text are redacted, in any usual spelling', async () => {
  assert.equal(
    await readNewsAfterErasure('فاز بدر وانس الحربي (0551110001) لا يونس الحربي'),
    'فاز بدر و— (—) لا يونس الحربي',
  );
});

test("a namesake's mentions stay", async () => {
  assert.equal(
    await readNewsAfterErasure(DETAILS.displayName, DETAILS.displayName),
    DETAILS.displayName,
  );
});

test('a name that looks like a pattern or like JSON is erased without an error', async () => {
  const { admin } = await createManagedAssociation(server);
  for (const displayName of ['(a [b* \\', '"role": "student"']) {
    const { id } = await postRecord(admin, '/people', { displayName, role: 'student' });
    assert.equal((await admin.api.delete(`/people/${id}`)).status, 204);
  }
});

test('the last full admin cannot be erased', async () => {
  const { admin } = await createManagedAssociation(server);
  assertRefusal(await admin.api.delete(`/people/${admin.id}`), permissionsRefusals.LAST_FULL_ADMIN);
});

test("another association's person is neither exported nor erased", async () => {
  const { admin } = await createManagedAssociation(server);
  const { id } = await (await createManagedAssociation(server)).association.addPerson('student');
  assertRefusal(await admin.api.get(`/people/${id}/data`), commonRefusals.NOT_FOUND);
  assertRefusal(await admin.api.delete(`/people/${id}`), commonRefusals.NOT_FOUND);
});
