import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals, HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { guestsRefusals, MAX_GUEST_HOURS } from 'rifqa-core/Guests';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { enqueueJob } from '../src/config/jobQueue.js';
import { createInstallation, createSessionClient } from './support/installation.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const MAIL_DELIVERY = { channel: 'mail', email: 'visitor@example.com' };

async function createGuestCode(body = { hours: 2 }) {
  const association = await createAssociation(server);
  const { api } = await association.addPerson('supervisor');
  const guest = await requireSuccess(api.post('/guest-codes', body));
  return { association, api, guest, path: `/guest-codes/${guest.id}` };
}

const signIn = (guest) => createInstallation(server).signInWithCard(guest.code);
const openGuestClient = async (guest) =>
  createSessionClient(server, await requireSuccess(signIn(guest)));

test('a guest code expires the given number of hours after its creation', async () => {
  server.clock.set(Date.now());
  const { guest } = await createGuestCode({ hours: '٣' });
  assert.equal(new Date(guest.expiresAt) - server.clock.now(), 3 * HOUR_MS);
});

test('acceptance check 12: an expired guest code is not recognised', async () => {
  const { guest } = await createGuestCode();
  server.clock.set(guest.expiresAt);
  const { status, body } = await signIn(guest);
  assert.deepEqual([status, body.message], [401, 'Code not recognised']);
});

test('expiry ends a guest who is already signed in', async () => {
  const { guest } = await createGuestCode();
  server.clock.set(Date.parse(guest.expiresAt) - MINUTE_MS);
  const session = await requireSuccess(signIn(guest));
  server.clock.set(guest.expiresAt);
  assertRefusal(
    await createSessionClient(server, session).get('/schedule'),
    commonRefusals.NOT_SIGNED_IN,
  );
  assertRefusal(
    await createInstallation(server).refreshSession(session),
    commonRefusals.NOT_SIGNED_IN,
  );
});

test("a guest reads the season and the schedule, and no member's data", async () => {
  const client = await openGuestClient((await createGuestCode()).guest);
  for (const path of ['/season', '/schedule']) assert.equal((await client.get(path)).status, 200);
  for (const path of ['/teams', '/people', '/me/wallet', '/store-items', '/guest-codes']) {
    assertRefusal(await client.get(path), commonRefusals.NOT_ALLOWED);
  }
});

test('revoking a code signs its guest out and stops the code', async () => {
  const { api, guest, path } = await createGuestCode();
  const client = await openGuestClient(guest);
  await requireSuccess(api.delete(path));
  assertRefusal(await client.get('/schedule'), commonRefusals.NOT_SIGNED_IN);
  assertRefusal(await signIn(guest), authRefusals.CODE_NOT_RECOGNISED);
});

test('hours outside the range are refused at the field', async () => {
  const { api } = await createGuestCode();
  const expectedCodes = [
    [0, 'noHours'],
    [-1, 'tooSmall'],
    [MAX_GUEST_HOURS + 1, 'tooBig'],
    ['soon', 'notNumber'],
  ];
  for (const [hours, code] of expectedCodes) {
    assertFieldError(await api.post('/guest-codes', { hours }), 'hours', code);
  }
});

test('the list pages through every guest once and holds no code', async () => {
  const { association, api, guest } = await createGuestCode();
  server.clock.set(Date.now());
  await Promise.all(Array.from({ length: 24 }, () => association.addPerson('guest')));
  const firstPage = await requireSuccess(api.get('/guest-codes'));
  const secondPage = await requireSuccess(api.get(`/guest-codes?cursor=${firstPage.nextCursor}`));
  const items = [...firstPage.items, ...secondPage.items];
  assert.deepEqual([items.length, new Set(items.map((item) => item.id)).size], [25, 25]);
  assert.equal(JSON.stringify(items).includes(guest.code), false);
});

test('a code can be read again only until it ends', async () => {
  const { api, guest, path } = await createGuestCode();
  assert.equal((await api.get(path)).body.code, guest.code);
  server.clock.set(guest.expiresAt);
  assert.equal((await api.get(path)).body.code, null);
});

test('a code is sent by mail and by SMS', async () => {
  const { api, guest, path } = await createGuestCode();
  await requireSuccess(api.post(`${path}/deliveries`, MAIL_DELIVERY));
  await requireSuccess(api.post(`${path}/deliveries`, { channel: 'sms', phone: '0500000199' }));
  await server.jobQueue.runDueJobs();
  const messages = [server.mailer.messages.at(-1), server.sms.messages.at(-1)];
  assert.deepEqual(
    messages.map((message) => message.to),
    [MAIL_DELIVERY.email, '+966500000199'],
  );
  for (const { text } of messages) assert.ok(text.replaceAll(' ', '').includes(guest.code));
  assert.deepEqual((await api.get(path)).body.deliveryStatuses, { mail: 'sent', sms: 'sent' });
});

test('an expired code cannot be sent', async () => {
  const { api, guest, path } = await createGuestCode();
  server.clock.set(guest.expiresAt);
  assertRefusal(
    await api.post(`${path}/deliveries`, MAIL_DELIVERY),
    guestsRefusals.GUEST_CODE_ENDED,
  );
});

test("the cleanup job clears an expired guest's email", async () => {
  const { api, guest, path } = await createGuestCode();
  await requireSuccess(api.post(`${path}/deliveries`, MAIL_DELIVERY));
  server.clock.set(guest.expiresAt);
  await enqueueJob(server.database, 'deleteExpiredAuthRecords', {});
  await server.jobQueue.runDueJobs();
  assert.equal((await api.get(path)).body.email, null);
});

test("a student's id and another association's guest answer 404", async () => {
  const { association, api } = await createGuestCode();
  const targets = [await association.addPerson('student'), (await createGuestCode()).guest];
  for (const path of targets.map(({ id }) => `/guest-codes/${id}`)) {
    assertRefusal(await api.get(path), commonRefusals.NOT_FOUND);
    assertRefusal(await api.post(`${path}/deliveries`, MAIL_DELIVERY), commonRefusals.NOT_FOUND);
    assertRefusal(await api.delete(path), commonRefusals.NOT_FOUND);
  }
});
