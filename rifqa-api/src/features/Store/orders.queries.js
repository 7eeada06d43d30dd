import { buildOptionalCondition } from '../../utils/optionalCondition.js';
import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';
import { IMAGE_URL_COLUMN } from './items.queries.js';

const ORDER_COLUMNS = `
  orders.id, orders.seq, orders.item_id, orders.buyer_id, orders.qty, orders.price_coins,
  orders.price_coins * orders.qty AS total_coins, orders.code, orders.status, orders.txn_id,
  orders.created_at, orders.resolved_at`;

const SELECT_SEASON_ORDERS = `
  SELECT ${ORDER_COLUMNS}, item.name AS item_name, ${IMAGE_URL_COLUMN},
         buyer.display_name AS buyer_name, buyer.avatar AS buyer_avatar
  FROM orders
  JOIN store_items item ON (item.association_id, item.id) = ($1, orders.item_id)
  JOIN people buyer ON (buyer.association_id, buyer.id) = ($1, orders.buyer_id)
  WHERE (orders.association_id, orders.season_id) = ($1, $2)`;

/** Every filter is optional. `code` matches the start of the order code. */
export function selectOrders(executor, { associationId, seasonId }, filters) {
  const { status, buyerId, code, cursor } = filters;
  return executor.queryRows(
    `${SELECT_SEASON_ORDERS}
       AND ${buildOptionalCondition('orders.status = $3', status)}
       AND ${buildOptionalCondition('orders.buyer_id = $4', buyerId)}
       AND ($5::text IS NULL OR starts_with(orders.code, $5))
       AND orders.seq < $6
     ORDER BY orders.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, status, buyerId, code, getSeqBound(cursor)],
  );
}

/** With `buyerId`, another buyer's order is not found. */
export function selectOrder(executor, { associationId, seasonId }, { orderId, buyerId }) {
  return executor.queryRow(
    `${SELECT_SEASON_ORDERS} AND orders.id = $3 AND ($4::uuid IS NULL OR orders.buyer_id = $4)`,
    [associationId, seasonId, orderId, buyerId],
  );
}

/** Returns null when `code` is already used in the season. */
export function insertOrder(transaction, { associationId, seasonId, caller, now }, order) {
  const { itemId, qty, priceCoins, code, txnId } = order;
  return transaction.queryRow(
    `INSERT INTO orders
       (association_id, season_id, buyer_id, created_at, item_id, qty, price_coins, code, txn_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (association_id, season_id, code) DO NOTHING
     RETURNING ${ORDER_COLUMNS}`,
    [associationId, seasonId, caller.id, now, itemId, qty, priceCoins, code, txnId],
  );
}

/**
 * Sets `status` on the pending orders that match the optional `orderId` and `buyerId`, and returns
 * them. Of two concurrent calls for one order, only the first finds it pending.
 */
export function resolvePendingOrders(transaction, context, status, { orderId, buyerId }) {
  const { associationId, seasonId, caller, now } = context;
  return transaction.queryRows(
    `UPDATE orders SET status = $3, resolved_by = $4, resolved_at = $5
     FROM store_items item
     WHERE (orders.association_id, orders.season_id, orders.status) = ($1, $2, 'pending')
       AND ${buildOptionalCondition('orders.id = $6', orderId)}
       AND ${buildOptionalCondition('orders.buyer_id = $7', buyerId)}
       AND (item.association_id, item.id) = ($1, orders.item_id)
     RETURNING ${ORDER_COLUMNS}, item.name AS item_name`,
    [associationId, seasonId, status, caller?.id, now, orderId, buyerId],
  );
}
