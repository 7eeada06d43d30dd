import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { createInstallation, createSessionClient } from './support/installation.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function signIn(person, phone = createInstallation(server)) {
  const session = await requireSuccess(phone.signInWithCard(person.cardCode));
  return { ...session.person, phone, session, api: createSessionClient(server, session) };
}

/** `owner.api` is the first phone, and `second` the same card on another installation. */
async function signInSecondPhone(role = 'student', associationOptions) {
  const association = await createAssociation(server, associationOptions);
  const owner = await association.addPerson(role);
  return { association, owner, second: await signIn(owner) };
}

async function addSignedOutStudent() {
  return (await createAssociation(server)).addPerson('student', { isSignedIn: false });
}

const decide = (decider, held, status = 'approved') =>
  decider.api.post(`/phone-approvals/${held.sessionId}/decision`, { status });

async function listApprovalIds(person) {
  const { items } = await requireSuccess(person.api.get('/phone-approvals'));
  return items.map((approval) => approval.id);
}

test("a second phone keeps its role and has a guest's rights", async () => {
  const { second } = await signInSecondPhone();
  assert.deepEqual([second.role, second.isHeld], ['student', true]);
  assert.equal((await second.api.get('/season')).status, 200);
  assertRefusal(await second.api.get('/me/wallet'), commonRefusals.NOT_ALLOWED);
});

test("the first phone's profile lists the request", async () => {
  const { owner, second } = await signInSecondPhone();
  const { phoneApprovals } = await requireSuccess(owner.api.get('/me'));
  assert.deepEqual(
    phoneApprovals.map((approval) => approval.id),
    [second.sessionId],
  );
});

test('approval by the first phone takes effect on the same token', async () => {
  const { owner, second } = await signInSecondPhone();
  await requireSuccess(decide(owner, second));
  assert.equal((await second.api.get('/me/wallet')).status, 200);
});

test('rejection signs the held phone out', async () => {
  const { owner, second } = await signInSecondPhone();
  await requireSuccess(decide(owner, second, 'rejected'));
  assertRefusal(await second.api.get('/me'), commonRefusals.NOT_SIGNED_IN);
});

test('of two parallel decisions, one is applied', async () => {
  const { owner, second } = await signInSecondPhone();
  const responses = await Promise.all([decide(owner, second), decide(owner, second, 'rejected')]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 404]);
});

test('a held phone cannot approve itself', async () => {
  const { second } = await signInSecondPhone('supervisor');
  assertRefusal(await decide(second, second), commonRefusals.NOT_ALLOWED);
});

test('a held phone stays held after a refresh or another sign-in', async () => {
  const { owner, second } = await signInSecondPhone();
  assert.equal((await second.phone.refreshSession(second.session)).body.person.isHeld, true);
  assert.equal((await signIn(owner, second.phone)).isHeld, true);
});

test("a supervisor lists and approves a student's phone", async () => {
  const { association, second } = await signInSecondPhone();
  const supervisor = await association.addPerson('supervisor');
  assert.deepEqual(await listApprovalIds(supervisor), [second.sessionId]);
  await requireSuccess(decide(supervisor, second));
  assert.deepEqual(await listApprovalIds(supervisor), []);
});

test("a supervisor's phone is approved by an admin, not by another supervisor", async () => {
  const { association, second } = await signInSecondPhone('supervisor');
  assertRefusal(
    await decide(await association.addPerson('supervisor'), second),
    commonRefusals.NOT_FOUND,
  );
  assert.equal((await decide(await association.addPerson('admin'), second)).status, 200);
});

test('a classmate, staff without approvePhones and another association see no request', async () => {
  const { association, second } = await signInSecondPhone();
  const outsiders = [
    await association.addPerson('student'),
    await association.addPerson('supervisor', { withdrawnAbilities: ['approvePhones'] }),
    await (await createAssociation(server)).addPerson('admin'),
  ];
  for (const outsider of outsiders) {
    assert.deepEqual(await listApprovalIds(outsider), []);
    assertRefusal(await decide(outsider, second), commonRefusals.NOT_FOUND);
  }
});

test('an approved phone that signs in again is not held', async () => {
  const { owner, second } = await signInSecondPhone();
  await decide(owner, second);
  assert.equal((await signIn(owner, second.phone)).isHeld, false);
});

test('after a repeated sign-in and a sign-out, the next phone is not held', async () => {
  const student = await addSignedOutStudent();
  const { phone } = await signIn(student);
  await (await signIn(student, phone)).api.post('/auth/sign-out');
  assert.equal((await signIn(student)).isHeld, false);
});

test('of phones that sign in at once, only one is not held', async () => {
  const student = await addSignedOutStudent();
  const phones = await Promise.all(Array.from({ length: 6 }, () => signIn(student)));
  assert.equal(phones.filter((phone) => !phone.isHeld).length, 1);
});

test('a guest code is never held', async () => {
  assert.equal((await signInSecondPhone('guest')).second.isHeld, false);
});

test('no phone is held when the association does not require approval', async () => {
  const { second } = await signInSecondPhone('student', { requiresPhoneApproval: false });
  assert.equal(second.isHeld, false);
});

test('turning approval off releases the held phones', async () => {
  const { association, second } = await signInSecondPhone();
  const admin = await association.addPerson('admin');
  await requireSuccess(admin.api.put('/phone-policy', { requiresPhoneApproval: false }));
  assert.deepEqual((await admin.api.get('/phone-policy')).body, { requiresPhoneApproval: false });
  assert.equal((await second.api.get('/me')).body.isHeld, false);
});
