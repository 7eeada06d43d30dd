import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { awaitPipeline } from '../src/config/pipeline.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { database } = server;

const RENAME_ASSOCIATION = "UPDATE associations SET name = 'Renamed' WHERE id = $1";
const FAILING_STATEMENT = 'SELECT 1 / 0';

async function isRenamed({ id }) {
  const { name } = await database.queryRow('SELECT name FROM associations WHERE id = $1', [id]);
  return name === 'Renamed';
}

test('a deferred statement commits with its transaction', async () => {
  const association = await createAssociation(server);
  await database.runTransaction((transaction) => {
    transaction.deferStatement(RENAME_ASSOCIATION, [association.id]);
  });
  assert.equal(await isRenamed(association), true);
});

test('a failing deferred statement rolls its transaction back', async () => {
  const association = await createAssociation(server);
  const transactionPromise = database.runTransaction(async (transaction) => {
    await transaction.execute(RENAME_ASSOCIATION, [association.id]);
    transaction.deferStatement(FAILING_STATEMENT);
  });
  await assert.rejects(transactionPromise, /division by zero/);
  assert.equal(await isRenamed(association), false);
});

async function failCheck(transaction) {
  await transaction.execute('SELECT');
  throw new Error('Check failed');
}

test('a pipelined write is rolled back when an earlier step throws', async () => {
  const association = await createAssociation(server);
  const transactionPromise = database.runTransaction((transaction) =>
    awaitPipeline([
      failCheck(transaction),
      transaction.execute(RENAME_ASSOCIATION, [association.id]),
    ]),
  );
  await assert.rejects(transactionPromise);
  assert.equal(await isRenamed(association), false);
});

test('a pipeline rejects with the error of its earliest failing step', async () => {
  const transactionPromise = database.runTransaction((transaction) =>
    awaitPipeline([failCheck(transaction), Promise.reject(new Error('Later step'))]),
  );
  await assert.rejects(transactionPromise, /Check failed/);
});
