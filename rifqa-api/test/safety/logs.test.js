import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../../dev/fixtures.js';
import { DEV_APP_SECRET } from '../../../dev/localServer.js';
import { createLogger } from '../../src/config/logger.js';
import { startTestServer } from '../support/testServer.js';

const PASSWORD = 'a long test passphrase';

const logLines = [];
const server = await startTestServer({
  logger: createLogger({ level: 'trace', destination: { write: (line) => logLines.push(line) } }),
  mailer: { send: () => Promise.reject(new Error('Mail server unavailable')) },
});

function assertLogOmits(secrets) {
  assert.deepEqual(
    secrets.filter((secret) => logLines.join('').includes(secret)),
    [],
  );
}

test('failed mail jobs log no card code or password link', async () => {
  const association = await createAssociation(server);
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const student = await association.addPerson('student', { email: 'family@example.com' });
  await admin.api.post(`/people/${student.id}/code-deliveries`, {
    channel: 'mail',
    language: 'en',
  });
  await admin.api.post('/auth/password-reset', { email: admin.email });
  await server.jobQueue.runDueJobs();

  assert.match(logLines.join(''), /Failed task/);
  assertLogOmits([student.cardCode, 'token=']);
});

test('failed requests log no card code, password, token or row value', async (context) => {
  const association = await createAssociation(server);
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const student = await association.addPerson('student');
  await server.database.execute(
    'ALTER TABLE sessions ADD CONSTRAINT always_fails CHECK (false) NOT VALID',
  );
  context.after(() => server.database.execute('ALTER TABLE sessions DROP CONSTRAINT always_fails'));
  await student.api.post(`/auth/card?code=${student.cardCode}`, { code: student.cardCode });
  await admin.api.post('/auth/staff', { email: admin.email, password: PASSWORD });

  assert.equal(logLines.filter((line) => line.includes('Request failed')).length, 2);
  assertLogOmits([student.cardCode, PASSWORD, 'Bearer', student.api.installId, DEV_APP_SECRET]);
});
