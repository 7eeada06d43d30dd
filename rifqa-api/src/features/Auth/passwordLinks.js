import { createHmac } from 'node:crypto';
import { DAY_MS, HOUR_MS } from 'rifqa-core';
import { readClaims, signClaims } from './signedClaims.js';

const LINK_TTL_MS = { invitation: 7 * DAY_MS, reset: HOUR_MS };

/** Changes with the password or the email, which makes every earlier link invalid. */
export function computeCredentialDigest(keys, { email, passwordHash }) {
  return createHmac('sha256', keys.passwordToken)
    .update(JSON.stringify([email, passwordHash]))
    .digest('base64url');
}

/** Returns the URL at which `admin` chooses a password. `purpose` is 'invitation' or 'reset'. */
export function createPasswordLink({ keys, publicUrl, now }, admin, purpose) {
  const token = signClaims(keys.passwordToken, {
    aid: admin.associationId,
    sub: admin.id,
    digest: computeCredentialDigest(keys, admin),
    exp: Math.floor((now.getTime() + LINK_TTL_MS[purpose]) / 1000),
  });
  return `${publicUrl}/app/set-password?token=${token}`;
}

/** Returns `{ associationId, personId, credentialDigest }`, or null if forged or expired. */
export function readPasswordToken({ keys, now }, token) {
  const claims = readClaims(keys.passwordToken, token, now);
  return (
    claims && { associationId: claims.aid, personId: claims.sub, credentialDigest: claims.digest }
  );
}
