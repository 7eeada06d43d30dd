import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { RefusalError } from 'rifqa-core';
import { rosterImportRefusals } from 'rifqa-core/RosterImport';
import { appendRow } from './sheetRows.js';

// The encodings in which Excel saves Arabic.
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1256'];
const ENCODING_SAMPLE_BYTES = 64 * 1024;

export function decodeText(buffer) {
  const encoding = chardet
    .analyse(buffer.subarray(0, ENCODING_SAMPLE_BYTES))
    .find(({ name }) => SUPPORTED_ENCODINGS.includes(name));
  if (!encoding) throw new RefusalError(rosterImportRefusals.ROSTER_UNREADABLE);
  return iconv.decode(buffer, encoding.name);
}

function createQuotesError(line) {
  const refusal = rosterImportRefusals.ROSTER_BAD_QUOTES;
  return new RefusalError({ ...refusal, message: `Line ${line}: ${refusal.message}` }, { line });
}

/** Reads CSV or pasted cells. `line` is the row number that a spreadsheet would show. */
export function readDelimitedText(rawText) {
  if (rawText.includes('\0')) throw new RefusalError(rosterImportRefusals.ROSTER_UNREADABLE);
  const text = rawText.trimEnd().replace(/\r\n?/g, '\n');
  const rows = [];
  let line = 0;
  let offset = 0;
  Papa.parse(text, {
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
