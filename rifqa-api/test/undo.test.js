import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, DAY_MS, MINUTE_MS } from 'rifqa-core';
import { bankRefusals } from 'rifqa-core/Bank';
import { requireSuccess } from '../../dev/httpClient.js';
import {
  createCoinSeason,
  getRiyadhInstant,
  postGrant,
  postTransfer,
} from './support/coinFixtures.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const postUndo = (person, txn) => person.api.post(`/txns/${txn.id}/undo`);
const getLatestTxn = async (student) => (await student.api.get('/me/txns')).body.items[0];
const getCoinsUsed = async (person) => (await person.api.get('/me/allowance')).body.coinsUsed;

/** Returns a season in which the supervisor granted the classmate 30 coins at 23:58. */
async function createSeasonWithGrant() {
  server.clock.set(getRiyadhInstant(0, '23:58'));
  const season = await createCoinSeason(server);
  return {
    ...season,
    grant: await requireSuccess(postGrant(season.supervisor, season.classmate, 30)),
  };
}

test('undoing a grant takes the coins back with a linked refund', async () => {
  const { association, supervisor, classmate, grant } = await createSeasonWithGrant();
  const { status, body } = await postUndo(supervisor, grant);
  assert.deepEqual([status, body.kind, body.refundOfId], [201, 'refund', grant.id]);
  assert.equal(await association.getBalance(classmate.id), 0);
});

test("the student's list marks the undone entry and says what the refund was for", async () => {
  const { supervisor, classmate, grant } = await createSeasonWithGrant();
  await postUndo(supervisor, grant);
  const [refund, original] = (await classmate.api.get('/me/txns')).body.items;
  assert.deepEqual([refund.refundOfKind, original.isRefunded], ['grant', true]);
});

test("an admin's undo restores the supervisor's allowance", async () => {
  const { admin, supervisor, grant } = await createSeasonWithGrant();
  await postUndo(admin, grant);
  assert.equal(await getCoinsUsed(supervisor), 0);
});

test("undoing yesterday's grant adds nothing to today's allowance", async () => {
  const { admin, supervisor, student, grant } = await createSeasonWithGrant();
  server.clock.advance(DAY_MS);
  await postGrant(supervisor, student, 50);
  await requireSuccess(postUndo(admin, grant));
  assert.equal(await getCoinsUsed(supervisor), 50);
});

test("a supervisor cannot undo after the season's midnight", async () => {
  const { supervisor, grant } = await createSeasonWithGrant();
  server.clock.advance(2 * MINUTE_MS);
  assertRefusal(await postUndo(supervisor, grant), bankRefusals.UNDO_NOT_ALLOWED);
});

test("a supervisor cannot undo a colleague's entry", async () => {
  const { association, grant } = await createSeasonWithGrant();
  const colleague = await association.addPerson('supervisor');
  assertRefusal(await postUndo(colleague, grant), bankRefusals.UNDO_NOT_ALLOWED);
});

test('undoing a grant needs the ability to grant', async () => {
  const { association, grant } = await createSeasonWithGrant();
  const admin = await association.addPerson('admin', { withdrawnAbilities: ['grantCoins'] });
  assertRefusal(await postUndo(admin, grant), commonRefusals.NOT_ALLOWED);
});

test('spent coins refuse the undo and leave the allowance used', async () => {
  const { supervisor, student, classmate, grant } = await createSeasonWithGrant();
  await postTransfer(classmate, student, 10);
  assertRefusal(await postUndo(supervisor, grant), bankRefusals.COINS_ALREADY_SPENT);
  assert.equal(await getCoinsUsed(supervisor), 30);
});

test('parallel undos refund once', async () => {
  const { admin, grant } = await createSeasonWithGrant();
  const responses = await Promise.all(Array.from({ length: 8 }, () => postUndo(admin, grant)));
  const refusalCodes = responses.map((response) => response.body.code).filter(Boolean);
  assert.deepEqual(refusalCodes, Array(7).fill(bankRefusals.TXN_ALREADY_UNDONE.code));
});

test('undoing a counter sale restores the coins and the stock', async () => {
  const { association, supervisor, student } = await createSeasonWithGrant();
  const item = await association.addStoreItem({ stock: 10 });
  await supervisor.api.post('/counter-sales', {
    personId: student.id,
    items: [{ itemId: item.id, qty: 3 }],
  });
  await requireSuccess(postUndo(supervisor, await getLatestTxn(student)));
  assert.equal(await association.getBalance(student.id), 100);
  assert.equal((await student.api.get('/store-items')).body.items[0].stock, 10);
});

test('undoing a fine returns what was taken, not what was due', async () => {
  const { association, supervisor, student } = await createSeasonWithGrant();
  await supervisor.api.post('/violations', { personId: student.id, type: 'Late', fineCoins: 150 });
  await requireSuccess(postUndo(supervisor, await getLatestTxn(student)));
  assert.equal(await association.getBalance(student.id), 100);
});

test('undoing a transfer returns the amount but not the customs fee', async () => {
  const { association, admin, student, classmate } = await createCoinSeason(server);
  await postUndo(admin, await requireSuccess(postTransfer(student, classmate, 50)));
  assert.equal(await association.getBalance(student.id), 97);
  assert.equal(await association.getBalance(classmate.id), 0);
});

test('a purchase cannot be undone apart from its order', async () => {
  const { association, admin, student } = await createCoinSeason(server);
  const item = await association.addStoreItem();
  await requireSuccess(student.api.post('/orders', { itemId: item.id, qty: 1 }));
  assertRefusal(await postUndo(admin, await getLatestTxn(student)), bankRefusals.TXN_NOT_UNDOABLE);
});

test('a refund cannot be undone', async () => {
  const { admin, grant } = await createSeasonWithGrant();
  const refund = await requireSuccess(postUndo(admin, grant));
  assertRefusal(await postUndo(admin, refund), bankRefusals.TXN_NOT_UNDOABLE);
});

test('an undo is audited', async () => {
  const { supervisor, grant } = await createSeasonWithGrant();
  await postUndo(supervisor, grant);
  assert.deepEqual(
    await server.database.queryRows(
      'SELECT action, actor_id FROM audit_entries WHERE target_id = $1',
      [grant.id],
    ),
    [{ action: 'coinTxn.undone', actorId: supervisor.id }],
  );
});

test("another association's transaction answers 404", async () => {
  const { grant } = await createSeasonWithGrant();
  const other = await createCoinSeason(server);
  assertRefusal(await postUndo(other.admin, grant), commonRefusals.NOT_FOUND);
});
