import { html, trustHtml } from 'rifqa-core';
import {
  CERTIFICATE_LINE_HEIGHT,
  CERTIFICATE_SIZE,
  renderCertificateSvg,
} from 'rifqa-core/Certificates';
import { listCertificateTextBoxes } from './certificateText';

// The title becomes a file name, which is limited to 255 bytes.
const MAX_TITLE_LENGTH = 60;
const PAGE_SIZE_CSS = `width: ${CERTIFICATE_SIZE.width}pt; height: ${CERTIFICATE_SIZE.height}pt;`;
const CSS = `
  .definitions { position: absolute; width: 0; height: 0; }
  section { position: relative; overflow: hidden; break-inside: avoid; ${PAGE_SIZE_CSS} }
  section + section { break-before: page; }
  section > svg { display: block; ${PAGE_SIZE_CSS} }
  p {
    position: absolute; display: flex; align-items: center; justify-content: center;
    text-align: center; line-height: ${CERTIFICATE_LINE_HEIGHT}; overflow-wrap: anywhere;
  }
  bdi { white-space: pre-line; }`;

function renderTextBox({ text, left, top, width, height, fontSize, isBold, color }) {
  const style = `left: ${left}pt; top: ${top}pt; width: ${width}pt; height: ${height}pt;
    font-size: ${fontSize}pt; font-weight: ${isBold ? 700 : 400}; color: ${color}`;
  return html`<p style="${style}"><bdi>${text}</bdi></p>`;
}

/** Returns a printDocument document with one page per certificate. All share one template. */
export function buildCertificateDocument(certificates, issuer) {
  const [{ template, language, title, personName }] = certificates;
  const fullTitle = certificates.length === 1 ? `${personName} - ${title}` : title;
  const pages = certificates.map(
    (certificate) =>
      html`<section>
        <svg><use href="#artwork" /></svg>
        ${listCertificateTextBoxes(certificate, issuer).map(renderTextBox)}
      </section>`,
  );
  return {
    title: [...fullTitle].slice(0, MAX_TITLE_LENGTH).join(''),
    language,
    isLandscape: true,
    css: CSS,
    body: html`<svg class="definitions">
        <symbol id="artwork">${trustHtml(renderCertificateSvg(template))}</symbol></svg
      >${pages}`,
  };
}
