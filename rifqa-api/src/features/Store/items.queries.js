// The file id in image_url makes the URL change with the image, so clients can cache by URL.
export const IMAGE_URL_COLUMN = `
  '/store-items/' || item.id || '/image?version=' || item.image_file_id AS image_url`;

const ITEM_COLUMNS = `
  item.id, item.season_id, item.name, item.price_coins, item.stock, item.archived,
  ${IMAGE_URL_COLUMN}`;

export function selectItems(executor, { associationId, seasonId }, { includeArchived }) {
  return executor.queryRows(
    `SELECT ${ITEM_COLUMNS} FROM store_items item
     WHERE (association_id, season_id) = ($1, $2) AND ($3 OR NOT archived)
     ORDER BY price_coins, name, id`,
    [associationId, seasonId, includeArchived],
  );
}

export async function selectItemImageId(executor, { associationId, seasonId }, itemId) {
  const item = await executor.queryRow(
    'SELECT image_file_id FROM store_items WHERE (association_id, season_id, id) = ($1, $2, $3)',
    [associationId, seasonId, itemId],
  );
  return item?.imageFileId ?? null;
}

/** Locks the items in id order, so that two transactions over the same items cannot deadlock. */
export function lockItems(transaction, { associationId, seasonId }, itemIds) {
  return transaction.queryRows(
    `SELECT id, name, stock, archived, image_file_id FROM store_items
     WHERE (association_id, season_id) = ($1, $2) AND id = ANY ($3)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [associationId, seasonId, itemIds],
  );
}

export function insertItem(executor, { associationId, seasonId }, { name, priceCoins, stock }) {
  return executor.queryRow(
    `INSERT INTO store_items AS item (association_id, season_id, name, price_coins, stock)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${ITEM_COLUMNS}`,
    [associationId, seasonId, name, priceCoins, stock],
  );
}

export function updateItem(executor, { associationId, seasonId }, itemId, changes) {
  const { name, priceCoins, stock, archived } = changes;
  return executor.queryRow(
    `UPDATE store_items item
     SET name = coalesce($4, name), price_coins = coalesce($5, price_coins),
         stock = coalesce($6, stock), archived = coalesce($7, archived)
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${ITEM_COLUMNS}`,
    [associationId, seasonId, itemId, name, priceCoins, stock, archived],
  );
}

export function updateItemImage(executor, { associationId, seasonId }, itemId, fileId) {
  return executor.queryRow(
    `UPDATE store_items item SET image_file_id = $4
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${ITEM_COLUMNS}`,
    [associationId, seasonId, itemId, fileId],
  );
}

/** An item copied into a later season shares its image with the original. */
export async function deleteUnusedImage(executor, { associationId }, fileId) {
  await executor.execute(
    `DELETE FROM files
     WHERE (association_id, id) = ($1, $2)
       AND NOT EXISTS (SELECT FROM store_items WHERE (association_id, image_file_id) = ($1, $2))`,
    [associationId, fileId],
  );
}

/** Returns `{ name, priceCoins }`, or null when the item is missing, archived or short of `qty`. */
export function decrementStock(transaction, { associationId, seasonId }, { itemId, qty }) {
  return transaction.queryRow(
    `UPDATE store_items SET stock = stock - $4
     WHERE (association_id, season_id, id) = ($1, $2, $3) AND stock >= $4 AND NOT archived
     RETURNING name, price_coins`,
    [associationId, seasonId, itemId, qty],
  );
}

/** Adds each of `lines` (`{ itemId, qty }`) back to stock. An item may occur in several lines. */
export async function restoreStock(transaction, context, lines) {
  const itemIds = lines.map((line) => line.itemId);
  await lockItems(transaction, context, itemIds);
  await transaction.execute(
    `UPDATE store_items SET stock = stock + returned.qty
     FROM (SELECT item_id, sum(qty) AS qty
           FROM unnest($2::uuid[], $3::integer[]) AS line (item_id, qty)
           GROUP BY item_id) returned
     WHERE (association_id, id) = ($1, returned.item_id)`,
    [context.associationId, itemIds, lines.map((line) => line.qty)],
  );
}
