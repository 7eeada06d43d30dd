import { isLiveToken, QR_TOKEN_TTL_MS } from '../Card/index.js';
import { scanRefusals } from './scan.refusals.js';

// A match is `{ student, isLive }` or `{ refusal }`. `needsLookup` means that the roster may be out
// of date, so the match stands only when the server cannot be asked.

function isIssuedAfter({ expiresAt }, instant) {
  return expiresAt !== null && expiresAt - QR_TOKEN_TTL_MS >= Date.parse(instant);
}

/** Stands in for a student who joined after the roster was cached. */
export function createUnlistedStudent({ personId, cardNumber }) {
  return { id: personId, displayName: null, avatar: null, cardNumber, flags: [] };
}

/** Matches the verified `claims` of a QR token against a cached `roster`. */
export function matchToken(roster, claims, now) {
  if (claims.seasonId !== roster.seasonId) return { refusal: scanRefusals.CARD_OF_OTHER_SEASON };
  const isLive = isLiveToken(claims, now);
  const student = roster.students.find(({ id }) => id === claims.personId);
  if (!student) return { student: createUnlistedStudent(claims), isLive, needsLookup: true };
  if (student.cardNumber === claims.cardNumber && student.cardStatus === 'active') {
    return { student, isLive };
  }
  // The server signs only for a valid card, so a token newer than the roster proves a reissue.
  if (isIssuedAfter(claims, roster.generatedAt)) {
    return { student: { ...student, cardNumber: claims.cardNumber }, isLive };
  }
  return { refusal: scanRefusals.CARD_VOID, needsLookup: true };
}

export function matchCardNumber(roster, cardNumber) {
  const student = roster.students.find((candidate) => candidate.cardNumber === cardNumber);
  if (student?.cardStatus === 'active') return { student, isLive: false };
  const refusal = student ? scanRefusals.CARD_VOID : scanRefusals.STUDENT_CARD_NOT_FOUND;
  return { refusal, needsLookup: true };
}
