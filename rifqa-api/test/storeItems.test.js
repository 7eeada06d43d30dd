import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { fileRefusals } from 'rifqa-core/Files';
import { storeRefusals } from 'rifqa-core/Store';
import { buildFormData, requireSuccess } from '../../dev/httpClient.js';
import { buildSampleJpeg } from '../../dev/sampleFiles.js';
import { createStoreScenario } from './support/storeScenario.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const sampleJpeg = await buildSampleJpeg();

function uploadImage({ supervisor, item }, image = sampleJpeg) {
  return supervisor.api.put(`/store-items/${item.id}/image`, buildFormData({ image }));
}

function updateItem({ supervisor, item }, changes) {
  return supervisor.api.patch(`/store-items/${item.id}`, changes);
}

function selectFiles({ association }) {
  return server.database.queryRows('SELECT id FROM files WHERE association_id = $1', [
    association.id,
  ]);
}

test('a created item is listed for students', async () => {
  const { supervisor, student } = await createStoreScenario(server);
  const response = await supervisor.api.post('/store-items', {
    name: 'Pen',
    priceCoins: '٣',
    stock: 0,
  });
  assert.equal(response.status, 201);
  assert.equal(response.body.priceCoins, 3);
  assert.deepEqual((await student.api.get('/store-items')).body.items[0], response.body);
});

for (const [fieldName, value, code] of [
  ['priceCoins', 0, 'tooSmall'],
  ['priceCoins', 1.5, 'notInteger'],
  ['stock', -1, 'tooSmall'],
  ['stock', 2 ** 31, 'tooBig'],
]) {
  test(`an item with ${fieldName} ${value} is refused`, async () => {
    const { supervisor } = await createStoreScenario(server);
    const body = { name: 'Pen', priceCoins: 3, stock: 1, [fieldName]: value };
    assertFieldError(await supervisor.api.post('/store-items', body), fieldName, code);
  });
}

test('only staff can list an archived item', async () => {
  const scenario = await createStoreScenario(server);
  await requireSuccess(updateItem(scenario, { archived: true }));
  const path = '/store-items?includeArchived=true';
  assert.equal((await scenario.student.api.get(path)).body.items.length, 0);
  assert.equal((await scenario.supervisor.api.get(path)).body.items.length, 1);
});

test('a restored item is listed again', async () => {
  const scenario = await createStoreScenario(server, { archived: true });
  await updateItem(scenario, { archived: false });
  assert.equal((await scenario.student.api.get('/store-items')).body.items.length, 1);
});

test('renaming an item keeps the stock sold meanwhile', async () => {
  const scenario = await createStoreScenario(server);
  await scenario.createOrder(2);
  assert.equal((await updateItem(scenario, { name: 'Orange juice' })).body.stock, 3);
});

test('a stock edit based on a stale value is refused with the current stock', async () => {
  const scenario = await createStoreScenario(server);
  await scenario.createOrder(2);
  const response = await updateItem(scenario, { stock: 20, expectedStock: 5 });
  assertRefusal(response, storeRefusals.STOCK_CHANGED);
  assert.deepEqual([response.body.stock, await scenario.getStock()], [3, 3]);
});

test('a repeated stock edit is applied once', async () => {
  const scenario = await createStoreScenario(server);
  await requireSuccess(updateItem(scenario, { stock: 20, expectedStock: 5 }));
  await requireSuccess(updateItem(scenario, { stock: 20, expectedStock: 5 }));
  assert.equal(await scenario.getStock(), 20);
});

test('stock cannot be edited without expectedStock', async () => {
  const scenario = await createStoreScenario(server);
  assertFieldError(await updateItem(scenario, { stock: 20 }), 'expectedStock', 'required');
});

test('a student downloads the image from imageUrl', async () => {
  const scenario = await createStoreScenario(server);
  const { imageUrl } = await requireSuccess(uploadImage(scenario));
  const response = await scenario.student.api.get(imageUrl);
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
});

test('replacing an image changes imageUrl and deletes the previous file', async () => {
  const scenario = await createStoreScenario(server);
  const first = await requireSuccess(uploadImage(scenario));
  const second = await requireSuccess(uploadImage(scenario));
  assert.notEqual(second.imageUrl, first.imageUrl);
  assert.equal((await selectFiles(scenario)).length, 1);
});

test('removing an image keeps a file that another item shares', async () => {
  const scenario = await createStoreScenario(server);
  await uploadImage(scenario);
  const files = await selectFiles(scenario);
  await scenario.association.addStoreItem({ imageFileId: files[0].id });
  const response = await scenario.supervisor.api.delete(`/store-items/${scenario.item.id}/image`);
  assert.equal(response.body.imageUrl, null);
  assert.deepEqual(await selectFiles(scenario), files);
});

test('a file that is not an image is refused', async () => {
  const scenario = await createStoreScenario(server);
  assertRefusal(await uploadImage(scenario, Buffer.from('plain text')), fileRefusals.NOT_AN_IMAGE);
});

test("another association's item and image are not found", async () => {
  const scenario = await createStoreScenario(server);
  const { imageUrl } = await requireSuccess(uploadImage(scenario));
  const { supervisor } = await createStoreScenario(server);
  const outsider = { supervisor, item: scenario.item };
  assertRefusal(await updateItem(outsider, { name: 'Pen' }), commonRefusals.NOT_FOUND);
  assertRefusal(await uploadImage(outsider), commonRefusals.NOT_FOUND);
  assertRefusal(await supervisor.api.get(imageUrl), commonRefusals.NOT_FOUND);
});
