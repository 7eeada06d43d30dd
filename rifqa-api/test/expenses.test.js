import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { committeesRefusals } from 'rifqa-core/Committees';
import { fileRefusals, MAX_UPLOAD_BYTES } from 'rifqa-core/Files';
import { buildFormData, requireSuccess } from '../../dev/httpClient.js';
import { buildInvoiceQr } from '../../dev/sampleFiles.js';
import {
  createCommitteeFixture,
  decideExpense,
  submitExpense,
} from './support/committeeFixture.js';
import { startNextSeason } from './support/seasons.js';
import { countStoredFiles } from './support/storedFiles.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const invoiceQr = buildInvoiceQr({ total: '115.00' });

const readCommittee = (person) => requireSuccess(person.api.get('/me/committee'));
const listStatuses = (responses) => responses.map((response) => response.status).sort();

async function createExpenseFixture(fields) {
  const fixture = await createCommitteeFixture(server);
  return { ...fixture, expense: await requireSuccess(submitExpense(fixture.member, fields)) };
}

async function addOtherTreasurer(association) {
  const committeeId = (await association.addCommittee()).id;
  return association.addPerson('student', { committeeId, committeeRole: 'treasurer' });
}

test('acceptance check 10: an expense with an invoice photo is submitted and lowers the remaining budget', async () => {
  const { member } = await createCommitteeFixture(server);
  const { status, body } = await submitExpense(member, { amount: '120.50' });
  assert.deepEqual(
    [status, body.status, body.amount, body.by],
    [201, 'submitted', '120.50', member.id],
  );
  const { budgetMoney, spent, remaining } = await readCommittee(member);
  assert.deepEqual([budgetMoney, spent, remaining], ['1000.00', '120.50', '879.50']);
});

test('a HEIC invoice is served back as a JPEG', async () => {
  const invoice = await readFile(new URL('fixtures/rotated.heic', import.meta.url));
  const { treasurer, expense } = await createExpenseFixture({ invoice });
  const { headers, body } = await treasurer.api.get(expense.invoicePhotoUrl);
  assert.deepEqual(
    [headers.get('content-type'), body.toString('hex', 0, 2)],
    ['image/jpeg', 'ffd8'],
  );
});

for (const [amount, code] of [
  ['0.00', 'notPositiveRiyals'],
  ['-5', 'notRiyals'],
  ['1.005', 'notRiyals'],
  ['1e3', 'notRiyals'],
  ['', 'required'],
]) {
  test(`amount "${amount}" is an error at the amount field`, async () => {
    const { member } = await createCommitteeFixture(server);
    assertFieldError(await submitExpense(member, { amount, invoiceQr }), 'amount', code);
  });
}

test('an expense needs an invoice photo', async () => {
  const { member } = await createCommitteeFixture(server);
  const formData = buildFormData({ amount: '5', description: 'Tape' });
  assertFieldError(await member.api.post('/expenses', formData), 'invoice', 'required');
});

test('an upload above 15 MB answers 413', async () => {
  const { member } = await createCommitteeFixture(server);
  const invoice = Buffer.alloc(MAX_UPLOAD_BYTES + 1);
  assertRefusal(await submitExpense(member, { invoice }), fileRefusals.FILE_TOO_LARGE);
});

test('a retried upload stores one expense and one file', async () => {
  const { association, member } = await createCommitteeFixture(server);
  const sendExpense = () =>
    submitExpense(member, { invoiceQr }, { 'Idempotency-Key': 'expense-1' });
  const [first, second] = await Promise.all([sendExpense(), sendExpense()]);
  assert.deepEqual([second.status, second.body], [201, first.body]);
  assert.equal((await readCommittee(member)).spent, '100.00');
  assert.equal(await countStoredFiles(association), 1);
});

test('overspending is accepted and flagged from the expense that crosses the budget', async () => {
  const { member } = await createExpenseFixture({ amount: '1000' });
  await submitExpense(member, { amount: '0.01' });
  const { remaining, isOverBudget } = await readCommittee(member);
  assert.deepEqual([remaining, isOverBudget], ['-0.01', true]);
  const { items } = (await member.api.get('/expenses')).body;
  assert.deepEqual(
    items.map((item) => item.isOverBudget),
    [true, false],
  );
});

test('an approved expense stays deducted', async () => {
  const { treasurer, expense } = await createExpenseFixture();
  await decideExpense(treasurer, expense, 'approved');
  const { approved, pending, remaining } = await readCommittee(treasurer);
  assert.deepEqual([approved, pending, remaining], ['100.00', '0.00', '900.00']);
});

test('a rejection frees the amount and keeps its reason', async () => {
  const { admin, member, expense } = await createExpenseFixture();
  const { body } = await decideExpense(admin, expense, 'rejected', 'Unreadable photo');
  assert.equal(body.decisionNote, 'Unreadable photo');
  assert.equal((await readCommittee(member)).remaining, '1000.00');
});

test('a treasurer cannot decide their own expense', async () => {
  const { treasurer } = await createCommitteeFixture(server);
  const expense = await requireSuccess(submitExpense(treasurer));
  assertRefusal(
    await decideExpense(treasurer, expense, 'approved'),
    committeesRefusals.OWN_EXPENSE,
  );
});

