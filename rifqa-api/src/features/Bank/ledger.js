import { commonRefusals, RefusalError } from 'rifqa-core';
import { awaitPipeline } from '../../config/pipeline.js';

const LOCK_WALLETS = `
  SELECT person_id, balance FROM memberships
  WHERE (association_id, season_id) = ($1, $2) AND person_id = ANY ($3)
  ORDER BY person_id
  FOR NO KEY UPDATE`;

// Closing a season locks every wallet first, so the status read here cannot change before commit.
const POST_COIN_TXNS = `
  WITH txn AS (
    INSERT INTO coin_txns (association_id, season_id, by_id, created_at, id, kind, from_id, to_id,
                           amount, fee, note, refund_of_id, committee_id)
    SELECT $1, $2, $3, $4, coalesce(id, gen_random_uuid()), kind, "fromId", "toId",
           amount, coalesce(fee, 0), coalesce(note, ''), "refundOfId", "committeeId"
    FROM json_to_recordset($5) AS entry (id uuid, kind text, "fromId" uuid, "toId" uuid,
      amount integer, fee integer, note text, "refundOfId" uuid, "committeeId" uuid)
    WHERE EXISTS (SELECT FROM seasons WHERE (association_id, id, status) = ($1, $2, 'active'))
    RETURNING id, seq, season_id, kind, from_id, to_id, amount, fee, by_id AS by, note,
              refund_of_id, committee_id, created_at
  ), wallet AS (
    UPDATE memberships SET balance = balance + ($7::jsonb ->> person_id::text)::bigint
    WHERE (association_id, season_id) = ($1, $2) AND person_id = ANY ($6)
  )
  SELECT * FROM txn ORDER BY seq`;

/** Locks the wallets in id order and returns a Map of personId to balance. */
export async function lockWallets(transaction, { associationId, seasonId }, personIds) {
  const rows = await transaction.queryRows(LOCK_WALLETS, [associationId, seasonId, personIds]);
  return new Map(rows.map((row) => [row.personId, row.balance]));
}

function sumBalanceChanges(entries) {
  const changes = {};
  for (const { fromId, toId, amount, fee = 0 } of entries) {
    if (fromId) changes[fromId] = (changes[fromId] ?? 0) - amount - fee;
    if (toId) changes[toId] = (changes[toId] ?? 0) + amount;
  }
  return changes;
}

async function lockAndCheckWallets(transaction, context, changes) {
  const personIds = Object.keys(changes);
  const balances = await lockWallets(transaction, context, personIds);
  if (balances.size < personIds.length) throw new RefusalError(commonRefusals.NOT_FOUND);
  if (personIds.some((personId) => balances.get(personId) + changes[personId] < 0)) {
    throw new RefusalError(commonRefusals.INSUFFICIENT_BALANCE);
  }
}

/**
 * The only writer of coin_txns and memberships.balance. Returns the CoinTxns in entry order.
 * An entry is `{ kind, amount, id?, fromId?, toId?, fee?, note?, refundOfId?, committeeId? }`.
 * To avoid deadlocks, lock orders, store items, committees and allowances before calling this.
 */
export async function postCoinTxns(transaction, context, entries) {
  const changes = sumBalanceChanges(entries);
  const [, txns] = await awaitPipeline([
    lockAndCheckWallets(transaction, context, changes),
    transaction.queryRows(POST_COIN_TXNS, [
      context.associationId,
      context.seasonId,
      context.caller?.id,
      context.now,
      JSON.stringify(entries),
      Object.keys(changes),
      JSON.stringify(changes),
    ]),
  ]);
  if (txns.length < entries.length) throw new RefusalError(commonRefusals.NO_ACTIVE_SEASON);
  return txns;
}
