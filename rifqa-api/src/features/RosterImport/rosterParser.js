import { RefusalError, validateInput } from 'rifqa-core';
import { describeRule, emailField, optionalField } from 'rifqa-core/fields';
import { displayNameField, phoneField } from 'rifqa-core/Participants';
import { MAX_ROSTER_ROWS, rosterImportRefusals } from 'rifqa-core/RosterImport';
import { teamSchema } from 'rifqa-core/Teams';
import { z } from 'zod';
import { detectLayout } from './rosterLayout.js';
import { isPlaceholder, isTotalLabel, matchRole } from './rosterVocabulary.js';

// Excel writes "?" for each letter that the chosen encoding lacks, and "#REF!" for a broken formula.
const DAMAGED_TEXT_PATTERN = /[\ufffd\p{Cc}]|\?\?|^#(N\/A|[A-Z/0]+[!?])$/u;
// Text without letters, an email, or a name with its phone after an unrecognised separator.
const NOT_NAME_PATTERN = /^[^\p{L}=]+$|\S@\S+\.\S|[;|]\s*\+?\p{N}{5}/u;
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+?\d+$/i;

const intactText = z
  .string()
  .refine(
    (text) => !DAMAGED_TEXT_PATTERN.test(text),
    describeRule('damagedText', 'The text was lost in the spreadsheet; retype it and save as xlsx'),
  );

const FIELD_SCHEMAS = {
  displayName: intactText
    .pipe(displayNameField())
    .refine(
      (name) => !NOT_NAME_PATTERN.test(name),
      describeRule('notName', 'Must be a name, without a phone number or an email'),
    ),
  role: z
    .string()
    .transform((text) => (text ? matchRole(text) : 'student'))
    .refine(Boolean, describeRule('notRole', 'Must be student, supervisor, طالب or مشرف'))
    .refine(
      (role) => role !== 'admin',
      describeRule('adminNotImportable', 'An admin must be invited through POST /people'),
    ),
  team: optionalField(intactText.pipe(teamSchema.shape.name)),
  email: optionalField(emailField()),
  phone: optionalField(
    z
      .string()
      .refine(
        (text) => !ROUNDED_NUMBER_PATTERN.test(text),
        describeRule('roundedNumber', 'Excel rounded this number; save the roster as xlsx'),
      )
      // Spreadsheets keep a leading zero as '05… or ="05…", and export a number as 5….0.
      .transform((text) => text.replace(/^['=]|"/g, '').replace(/^(\d+)\.0+$/, '$1'))
      .pipe(phoneField()),
  ),
};

function joinName(name, familyName) {
  if (!name || !familyName || name.endsWith(` ${familyName}`)) return name;
  return `${name} ${familyName}`;
}

function readTexts(cells, fields) {
  function readText(field) {
    const text = cells[fields.indexOf(field)] ?? '';
    return isPlaceholder(text) ? '' : text;
  }
  return {
    displayName: joinName(readText('displayName'), readText('familyName')),
    role: readText('role'),
    team: readText('team'),
    email: readText('email'),
    phone: readText('phone'),
  };
}

/** An invalid value is null in the row, and its text is the `value` of a problem. */
function parseRow({ line, cells }, fields, headings) {
  const row = { line };
  const problems = [];
  for (const [field, value] of Object.entries(readTexts(cells, fields))) {
    const result = validateInput(FIELD_SCHEMAS[field], value);
    row[field] = result.data ?? null;
    if (result.fields) problems.push({ field, value, ...result.fields[''] });
  }
  const extraCell = headings.length > 0 && cells.slice(headings.length).find(Boolean);
  if (extraCell) {
    const message = 'More cells than headings; put quotes around text that holds the separator';
    problems.push({ field: 'row', value: extraCell, code: 'extraCells', message });
  }
  return { ...row, problems };
}

/** False for a repeated heading row and for a total, which printed lists often have. */
function isPersonRow({ cells }, nameIndex, headings) {
  const name = cells[nameIndex];
  if (name && name === headings[nameIndex]) return false;
  const hasOtherName = /\p{L}/u.test(name ?? '') && !isTotalLabel(name);
  return hasOtherName || !isTotalLabel(cells.find(Boolean));
}

/** Turns sheets into `{ layout, rows }`. `options` is the parsed `rosterImportSchema`. */
export function parseRoster(sheets, options = {}) {
  const { layout, headings, dataRows } = detectLayout(sheets, options);
  const fields = layout.columns.map((column) => column.field);
  const nameIndex = fields.indexOf('displayName');
  if (nameIndex === -1) {
    throw new RefusalError(rosterImportRefusals.ROSTER_NO_NAME_COLUMN, { layout });
  }
  const personRows = dataRows.filter((row) => isPersonRow(row, nameIndex, headings));
  if (personRows.length === 0)
    throw new RefusalError(rosterImportRefusals.ROSTER_EMPTY, { layout });
  if (personRows.length > MAX_ROSTER_ROWS) {
    throw new RefusalError(rosterImportRefusals.ROSTER_TOO_MANY_ROWS);
  }
  return { layout, rows: personRows.map((row) => parseRow(row, fields, headings)) };
}
