import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS } from 'rifqa-core';
import { allowanceRefusals } from 'rifqa-core/Allowance';
import { bankRefusals } from 'rifqa-core/Bank';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
// Undo depends on the season's day, so the tests run far from its midnight.
const RIYADH_NOON = new Date('2027-03-01T09:00:00Z');

async function createScenario(balance) {
  server.clock.set(RIYADH_NOON);
  const association = await createAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  const student = await association.addPerson('student', { balance });
  return {
    association,
    supervisor,
    student,
    admin: await association.addPerson('admin'),
    getBalance: () => association.getBalance(student.id),
    recordViolation: (fineCoins, headers) =>
      supervisor.api.post(
        '/violations',
        { personId: student.id, type: 'Late', fineCoins },
        headers,
      ),
  };
}

const undoViolation = (person, violation) => person.api.post(`/violations/${violation.id}/undo`);

test('a fine is taken from the balance with a transaction that names the type', async () => {
  const { student, recordViolation, getBalance } = await createScenario(50);
  assert.equal((await recordViolation(20)).status, 201);
  const [txn] = (await student.api.get('/me/txns')).body.items;
  assert.deepEqual([txn.kind, txn.amount, txn.note, await getBalance()], ['fine', 20, 'Late', 30]);
});

test('a fine is capped at the balance and keeps the amount due', async () => {
  const { recordViolation, getBalance } = await createScenario(7);
  const { body } = await recordViolation(20);
  assert.deepEqual([body.dueCoins, body.fineCoins, await getBalance()], [20, 7, 0]);
});

test('on an empty wallet the violation is recorded with no transaction', async () => {
  const { student, recordViolation } = await createScenario(0);
  const { status, body } = await recordViolation(20);
  assert.deepEqual([status, body.dueCoins, body.fineCoins], [201, 20, 0]);
  assert.deepEqual((await student.api.get('/me/txns')).body.items, []);
});

test('parallel fines together take no more than the balance', async () => {
  const { recordViolation } = await createScenario(12);
  const responses = await Promise.all([5, 5, 5, 5].map((fineCoins) => recordViolation(fineCoins)));
  assert.deepEqual(responses.map((response) => response.body.fineCoins).sort(), [0, 2, 5, 5]);
});

test('a repeated Idempotency-Key records one violation, also on an empty wallet', async () => {
  const { supervisor, recordViolation } = await createScenario(0);
  await recordViolation(5, { 'Idempotency-Key': 'violation' });
  await recordViolation(5, { 'Idempotency-Key': 'violation' });
  assert.equal((await supervisor.api.get('/violations')).body.items.length, 1);
});

test('a negative fine is refused', async () => {
  const { recordViolation } = await createScenario(50);
  assertFieldError(await recordViolation(-5), 'fineCoins', 'tooSmall');
});

test("the supervisor's cap applies to the amount due", async () => {
  const { admin, supervisor, recordViolation } = await createScenario(3);
  const limits = { coinLimit: 100, pointLimit: 100, fineCap: 10 };
  await requireSuccess(admin.api.put(`/people/${supervisor.id}/limits`, limits));
  assertRefusal(await recordViolation(11), allowanceRefusals.FINE_CAP_EXCEEDED);
});

test('undo refunds the amount taken, not the amount due', async () => {
  const { supervisor, recordViolation, getBalance } = await createScenario(7);
  await requireSuccess(undoViolation(supervisor, (await recordViolation(20)).body));
  assert.equal(await getBalance(), 7);
});

test('a violation that took no coins can be undone once', async () => {
  const { supervisor, recordViolation } = await createScenario(0);
  const { body: violation } = await recordViolation(20);
  assert.ok((await undoViolation(supervisor, violation)).body.undoneAt);
  assertRefusal(await undoViolation(supervisor, violation), bankRefusals.TXN_ALREADY_UNDONE);
});

