import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { participantsRefusals } from 'rifqa-core/Participants';
import { requireSuccess } from '../../dev/httpClient.js';
import { generateCard } from '../src/features/Participants/cardCodes.js';
import { insertCardHolders, replaceCard } from '../src/features/Participants/cardIssuing.js';
import { createManagedAssociation, getSignInStatus } from './support/people.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createCardHolder(options) {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', options);
  const context = {
    associationId: association.id,
    caller: admin,
    keys: server.keys,
    now: server.clock.now(),
  };
  return { association, admin, student, context, cardPath: `/people/${student.id}/card` };
}

/** Returns cards that repeat `holder`'s number, then their code, and then a free card. */
function listCollidingCards(holder) {
  return [
    { ...generateCard(server.keys), cardNumber: holder.cardNumber },
    generateCard(server.keys, holder.cardCode),
    generateCard(server.keys),
  ];
}

test('an admin reads a card code, and the response is not cacheable', async () => {
  const { admin, student, cardPath } = await createCardHolder();
  const { body, headers } = await admin.api.get(cardPath);
  assert.deepEqual(body, { cardCode: student.cardCode, cardNumber: student.cardNumber });
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('a supervisor cannot read a card code', async () => {
  const { association, cardPath } = await createCardHolder();
  const supervisor = await association.addPerson('supervisor');
  assertRefusal(await supervisor.api.get(cardPath), commonRefusals.NOT_ALLOWED);
});

for (const [action, method] of [
  ['reissuing', 'POST'],
  ['revoking', 'DELETE'],
]) {
  test(`${action} signs the card out and voids its code`, async () => {
    const { admin, student, cardPath } = await createCardHolder();
    await requireSuccess(admin.api.sendRequest(method, cardPath));
    assertRefusal(await student.api.get('/me'), commonRefusals.NOT_SIGNED_IN);
    assert.equal(await getSignInStatus(server, student.cardCode), 401);
  });
}

test('a card reissued after revocation signs in to the same wallet', async () => {
  const { association, admin, student, cardPath } = await createCardHolder({ balance: 40 });
  await requireSuccess(admin.api.delete(cardPath));
  const card = await requireSuccess(admin.api.post(cardPath));
  assert.notEqual(card.cardNumber, student.cardNumber);
  assert.equal(await getSignInStatus(server, card.cardCode), 200);
  assert.equal(await association.getBalance(student.id), 40);
});

test('no card is issued to an admin', async () => {
  const { admin } = await createCardHolder();
  assertRefusal(
    await admin.api.post(`/people/${admin.id}/card`),
    participantsRefusals.ADMIN_HAS_NO_CARD,
  );
});

test('a new card is generated again when its number or code is taken', async () => {
  const { admin, student, context } = await createCardHolder();
  const cards = listCollidingCards(student);
  const expectedCode = cards.at(-1).cardCode;
  const [{ id }] = await insertCardHolders(
    server.database,
    context,
    [{ role: 'student', displayName: 'Omar' }],
    () => cards.shift(),
  );
  assert.equal((await admin.api.get(`/people/${id}/card`)).body.cardCode, expectedCode);
});

test('two cards of one batch that collide end up distinct', async () => {
  const { admin, context } = await createCardHolder();
  const sharedCard = generateCard(server.keys);
  const cards = [sharedCard, sharedCard, generateCard(server.keys)];
  const people = ['Omar', 'Anas'].map((displayName) => ({ role: 'student', displayName }));
  await insertCardHolders(server.database, context, people, () => cards.shift());
  assert.equal((await admin.api.get('/people-counts')).body.former, 2);
});

test('a reissued card is generated again when its number or code is taken', async () => {
  const { association, admin, student, context, cardPath } = await createCardHolder();
  const cards = listCollidingCards(await association.addPerson('student'));
  const expectedCode = cards.at(-1).cardCode;
  await replaceCard(server.database, context, student.id, () => cards.shift());
  assert.equal((await admin.api.get(cardPath)).body.cardCode, expectedCode);
});
