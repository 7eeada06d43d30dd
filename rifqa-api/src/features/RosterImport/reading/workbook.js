import { finished } from 'node:stream/promises';
import ExcelJS from 'exceljs';
import { RefusalError } from 'rifqa-core';
import {
  MAX_ROSTER_ROWS,
  MAX_UNPACKED_WORKBOOK_BYTES,
  rosterImportRefusals,
} from 'rifqa-core/RosterImport';
import yauzl from 'yauzl';
import { appendRow } from './sheetRows.js';

// Leaves room for rows that are formatted but empty.
const MAX_SHEET_ROWS = 2 * MAX_ROSTER_ROWS;
// Parts of a worksheet that hold no values. exceljs expands a validation to every cell it covers.
const IGNORED_NODES = [
  'cols',
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

/** Inflates every entry without keeping it. yauzl fails on an entry that exceeds its declared size. */
async function assertUnpackedSize(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer, { validateEntrySizes: true });
  let byteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNPACKED_WORKBOOK_BYTES) {
      throw new RefusalError(rosterImportRefusals.ROSTER_UNPACKED_TOO_LARGE);
    }
    await finished((await zipFile.openReadStreamPromise(entry)).resume());
  }
}

function formatCellValue(value) {
  if (value === null || value === undefined) return '';
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'object') return String(value);
  if (value.richText) return value.richText.map((run) => run.text).join('');
  return value.error ?? formatCellValue(value.result);
}

function readWorksheet(worksheet) {
  const rows = [];
  worksheet.eachRow((row, line) => {
    const texts = [];
    row.eachCell((cell, column) => {
      // A merged cell repeats down its rows, as a team beside its members does, but not across.
      if (cell.master.col === column) texts[column - 1] = formatCellValue(cell.value);
    });
    appendRow(
      rows,
      line,
      Array.from(texts, (text = '') => text),
    );
  });
  const columnCount = Math.max(0, ...rows.map((row) => row.cells.length));
  const padCells = (cells) => cells.concat(Array(columnCount - cells.length).fill(''));
  return {
    name: worksheet.name,
    rows: rows.map(({ line, cells }) => ({ line, cells: padCells(cells) })),
  };
}

/** Resolves to the visible sheets of an xlsx workbook. */
export async function readWorkbook(buffer) {
  try {
    await assertUnpackedSize(buffer);
    const workbook = await new ExcelJS.Workbook().xlsx.load(buffer, {
      ignoreNodes: IGNORED_NODES,
      maxRows: MAX_SHEET_ROWS,
    });
    return workbook.worksheets.filter(({ state }) => state === 'visible').map(readWorksheet);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    if (error.message.startsWith('Max row count')) {
      throw new RefusalError(rosterImportRefusals.ROSTER_TOO_MANY_ROWS);
    }
    throw new RefusalError(rosterImportRefusals.ROSTER_UNREADABLE);
  }
}
