import { createFieldError, RefusalError } from 'rifqa-core';
import { MAX_LEADING_ROWS, rosterImportRefusals } from 'rifqa-core/RosterImport';
import { matchHeading, matchRole } from './rosterVocabulary.js';

const SAMPLE_COUNT = 3;

// "Student" heads a name column, but is also a value of the role column.
function countHeadings({ cells }) {
  return cells.filter((cell) => matchHeading(cell) && !matchRole(cell)).length;
}

/** Returns the first of the leading rows with the most known headings, or null. */
function findHeadingRow({ rows }) {
  const headingCounts = rows.slice(0, MAX_LEADING_ROWS).map(countHeadings);
  const maxCount = Math.max(...headingCounts);
  return maxCount > 0 ? rows[headingCounts.indexOf(maxCount)] : null;
}

function findRosterSheetIndex(sheets) {
  const hasNameHeading = (sheet) =>
    findHeadingRow(sheet)?.cells.map(matchHeading).includes('displayName');
  return Math.max(0, sheets.findIndex(hasNameHeading));
}

/** Where two columns hold one field, the first is read. */
function describeColumns(headings, dataRows, fields) {
  const columnCount = Math.max(headings.length, ...dataRows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_item, index) => ({
    heading: headings[index] ?? '',
    field: fields[index] && fields.indexOf(fields[index]) === index ? fields[index] : 'ignored',
    samples: dataRows
      .filter((row) => row.cells[index])
      .slice(0, SAMPLE_COUNT)
      .map((row) => row.cells[index]),
  }));
}

/**
 * Finds the roster's sheet, heading row and columns, unless `options` name them.
 * Returns `{ layout, headings, dataRows }`.
 */
export function detectLayout(sheets, options) {
  if (sheets.length === 0) throw new RefusalError(rosterImportRefusals.ROSTER_EMPTY);
  const sheetIndex = options.sheetIndex ?? findRosterSheetIndex(sheets);
  const sheet = sheets[sheetIndex];
  if (!sheet) throw createFieldError('sheetIndex', 'invalid', `Must be less than ${sheets.length}`);

  const headingLine = options.headingLine ?? findHeadingRow(sheet)?.line ?? 0;
  const headings = sheet.rows.find((row) => row.line === headingLine)?.cells ?? [];
  const dataRows = sheet.rows.filter((row) => row.line > headingLine);
  const columns = describeColumns(
    headings,
    dataRows,
    options.columns ?? headings.map(matchHeading),
  );
  const sheetNames = sheets.map(({ name }) => name);
  return { layout: { sheetNames, sheetIndex, headingLine, columns }, headings, dataRows };
}
