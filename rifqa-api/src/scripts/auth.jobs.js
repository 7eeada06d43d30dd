import { deleteExpiredCounters } from '../features/Auth/attemptLimits.queries.js';
import { selectAdmin } from '../features/Auth/auth.queries.js';
import { buildPasswordMail, PASSWORD_MAIL_JOB } from '../features/Auth/passwordMail.js';
import { deleteExpiredSessions } from '../features/Auth/sessions.queries.js';
import { clearExpiredGuestContacts } from '../features/Guests/guests.queries.js';

export function createAuthJobs({ database, keys, settings, mailer, logger, clock }) {
  async function sendPasswordMail({ associationId, personId, purpose }) {
    const admin = await selectAdmin(database, { associationId }, personId);
    if (!admin) return;
    if (!mailer) {
      logger.warn({ associationId, personId, purpose }, 'Mail not sent: SMTP_URL is not set');
      return;
    }
    const linkContext = { keys, publicUrl: settings.publicUrl, now: clock.now() };
    await mailer.send(buildPasswordMail(linkContext, admin, purpose)).catch((error) => {
      // The queue stores and logs this message. The mail server's own can quote the link.
      throw new Error(`Sending the ${purpose} mail failed: ${error.code ?? error.name}`);
    });
  }

  async function deleteExpiredAuthRecords() {
    await deleteExpiredSessions(database, clock.now());
    await deleteExpiredCounters(database, clock.now());
    await clearExpiredGuestContacts(database, clock.now());
  }

  return [
    { name: PASSWORD_MAIL_JOB, run: sendPasswordMail },
    { name: 'deleteExpiredAuthRecords', cron: '17 0 * * *', run: deleteExpiredAuthRecords },
  ];
}
