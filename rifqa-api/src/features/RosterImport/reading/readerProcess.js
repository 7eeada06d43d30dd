import { RefusalError } from 'rifqa-core';
import { decodeText, readDelimitedText } from './delimitedText.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function readSource({ bytes, text, separator }) {
  if (bytes?.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return [readDelimitedText(text ?? decodeText(bytes), separator)];
  }
  // Loading exceljs takes longer than reading a CSV.
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(bytes);
}

async function buildReply(source) {
  try {
    return { sheets: (await readSource(source)).filter((sheet) => sheet.rows.length > 0) };
  } catch (error) {
    if (!(error instanceof RefusalError)) return { error };
    const { status, code, message, details } = error;
    return { refusal: { status, code, message }, details };
  }
}

process.on('message', async (source) => process.send(await buildReply(source)));
