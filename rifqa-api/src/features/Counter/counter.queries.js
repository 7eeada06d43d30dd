import { restoreStock } from '../Store/items.queries.js';

/** Lines of the same item are stored as one. */
export async function insertSaleLines(transaction, { associationId }, txnId, lines) {
  await transaction.execute(
    `INSERT INTO counter_sale_lines (association_id, txn_id, item_id, qty, price_coins)
     SELECT $1, $2, "itemId", sum(qty), "priceCoins"
     FROM json_to_recordset($3) AS line ("itemId" uuid, qty integer, "priceCoins" integer)
     GROUP BY "itemId", "priceCoins"`,
    [associationId, txnId, JSON.stringify(lines)],
  );
}

/** Returns the items of counter sale `txnId` to stock. Call it before posting the refund. */
export async function restoreSaleStock(transaction, context, txnId) {
  const lines = await transaction.queryRows(
    'SELECT item_id, qty FROM counter_sale_lines WHERE (association_id, txn_id) = ($1, $2)',
    [context.associationId, txnId],
  );
  await restoreStock(transaction, context, lines);
}
