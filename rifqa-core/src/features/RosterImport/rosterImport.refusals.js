import { defineRefusals } from '../../refusals.js';

export const rosterImportRefusals = defineRefusals({
  ROSTER_TOO_MANY_ROWS: [413, 'The roster has more than 10,000 rows'],
  ROSTER_TOO_MANY_COLUMNS: [413, 'The roster has more than 100 columns'],
  ROSTER_UNPACKED_TOO_LARGE: [413, 'The workbook unpacks to more than 20 MB'],
  ROSTER_TOO_COMPLEX: [
    413,
    'Reading the file needs too much time or memory; keep only the roster in it',
  ],
  ROSTER_UNREADABLE: [
    422,
    'The file is not a readable xlsx workbook or CSV; save it as xlsx or CSV UTF-8',
  ],
  ROSTER_BAD_QUOTES: [422, 'A quotation mark is not closed'],
  ROSTER_EMPTY: [422, 'The roster has no rows'],
  ROSTER_NO_NAME_COLUMN: [
    422,
    'No column is headed "name" or "الاسم"; add that heading, or pass columns or separator',
  ],
  ROSTER_HAS_PROBLEMS: [422, 'Some rows have problems, so nothing was saved'],
});
