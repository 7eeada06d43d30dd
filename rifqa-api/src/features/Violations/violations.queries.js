import { buildOptionalCondition } from '../../utils/optionalCondition.js';
import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const VIOLATION_COLUMNS = `
  violation.id, violation.seq, violation.person_id, violation.type, violation.due_coins,
  violation.fine_coins, violation.txn_id, violation.by_id AS by, violation.at, violation.undone_at`;

export function selectViolations(executor, { associationId, seasonId }, { personId, cursor }) {
  return executor.queryRows(
    `SELECT ${VIOLATION_COLUMNS}, student.display_name AS person_name,
            student.avatar AS person_avatar, author.display_name AS by_name
     FROM violations violation
     JOIN people student ON (student.association_id, student.id) = ($1, violation.person_id)
     JOIN people author ON (author.association_id, author.id) = ($1, violation.by_id)
     WHERE (violation.association_id, violation.season_id) = ($1, $2)
       AND ${buildOptionalCondition('violation.person_id = $3', personId)}
       AND violation.seq < $4
     ORDER BY violation.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, personId, getSeqBound(cursor)],
  );
}

export function insertViolation(transaction, { associationId, seasonId, caller, now }, violation) {
  const { personId, type, dueCoins, fineCoins, txnId } = violation;
  return transaction.queryRow(
    `INSERT INTO violations AS violation
       (association_id, season_id, by_id, at, person_id, type, due_coins, fine_coins, txn_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${VIOLATION_COLUMNS}`,
    [associationId, seasonId, caller.id, now, personId, type, dueCoins, fineCoins, txnId],
  );
}

export function lockViolation(transaction, { associationId, seasonId }, violationId) {
  return transaction.queryRow(
    `SELECT ${VIOLATION_COLUMNS} FROM violations violation
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     FOR NO KEY UPDATE`,
    [associationId, seasonId, violationId],
  );
}

export function updateViolationUndoneAt(transaction, { associationId, now }, violationId) {
  return transaction.queryRow(
    `UPDATE violations violation SET undone_at = $3 WHERE (association_id, id) = ($1, $2)
     RETURNING ${VIOLATION_COLUMNS}`,
    [associationId, violationId, now],
  );
}

/** Marks the violation whose fine is `txnId`. Call it before posting the refund. */
export async function markViolationUndone(transaction, { associationId, seasonId, now }, txnId) {
  await transaction.execute(
    'UPDATE violations SET undone_at = $4 WHERE (association_id, season_id, txn_id) = ($1, $2, $3)',
    [associationId, seasonId, txnId, now],
  );
}
