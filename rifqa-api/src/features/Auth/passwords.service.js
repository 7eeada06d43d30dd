import { createFieldError, RefusalError } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { recordAudit } from '../../utils/auditLog.js';
import { countAttempt, describeCounter, guardAttempt } from './attemptLimits.js';
import * as queries from './auth.queries.js';
import { buildSessionResponse, createSession, lockUnchangedAdmin } from './auth.service.js';
import { getClientAddress } from './clientIdentity.js';
import { hashPassword, verifyPassword } from './passwordHashing.js';
import { computeCredentialDigest, readPasswordToken } from './passwordLinks.js';
import { enqueuePasswordMail } from './passwordMail.js';

const createLinkError = () => new RefusalError(authRefusals.PASSWORD_LINK_INVALID);
const createCurrentPasswordError = () =>
  createFieldError('currentPassword', 'wrongPassword', 'currentPassword is not correct');

/** Stores `passwordHash` and ends every session of `admin` but the caller's. */
async function replacePassword(transaction, { caller, now }, admin, passwordHash) {
  const adminContext = { associationId: admin.associationId, caller: admin, now };
  await queries.updatePasswordHash(transaction, admin, passwordHash);
  await queries.deletePersonSessions(transaction, adminContext, admin.id, caller?.sessionId);
  await recordAudit(transaction, adminContext, {
    action: admin.passwordHash ? 'password.changed' : 'invitation.accepted',
  });
}

/** An unknown `email` is counted and queued too, so neither the reply nor its timing differs. */
export async function requestPasswordReset(context, { email }) {
  await countAttempt(context, [
    describeCounter('passwordResetByAddress', getClientAddress(context.request)),
    describeCounter('passwordResetByEmail', email),
  ]);
  const admin = await queries.selectAdminByEmail(context.database, email);
  await enqueuePasswordMail(context.database, {
    associationId: admin?.associationId ?? null,
    personId: admin?.id ?? null,
    purpose: 'reset',
  });
}

/** Sets the password with the `token` of an invitation or reset link, and signs the admin in. */
export async function setUpPassword(context, { token, password }) {
  const { database, keys } = context;
  const link = readPasswordToken(context, token);
  const admin = link && (await queries.selectAdmin(database, link, link.personId));
  if (!admin || computeCredentialDigest(keys, admin) !== link.credentialDigest) {
    throw createLinkError();
  }
  const passwordHash = await hashPassword(password);
  const session = await database.runTransaction(async (transaction) => {
    if (!(await lockUnchangedAdmin(transaction, admin))) throw createLinkError();
    await replacePassword(transaction, context, admin, passwordHash);
    return createSession(transaction, context, admin);
  });
  return buildSessionResponse(context, session);
}

export async function changePassword(context, { currentPassword, password }) {
  const { database, caller } = context;
  const admin = await queries.selectAdmin(database, context, caller.id);
  await guardAttempt(context, {
    counters: [describeCounter('passwordChangeByPerson', caller.id)],
    verify: () => verifyPassword(admin?.passwordHash, currentPassword),
    createError: createCurrentPasswordError,
  });
  const passwordHash = await hashPassword(password);
  await database.runTransaction(async (transaction) => {
    if (!(await lockUnchangedAdmin(transaction, admin))) throw createCurrentPasswordError();
    await replacePassword(transaction, context, admin, passwordHash);
  });
}
