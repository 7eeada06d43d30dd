import { randomInt, randomUUID } from 'node:crypto';
import { commonRefusals, generateCode, hasPermission, RefusalError } from 'rifqa-core';
import { describeOrder, ORDER_CODE_LENGTH, storeRefusals } from 'rifqa-core/Store';
import { awaitPipeline } from '../../config/pipeline.js';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { requireFound } from '../../utils/requireFound.js';
import { postCoinTxns } from '../Bank/ledger.js';
import { restoreStock } from './items.queries.js';
import { insertOrder, resolvePendingOrders, selectOrder } from './orders.queries.js';
import { chargeLines, reserveLine } from './purchases.js';

/** A student's filter matches only their own orders. */
function buildOrderFilter({ caller }, orderId) {
  return { orderId, buyerId: caller.role === 'student' ? caller.id : null };
}

export async function loadOrder(context, orderId) {
  const filter = buildOrderFilter(context, orderId);
  return requireFound(await selectOrder(context.database, context, filter));
}

async function insertOrderWithUniqueCode(transaction, context, values) {
  let order = null;
  while (!order) {
    const code = generateCode(randomInt, ORDER_CODE_LENGTH);
    order = await insertOrder(transaction, context, { ...values, code });
  }
  return order;
}

export function createOrder(context, requestedLine) {
  return runIdempotentTransaction(context, async (transaction) => {
    const line = await reserveLine(transaction, context, requestedLine);
    const txnId = randomUUID();
    const purchase = { kind: 'purchase', buyerId: context.caller.id, lines: [line], txnId };
    const [, order] = await awaitPipeline([
      chargeLines(transaction, context, purchase),
      insertOrderWithUniqueCode(transaction, context, { ...line, txnId }),
    ]);
    return { ...order, itemName: line.name };
  });
}

async function throwNotPending(transaction, context, filter) {
  const { status } = requireFound(await selectOrder(transaction, context, filter));
  throw new RefusalError(
    status === 'collected'
      ? storeRefusals.ORDER_ALREADY_COLLECTED
      : storeRefusals.ORDER_ALREADY_CANCELLED,
  );
}

export function collectOrder(context, orderId) {
  return runIdempotentTransaction(context, async (transaction) => {
    const [order] = await resolvePendingOrders(transaction, context, 'collected', { orderId });
    return order ?? throwNotPending(transaction, context, { orderId });
  });
}

function buildRefundEntry(order) {
  return {
    kind: 'refund',
    toId: order.buyerId,
    amount: order.totalCoins,
    refundOfId: order.txnId,
    note: describeOrder(order),
  };
}

/**
 * Cancels the pending orders that match `filter` (`{ buyerId?, orderId? }`), restores their stock,
 * refunds the price paid and returns them. The season must still be active.
 */
export async function cancelPendingOrders(transaction, context, filter = {}) {
  const orders = await resolvePendingOrders(transaction, context, 'cancelled', filter);
  if (orders.length > 0) {
    await restoreStock(transaction, context, orders);
    await postCoinTxns(transaction, context, orders.map(buildRefundEntry));
  }
  return orders;
}

export function cancelOrder(context, orderId) {
  const filter = buildOrderFilter(context, orderId);
  if (!filter.buyerId && !hasPermission(context.caller, 'sellAtCounter')) {
    throw new RefusalError(commonRefusals.NOT_ALLOWED);
  }
  return runIdempotentTransaction(context, async (transaction) => {
    const [order] = await cancelPendingOrders(transaction, context, filter);
    return order ?? throwNotPending(transaction, context, filter);
  });
}
