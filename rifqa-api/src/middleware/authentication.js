import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { commonRefusals, RefusalError } from 'rifqa-core';
import { createBatchedCallerLoader } from './caller.js';

const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;
const MAX_VERIFIED_TOKENS = 40_000;

const toEpochSeconds = (date) => Math.floor(date.getTime() / 1000);

export function signAccessToken(keys, { associationId, sessionId, now }) {
  const claims = { aid: associationId, sid: sessionId, iat: toEpochSeconds(now) };
  return jwt.sign(claims, keys.accessToken, { expiresIn: ACCESS_TOKEN_TTL_SECONDS });
}

export function createAuthenticator({ database, keys }) {
  const loadCaller = createBatchedCallerLoader(database);
  // Memoises only the signature check. Expiry and the session are checked on every request.
  const verifiedClaims = new LRUCache({
    max: MAX_VERIFIED_TOKENS,
    memoMethod(token) {
      try {
        return jwt.verify(token, keys.accessToken, {
          algorithms: ['HS256'],
          ignoreExpiration: true,
        });
      } catch {
        throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
      }
    },
  });

  return function authenticate(request, now) {
    const claims = verifiedClaims.memo(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    if (claims.exp <= toEpochSeconds(now)) throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
    return loadCaller({ associationId: claims.aid, sessionId: claims.sid, now });
  };
}
