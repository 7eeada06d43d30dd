import { createSecretKey, hkdfSync } from 'node:crypto';

/** Derives one 256-bit KeyObject per purpose. Changing a label invalidates stored cards. */
export function deriveKeys(appSecret) {
  const deriveKey = (label) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', appSecret, 'rifqa', label, 32)));
  return {
    accessToken: deriveKey('access-token'),
    refreshToken: deriveKey('refresh-token'),
    passwordToken: deriveKey('password-token'),
    cardEncryption: deriveKey('card-encryption'),
    cardLookup: deriveKey('card-lookup'),
    qrSeed: deriveKey('qr-seed'),
  };
}
