// Uploads for tests and the demo season.
import sharp from 'sharp';

/** Returns a sharp image whose left half is red and right half blue. */
export function drawSampleImage(width = 64, height = 48) {
  const leftWidth = Math.floor(width / 2);
  return sharp({ create: { width: leftWidth, height, channels: 3, background: 'red' } }).extend({
    right: width - leftWidth,
    background: 'blue',
  });
}

export function buildSampleJpeg(width, height) {
  return drawSampleImage(width, height).jpeg().toBuffer();
}

/** Returns a one-page PDF that shows `title`, which must be ASCII without parentheses. */
export function buildSamplePdf(title = 'Sample document') {
  const content = `BT /F1 22 Tf 72 760 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Encodes `[tag, value]` pairs as the Base64 TLV text of a ZATCA QR. */
export function encodeTlvFields(fields) {
  const chunks = fields.flatMap(([tag, value]) => {
    const bytes = Buffer.from(value);
    return [Buffer.from([tag, bytes.length]), bytes];
  });
  return Buffer.concat(chunks).toString('base64');
}

export function buildInvoiceQr({
  seller = 'مكتبة الأفق',
  vatNumber = '300000000000003',
  issuedAt = '2027-01-05T13:30:00Z',
  total = '115.00',
  vat = '15.00',
  laterFields = [],
} = {}) {
  const values = [seller, vatNumber, issuedAt, total, vat];
  return encodeTlvFields([...values.map((value, index) => [index + 1, value]), ...laterFields]);
}
