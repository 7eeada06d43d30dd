import { commonRefusals, RefusalError } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { signAccessToken } from '../../middleware/authentication.js';
import { loadCaller } from '../../middleware/caller.js';
import { hashCardCode } from '../Participants/cardCodes.js';
import { describeCounter, guardAttempt } from './attemptLimits.js';
import * as queries from './auth.queries.js';
import { getClientAddress, getInstallId } from './clientIdentity.js';
import { verifyPassword } from './passwordHashing.js';
import { selectPhoneApprovals } from './phoneApprovals.queries.js';
import * as sessionQueries from './sessions.queries.js';
import { readClaims, signClaims } from './signedClaims.js';

/** `phoneApprovals` lists the held phones of the caller's own card. */
export async function getProfile({ database, caller, season }) {
  const { id, sessionId, role, isHeld, withdrawnAbilities, teamId, committeeId, committeeRole } =
    caller;
  return {
    ...(await queries.selectProfile(database, caller)),
    id,
    sessionId,
    role,
    isHeld,
    withdrawnAbilities,
    teamId,
    committeeId,
    committeeRole,
    seasonId: season?.id ?? null,
    seasonStatus: season?.status ?? null,
    timezone: season?.timezone ?? null,
    phoneApprovals: isHeld ? [] : await selectPhoneApprovals(database, caller, []),
  };
}

/** Returns the `{ token, refreshToken, person }` of a sign-in or a refresh. */
export async function buildSessionResponse({ database, keys, now }, session) {
  const { associationId, sessionId, refreshGeneration } = session;
  const { caller, currentSeason } = await loadCaller(database, { associationId, sessionId, now });
  return {
    token: signAccessToken(keys, { associationId, sessionId, now }),
    refreshToken: signClaims(keys.refreshToken, {
      aid: associationId,
      sid: sessionId,
      generation: refreshGeneration,
    }),
    person: await getProfile({ database, caller, season: currentSeason }),
  };
}

/** Creates a session on the request's installation. `transaction` must hold the lock on `person`. */
export async function createSession(transaction, { request, now }, person) {
  const installId = getInstallId(request);
  const trustedIds = person.requiresPhoneApproval
    ? await sessionQueries.selectTrustedInstallIds(transaction, person, now)
    : [];
  const isHeld = trustedIds.length > 0 && !trustedIds.includes(installId);
  return sessionQueries.insertSession(transaction, person, { installId, isHeld, now });
}

/**
 * `verify()` returns the person whom the credentials name. `lockPerson(transaction, person)` reads
 * them again under a row lock, so that no session outlives a concurrent reissue or password change.
 */
async function signIn(context, { refusal, extraCounters = [], verify, lockPerson }) {
  const createError = () => new RefusalError(refusal);
  const counters = [
    describeCounter('signInByAddress', getClientAddress(context.request)),
    describeCounter('signInByInstallation', getInstallId(context.request)),
    ...extraCounters,
  ];
  const verifiedPerson = await guardAttempt(context, { counters, verify, createError });
  const session = await context.database.runTransaction(async (transaction) => {
    const person = await lockPerson(transaction, verifiedPerson);
    if (!person) throw createError();
    return createSession(transaction, context, person);
  });
  return buildSessionResponse(context, session);
}

export function signInWithCard(context, { code }) {
  const { database, keys, now } = context;
  const cardCodeHash = hashCardCode(keys, code);
  return signIn(context, {
    refusal: authRefusals.CODE_NOT_RECOGNISED,
    verify: () => queries.selectCardHolder(database, cardCodeHash, now),
    lockPerson: (transaction) => queries.lockCardHolder(transaction, cardCodeHash, now),
  });
}

/** Locks `admin` and returns the row, or null if their password changed since it was read. */
export async function lockUnchangedAdmin(transaction, admin) {
  const current = await queries.lockAdmin(transaction, admin, admin.id);
  return current?.passwordHash === admin.passwordHash ? current : null;
}

export function signInWithPassword(context, { email, password }) {
  return signIn(context, {
    refusal: authRefusals.WRONG_CREDENTIALS,
    extraCounters: [describeCounter('signInByEmail', email)],
    async verify() {
      const admin = await queries.selectAdminByEmail(context.database, email);
      return (await verifyPassword(admin?.passwordHash, password)) ? admin : null;
    },
    lockPerson: lockUnchangedAdmin,
  });
}

export async function refreshSession(context, { refreshToken }) {
  const { database, keys, now } = context;
  const claims = readClaims(keys.refreshToken, refreshToken, now);
  if (!claims) throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
  const presented = {
    associationId: claims.aid,
    sessionId: claims.sid,
    generation: claims.generation,
  };
  const session = await sessionQueries.rotateRefreshGeneration(database, presented, now);
  if (!session) {
    // The session expired, or a replaced token was presented, which means that it was copied.
    await sessionQueries.deleteSession(database, presented);
    throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
  }
  return buildSessionResponse(context, session);
}
