// The two steps that an order and a counter sale share. Both run in the caller's transaction.
import { RefusalError } from 'rifqa-core';
import { MAX_COIN_AMOUNT } from 'rifqa-core/fields';
import { calculateTotalCoins, describeLines, storeRefusals } from 'rifqa-core/Store';
import { requireFound } from '../../utils/requireFound.js';
import { postCoinTxns } from '../Bank/ledger.js';
import { decrementStock, lockItems } from './items.queries.js';

async function throwUnavailableItem(transaction, context, itemId) {
  const [item] = await lockItems(transaction, context, [itemId]);
  const { name, stock, archived } = requireFound(item);
  const refusal = archived ? storeRefusals.ITEM_ARCHIVED : storeRefusals.OUT_OF_STOCK;
  throw new RefusalError(refusal, { itemId, itemName: name, stock });
}

/** Takes `qty` out of stock and returns the priced line `{ itemId, qty, name, priceCoins }`. */
export async function reserveLine(transaction, context, { itemId, qty, expectedPriceCoins }) {
  const item = await decrementStock(transaction, context, { itemId, qty });
  if (!item) await throwUnavailableItem(transaction, context, itemId);
  const { name, priceCoins } = item;
  if (expectedPriceCoins && expectedPriceCoins !== priceCoins) {
    throw new RefusalError(storeRefusals.PRICE_CHANGED, { itemId, itemName: name, priceCoins });
  }
  return { itemId, qty, name, priceCoins };
}

/** Charges `buyerId` for the priced `lines` with one CoinTxn of `kind`, and returns it. */
export async function chargeLines(transaction, context, { kind, buyerId, lines, txnId }) {
  const amount = calculateTotalCoins(lines);
  if (amount > MAX_COIN_AMOUNT) throw new RefusalError(storeRefusals.TOTAL_TOO_LARGE);
  const [txn] = await postCoinTxns(transaction, context, [
    { id: txnId, kind, fromId: buyerId, amount, note: describeLines(lines) },
  ]);
  return txn;
}
