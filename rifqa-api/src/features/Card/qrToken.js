import { createPrivateKey, createPublicKey, sign, verify } from 'node:crypto';
import { encodeQrToken, parseQrToken, QR_TOKEN_TTL_MS } from 'rifqa-core/Card';

// RFC 8410: the PKCS #8 encoding of an Ed25519 private key is this header and the 32-byte seed.
const PKCS8_HEADER = Buffer.from('302e020100300506032b657004220420', 'hex');

const keyPairsBySeed = new WeakMap();

function getKeyPair({ qrSeed }) {
  if (!keyPairsBySeed.has(qrSeed)) {
    const key = Buffer.concat([PKCS8_HEADER, qrSeed.export()]);
    const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    keyPairsBySeed.set(qrSeed, { privateKey, publicKey: createPublicKey(privateKey) });
  }
  return keyPairsBySeed.get(qrSeed);
}

function signToken(keys, claims) {
  return encodeQrToken(claims, (payload) => sign(null, payload, getKeyPair(keys).privateKey));
}

/** Returns the raw Ed25519 public key in hexadecimal. */
export function exportPublicKey(keys) {
  const { x } = getKeyPair(keys).publicKey.export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

/** Returns `{ token, expiresAt }` for `card`, which is `{ personId, seasonId, cardNumber }`. */
export function signLiveToken(keys, card, now) {
  const expiresAt = now.getTime() - now.getMilliseconds() + QR_TOKEN_TTL_MS;
  return { token: signToken(keys, { ...card, expiresAt }), expiresAt: new Date(expiresAt) };
}

/** Returns the QR text of a printed `card`. It identifies the card and is never live. */
export function signPrintedToken(keys, card) {
  return signToken(keys, { ...card, expiresAt: null });
}

/** Returns the claims of a token that this server signed, expired or not; otherwise null. */
export function verifyToken(keys, text) {
  const token = parseQrToken(text);
  const isValid = token && verify(null, token.payload, getKeyPair(keys).publicKey, token.signature);
  return isValid ? token.claims : null;
}
