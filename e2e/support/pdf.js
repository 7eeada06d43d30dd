import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;
const DECODER_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

// Without wasmBinary, zxing-wasm downloads its decoder from a CDN.
prepareZXingModule({ overrides: { wasmBinary: await readFile(DECODER_PATH) } });

function encodePng({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

async function readPdf(pdfPath, readDocument) {
  const library = await PDFiumLibrary.init();
  const pdfDocument = await library.loadDocument(await readFile(pdfPath));
  try {
    return await readDocument(pdfDocument);
  } finally {
    pdfDocument.destroy();
    library.destroy();
  }
}

/** Resolves to one string per page. */
export function readPageTexts(pdfPath) {
  return readPdf(pdfPath, (pdfDocument) =>
    Array.from(pdfDocument.pages(), (page) => page.getText()),
  );
}

/** Resolves to one page as a PNG. */
function renderPage(pdfPath, { pageIndex = 0, dpi = 150 } = {}) {
  return readPdf(pdfPath, async (pdfDocument) => {
    const options = { scale: dpi / POINTS_PER_INCH, render: encodePng };
    return (await pdfDocument.getPage(pageIndex).render(options)).data;
  });
}

/** Resolves to the text of every QR on one page. */
export async function readQrTexts(pdfPath, options) {
  const results = await readBarcodes(await renderPage(pdfPath, options), { formats: ['QRCode'] });
  return results.map((result) => result.text);
}
