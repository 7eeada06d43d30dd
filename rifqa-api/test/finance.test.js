import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { financeRefusals } from 'rifqa-core/Finance';
import { createAssociation } from '../../dev/fixtures.js';
import { buildFormData, requireSuccess } from '../../dev/httpClient.js';
import { buildSamplePdf } from '../../dev/sampleFiles.js';
import {
  createCommitteeFixture,
  decideExpense,
  submitExpense,
} from './support/committeeFixture.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const DONATION = {
  direction: 'income',
  amount: '500',
  category: 'donations',
  fund: 'unrestricted',
  description: 'Donation',
  date: '2027-01-05',
};
const RENT = { direction: 'outgoing', category: 'rent' };
const document = buildSamplePdf();

const postEntry = (admin, fields, headers) =>
  admin.api.post('/ledger-entries', buildFormData({ ...DONATION, ...fields }), headers);
const reverseEntry = (admin, entry) =>
  admin.api.post(`/ledger-entries/${entry.id}/reversal`, { reason: 'Wrong amount' });
const attachDocument = (admin, entry) =>
  admin.api.put(`/ledger-entries/${entry.id}/document`, buildFormData({ document }));
const readSummary = (admin, query = '') =>
  requireSuccess(admin.api.get(`/finance/summary${query}`));

async function createEntryFixture(fields) {
  const fixture = await createCommitteeFixture(server);
  return { ...fixture, entry: await requireSuccess(postEntry(fixture.admin, fields)) };
}

test('the summary has exact totals by fund, month and category', async () => {
  const { admin } = await createEntryFixture({ amount: '0.10' });
  await postEntry(admin, { amount: '0.20' });
  await postEntry(admin, { amount: '9999999999.99', fund: 'restricted', category: 'grants' });
  await postEntry(admin, { ...RENT, amount: '40', date: '2027-02-01' });
  const { committees: _committees, ...totals } = await readSummary(admin);
  assert.deepEqual(totals, {
    income: '10000000000.29',
    outgoing: '40.00',
    balance: '9999999960.29',
    funds: [
      { fund: 'unrestricted', income: '0.30', outgoing: '40.00', balance: '-39.70' },
      { fund: 'restricted', income: '9999999999.99', outgoing: '0.00', balance: '9999999999.99' },
    ],
    months: [
      { month: '2027-01', income: '10000000000.29', outgoing: '0.00', balance: '10000000000.29' },
      { month: '2027-02', income: '0.00', outgoing: '40.00', balance: '-40.00' },
    ],
    categories: [
      { direction: 'income', category: 'grants', amount: '9999999999.99' },
      { direction: 'outgoing', category: 'rent', amount: '40.00' },
      { direction: 'income', category: 'donations', amount: '0.30' },
    ],
  });
});

test('a category must belong to the direction', async () => {
  const { admin } = await createCommitteeFixture(server);
  assertFieldError(await postEntry(admin, { category: 'rent' }), 'category', 'invalid');
});

test('an unknown direction is an error at the direction field', async () => {
  const { admin } = await createCommitteeFixture(server);
  assertFieldError(await postEntry(admin, { direction: 'sideways' }), 'direction', 'invalid');
});

test('a retried entry is recorded once', async () => {
  const { admin } = await createCommitteeFixture(server);
  const headers = { 'Idempotency-Key': 'entry-1' };
  await Promise.all([postEntry(admin, {}, headers), postEntry(admin, {}, headers)]);
  assert.equal((await readSummary(admin)).income, '500.00');
});

test('a reversal cancels its entry and both stay listed', async () => {
  const { admin, entry } = await createEntryFixture();
  await reverseEntry(admin, entry);
  const { items } = (await admin.api.get('/ledger-entries')).body;
  assert.deepEqual(
    items.map((item) => item.amount),
    ['-500.00', '500.00'],
  );
  const { income, months, categories } = await readSummary(admin);
  assert.deepEqual([income, months, categories], ['0.00', [], []]);
});

