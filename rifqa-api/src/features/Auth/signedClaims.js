import jwt from 'jsonwebtoken';

/** Returns an HS256 token. Equal `claims` give an equal token. */
export function signClaims(key, claims) {
  return jwt.sign(claims, key, { noTimestamp: true });
}

/** Returns the claims of `token`, or null when it is malformed, forged or expired at `now`. */
export function readClaims(key, token, now) {
  try {
    return jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: now.getTime() / 1000 });
  } catch {
    return null;
  }
}
