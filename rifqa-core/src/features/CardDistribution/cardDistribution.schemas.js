import { z } from 'zod';
import { booleanField, idField, optionalField } from '../../fields.js';

const MAX_CHOSEN_PEOPLE = 150;
/** One print job holds at most this many cards, which a phone can still lay out. */
export const PRINT_BATCH_SIZE = 400;

const personIdsSchema = z.array(idField()).min(1).max(MAX_CHOSEN_PEOPLE);

/** Selects card holders of the season: one team, chosen people, or with neither, everyone. */
const audienceSchema = z.object({
  teamId: optionalField(idField()),
  personIds: personIdsSchema.optional(),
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

/** In a query string, `personIds` is comma-separated. */
export const deliveryProgressQuerySchema = audienceSchema.extend({
  channel: codeDeliverySchema.shape.channel.default('mail'),
  personIds: optionalField(
    z
      .string()
      .transform((text) => text.split(','))
      .pipe(personIdsSchema),
  ),
});

export const cardPrintSchema = z.object({
  ...audienceSchema.shape,
  kind: z.enum(['cards', 'slips']),
  cursor: optionalField(z.string().regex(/^\d{1,9}$/)),
});
