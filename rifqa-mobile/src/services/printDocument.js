import { html, trustHtml } from 'rifqa-core';
import { FONT_FAMILIES } from '../constants/theme';
import { FONT_ASSETS } from './fonts';
import { getFontUrl, printHtml, shareHtmlAsPdf } from './printer';

// A document is `{ title, language, isLandscape?, css, body }` on A4 with no page margin.
// `body` is built with the `html` tag of rifqa-core. `css` must not contain user input.

async function declareFontFace(fontFamily, weight) {
  const url = await getFontUrl(FONT_ASSETS[fontFamily]);
  return `@font-face { font-family: Plex; font-weight: ${weight}; src: url("${url}"); }`;
}

async function renderDocument({ title, language, isLandscape, css, body }) {
  const styles = `
    ${await declareFontFace(FONT_FAMILIES.regular, 400)}
    ${await declareFontFace(FONT_FAMILIES.bold, 700)}
    @page { size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { font-family: Plex, sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    ${css}`;
  return String(
    html`<!doctype html>
      <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${trustHtml(`<style>${styles}</style>`)}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}

export async function printDocument(document) {
  await printHtml(await renderDocument(document), document);
}

export async function shareDocumentAsPdf(document) {
  await shareHtmlAsPdf(await renderDocument(document), document);
}
