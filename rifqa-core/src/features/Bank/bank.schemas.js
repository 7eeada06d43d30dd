import { z } from 'zod';
import { isCardNumber } from '../../codes.js';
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

export const MAX_TRANSFER_COINS = 500;
const TXN_KINDS = ['salary', 'grant', 'purchase', 'transfer', 'counter', 'fine', 'refund'];

export const transferAmountSchema = z.object({ amount: integerField(1, MAX_TRANSFER_COINS) });

/** `toCardCode` is a card code or a card number. `expectedFee` is the fee the sender confirmed. */
export const transferSchema = transferAmountSchema
  .extend({
    toCardCode: optionalField(codeField()),
    toPersonId: optionalField(idField()),
    expectedFee: optionalField(coinsField(0)),
  })
  .refine(
    ({ toCardCode, toPersonId }) => Boolean(toCardCode) !== Boolean(toPersonId),
    describeRule('required', 'Exactly one of toCardCode and toPersonId is required', 'toCardCode'),
  );

// A card code always has a letter, so digits alone must be a valid card number.
export const recipientLookupSchema = z.object({
  cardCode: codeField().refine(
    (text) => !/^\d+$/.test(text) || isCardNumber(text),
    describeRule('mistypedCardNumber', 'Must be 8 digits that end in a valid check digit'),
  ),
});

export const classmateQuerySchema = z.object({ search: optionalField(lineField()) });

export const txnQuerySchema = pageQuerySchema.extend({
  personId: optionalField(idField()),
  kind: optionalField(z.enum(TXN_KINDS)),
  isByCaller: optionalField(booleanField()),
});

export const requestStatusQuerySchema = z.object({ key: lineField(200) });
