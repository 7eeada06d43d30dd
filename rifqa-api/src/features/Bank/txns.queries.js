import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const NEWEST_PAGE = `ORDER BY seq DESC LIMIT ${ROWS_PER_PAGE + 1}`;

const TXN_COLUMNS = `
  id, seq, season_id, kind, from_id, to_id, amount, fee, by_id AS by, note, refund_of_id,
  committee_id, created_at,
  (SELECT display_name FROM people WHERE (association_id, id) = ($1, txn.from_id)) AS from_name,
  (SELECT display_name FROM people WHERE (association_id, id) = ($1, txn.to_id)) AS to_name,
  (SELECT display_name FROM people WHERE (association_id, id) = ($1, txn.by_id)) AS by_name,
  (SELECT kind FROM coin_txns WHERE (association_id, id) = ($1, txn.refund_of_id)) AS refund_of_kind,
  EXISTS (SELECT FROM coin_txns WHERE (association_id, refund_of_id) = ($1, txn.id)) AS is_refunded`;

const SEASON_TXNS = `
  SELECT * FROM coin_txns
  WHERE (association_id, season_id) = ($1, $2) AND seq < $3
    AND ($4::text IS NULL OR kind = $4) AND ($5::uuid IS NULL OR by_id = $5)`;

const SELECT_SEASON_PAGE = `SELECT ${TXN_COLUMNS} FROM (${SEASON_TXNS}) txn ${NEWEST_PAGE}`;

// One index scan for each side. An OR would read and sort the wallet's whole history.
const SELECT_WALLET_PAGE = `
  SELECT ${TXN_COLUMNS} FROM (
    (${SEASON_TXNS} AND from_id = $6 ${NEWEST_PAGE})
    UNION ALL
    (${SEASON_TXNS} AND to_id = $6 ${NEWEST_PAGE})
  ) txn ${NEWEST_PAGE}`;

/** Returns the rows for `toPage`, newest first. `personId` limits them to one wallet. */
export function selectTxns(executor, { associationId, seasonId }, filters) {
  const { cursor, kind, byId, personId } = filters;
  const values = [associationId, seasonId, getSeqBound(cursor), kind, byId];
  return personId
    ? executor.queryRows(SELECT_WALLET_PAGE, [...values, personId])
    : executor.queryRows(SELECT_SEASON_PAGE, values);
}

/** Locks a CoinTxn and returns it, or null. */
export async function lockTxn(transaction, { associationId, seasonId }, txnId) {
  const source = 'coin_txns txn WHERE (association_id, season_id, id) = ($1, $2, $3)';
  const values = [associationId, seasonId, txnId];
  await transaction.execute(`SELECT FROM ${source} FOR NO KEY UPDATE`, values);
  // A second statement takes a new snapshot, which holds a refund that committed during the wait.
  return transaction.queryRow(`SELECT ${TXN_COLUMNS} FROM ${source}`, values);
}
