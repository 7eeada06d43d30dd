// Version 1 is printed on cards, so every later release must parse it. See docs/offline.md.
import { base32, hex } from '@scure/base';
import { isCardNumber } from '../../codes.js';

export const QR_TOKEN_TTL_MS = 60_000;

const VERSION = 1;
const PREFIX = 'RIFQA-';
// Every character is in the QR alphanumeric set, which takes 5.5 bits instead of 8.
const TOKEN_PATTERN = new RegExp(`^${PREFIX}[A-Z2-7]{168}$`);
const OFFSETS = { personId: 1, seasonId: 17, cardNumber: 33, expiresAt: 37, signature: 41 };
const UUID_BYTES = 16;
const PRINTED_EXPIRY = 0;

const encodeUuid = (uuid) => hex.decode(uuid.replaceAll('-', ''));

function readUuid(bytes, offset) {
  const digits = hex.encode(bytes.subarray(offset, offset + UUID_BYTES));
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * Returns the text of a card's QR. `expiresAt` is epoch milliseconds, stored in whole seconds, or
 * null for a printed card. `signPayload(bytes)` returns their Ed25519 signature.
 */
export function encodeQrToken({ personId, seasonId, cardNumber, expiresAt }, signPayload) {
  const payload = new Uint8Array(OFFSETS.signature);
  const view = new DataView(payload.buffer);
  payload[0] = VERSION;
  payload.set(encodeUuid(personId), OFFSETS.personId);
  payload.set(encodeUuid(seasonId), OFFSETS.seasonId);
  view.setUint32(OFFSETS.cardNumber, Number(cardNumber));
  view.setUint32(
    OFFSETS.expiresAt,
    expiresAt === null ? PRINTED_EXPIRY : Math.floor(expiresAt / 1000),
  );
  return PREFIX + base32.encode(Uint8Array.of(...payload, ...signPayload(payload)));
}

/** Returns `{ claims, payload, signature }` without checking the signature; null for other text. */
export function parseQrToken(text) {
  if (!TOKEN_PATTERN.test(text)) return null;
  const bytes = base32.decode(text.slice(PREFIX.length));
  if (bytes[0] !== VERSION) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const expirySeconds = view.getUint32(OFFSETS.expiresAt);
  return {
    claims: {
      personId: readUuid(bytes, OFFSETS.personId),
      seasonId: readUuid(bytes, OFFSETS.seasonId),
      cardNumber: String(view.getUint32(OFFSETS.cardNumber)),
      expiresAt: expirySeconds === PRINTED_EXPIRY ? null : expirySeconds * 1000,
    },
    payload: bytes.subarray(0, OFFSETS.signature),
    signature: bytes.subarray(OFFSETS.signature),
  };
}

/** True for an unexpired token from a student's phone. `now` is epoch milliseconds. */
export function isLiveToken({ expiresAt }, now) {
  return expiresAt !== null && now < expiresAt;
}

/** Returns the card number in a card's QR or a Receive QR, or null. It checks no signature. */
export function readCardNumber(qrText) {
  const cardNumber = parseQrToken(qrText)?.claims.cardNumber ?? qrText;
  return isCardNumber(cardNumber) ? cardNumber : null;
}