test('a member, a supervisor and an admin without finance cannot decide', async () => {
  const { association, committee, expense } = await createExpenseFixture();
  const people = [
    await association.addPerson('student', { committeeId: committee.id }),
    await association.addPerson('supervisor'),
    await association.addPerson('admin', { withdrawnAbilities: ['manageFinance'] }),
  ];
  for (const person of people) {
    assertRefusal(await decideExpense(person, expense, 'approved'), commonRefusals.NOT_ALLOWED);
  }
});

test('parallel approvals post one ledger entry', async () => {
  const { admin, treasurer, expense } = await createExpenseFixture();
  const responses = await Promise.all(
    [admin, treasurer, admin].map((person) => decideExpense(person, expense, 'approved')),
  );
  assert.deepEqual(listStatuses(responses), [200, 409, 409]);
  const { items } = (await admin.api.get('/ledger-entries')).body;
  assert.deepEqual(
    items.map((entry) => [entry.expenseId, entry.amount]),
    [[expense.id, '100.00']],
  );
});

test('withdrawing an expense frees the amount and deletes the photo', async () => {
  const { association, member, expense } = await createExpenseFixture();
  await member.api.delete(`/expenses/${expense.id}`);
  assert.equal((await readCommittee(member)).remaining, '1000.00');
  assert.equal(await countStoredFiles(association), 0);
});

test('only the submitter can withdraw an expense', async () => {
  const { treasurer, expense } = await createExpenseFixture();
  assertRefusal(await treasurer.api.delete(`/expenses/${expense.id}`), commonRefusals.NOT_ALLOWED);
});

test('a decided expense cannot be withdrawn', async () => {
  const { member, treasurer, expense } = await createExpenseFixture();
  await decideExpense(treasurer, expense, 'rejected');
  assertRefusal(
    await member.api.delete(`/expenses/${expense.id}`),
    committeesRefusals.EXPENSE_ALREADY_DECIDED,
  );
});

test('an expense answers 404 to another committee and to another association', async () => {
  const { association, expense } = await createExpenseFixture();
  const outsiders = [
    await addOtherTreasurer(association),
    (await createCommitteeFixture(server)).admin,
  ];
  for (const outsider of outsiders) {
    const responses = await Promise.all([
      outsider.api.get(`/expenses/${expense.id}`),
      outsider.api.get(expense.invoicePhotoUrl),
      outsider.api.get(`/expenses?committeeId=${expense.committeeId}`),
      decideExpense(outsider, expense, 'approved'),
    ]);
    assert.deepEqual(listStatuses(responses), [404, 404, 404, 404]);
    assert.deepEqual((await outsider.api.get('/expenses')).body.items, []);
  }
});

test("a closed season's expense cannot be decided", async () => {
  const { association, admin, expense } = await createExpenseFixture();
  await startNextSeason(association);
  assertRefusal(await decideExpense(admin, expense, 'approved'), commonRefusals.NOT_FOUND);
});

test('an invoice claimed by two committees at once is accepted once', async () => {
  const { association, member } = await createCommitteeFixture(server);
  const claimants = [member, await addOtherTreasurer(association)];
  const responses = await Promise.all(
    claimants.map((person) => submitExpense(person, { invoiceQr })),
  );
  assert.deepEqual(listStatuses(responses), [201, 409]);
  assert.equal(await countStoredFiles(association), 1);
});

test('a reprint of a claimed invoice is caught', async () => {
  const { member } = await createExpenseFixture({ invoiceQr });
  const reprintQr = buildInvoiceQr({ seller: 'Al Ufuq', total: '115', laterFields: [[6, 'hash']] });
  assertRefusal(
    await submitExpense(member, { invoiceQr: reprintQr }),
    committeesRefusals.INVOICE_ALREADY_CLAIMED,
  );
});

test('an invoice counts as claimed only in its own association', async () => {
  const { member } = await createExpenseFixture({ invoiceQr });
  const other = await createCommitteeFixture(server);
  const checkInvoice = (person) =>
    requireSuccess(person.api.post('/invoice-checks', { invoiceQr }));
  assert.deepEqual(await checkInvoice(member), { isClaimed: true });
  assert.deepEqual(await checkInvoice(other.member), { isClaimed: false });
});

test('a rejected invoice can be claimed again', async () => {
  const { member, treasurer, expense } = await createExpenseFixture({ invoiceQr });
  await decideExpense(treasurer, expense, 'rejected');
  assert.equal((await submitExpense(member, { invoiceQr })).status, 201);
});

test("a claim cannot exceed the scanned invoice's total", async () => {
  const { member } = await createCommitteeFixture(server);
  assertFieldError(
    await submitExpense(member, { invoiceQr, amount: '115.01' }),
    'amount',
    'aboveInvoiceTotal',
  );
});

test('a QR that is no invoice is an error at the invoiceQr field', async () => {
  const { member } = await createCommitteeFixture(server);
  assertFieldError(
    await submitExpense(member, { invoiceQr: '12345674' }),
    'invoiceQr',
    'notInvoiceQr',
  );
});
