import { z } from 'zod';
import { coinsField, idField, lineField, optionalField, pageQuerySchema } from '../../fields.js';

export const violationSchema = z.object({
  personId: idField(),
  type: lineField(),
  fineCoins: coinsField(0),
});

export const violationTypeSchema = z.object({ name: lineField(), fineCoins: coinsField(0) });

export const violationsQuerySchema = pageQuerySchema.extend({
  personId: optionalField(idField()),
});
