import { RefusalError } from 'rifqa-core';
import { storeRefusals } from 'rifqa-core/Store';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { insertFile, loadFileResponse, prepareImage } from '../Files/files.service.js';
import * as queries from './items.queries.js';

const ITEM_IMAGE_DIMENSION = 720;

function recordItemAudit(transaction, context, action, { id, name, priceCoins, stock }) {
  return recordAudit(transaction, context, {
    action,
    targetId: id,
    details: { label: name, priceCoins, stock },
  });
}

async function lockItem(transaction, context, itemId) {
  const [item] = await queries.lockItems(transaction, context, [itemId]);
  return requireFound(item);
}

export function createItem(context, values) {
  return context.database.runTransaction(async (transaction) => {
    const item = await queries.insertItem(transaction, context, values);
    await recordItemAudit(transaction, context, 'storeItem.created', item);
    return item;
  });
}

/** A repeated request finds the stock that it asked for, and is accepted. */
function assertStockUnchanged(storedItem, { stock, expectedStock }) {
  if (stock === undefined || [expectedStock, stock].includes(storedItem.stock)) return;
  throw new RefusalError(storeRefusals.STOCK_CHANGED, { stock: storedItem.stock });
}

function getUpdateAction(storedItem, updatedItem) {
  if (storedItem.archived === updatedItem.archived) return 'storeItem.updated';
  return updatedItem.archived ? 'storeItem.archived' : 'storeItem.restored';
}

export function updateItem(context, itemId, changes) {
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await lockItem(transaction, context, itemId);
    assertStockUnchanged(storedItem, changes);
    const item = await queries.updateItem(transaction, context, itemId, changes);
    await recordItemAudit(transaction, context, getUpdateAction(storedItem, item), item);
    return item;
  });
}

/** A null `upload` removes the image. */
export async function replaceItemImage(context, itemId, upload) {
  const image = upload && (await prepareImage(upload, ITEM_IMAGE_DIMENSION));
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await lockItem(transaction, context, itemId);
    const fileId = image && (await insertFile(transaction, context, image));
    const item = await queries.updateItemImage(transaction, context, itemId, fileId);
    await queries.deleteUnusedImage(transaction, context, storedItem.imageFileId);
    await recordItemAudit(transaction, context, 'storeItem.imageChanged', item);
    return item;
  });
}

export async function loadItemImage(context, itemId) {
  const fileId = requireFound(await queries.selectItemImageId(context.database, context, itemId));
  return loadFileResponse(context.database, context, fileId);
}
