import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

const createAdmin = async (options) =>
  (await createAssociation(server, options)).addPerson('admin');
const addItem = (admin, fields) =>
  admin.api.post('/compliance-items', { title: 'Renew licence', dueDate: '2027-03-10', ...fields });
const listItems = async (admin) => (await admin.api.get('/compliance-items')).body.items;

test('overdue items come first and done items last', async () => {
  server.clock.set(new Date('2027-03-10T09:00:00Z'));
  const admin = await createAdmin({ season: null });
  await addItem(admin, { title: 'Done', dueDate: '2027-01-01', done: true });
  await addItem(admin, { title: 'Upcoming', dueDate: '2027-04-01' });
  await addItem(admin, { title: 'Overdue', dueDate: '2027-03-01' });
  assert.deepEqual(
    (await listItems(admin)).map((item) => [item.title, item.isOverdue]),
    [
      ['Overdue', true],
      ['Upcoming', false],
      ['Done', false],
    ],
  );
});

test("an item becomes overdue at the season's midnight", async () => {
  server.clock.set(new Date('2027-03-10T20:50:00Z'));
  const admin = await createAdmin();
  assert.equal((await addItem(admin)).body.isOverdue, false);
  server.clock.set(new Date('2027-03-10T21:00:00Z'));
  assert.equal((await listItems(admin))[0].isOverdue, true);
});

test('editing the title keeps the done flag', async () => {
  const admin = await createAdmin();
  const { id } = await requireSuccess(addItem(admin));
  await admin.api.patch(`/compliance-items/${id}`, { done: true });
  const { body } = await admin.api.patch(`/compliance-items/${id}`, { title: 'Licence' });
  assert.deepEqual([body.title, body.done], ['Licence', true]);
});

test('a deleted item leaves the list', async () => {
  const admin = await createAdmin();
  const { id } = await requireSuccess(addItem(admin));
  await admin.api.delete(`/compliance-items/${id}`);
  assert.deepEqual(await listItems(admin), []);
});

test('an impossible date is an error at the dueDate field', async () => {
  assertFieldError(
    await addItem(await createAdmin(), { dueDate: '2027-02-30' }),
    'dueDate',
    'invalid',
  );
});

test("another association's item answers 404", async () => {
  const { id } = await requireSuccess(addItem(await createAdmin()));
  const { api } = await createAdmin();
  assertRefusal(
    await api.patch(`/compliance-items/${id}`, { done: true }),
    commonRefusals.NOT_FOUND,
  );
  assertRefusal(await api.delete(`/compliance-items/${id}`), commonRefusals.NOT_FOUND);
});
