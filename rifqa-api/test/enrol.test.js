import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createAssociation } from '../../dev/fixtures.js';
import { createInstallation } from './support/installation.js';
import { startSmtpServer } from './support/smtpServer.js';
import { startTestServer } from './support/testServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../src/scripts/enrol.js', import.meta.url));
const PASSWORD = 'date palm lantern';
const server = await startTestServer();
const smtp = await startSmtpServer();
after(() => smtp.stop());

function runEnrol({ slug, email = `${slug}@example.com`, password, smtpUrl = '' }) {
  const flags = ['--name', 'جمعية الأمل', '--slug', slug, '--email', email];
  if (password) flags.push('--password-stdin');
  const env = {
    ...process.env,
    DATABASE_URL: server.settings.databaseUrl,
    APP_SECRET: server.settings.appSecret,
    PUBLIC_URL: server.url,
    SMTP_URL: smtpUrl,
  };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [SCRIPT_PATH, ...flags],
      { env },
      (error, _stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stderr }),
    );
    child.stdin.end(password && `${password}\n`);
  });
}

async function assertEnrolmentFails(options, expectedMessage) {
  const countAssociations = () => server.database.queryRow('SELECT count(*) FROM associations');
  const expectedCount = await countAssociations();
  const { exitCode, stderr } = await runEnrol(options);
  assert.equal(exitCode, 1);
  assert.match(stderr, expectedMessage);
  assert.deepEqual(await countAssociations(), expectedCount);
}

test('with --password-stdin the first admin can sign in', async () => {
  assert.deepEqual(await runEnrol({ slug: 'amal', password: PASSWORD }), {
    exitCode: 0,
    stderr: '',
  });
  const { body } = await createInstallation(server).signInWithPassword(
    'amal@example.com',
    PASSWORD,
  );
  assert.deepEqual([body.person.role, body.person.associationName], ['admin', 'جمعية الأمل']);
});

test('without --password-stdin the first admin gets a working invitation', async () => {
  await runEnrol({ slug: 'invited', smtpUrl: smtp.url });
  const [, token] = smtp.findMessages('invited@example.com')[0].text.match(/token=(\S+)/);
  const { body } = await createInstallation(server).post('/auth/password-setup', {
    token,
    password: PASSWORD,
  });
  assert.equal(body.person.role, 'admin');
});

test('an invitation without SMTP_URL names the setting', () =>
  assertEnrolmentFails(
    { slug: 'no-mail' },
    /set SMTP_URL and PUBLIC_URL, or pass --password-stdin/,
  ));

test('an invitation that cannot be sent enrols nothing', async (testContext) => {
  await smtp.stop();
  testContext.after(() => smtp.start());
  await assertEnrolmentFails(
    { slug: 'mail-down', smtpUrl: smtp.url },
    /Nothing was enrolled.*SMTP_URL/,
  );
});

test('invalid flags are all named', () =>
  assertEnrolmentFails(
    { slug: 'Not A Slug', password: 'short' },
    /--slug:.*--email:.*--password-stdin:.*Usage/s,
  ));

test('a slug in use is refused', async () => {
  const { slug } = await createAssociation(server);
  await assertEnrolmentFails({ slug, password: PASSWORD }, /--slug is already used/);
});

test("an admin's email in use is refused", async () => {
  const { email } = await (await createAssociation(server)).addPerson('admin');
  await assertEnrolmentFails(
    { slug: 'second', email, password: PASSWORD },
    /--email is already used/,
  );
});
