import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';
import { parseQrToken } from 'rifqa-core/Card';

/** Returns the claims of a QR token that the holder of `publicKey` (hexadecimal) signed, or null. */
export function verifyQrText(qrText, publicKey) {
  const token = parseQrToken(qrText);
  const isValid = token && ed25519.verify(token.signature, token.payload, hex.decode(publicKey));
  return isValid ? token.claims : null;
}

/** Builds the curve's lookup table, which the first verification would otherwise wait for. */
export function prepareVerifier() {
  ed25519.Point.BASE.multiplyUnsafe(2n);
}
