import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { LEDGER_CATEGORIES } from 'rifqa-core/Finance';
import { createAssociation } from '../../dev/fixtures.js';
import { buildFormData, requireSuccess } from '../../dev/httpClient.js';
import { postCoinTxns } from '../src/features/Bank/ledger.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const FORMULA_NAME = '=SUM(A1:A2)';

async function createScenario() {
  server.clock.set('2031-06-10T21:30:00Z');
  const association = await createAssociation(server);
  const admin = await association.addPerson('admin', { displayName: 'Director' });
  const student = await association.addPerson('student', {
    displayName: FORMULA_NAME,
    phone: '+966500000101',
  });
  await association.addPerson('student', { displayName: 'Ziyad' });
  const activity = await association.addActivity();
  await requireSuccess(
    admin.api.post('/attendance', { activityId: activity.id, personId: student.id }),
  );
  await requireSuccess(admin.api.post('/grants', { personId: student.id, amount: 15 }));
  return { association, admin, student };
}

async function downloadSheet(admin, kind, language = 'en') {
  const content = await requireSuccess(admin.api.get(`/exports/${kind}?language=${language}`));
  return (await new ExcelJS.Workbook().xlsx.load(content)).worksheets[0];
}

test('a name that starts with "=" is exported as text', async () => {
  const { admin } = await createScenario();
  const cell = (await downloadSheet(admin, 'participants')).getCell('A2');
  assert.deepEqual(
    [cell.value, cell.type, cell.numFmt],
    [FORMULA_NAME, ExcelJS.ValueType.String, '@'],
  );
});

test('the participants export has card numbers but no card code', async () => {
  const { admin, student } = await createScenario();
  const cellValues = (await downloadSheet(admin, 'participants')).getSheetValues().flat();
  assert.deepEqual(
    [student.cardNumber, student.cardCode].map((value) => cellValues.includes(value)),
    [true, false],
  );
});

test('the roster import reads the participants export', async () => {
  const { admin } = await createScenario();
  const content = await requireSuccess(admin.api.get('/exports/participants'));
  const { rows } = await requireSuccess(
    admin.api.post(
      '/people/import?preview=true',
      buildFormData({ file: new File([content], 'people.xlsx') }),
    ),
  );
  assert.deepEqual(
    rows.map(({ displayName, phone }) => [displayName, phone]),
    [
      [FORMULA_NAME, '+966500000101'],
      ['Ziyad', null],
    ],
  );
});

test('the Arabic attendance export is right-to-left and lists absences', async () => {
  const { admin } = await createScenario();
  const sheet = await downloadSheet(admin, 'attendance', 'ar');
  assert.equal(sheet.views[0].rightToLeft, true);
  assert.deepEqual(sheet.getColumn(5).values.slice(1), ['الحالة', 'حاضر', 'غائب']);
});

test("exported times are on the season's clock", async () => {
  const { admin } = await createScenario();
  assert.deepEqual(
    (await downloadSheet(admin, 'coins')).getCell('A2').value,
    new Date('2031-06-11T00:30:00Z'),
  );
});

test('an export longer than one batch has every row', async () => {
  const { association, admin, student } = await createScenario();
  const context = {
    associationId: association.id,
    seasonId: association.season.id,
    now: server.clock.now(),
  };
  const entries = Array(1200).fill({ kind: 'salary', toId: student.id, amount: 1 });
  await server.database.runTransaction((transaction) =>
    postCoinTxns(transaction, context, entries),
  );
  assert.equal((await downloadSheet(admin, 'coins')).rowCount, 1202);
});

test('the finance export has a numeric amount for an entry of every category', async () => {
  const { admin } = await createScenario();
  const entries = Object.entries(LEDGER_CATEGORIES).flatMap(([direction, categories]) =>
    categories.map((category) => ({ direction, category })),
  );
  for (const entry of entries) {
    await requireSuccess(
      admin.api.post('/ledger-entries', {
        ...entry,
        amount: '10.10',
        fund: 'restricted',
        description: 'Entry',
        date: '2031-06-10',
      }),
    );
  }
  assert.deepEqual(
    (await downloadSheet(admin, 'finance')).getColumn(3).values.slice(2),
    entries.map(() => 10.1),
  );
});

test('the season report totals people, attendance and coins', async () => {
  const { admin } = await createScenario();
  const { studentCount, heldActivityCount, presenceCount, coins } = await requireSuccess(
    admin.api.get('/season/report'),
  );
  assert.deepEqual([studentCount, heldActivityCount, presenceCount, coins.issued], [2, 1, 1, 15]);
});
