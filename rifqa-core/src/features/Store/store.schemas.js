import { z } from 'zod';
import {
  booleanField,
  codeField,
  coinsField,
  describeRule,
  idField,
  integerField,
  lineField,
  optionalField,
  pageQuerySchema,
} from '../../fields.js';

const MAX_STOCK = 1_000_000;
export const ORDER_CODE_LENGTH = 6;
export const ORDER_STATUSES = ['pending', 'collected', 'cancelled'];

export const storeItemSchema = z.object({
  name: lineField(80),
  priceCoins: coinsField(),
  stock: integerField(0, MAX_STOCK),
});

/** `stock` needs `expectedStock`, the value the editor saw, so that it cannot overwrite a sale. */
export const storeItemChangesSchema = storeItemSchema
  .extend({ archived: booleanField(), expectedStock: integerField(0, Number.MAX_SAFE_INTEGER) })
  .partial()
  .refine(
    (changes) => changes.stock === undefined || changes.expectedStock !== undefined,
    describeRule('required', 'expectedStock is required with stock', 'expectedStock'),
  );

export const storeItemsQuerySchema = z.object({ includeArchived: optionalField(booleanField()) });

/** An order, and equally one line of a counter sale. */
export const purchaseLineSchema = z.object({
  itemId: idField(),
  qty: integerField(1, MAX_STOCK),
  expectedPriceCoins: optionalField(coinsField()),
});

export const ordersQuerySchema = pageQuerySchema.extend({
  status: optionalField(z.enum(ORDER_STATUSES)),
  buyerId: optionalField(idField()),
  code: optionalField(codeField()),
});
