import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { validateInput } from 'rifqa-core';
import { enrolmentSchema } from 'rifqa-core/Auth';
import { createDatabase } from '../config/database.js';
import { deriveKeys } from '../config/keys.js';
import { createLogger } from '../config/logger.js';
import { createMailer } from '../config/mailer.js';
import { assertMigrated } from '../config/migrations.js';
import { readSettings, SetupError } from '../config/settings.js';
import { enrolAssociation } from '../features/Auth/enrolment.js';
import { hashPassword } from '../features/Auth/passwordHashing.js';
import { buildPasswordMail } from '../features/Auth/passwordMail.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run enrol -- --name NAME --slug SLUG --email EMAIL [--admin-name NAME] [--password-stdin]';
const OPTIONS = {
  name: { type: 'string' },
  slug: { type: 'string' },
  email: { type: 'string' },
  'admin-name': { type: 'string' },
  'password-stdin': { type: 'boolean' },
};
const FLAG_NAMES = { adminName: 'admin-name', password: 'password-stdin' };
const CONFLICT_MESSAGES = {
  associations_slug_key: '--slug is already used by an association.',
  people_admin_email_unique: '--email is already used by an admin.',
};

function parseFlags() {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
}

async function readEnrolment() {
  const flags = parseFlags();
  const password = flags['password-stdin'] && (await text(process.stdin)).replace(/\r?\n$/, '');
  const { data, fields } = validateInput(enrolmentSchema, {
    ...flags,
    adminName: flags['admin-name'],
    password,
  });
  if (data) return data;
  const problems = Object.entries(fields).map(
    ([name, { code, message }]) =>
      `--${FLAG_NAMES[name] ?? name}: ${code === 'required' ? 'A value is required' : message}.`,
  );
  throw new SetupError([...problems, USAGE].join('\n'));
}

async function sendInvitation(settings, admin, now) {
  const publicUrl = settings.publicUrl ?? `http://localhost:${settings.port}`;
  const linkContext = { keys: deriveKeys(settings.appSecret), publicUrl, now };
  try {
    await createMailer(settings).send(buildPasswordMail(linkContext, admin, 'invitation'));
  } catch (error) {
    throw new SetupError(
      `Nothing was enrolled, because the invitation could not be sent (${error.message}): check SMTP_URL and MAIL_FROM, or pass --password-stdin.`,
    );
  }
  if (!settings.publicUrl)
    console.warn(`PUBLIC_URL is not set, so the invitation links to ${publicUrl}.`);
}

await runCommand(async () => {
  const { password, ...enrolment } = await readEnrolment();
  const settings = readSettings(process.env);
  if (!password && !settings.smtpUrl) {
    throw new SetupError(
      'Cannot send the invitation: set SMTP_URL and PUBLIC_URL, or pass --password-stdin.',
    );
  }
  await assertMigrated(settings.databaseUrl);

  const now = new Date();
  const passwordHash = password ? await hashPassword(password) : null;
  const database = createDatabase({ databaseUrl: settings.databaseUrl, logger: createLogger() });
  try {
    await database.runTransaction(async (transaction) => {
      const admin = await enrolAssociation(transaction, { ...enrolment, passwordHash }, now);
      // Sent before the commit, so that a failure leaves the slug free for another attempt.
      if (!password) await sendInvitation(settings, admin, now);
    });
  } catch (error) {
    throw error.constraint in CONFLICT_MESSAGES
      ? new SetupError(CONFLICT_MESSAGES[error.constraint])
      : error;
  } finally {
    await database.close();
  }
  const nextStep = password ? 'can sign in on the Staff tab' : 'was sent an invitation';
  console.log(`Enrolled ${enrolment.name}. ${enrolment.email} ${nextStep}.`);
});
