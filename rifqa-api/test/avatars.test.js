import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const AVATAR = { model: 'falcon', colors: ['#14935A', '#F5B83D', '#A56A40', '#FDD2B0'] };

async function createPerson(role, associationOptions) {
  const association = await createAssociation(server, associationOptions);
  return association.addPerson(role);
}

test("a saved avatar changes only the caller's profile", async () => {
  const association = await createAssociation(server);
  const student = await association.addPerson('student');
  const classmate = await association.addPerson('student');
  await student.api.put('/me/avatar', AVATAR);
  assert.deepEqual((await student.api.get('/me')).body.avatar, AVATAR);
  assert.equal((await classmate.api.get('/me')).body.avatar, null);
});

test('an admin can save an avatar before the first season', async () => {
  const admin = await createPerson('admin', { season: null });
  assert.deepEqual((await admin.api.put('/me/avatar', AVATAR)).body, AVATAR);
});

test('a field other than model and colors is not stored', async () => {
  const student = await createPerson('student');
  const { body } = await student.api.put('/me/avatar', { ...AVATAR, photo: 'data:image/png' });
  assert.deepEqual(body, AVATAR);
});

test('an unknown model is refused', async () => {
  const student = await createPerson('student');
  assertFieldError(
    await student.api.put('/me/avatar', { ...AVATAR, model: 'dragon' }),
    'model',
    'invalid',
  );
});

test('a colour that holds markup is refused', async () => {
  const student = await createPerson('student');
  assertFieldError(
    await student.api.put('/me/avatar', { ...AVATAR, colors: ['"/><script>'] }),
    'colors.0',
    'invalid',
  );
});

test('a guest cannot save an avatar', async () => {
  const guest = await createPerson('guest');
  assertRefusal(await guest.api.put('/me/avatar', AVATAR), commonRefusals.NOT_ALLOWED);
});
