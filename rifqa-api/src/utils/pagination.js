export const ROWS_PER_PAGE = 20;

/** Returns the exclusive upper bound of `seq` for a newest-first page. */
export function getSeqBound(cursor) {
  return cursor ?? Number.MAX_SAFE_INTEGER;
}

/** Builds a page from `rows`, which the query must limit to ROWS_PER_PAGE + 1. */
export function toPage(rows, getCursor = (row) => String(row.seq)) {
  const items = rows.slice(0, ROWS_PER_PAGE);
  return { items, nextCursor: rows.length > ROWS_PER_PAGE ? getCursor(items.at(-1)) : null };
}

/** Wraps a list that is always returned whole. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
