import { z } from 'zod';
import { booleanField, integerField, optionalField } from '../../fields.js';

export const MAX_ROSTER_ROWS = 10_000;
export const MAX_ROSTER_COLUMNS = 100;
export const MAX_UNPACKED_WORKBOOK_BYTES = 20 * 1024 * 1024;
/** The heading row is looked for among this many leading non-empty rows. */
export const MAX_LEADING_ROWS = 30;
const MAX_PASTED_LENGTH = 1_000_000;
const MAX_LINE_NUMBER = 100_000_000;

export const ROSTER_SEPARATORS = { comma: ',', semicolon: ';', tab: '\t', pipe: '|' };

/** What a column can hold. A `familyName` is appended to the `displayName`. */
export const ROSTER_FIELDS = [
  'displayName',
  'familyName',
  'role',
  'team',
  'phone',
  'email',
  'ignored',
];

function commaSeparatedField(itemSchema, maxLength) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(itemSchema).max(maxLength));
}

/**
 * - `text`: pasted cells, in place of a file
 * - `separator`: a key of ROSTER_SEPARATORS, for text whose separator is not recognised
 * - `sheetIndex`: index into the preview's `sheetNames`
 * - `headingLine`: the line of the headings, or 0 for none
 * - `columns`: one of ROSTER_FIELDS for each column
 * - `skippedLines`: lines to leave out
 */
export const rosterImportSchema = z.object({
  text: optionalField(z.string().max(MAX_PASTED_LENGTH)),
  separator: optionalField(z.enum(Object.keys(ROSTER_SEPARATORS))),
  sheetIndex: optionalField(integerField(0, 1000)),
  headingLine: optionalField(integerField(0, MAX_LINE_NUMBER)),
  columns: optionalField(commaSeparatedField(z.enum(ROSTER_FIELDS), MAX_ROSTER_COLUMNS)),
  skippedLines: optionalField(
    commaSeparatedField(integerField(1, MAX_LINE_NUMBER), MAX_ROSTER_ROWS),
  ),
});

export const rosterImportQuerySchema = z.object({ preview: booleanField().default(false) });
