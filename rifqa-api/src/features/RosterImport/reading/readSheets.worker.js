import { parentPort, workerData } from 'node:worker_threads';
import { RefusalError } from 'rifqa-core';
import { decodeText, readDelimitedText } from './delimitedText.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function readSource({ bytes, text }) {
  if (!bytes) return [readDelimitedText(text)];
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (buffer.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return [readDelimitedText(decodeText(buffer))];
  }
  // Loading exceljs takes longer than reading a CSV.
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(buffer);
}

try {
  const sheets = await readSource(workerData);
  parentPort.postMessage({ sheets: sheets.filter((sheet) => sheet.rows.length > 0) });
} catch (error) {
  if (!(error instanceof RefusalError)) throw error;
  const { status, code, message, details } = error;
  parentPort.postMessage({ refusal: { status, code, message }, details });
}
