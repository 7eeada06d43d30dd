import argon2 from 'argon2';
import { RefusalError } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { loadCaller, signAccessToken } from '../../middleware/authentication.js';
import { hashCardCode } from '../Participants/cardCodes.js';
import * as queries from './auth.queries.js';

export async function getProfile({ database, caller, season }) {
  const { id, role, isHeld, withdrawnAbilities, teamId, committeeId, committeeRole } = caller;
  return {
    ...(await queries.selectProfile(database, caller)),
    id,
    role,
    isHeld,
    withdrawnAbilities,
    teamId,
    committeeId,
    committeeRole,
    seasonId: season?.id ?? null,
    seasonStatus: season?.status ?? null,
    timezone: season?.timezone ?? null,
  };
}

/** Creates a session for `person` (`{ associationId, id }`) and returns the sign-in response. */
export async function openSession({ database, keys, now }, person) {
  const { id: sessionId } = await queries.insertSession(database, person, now);
  const session = { associationId: person.associationId, sessionId, now };
  const { caller, currentSeason } = await loadCaller(database, session);
  return {
    token: signAccessToken(keys, session),
    person: await getProfile({ database, caller, season: currentSeason }),
  };
}

export async function signInWithCard(context, { code }) {
  const person = await queries.selectCardHolder(context.database, hashCardCode(context.keys, code));
  if (!person) throw new RefusalError(authRefusals.CODE_NOT_RECOGNISED);
  return openSession(context, person);
}

export async function signInWithPassword(context, { email, password }) {
  const admin = await queries.selectAdminByEmail(context.database, email);
  if (!admin?.passwordHash || !(await argon2.verify(admin.passwordHash, password))) {
    throw new RefusalError(authRefusals.WRONG_CREDENTIALS);
  }
  return openSession(context, admin);
}
