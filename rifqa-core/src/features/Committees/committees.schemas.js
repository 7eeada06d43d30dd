import { z } from 'zod';
import {
  coinsField,
  describeRule,
  idField,
  lineField,
  optionalField,
  pageQuerySchema,
  riyalsField,
} from '../../fields.js';
import { positiveRiyalsField, toHalalas } from '../Finance/riyals.js';
import { MAX_INVOICE_QR_LENGTH, parseInvoiceQr } from './invoiceQr.js';

const MAX_ADDED_MEMBERS = 200;

export const committeeSchema = z.object({
  name: lineField(60),
  budgetMoney: riyalsField(),
  budgetCoins: optionalField(coinsField(0)),
});

export const committeeMembersSchema = z.object({
  personIds: z.array(idField()).min(1).max(MAX_ADDED_MEMBERS),
});

export const committeeRoleSchema = z.object({ committeeRole: z.enum(['member', 'treasurer']) });

export const prizeSchema = z.object({
  committeeId: idField(),
  personId: idField(),
  amount: coinsField(),
  note: optionalField(lineField(120)),
});

const invoiceQrField = () =>
  z
    .string()
    .max(MAX_INVOICE_QR_LENGTH)
    .refine(
      (text) => parseInvoiceQr(text) !== null,
      describeRule('notInvoiceQr', 'Must be the text of a ZATCA invoice QR code'),
    );

function exceedsInvoiceTotal({ amount, invoiceQr }) {
  const invoice = invoiceQr ? parseInvoiceQr(invoiceQr) : null;
  return invoice !== null && toHalalas(amount) > toHalalas(invoice.total);
}

export const invoiceCheckSchema = z.object({ invoiceQr: invoiceQrField() });

export const expenseSchema = z
  .object({
    amount: positiveRiyalsField(),
    description: lineField(300),
    invoiceQr: optionalField(invoiceQrField()),
  })
  .refine(
    (expense) => !exceedsInvoiceTotal(expense),
    describeRule('aboveInvoiceTotal', 'Must not exceed the total in invoiceQr', 'amount'),
  );

/** The app's form also holds the picked photo, which the API receives as the multipart file. */
export const expenseFormSchema = expenseSchema.safeExtend({ invoice: z.looseObject({}) });

export const expenseDecisionSchema = z.object({
  status: z.enum(['approved', 'rejected']),
  note: optionalField(lineField(200)),
});

export const expenseQuerySchema = pageQuerySchema.extend({
  committeeId: optionalField(idField()),
  status: optionalField(z.enum(['submitted', 'approved', 'rejected'])),
});
