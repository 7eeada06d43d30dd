import { defineRefusals } from '../../refusals.js';

export const storeRefusals = defineRefusals({
  OUT_OF_STOCK: [409, 'Out of stock'],
  ITEM_ARCHIVED: [409, 'Item is no longer on sale'],
  PRICE_CHANGED: [409, 'Price changed'],
  STOCK_CHANGED: [409, 'Stock differs from expectedStock'],
  ORDER_ALREADY_COLLECTED: [409, 'Order already collected'],
  ORDER_ALREADY_CANCELLED: [409, 'Order already cancelled'],
  TOTAL_TOO_LARGE: [422, 'Total is more than 1,000,000 coins'],
});
