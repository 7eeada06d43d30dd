import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toHalalas, toRiyals } from 'rifqa-core/Finance';

test('amounts that floats misrepresent convert exactly', () => {
  assert.deepEqual(
    ['0.07', '1.1', '19.99', '-4.35', '1.005'].map(toHalalas),
    [7, 110, 1999, -435, 101],
  );
});

test('halalas survive a round trip through riyals', () => {
  const halalasArbitrary = fc.integer({ min: -1e14, max: 1e14 });
  fc.assert(fc.property(halalasArbitrary, (halalas) => toHalalas(toRiyals(halalas)) === halalas));
});
