import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatCode,
  generateCardNumber,
  generateCode,
  isCardNumber,
  normalizeCode,
} from 'rifqa-core';

fc.configureGlobal({ seed: 1448, numRuns: 500 });

const randomIntArbitrary = fc.gen().map((generate) => (max) => generate(fc.nat, { max: max - 1 }));
const codeArbitrary = randomIntArbitrary.map((randomInt) => generateCode(randomInt));
const cardNumberArbitrary = randomIntArbitrary.map(generateCardNumber);

test('a card code has 8 characters, a letter and no look-alike', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => assert.match(code, /^(?=.*[A-Z])[^0O1IL2Z5S8B]{8}$/)),
  );
});

test('a code survives lower case, Arabic-Indic digits, dashes and direction marks', () => {
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.constantFrom(' ', '-', '–', '\u200f', '\u00a0'),
      (code, separator) => {
        const typed = formatCode(code)
          .toLowerCase()
          .replace(' ', separator)
          .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
        assert.equal(normalizeCode(typed), code);
      },
    ),
  );
});

test('the check digit accepts a card number and rejects any single wrong digit', () => {
  fc.assert(
    fc.property(cardNumberArbitrary, fc.nat(7), fc.nat(9), (cardNumber, index, digit) => {
      const typed = cardNumber.slice(0, index) + digit + cardNumber.slice(index + 1);
      assert.equal(isCardNumber(typed), typed === cardNumber);
    }),
  );
});
