import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { RefusalError } from 'rifqa-core';
import { ROSTER_SEPARATORS, rosterImportRefusals } from 'rifqa-core/RosterImport';
import { appendRow } from './sheetRows.js';

// The encodings in which Excel saves Arabic.
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1256'];
const ENCODING_SAMPLE_BYTES = 64 * 1024;
const EXCEL_MAX_LINES = 1_048_576;

export function decodeText(buffer) {
  const encoding = chardet
    .analyse(buffer.subarray(0, ENCODING_SAMPLE_BYTES))
    .find(({ name }) => SUPPORTED_ENCODINGS.includes(name));
  if (!encoding) throw new RefusalError(rosterImportRefusals.ROSTER_UNREADABLE);
  return iconv.decode(buffer, encoding.name);
}

/** Blank lines are not rows, so the row limit alone does not bound the time spent on them. */
function assertLineCount(text) {
  let lineCount = 1;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    lineCount += 1;
    if (lineCount > EXCEL_MAX_LINES)
      throw new RefusalError(rosterImportRefusals.ROSTER_TOO_MANY_ROWS);
  }
}

function createQuotesError(line) {
  const refusal = rosterImportRefusals.ROSTER_BAD_QUOTES;
  return new RefusalError({ ...refusal, message: `Line ${line}: ${refusal.message}` }, { line });
}

/** Reads CSV or pasted cells. `line` is the row number that a spreadsheet would show. */
export function readDelimitedText(rawText, separator) {
  if (rawText.includes('\0')) throw new RefusalError(rosterImportRefusals.ROSTER_UNREADABLE);
  const text = rawText.trimEnd().replace(/\r\n?/g, '\n');
  assertLineCount(text);
  const rows = [];
  let line = 0;
  let offset = 0;
  Papa.parse(text, {
    delimiter: ROSTER_SEPARATORS[separator],
    newline: '\n',
    skipEmptyLines: true,
    // Fast mode splits the whole text before the first row, which delays the row limit.
    fastMode: false,
    step({ data, errors, meta }) {
      const skippedLineCount = text.slice(offset, meta.cursor).search(/[^\n]|$/);
      line += skippedLineCount + 1;
      offset = meta.cursor;
      if (errors.some((error) => error.type === 'Quotes')) throw createQuotesError(line);
      appendRow(rows, line, data);
    },
  });
  return { name: '', rows };
}
