import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from 'rifqa-core';
import { matchCardNumber, matchToken, scanRefusals } from 'rifqa-core/Scan';

const NOW = Date.parse('2027-01-10T13:00:00Z');
const STUDENT = { id: 'student', cardNumber: '12345674', cardStatus: 'active' };
const REVOKED_STUDENT = { id: 'revoked', cardNumber: '22222220', cardStatus: 'revoked' };
const ROSTER = {
  seasonId: 'season',
  generatedAt: new Date(NOW - HOUR_MS).toISOString(),
  students: [STUDENT, REVOKED_STUDENT],
};
const VOID_MATCH = { refusal: scanRefusals.CARD_VOID, needsLookup: true };

function matchClaims(overrides) {
  const claims = {
    personId: STUDENT.id,
    seasonId: ROSTER.seasonId,
    cardNumber: STUDENT.cardNumber,
    expiresAt: NOW + 30_000,
  };
  return matchToken(ROSTER, { ...claims, ...overrides }, NOW);
}

test('an unexpired token is live', () => {
  assert.deepEqual(matchClaims(), { student: STUDENT, isLive: true });
});

test('an expired or printed token identifies its student and is not live', () => {
  for (const expiresAt of [NOW, null]) {
    assert.deepEqual(matchClaims({ expiresAt }), { student: STUDENT, isLive: false });
  }
});

test("another season's token is refused without a lookup", () => {
  assert.deepEqual(matchClaims({ seasonId: 'other' }), {
    refusal: scanRefusals.CARD_OF_OTHER_SEASON,
  });
});

test('a student who is missing from the roster is accepted, subject to a lookup', () => {
  const { student, needsLookup } = matchClaims({ personId: 'new' });
  assert.deepEqual([student.id, needsLookup], ['new', true]);
});

test('a token that is newer than the roster is accepted with its new card number', () => {
  assert.equal(matchClaims({ cardNumber: '33333331' }).student.cardNumber, '33333331');
});

test('a token with a replaced card number that is older than the roster is void', () => {
  assert.deepEqual(
    matchClaims({ cardNumber: '33333331', expiresAt: NOW - 2 * HOUR_MS }),
    VOID_MATCH,
  );
});

test('the printed token of a revoked card is void', () => {
  const { id: personId, cardNumber } = REVOKED_STUDENT;
  assert.deepEqual(matchClaims({ personId, cardNumber, expiresAt: null }), VOID_MATCH);
});

test('a card number identifies its student and is not live', () => {
  assert.deepEqual(matchCardNumber(ROSTER, '12345674'), { student: STUDENT, isLive: false });
});

test('the number of a revoked card is void', () => {
  assert.deepEqual(matchCardNumber(ROSTER, REVOKED_STUDENT.cardNumber), VOID_MATCH);
});