test('parallel reversals reverse an entry once', async () => {
  const { admin, entry } = await createEntryFixture();
  const responses = await Promise.all([reverseEntry(admin, entry), reverseEntry(admin, entry)]);
  assert.deepEqual(responses.map(({ body }) => body.code).sort(), [
    'ENTRY_ALREADY_REVERSED',
    undefined,
  ]);
});

test('a reversal cannot be reversed', async () => {
  const { admin, entry } = await createEntryFixture();
  const reversal = await requireSuccess(reverseEntry(admin, entry));
  assertRefusal(await reverseEntry(admin, reversal), financeRefusals.ENTRY_ALREADY_REVERSED);
});

test('the database refuses to change or delete an entry', async () => {
  await createEntryFixture();
  await assert.rejects(
    server.database.execute('UPDATE ledger_entries SET amount = 1'),
    /append-only/,
  );
  await assert.rejects(server.database.execute('DELETE FROM ledger_entries'), /append-only/);
});

test('only approved expenses reach the ledger', async () => {
  const { admin, member } = await createCommitteeFixture(server);
  await decideExpense(admin, (await submitExpense(member, { amount: '1' })).body, 'approved');
  await decideExpense(admin, (await submitExpense(member, { amount: '20' })).body, 'rejected');
  await submitExpense(member, { amount: '300' });
  const { outgoing, committees } = await readSummary(admin);
  assert.deepEqual([outgoing, committees[0].spent], ['1.00', '301.00']);
});

test("reversing an expense's entry frees the committee's budget", async () => {
  const { admin, member } = await createCommitteeFixture(server);
  await decideExpense(admin, (await submitExpense(member)).body, 'approved');
  await reverseEntry(admin, (await admin.api.get('/ledger-entries')).body.items[0]);
  const { outgoing, committees } = await readSummary(admin);
  assert.deepEqual([outgoing, committees[0].remaining], ['0.00', '1000.00']);
});

test('a document can be attached later', async () => {
  const { admin, entry } = await createEntryFixture();
  const { docUrl } = await requireSuccess(attachDocument(admin, entry));
  assert.deepEqual((await admin.api.get(docUrl)).body, document);
});

test('a document cannot be replaced', async () => {
  const { admin, entry } = await createEntryFixture({ document });
  assertRefusal(await attachDocument(admin, entry), financeRefusals.ENTRY_HAS_DOCUMENT);
});

test('an entry can be recorded before the first season', async () => {
  const admin = await (await createAssociation(server, { season: null })).addPerson('admin');
  assert.equal((await admin.api.post('/ledger-entries', DONATION)).status, 201);
  assert.equal((await readSummary(admin)).balance, '500.00');
});

test("an earlier season's entries count only in period 'all'", async () => {
  const { association, admin } = await createEntryFixture();
  await startNextSeason(association);
  assert.equal((await readSummary(admin)).balance, '0.00');
  assert.equal((await readSummary(admin, '?period=all')).balance, '500.00');
});

test("a closed season's entry cannot be reversed", async () => {
  const { association, admin, entry } = await createEntryFixture();
  await startNextSeason(association);
  assertRefusal(await reverseEntry(admin, entry), financeRefusals.ENTRY_SEASON_CLOSED);
});

test('paging a filtered ledger returns each matching entry once', async () => {
  const { admin } = await createEntryFixture();
  await Promise.all(Array.from({ length: 23 }, () => postEntry(admin, RENT)));
  const path = '/ledger-entries?direction=outgoing';
  const first = await requireSuccess(admin.api.get(path));
  const second = await requireSuccess(admin.api.get(`${path}&cursor=${first.nextCursor}`));
  const ids = [...first.items, ...second.items].map((entry) => entry.id);
  assert.deepEqual([ids.length, new Set(ids).size, second.nextCursor], [23, 23, null]);
});

test("another association's entry answers 404", async () => {
  const { entry } = await createEntryFixture({ document });
  const { admin } = await createCommitteeFixture(server);
  const responses = await Promise.all([
    admin.api.get(`/ledger-entries/${entry.id}`),
    admin.api.get(entry.docUrl),
    reverseEntry(admin, entry),
    attachDocument(admin, entry),
  ]);
  responses.forEach((response) => assertRefusal(response, commonRefusals.NOT_FOUND));
});
