import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeQrToken, parseQrToken, readCardNumber } from 'rifqa-core/Card';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 500 };
const SAMPLE_CLAIMS = {
  personId: '00000000-0000-4000-8000-0000000000b1',
  seasonId: '00000000-0000-4000-8000-0000000000a1',
  cardNumber: '12345674',
  expiresAt: null,
};

const claimsArbitrary = fc.record({
  personId: fc.uuid(),
  seasonId: fc.uuid(),
  cardNumber: fc.integer({ min: 10_000_000, max: 99_999_999 }).map(String),
  expiresAt: fc.option(fc.integer({ min: 1, max: 2 ** 32 - 1 }).map((seconds) => seconds * 1000)),
});
const signatureArbitrary = fc.uint8Array({ minLength: 64, maxLength: 64 });
const encodeUnsignedToken = (claims) => encodeQrToken(claims, () => new Uint8Array(64));

test('parsing returns the claims and the signature that were encoded', () => {
  fc.assert(
    fc.property(claimsArbitrary, signatureArbitrary, (claims, signature) => {
      const token = parseQrToken(encodeQrToken(claims, () => signature));
      assert.deepEqual([token.claims, token.signature], [{ ...claims }, signature]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a token is 174 characters of the QR alphanumeric set', () => {
  fc.assert(
    fc.property(claimsArbitrary, (claims) => /^[A-Z0-9-]{174}$/.test(encodeUnsignedToken(claims))),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text parses to null', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => !parseQrToken(text)),
    PROPERTY_OPTIONS,
  );
});

test('an edited token is rejected, or is the only encoding of what it parses to', () => {
  const original = encodeUnsignedToken(SAMPLE_CLAIMS);
  fc.assert(
    fc.property(fc.nat(173), fc.string({ maxLength: 2 }), (index, replacement) => {
      const edited = original.slice(0, index) + replacement + original.slice(index + 1);
      const token = parseQrToken(edited);
      return token === null || encodeQrToken(token.claims, () => token.signature) === edited;
    }),
    PROPERTY_OPTIONS,
  );
});

test('a token of an unknown version parses to null', () => {
  assert.equal(parseQrToken(encodeUnsignedToken(SAMPLE_CLAIMS).replace('-AE', '-AI')), null);
});

test('readCardNumber reads a token or a bare card number, and nothing else', () => {
  const qrTexts = [encodeUnsignedToken(SAMPLE_CLAIMS), '12345674', '12345675', 'https://a.example'];
  assert.deepEqual(qrTexts.map(readCardNumber), ['12345674', '12345674', null, null]);
});
