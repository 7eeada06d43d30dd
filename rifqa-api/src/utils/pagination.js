export const PAGE_SIZE = 20;

/** Returns the exclusive upper bound of `seq` for a newest-first page. */
export function getSeqBound(cursor) {
  return cursor ?? Number.MAX_SAFE_INTEGER;
}

/** Builds a page from `rows`, which the query must limit to PAGE_SIZE + 1. */
export function toPage(rows, getCursor = (row) => String(row.seq)) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? getCursor(items.at(-1)) : null };
}

/** Wraps a list that is always returned whole. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
