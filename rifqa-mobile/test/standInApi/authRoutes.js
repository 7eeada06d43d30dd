import { randomUUID } from 'node:crypto';
import { commonRefusals, parseInput, RefusalError } from 'rifqa-core';
import { authRefusals, cardSignInSchema, staffSignInSchema } from 'rifqa-core/Auth';
import { findCardHolder, STAND_IN_ADMIN } from './seed.js';

const MAX_FAILURE_COUNT = 3;
const LOCKOUT_SECONDS = 60;

/** The lockout is that of a single installation. */
export function createAuthRoutes({ people }, sessions) {
  let failureCount = 0;
  let lockedUntil = 0;

  function issueTokens(person) {
    const session = { token: randomUUID(), refreshToken: randomUUID(), person };
    sessions.set(person.sessionId, session);
    return session;
  }

  function signIn(person, refusal) {
    const retryAfter = Math.ceil((lockedUntil - Date.now()) / 1000);
    if (retryAfter > 0) throw new RefusalError(commonRefusals.TOO_MANY_ATTEMPTS, { retryAfter });
    failureCount = person ? 0 : failureCount + 1;
    if (person) return issueTokens({ ...person, sessionId: randomUUID() });
    if (failureCount < MAX_FAILURE_COUNT) throw new RefusalError(refusal);
    failureCount = 0;
    lockedUntil = Date.now() + LOCKOUT_SECONDS * 1000;
    throw new RefusalError(refusal, { retryAfter: LOCKOUT_SECONDS });
  }

  function signInWithCard(body) {
    const { code } = parseInput(cardSignInSchema, body);
    return signIn(findCardHolder(people, code), authRefusals.CODE_NOT_RECOGNISED);
  }

  function signInWithPassword(body) {
    const { email, password } = parseInput(staffSignInSchema, body);
    const isCorrect = email === STAND_IN_ADMIN.email && password === STAND_IN_ADMIN.password;
    return signIn(isCorrect && people.admin, authRefusals.WRONG_CREDENTIALS);
  }

  function refreshSession({ refreshToken }) {
    const session = [...sessions.values()].find((item) => item.refreshToken === refreshToken);
    if (!session) throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
    return issueTokens(session.person);
  }

  function endSession({ sessionId }) {
    sessions.delete(sessionId);
  }

  return {
    'POST /auth/card': ['anyone', 200, signInWithCard],
    'POST /auth/staff': ['anyone', 200, signInWithPassword],
    'POST /auth/refresh': ['anyone', 200, refreshSession],
    'POST /auth/revoke': ['anyone', 204, endSession],
    'POST /auth/sign-out': ['signedIn', 204, (_body, caller) => endSession(caller)],
    'GET /me': ['signedIn', 200, (_body, caller) => caller],
  };
}
