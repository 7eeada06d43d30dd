import { z } from 'zod';
import { codeField, describeRule, lineField, optionalField } from '../../fields.js';

/** `cardCode` takes a card code or a card number. */
export const cardEntrySchema = z.object({ cardCode: codeField() });

export const scanSchema = z
  .object({ token: optionalField(lineField(500)), cardCode: optionalField(codeField()) })
  .refine(
    ({ token, cardCode }) => Boolean(token) !== Boolean(cardCode),
    describeRule('invalid', 'Exactly one of token and cardCode is required', 'cardCode'),
  );

export const scanRosterQuerySchema = z.object({ version: optionalField(lineField(64)) });
