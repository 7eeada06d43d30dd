import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { cardDistributionRefusals, PRINT_BATCH_SIZE } from 'rifqa-core/CardDistribution';
import { requireSuccess } from '../../dev/httpClient.js';
import { createLogger } from '../src/config/logger.js';
import { createManagedAssociation } from './support/people.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer({ logger: createLogger({ level: 'silent' }) });
const MAIL = { channel: 'mail' };

beforeEach(async () => {
  await server.jobQueue.runDueJobs();
  server.mailer.messages.length = 0;
});

async function createRecipient(options) {
  const { association, admin } = await createManagedAssociation(server);
  const student = await association.addPerson('student', { email: 'home@example.com', ...options });
  return { association, admin, student, deliveryPath: `/people/${student.id}/code-deliveries` };
}

/** Sends in bulk, runs the jobs, and returns the progress. */
async function sendCodes(admin, options) {
  await requireSuccess(admin.api.post('/code-deliveries', { ...MAIL, ...options }));
  await server.jobQueue.runDueJobs();
  return requireSuccess(admin.api.get('/code-deliveries?channel=mail'));
}

function failNextMail(testContext, properties) {
  const error = Object.assign(new Error('SMTP failure'), properties);
  testContext.mock.method(server.mailer, 'send', () => Promise.reject(error), { times: 1 });
}

function selectJobs(personId) {
  return server.database.queryRows(
    `SELECT * FROM graphile_worker._private_jobs WHERE payload ->> 'personId' = $1`,
    [personId],
  );
}

test('a code goes by mail, with the name as text', async () => {
  const { admin, student, deliveryPath } = await createRecipient({ displayName: '<script>Omar' });
  await requireSuccess(admin.api.post(deliveryPath, MAIL));
  await server.jobQueue.runDueJobs();
  const [message] = server.mailer.messages;
  assert.equal(message.to, student.email);
  assert.ok(message.text.includes(student.cardCode));
  assert.ok(message.html.includes('&lt;script&gt;Omar'));
});

test('a code goes by SMS', async () => {
  const { admin, student, deliveryPath } = await createRecipient({ phone: '+966501234567' });
  await requireSuccess(admin.api.post(deliveryPath, { channel: 'sms', language: 'en' }));
  await server.jobQueue.runDueJobs();
  assert.ok(
    server.sms.messages.find(({ to }) => to === student.phone).text.includes(student.cardCode),
  );
});

test('sending without an address is refused', async () => {
  const { admin, deliveryPath } = await createRecipient();
  assertRefusal(
    await admin.api.post(deliveryPath, { channel: 'sms' }),
    cardDistributionRefusals.NO_DELIVERY_ADDRESS,
  );
});

test('a card revoked while its mail waits is not sent', async () => {
  const { admin, student, deliveryPath } = await createRecipient();
  await requireSuccess(admin.api.post(deliveryPath, MAIL));
  await requireSuccess(admin.api.delete(`/people/${student.id}/card`));
  await server.jobQueue.runDueJobs();
  assert.deepEqual(server.mailer.messages, []);
});

test('progress counts who was sent their code and who has no address', async () => {
  const { association, admin } = await createRecipient();
  await association.addPerson('student');
  const { counts } = await sendCodes(admin);
  assert.deepEqual(counts, {
    total: 2,
    sent: 1,
    queued: 0,
    failed: 0,
    unsent: 0,
    withoutAddress: 1,
  });
});

test('sending in bulk again mails nobody twice', async () => {
  const { admin } = await createRecipient();
  await requireSuccess(admin.api.post('/code-deliveries', MAIL));
  await sendCodes(admin);
  await sendCodes(admin);
  assert.equal(server.mailer.messages.length, 1);
});

test('a reissued code counts as not sent', async () => {
  const { admin, student } = await createRecipient();
  await sendCodes(admin);
  const { cardCode } = await requireSuccess(admin.api.post(`/people/${student.id}/card`));
  await sendCodes(admin);
  assert.ok(server.mailer.messages[1].text.includes(cardCode));
});

