// One statement reads one snapshot, so the result is exact while the server takes writes.
const RECONCILE_WALLETS = `
  WITH ledger AS (
    SELECT association_id, season_id, side.person_id, sum(side.change) AS balance
    FROM coin_txns, LATERAL (VALUES (to_id, amount), (from_id, -amount - fee)) side (person_id, change)
    WHERE side.person_id IS NOT NULL
    GROUP BY association_id, season_id, side.person_id
  ), wallet AS (
    SELECT association_id AS "associationId", season_id AS "seasonId", person_id AS "personId",
           membership.balance AS "storedBalance", coalesce(ledger.balance, 0) AS "ledgerBalance"
    FROM memberships membership LEFT JOIN ledger USING (association_id, season_id, person_id)
  )
  SELECT count(*) AS wallet_count,
         coalesce(json_agg(wallet) FILTER (WHERE "storedBalance" <> "ledgerBalance"), '[]')
           AS mismatches
  FROM wallet`;

/**
 * Recomputes every wallet of every association from coin_txns, and changes nothing. Returns
 * `{ walletCount, mismatches: [{ associationId, seasonId, personId, storedBalance, ledgerBalance }] }`.
 */
export function reconcileWallets(executor) {
  return executor.queryRow(RECONCILE_WALLETS);
}
