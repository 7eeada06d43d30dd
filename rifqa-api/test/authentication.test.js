import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, MINUTE_MS } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { createHttpClient, requireSuccess } from '../../dev/httpClient.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('parallel requests each get their own caller, with revoked cards among them', async () => {
  const associations = [await createAssociation(server), await createAssociation(server)];
  const students = await Promise.all(
    Array.from({ length: 30 }, (_item, index) =>
      associations[index % 2].addPerson('student', {
        cardStatus: index % 3 ? 'active' : 'revoked',
      }),
    ),
  );
  const responses = await Promise.all(students.map((student) => student.api.get('/me')));
  assert.deepEqual(
    responses.map(({ body }) => body.id ?? body.code),
    students.map(({ id, cardStatus }) => (cardStatus === 'active' ? id : 'NOT_SIGNED_IN')),
  );
});

test('a token that was accepted before still expires', async () => {
  const student = await (await createAssociation(server)).addPerson('student');
  const token = student.api.getToken();
  const api = createHttpClient(server.url, { getToken: () => token });
  await requireSuccess(api.get('/me'));
  server.clock.advance(15 * MINUTE_MS);
  assertRefusal(await api.get('/me'), commonRefusals.NOT_SIGNED_IN);
});

test("one token's signature does not validate another's claims", async () => {
  const association = await createAssociation(server);
  const [header, claims] = (await association.addPerson('admin')).api.getToken().split('.');
  const signature = (await association.addPerson('student')).api.getToken().split('.')[2];
  const api = createHttpClient(server.url, {
    getToken: () => [header, claims, signature].join('.'),
  });
  assertRefusal(await api.get('/me'), commonRefusals.NOT_SIGNED_IN);
});
