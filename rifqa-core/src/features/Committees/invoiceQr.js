// A ZATCA invoice QR is Base64 of TLV fields: a tag byte, a length in bytes and a UTF-8 value.
import { base64nopad } from '@scure/base';
import { z } from 'zod';
import { lineField, riyalsField } from '../../fields.js';
import { normalizeCode, normalizeDigits } from '../../text.js';
import { toHalalas, toRiyals } from '../Finance/riyals.js';

export const MAX_INVOICE_QR_LENGTH = 3000;

const FIELD_NAMES_BY_TAG = { 1: 'seller', 2: 'vatNumber', 3: 'issuedAt', 4: 'total', 5: 'vat' };
const FIELD_COUNT = Object.keys(FIELD_NAMES_BY_TAG).length;
const TLV_HEADER_LENGTH = 2;

/** Some tills print more than two decimal places. */
function roundAmount(text) {
  return /^\d{1,10}\.\d{3,}$/.test(text) ? toRiyals(toHalalas(text)) : text;
}

const amountSchema = z
  .string()
  .transform(roundAmount)
  .pipe(riyalsField())
  .transform((decimal) => toRiyals(toHalalas(decimal)));

const invoiceSchema = z.object({
  seller: lineField(255),
  vatNumber: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(/^\d{1,20}$/)),
  // Tills do not all follow ISO 8601, and the time only has to identify the invoice.
  issuedAt: lineField(60).transform(normalizeDigits),
  total: amountSchema,
  vat: amountSchema,
});

/** Stops after the last known tag, because the later ones hold binary signatures. */
function decodeFields(qrText) {
  const bytes = base64nopad.decode(qrText.replace(/[\s=]/g, ''));
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const fields = {};
  let offset = 0;
  while (Object.keys(fields).length < FIELD_COUNT && offset + TLV_HEADER_LENGTH <= bytes.length) {
    const fieldName = FIELD_NAMES_BY_TAG[bytes[offset]];
    const valueStart = offset + TLV_HEADER_LENGTH;
    const valueEnd = valueStart + bytes[offset + 1];
    if (fieldName && valueEnd <= bytes.length) {
      fields[fieldName] = decoder.decode(bytes.subarray(valueStart, valueEnd));
    }
    offset = valueEnd;
  }
  return fields;
}

/** Returns `{ seller, vatNumber, issuedAt, total, vat }` as strings, or null for any other QR. */
export function parseInvoiceQr(qrText) {
  if (qrText.length > MAX_INVOICE_QR_LENGTH) return null;
  try {
    return invoiceSchema.parse(decodeFields(qrText));
  } catch {
    return null;
  }
}
