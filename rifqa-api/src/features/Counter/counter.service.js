import { calculateTotalCoins } from 'rifqa-core/Store';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { assertWithinCap } from '../Allowance/allowance.service.js';
import { lockItems } from '../Store/items.queries.js';
import { chargeLines, reserveLine } from '../Store/purchases.js';
import { insertSaleLines } from './counter.queries.js';
import { assertChargeableStudent } from './payer.js';

async function reserveLines(transaction, context, requestedLines) {
  const itemIds = requestedLines.map((line) => line.itemId);
  await lockItems(transaction, context, itemIds);
  const lines = [];
  for (const requestedLine of requestedLines) {
    lines.push(await reserveLine(transaction, context, requestedLine));
  }
  return lines;
}

/** Returns the sale's CoinTxn with its priced `items`. */
export function createCounterSale(context, { personId, items }) {
  return runIdempotentTransaction(context, async (transaction) => {
    await assertChargeableStudent(transaction, context, personId);
    const lines = await reserveLines(transaction, context, items);
    await assertWithinCap(transaction, context, 'sale', calculateTotalCoins(lines));
    const txn = await chargeLines(transaction, context, {
      kind: 'counter',
      buyerId: personId,
      lines,
    });
    await insertSaleLines(transaction, context, txn.id, lines);
    return { ...txn, items: lines };
  });
}
