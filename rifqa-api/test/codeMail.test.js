import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { cardDistributionRefusals } from 'rifqa-core/CardDistribution';
import { requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation } from './support/people.js';
import { startSmtpServer } from './support/smtpServer.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const smtpServer = await startSmtpServer();
const server = await startTestServer({ mailer: smtpServer.mailer, sms: null });
after(() => smtpServer.stop());

test('a code arrives over SMTP with its Arabic subject', async () => {
  const { association, admin } = await createManagedAssociation(server, { name: 'جمعية الغد' });
  const student = await association.addPerson('student', {
    displayName: 'أنس',
    email: 'home@example.com',
  });
  await requireSuccess(admin.api.post('/code-deliveries', { channel: 'mail' }));
  await server.jobQueue.runDueJobs();
  const [message] = smtpServer.findMessages(student.email);
  assert.equal(message.subject, 'رمز دخول أنس في جمعية الغد');
  assert.ok(message.text.includes(student.cardCode));
});

test('SMS is refused on a server that has no SMS sender', async () => {
  const { admin } = await createManagedAssociation(server);
  assertRefusal(
    await admin.api.post('/code-deliveries', { channel: 'sms' }),
    cardDistributionRefusals.DELIVERY_CHANNEL_OFF,
  );
});
