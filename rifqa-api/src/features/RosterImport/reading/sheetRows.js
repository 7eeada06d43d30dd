import { normalizeLine, RefusalError } from 'rifqa-core';
import {
  MAX_LEADING_ROWS,
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  rosterImportRefusals,
} from 'rifqa-core/RosterImport';

// Longer than any field's limit, so a truncated cell is still reported as too long.
const MAX_CELL_LENGTH = 300;

/** Appends a row to `rows` unless it is blank. Throws as soon as the sheet is over a limit. */
export function appendRow(rows, line, texts) {
  if (texts.findLastIndex((text) => text.trim() !== '') >= MAX_ROSTER_COLUMNS) {
    throw new RefusalError(rosterImportRefusals.ROSTER_TOO_MANY_COLUMNS);
  }
  const cells = texts
    .slice(0, MAX_ROSTER_COLUMNS)
    .map((text) => normalizeLine(text).slice(0, MAX_CELL_LENGTH));
  if (cells.some(Boolean)) rows.push({ line, cells });
  if (rows.length > MAX_LEADING_ROWS + MAX_ROSTER_ROWS) {
    throw new RefusalError(rosterImportRefusals.ROSTER_TOO_MANY_ROWS);
  }
}
