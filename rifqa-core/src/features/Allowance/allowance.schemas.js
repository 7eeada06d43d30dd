import { z } from 'zod';
import { coinsField, idField, integerField, lineField, optionalField } from '../../fields.js';

const MAX_POINT_LIMIT = 1_000_000;

export const grantSchema = z.object({
  personId: idField(),
  amount: coinsField(),
  note: optionalField(lineField(200)),
});

export const dailyLimitsSchema = z.object({
  coinLimit: coinsField(0),
  pointLimit: integerField(0, MAX_POINT_LIMIT),
});

/** A null cap means no cap. An absent cap keeps its stored value. */
export const supervisorLimitsSchema = dailyLimitsSchema.extend({
  saleCap: optionalField(coinsField(0)),
  fineCap: optionalField(coinsField(0)),
});