test('sending to a team leaves the others out', async () => {
  const { association, admin } = await createRecipient();
  const { id: teamId } = await association.addTeam();
  await association.addPerson('student', { teamId, email: 'team@example.com' });
  await sendCodes(admin, { teamId });
  assert.deepEqual(
    server.mailer.messages.map(({ to }) => to),
    ['team@example.com'],
  );
});

test('a rejected address is listed and not retried by the queue', async (testContext) => {
  const { admin, student } = await createRecipient();
  failNextMail(testContext, { command: 'RCPT TO', responseCode: 550 });
  const { failures } = await sendCodes(admin);
  assert.deepEqual(
    failures.map(({ id, status }) => [id, status]),
    [[student.id, 'rejected']],
  );
  assert.deepEqual(await selectJobs(student.id), []);
});

test('after an outage the job waits for its retry, and holds no code', async (testContext) => {
  const { admin, student } = await createRecipient();
  failNextMail(testContext, { code: 'ECONNECTION', message: `Not sent: ${student.cardCode}` });
  const { failures } = await sendCodes(admin);
  const jobs = await selectJobs(student.id);
  assert.deepEqual([failures[0].status, jobs.length], ['delayed', 1]);
  assert.ok(!JSON.stringify(jobs).includes(student.cardCode));
});

test("an admin's retry supersedes the waiting job", async (testContext) => {
  const { admin, student } = await createRecipient();
  failNextMail(testContext, { code: 'ECONNECTION' });
  await sendCodes(admin);
  const { counts } = await sendCodes(admin);
  const [waitingJob] = await selectJobs(student.id);
  await server.database.execute('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [
    [waitingJob.id],
  ]);
  await server.jobQueue.runDueJobs();
  assert.deepEqual([counts.sent, server.mailer.messages.length], [1, 1]);
});

test('a printed card holds no code, and a slip holds no QR token', async () => {
  const { admin, student } = await createRecipient();
  const cards = await requireSuccess(admin.api.post('/card-prints', { kind: 'cards' }));
  const slips = await requireSuccess(admin.api.post('/card-prints', { kind: 'slips' }));
  assert.equal(cards.items[0].cardNumber, student.cardNumber);
  assert.ok(!JSON.stringify(cards).includes(student.cardCode));
  assert.deepEqual(
    [slips.items[0].cardCode, slips.items[0].qrToken],
    [student.cardCode, undefined],
  );
});

test('a revoked card is not printed', async () => {
  const { admin } = await createRecipient({ cardStatus: 'revoked' });
  assert.deepEqual((await admin.api.post('/card-prints', { kind: 'cards' })).body.items, []);
});

test('a large roster prints in batches that hold everyone once', async () => {
  const { admin } = await createManagedAssociation(server);
  const names = Array.from({ length: PRINT_BATCH_SIZE + 1 }, (_item, index) => `Omar ${index}`);
  await requireSuccess(admin.api.post('/people/import', { text: ['name', ...names].join('\n') }));
  const first = await requireSuccess(admin.api.post('/card-prints', { kind: 'slips' }));
  const second = await requireSuccess(
    admin.api.post('/card-prints', { kind: 'slips', cursor: first.nextCursor }),
  );
  const printedNames = [...first.items, ...second.items].map((item) => item.displayName);
  assert.deepEqual(printedNames.toSorted(), names.toSorted());
  assert.equal(second.nextCursor, null);
});

test("another association's people are not found", async () => {
  const { admin } = await createRecipient();
  const personIds = [(await createRecipient()).student.id];
  assertRefusal(
    await admin.api.post('/card-prints', { kind: 'slips', personIds }),
    commonRefusals.NOT_FOUND,
  );
  assertRefusal(
    await admin.api.post('/code-deliveries', { ...MAIL, personIds }),
    commonRefusals.NOT_FOUND,
  );
});
