import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseInvoiceQr } from 'rifqa-core/Committees';
import { toRiyals } from 'rifqa-core/Finance';
import { buildInvoiceQr, encodeTlvFields } from '../../dev/sampleFiles.js';

const riyalsArbitrary = fc.integer({ min: 0, max: 999_999_999_999 }).map(toRiyals);
const invoiceArbitrary = fc.record(
  {
    // Up to 252 bytes, so that length bytes above 127 occur.
    seller: fc.string({
      unit: fc.constantFrom(...'Ab7&<مكتبة€🌴'),
      minLength: 1,
      maxLength: 63,
      size: 'max',
    }),
    vatNumber: fc.stringMatching(/^3\d{13}3$/),
    issuedAt: fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    total: riyalsArbitrary,
    vat: riyalsArbitrary,
  },
  { noNullPrototype: true },
);

test('a literal QR text is parsed', () => {
  const qrText =
    'AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1MC4wMA==';
  assert.deepEqual(parseInvoiceQr(qrText), {
    seller: 'Bobs Records',
    vatNumber: '310122393500003',
    issuedAt: '2022-04-25T15:30:00Z',
    total: '1000.00',
    vat: '150.00',
  });
});

test('every encoded invoice is parsed back, whatever binary tags follow', () => {
  const laterFieldsArbitrary = fc.array(
    fc.tuple(fc.integer({ min: 6, max: 255 }), fc.uint8Array({ maxLength: 255, size: 'max' })),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(invoiceArbitrary, laterFieldsArbitrary, (invoice, laterFields) => {
      assert.deepEqual(parseInvoiceQr(buildInvoiceQr({ ...invoice, laterFields })), invoice);
    }),
  );
});

test('a truncated invoice is never accepted', () => {
  fc.assert(
    fc.property(invoiceArbitrary, fc.nat(), (invoice, offset) => {
      const bytes = Buffer.from(buildInvoiceQr(invoice), 'base64');
      assert.equal(parseInvoiceQr(bytes.toString('base64', 0, offset % bytes.length)), null);
    }),
  );
});

test('a corrupted byte gives null or a well-formed invoice, never an exception', () => {
  fc.assert(
    fc.property(invoiceArbitrary, fc.nat(), fc.nat(255), (invoice, offset, byte) => {
      const bytes = Buffer.from(buildInvoiceQr(invoice), 'base64');
      bytes[offset % bytes.length] = byte;
      const parsed = parseInvoiceQr(bytes.toString('base64'));
      return parsed === null || (/^\d+\.\d\d$/.test(parsed.total) && !parsed.seller.includes('\0'));
    }),
  );
});

test('arbitrary text is not an invoice', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String(), fc.webUrl());
  fc.assert(fc.property(textArbitrary, (text) => parseInvoiceQr(text) === null));
});

test('fields are found in any order, around unknown tags', () => {
  const fields = [
    [5, '1'],
    [9, [0xff]],
    [4, '8'],
    [3, '2027-01-05'],
    [2, '3003'],
    [1, 'Shop'],
  ];
  assert.equal(parseInvoiceQr(encodeTlvFields(fields)).total, '8.00');
});

test('missing padding and line breaks are tolerated', () => {
  const qrText = buildInvoiceQr({ seller: 'Ab' });
  assert.match(qrText, /=$/);
  assert.equal(parseInvoiceQr(`${qrText.replaceAll('=', '')}\r\n`).seller, 'Ab');
});

test('totals are normalised to two decimal places', () => {
  const totals = ['115', '1,150.5', '١١٥٫٥٠', '114.995000', '114.994999'];
  assert.deepEqual(
    totals.map((total) => parseInvoiceQr(buildInvoiceQr({ total })).total),
    ['115.00', '1150.50', '115.50', '115.00', '114.99'],
  );
});

test('a negative total is refused', () => {
  assert.equal(parseInvoiceQr(buildInvoiceQr({ total: '-115.00' })), null);
});
