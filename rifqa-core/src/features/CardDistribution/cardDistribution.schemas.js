import { z } from 'zod';
import { booleanField, idField, optionalField } from '../../fields.js';

export const MAX_CHOSEN_PEOPLE = 500;
/** One print job holds at most this many cards, which a phone can still lay out. */
export const PRINT_BATCH_SIZE = 400;

/** Selects card holders of the season: one team, chosen people, or with neither, everyone. */
const audienceSchema = z.object({
  teamId: optionalField(idField()),
  personIds: z.array(idField()).min(1).max(MAX_CHOSEN_PEOPLE).optional(),
});

export const codeDeliverySchema = z.object({
  channel: z.enum(['mail', 'sms']),
  language: z.enum(['ar', 'en']).default('ar'),
});

/** Without `includesSent`, people whose current code was already sent are skipped. */
export const bulkCodeDeliverySchema = z.object({
  ...audienceSchema.shape,
  ...codeDeliverySchema.shape,
  includesSent: booleanField().default(false),
});

export const deliveryProgressQuerySchema = codeDeliverySchema.pick({ channel: true });

export const cardPrintSchema = z.object({
  ...audienceSchema.shape,
  kind: z.enum(['cards', 'slips']),
  cursor: optionalField(z.string().regex(/^\d{1,9}$/)),
});
