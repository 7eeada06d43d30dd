import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { RefusalError } from 'rifqa-core';
import { personSchema } from 'rifqa-core/Participants';
import {
  decodeText,
  readDelimitedText,
} from '../src/features/RosterImport/reading/delimitedText.js';
import { parseRoster } from '../src/features/RosterImport/rosterParser.js';
import { matchHeading } from '../src/features/RosterImport/rosterVocabulary.js';

const PROPERTY_OPTIONS = { seed: 1448, numRuns: 300 };

const parseText = (text, options) => parseRoster([readDelimitedText(text)], options).rows;
const listNames = (text, options) => parseText(text, options).map((row) => row.displayName);

const HEADING_FIELDS = {
  'الإسم الرباعي': 'displayName',
  "Student's full name *": 'displayName',
  'رقم جوال ولي الأمر': 'phone',
  'Mobile No. (optional)': 'phone',
  'البريد الإلكتروني': 'email',
  'E-mail address': 'email',
  'اسم الفريق': 'team',
  'اسم ولي الأمر': null,
  'رقم الهوية': null,
};

for (const [heading, expectedField] of Object.entries(HEADING_FIELDS)) {
  test(`the heading "${heading}" names ${expectedField}`, () => {
    assert.equal(matchHeading(heading), expectedField);
  });
}

for (const phone of [
  '551110001',
  '966551110001',
  '00966 55 111 0001',
  '٠٥٥-١١١-٠٠٠١',
  "'0551110001",
  '551110001.0',
]) {
  test(`the phone ${phone} is read`, () => {
    assert.equal(parseText(`name,phone\nAnas,${phone}`)[0].phone, '+966551110001');
  });
}

const PROBLEM_CODES = {
  ',student,': 'required',
  '???? ??????,,': 'damagedText',
  '12345,,': 'notName',
  '```,,': 'notName',
  'Anas,coach,': 'notRole',
  'Anas,admin,': 'adminNotImportable',
  'Anas,,9.66551E+11': 'roundedNumber',
  'Anas,,,Falcons': 'extraCells',
};

for (const [line, expectedCode] of Object.entries(PROBLEM_CODES)) {
  test(`the row "${line}" has the problem ${expectedCode}`, () => {
    const [{ problems }] = parseText(`name,role,phone\n${line}`);
    assert.deepEqual(
      problems.map((problem) => problem.code),
      [expectedCode],
    );
  });
}

test('lines are numbered as a spreadsheet shows them', () => {
  const rows = parseText('Summer,\n\nname,note\nAnas,"two\nlines"\n\n,\nBadr,');
  assert.deepEqual(
    rows.map((row) => row.line),
    [4, 7],
  );
});

test('repeated headings and a total are not people', () => {
  assert.deepEqual(listNames('الاسم,الفريق\nأنس,أ\nالاسم,الفريق\nبدر,ب\nالمجموع,2'), [
    'أنس',
    'بدر',
  ]);
});

test('a family name column is appended to the name', () => {
  assert.deepEqual(listNames('Last name,First name\nAlharbi,Anas'), ['Anas Alharbi']);
});

test('a dash is a missing value', () => {
  const [{ team, phone, problems }] = parseText('name,team,phone\nAnas,-,—');
  assert.deepEqual([team, phone, problems], [null, null, []]);
});

test('cells without headings are refused until their columns are named', () => {
  const text = 'Anas\tstudent\nBadr\tstudent';
  assert.throws(() => parseText(text), { code: 'ROSTER_NO_NAME_COLUMN' });
  assert.deepEqual(listNames(text, { columns: ['displayName', 'role'] }), ['Anas', 'Badr']);
});

test('an unclosed quotation mark is refused with its line', () => {
  assert.throws(() => parseText('name,team\nAnas,A\n"Badr,B\nZiyad,C'), {
    code: 'ROSTER_BAD_QUOTES',
    details: { line: 3 },
  });
});

test('any roster is read back whatever its separator, quoting and column order', () => {
  const fields = ['displayName', 'role', 'team', 'phone'];
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abcسعد,;"\''), minLength: 1 });
  const personArbitrary = fc.record({
    displayName: wordArbitrary.map((word) => `أنس ${word}`),
    role: fc.constantFrom('student', 'supervisor'),
    team: fc.option(wordArbitrary),
    phone: fc.option(
      fc.integer({ min: 1_000_000, max: 9_999_999 }).map((digits) => `+96655${digits}`),
    ),
  });
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(fields, { minLength: fields.length }),
  });
  const listValues = (person) => fields.map((field) => person[field]);
  const property = fc.property(
    fc.array(personArbitrary, { minLength: 1 }),
    formatArbitrary,
    (people, format) => {
      const rows = parseText(decodeText(Buffer.from(Papa.unparse(people, format))));
      assert.deepEqual(rows.map(listValues), people.map(listValues));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any bytes under a heading give a refusal, problems or valid people', () => {
  const bodyArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'aس5,;"\n\t@-') }),
  );
  const property = fc.property(bodyArbitrary, (body) => {
    const bytes = Buffer.concat([Buffer.from('name,role,email,phone\n'), Buffer.from(body)]);
    try {
      return parseText(decodeText(bytes)).every(
        (row) => row.problems.length > 0 || personSchema.safeParse(row).success,
      );
    } catch (error) {
      return error instanceof RefusalError;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
