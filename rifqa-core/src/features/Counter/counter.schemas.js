import { z } from 'zod';
import { idField } from '../../fields.js';
import { purchaseLineSchema } from '../Store/index.js';

const MAX_SALE_LINES = 50;

export const counterSaleSchema = z.object({
  personId: idField(),
  items: z.array(purchaseLineSchema).min(1).max(MAX_SALE_LINES),
});
