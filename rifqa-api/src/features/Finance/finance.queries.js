import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const SELECT_LEDGER_ENTRIES = `
  SELECT entry.id, entry.seq, entry.season_id, entry.direction, entry.amount, entry.category,
         entry.fund, entry.description, entry.date, entry.expense_id, entry.reversal_of_id,
         reversal.id AS reversal_id, entry.by_id AS by, author.display_name AS by_name,
         entry.created_at, season.status IS NOT DISTINCT FROM 'closed' AS is_frozen,
         entry.document_file_id, file.file_name AS doc_name, file.content_type AS doc_type,
         CASE WHEN file.id IS NOT NULL THEN '/ledger-entries/' || entry.id || '/document' END
           AS doc_url
  FROM ledger_entries entry
  JOIN people author ON (author.association_id, author.id) = ($1, entry.by_id)
  LEFT JOIN seasons season ON (season.association_id, season.id) = ($1, entry.season_id)
  LEFT JOIN files file ON (file.association_id, file.id) = ($1, entry.document_file_id)
  LEFT JOIN ledger_entries reversal
    ON (reversal.association_id, reversal.reversal_of_id) = ($1, entry.id)
  WHERE entry.association_id = $1`;

export function selectLedgerEntries(executor, { associationId, seasonId }, filter) {
  return executor.queryRows(
    `${SELECT_LEDGER_ENTRIES}
       AND ($3 = 'all' OR entry.season_id IS NOT DISTINCT FROM $2)
       AND ($4::text IS NULL OR entry.direction = $4)
       AND entry.seq < $5
     ORDER BY entry.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, filter.period, filter.direction, getSeqBound(filter.cursor)],
  );
}

export function selectLedgerEntry(executor, { associationId }, entryId) {
  return executor.queryRow(`${SELECT_LEDGER_ENTRIES} AND entry.id = $2`, [associationId, entryId]);
}

export function lockLedgerEntry(transaction, { associationId }, entryId) {
  return transaction.execute(
    'SELECT FROM ledger_entries WHERE (association_id, id) = ($1, $2) FOR NO KEY UPDATE',
    [associationId, entryId],
  );
}

export function insertLedgerEntry(executor, { associationId, caller, now }, entry) {
  return executor.queryRow(
    `INSERT INTO ledger_entries
       (association_id, by_id, created_at, season_id, direction, amount, category, fund,
        description, date, document_file_id, expense_id, reversal_of_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING id`,
    [
      associationId,
      caller.id,
      now,
      entry.seasonId,
      entry.direction,
      entry.amount,
      entry.category,
      entry.fund,
      entry.description,
      entry.date,
      entry.documentFileId,
      entry.expenseId,
      entry.reversalOfId,
    ],
  );
}

export function updateLedgerDocument(executor, { associationId }, entryId, fileId) {
  return executor.execute(
    'UPDATE ledger_entries SET document_file_id = $3 WHERE (association_id, id) = ($1, $2)',
    [associationId, entryId, fileId],
  );
}