test("undoing the fine's transaction marks the violation as undone", async () => {
  const { supervisor, recordViolation } = await createScenario(50);
  const { body: violation } = await recordViolation(20);
  await requireSuccess(supervisor.api.post(`/txns/${violation.txnId}/undo`));
  assert.ok((await supervisor.api.get('/violations')).body.items[0].undoneAt);
});

test('undoing a violation and its transaction in parallel refunds once', async () => {
  const { supervisor, recordViolation, getBalance } = await createScenario(50);
  const { body: violation } = await recordViolation(20);
  const responses = await Promise.all([
    undoViolation(supervisor, violation),
    supervisor.api.post(`/txns/${violation.txnId}/undo`),
  ]);
  assert.equal(responses.filter((response) => response.status === 409).length, 1);
  assert.equal(await getBalance(), 50);
});

test("a supervisor cannot undo a colleague's violation", async () => {
  const { association, recordViolation } = await createScenario(50);
  const { body: violation } = await recordViolation(20);
  const colleague = await association.addPerson('supervisor');
  assertRefusal(await undoViolation(colleague, violation), bankRefusals.UNDO_NOT_ALLOWED);
});

test('only an admin can undo a violation on a later day', async () => {
  const { association, admin, supervisor, recordViolation } = await createScenario(50);
  const { body: violation } = await recordViolation(20);
  server.clock.set(association.getTimeAfter(DAY_MS));
  assertRefusal(await undoViolation(supervisor, violation), bankRefusals.UNDO_NOT_ALLOWED);
  assert.equal((await undoViolation(admin, violation)).status, 200);
});

test('a student reads only their own violations', async () => {
  const { association, student, recordViolation } = await createScenario(50);
  await recordViolation(20);
  const classmate = await association.addPerson('student');
  assert.equal((await student.api.get('/me/violations')).body.items.length, 1);
  assert.deepEqual(
    (await classmate.api.get(`/me/violations?personId=${student.id}`)).body.items,
    [],
  );
  assertRefusal(await classmate.api.get('/violations'), commonRefusals.NOT_ALLOWED);
});

test("another association's student, violation and type are not found", async () => {
  const { admin, student, recordViolation } = await createScenario(50);
  const { body: violation } = await recordViolation(20);
  const type = await requireSuccess(
    admin.api.post('/violation-types', { name: 'Late', fineCoins: 5 }),
  );
  const { admin: outsider } = await createScenario(0);
  const responses = await Promise.all([
    outsider.api.post('/violations', { personId: student.id, type: 'Late', fineCoins: 0 }),
    outsider.api.get(`/violations?personId=${student.id}`),
    undoViolation(outsider, violation),
    outsider.api.patch(`/violation-types/${type.id}`, { fineCoins: 1 }),
    outsider.api.delete(`/violation-types/${type.id}`),
  ]);
  for (const response of responses) assertRefusal(response, commonRefusals.NOT_FOUND);
});

test("supervisors see an admin's edit of a violation type", async () => {
  const { admin, supervisor } = await createScenario(0);
  const { body: type } = await admin.api.post('/violation-types', { name: 'Late', fineCoins: 5 });
  await admin.api.patch(`/violation-types/${type.id}`, { fineCoins: 0 });
  assert.deepEqual((await supervisor.api.get('/violation-types')).body.items, [
    { id: type.id, name: 'Late', fineCoins: 0 },
  ]);
});

test('deleting a type keeps the violations recorded under its name', async () => {
  const { admin, recordViolation } = await createScenario(0);
  const { body: type } = await admin.api.post('/violation-types', { name: 'Late', fineCoins: 5 });
  await recordViolation(5);
  await requireSuccess(admin.api.delete(`/violation-types/${type.id}`));
  assert.equal((await admin.api.get('/violations')).body.items[0].type, 'Late');
});

test('a duplicate type name is an error at the name field', async () => {
  const { admin } = await createScenario(0);
  const body = { name: 'Late', fineCoins: 5 };
  await admin.api.post('/violation-types', body);
  assertFieldError(await admin.api.post('/violation-types', body), 'name', 'nameTaken');
});
