import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from 'rifqa-core';
import { codeField, coinsField, lineField, optionalField, riyalsField } from 'rifqa-core/fields';
import { z } from 'zod';

const validateField = (field, value) => validateInput(z.object({ value: field }), { value });

const ACCEPTED_CASES = [
  ['Arabic-Indic digits', coinsField(), '٥٠', 50],
  ['Persian digits', coinsField(), '۵۰', 50],
  ['a thousands separator', coinsField(), '1,200', 1200],
  ['an Arabic decimal separator', riyalsField(), '١٢٫٥', '12.5'],
  ['a pasted code', codeField(), '\u200f acde-٣٤٦٧ ', 'ACDE3467'],
  ['blank optional text', optionalField(lineField()), '  ', null],
];

for (const [description, field, input, expected] of ACCEPTED_CASES) {
  test(`parses ${description}`, () => {
    assert.deepEqual(validateField(field, input), { data: { value: expected } });
  });
}

const REJECTED_CASES = [
  ['a negative amount', coinsField(), '-5', 'tooSmall'],
  ['a zero amount', coinsField(), 0, 'tooSmall'],
  ['a fractional amount', coinsField(), '1.5', 'notInteger'],
  ['a huge amount', coinsField(), 1e30, 'tooBig'],
  ['words as an amount', coinsField(), 'ten', 'notNumber'],
  ['an empty amount', coinsField(), '', 'required'],
  ['an ambiguous comma', riyalsField(), '12,5', 'notRiyals'],
  ['whitespace as a name', lineField(), '   ', 'required'],
  ['a NUL byte', lineField(), 'a\0b', 'invalid'],
];

for (const [description, field, input, expectedCode] of REJECTED_CASES) {
  test(`rejects ${description}`, () => {
    assert.equal(validateField(field, input).fields.value.code, expectedCode);
  });
}
