import { toString as renderQr } from 'qrcode';
import { formatCode, html, trustHtml } from 'rifqa-core';
import { renderPortraitSvg } from 'rifqa-core/Avatars';
import { BRAND_COLORS, renderBrandMarkSvg } from 'rifqa-core/Brand';
import { CARD_DOCUMENT_CSS, CARD_SIZE, CUT_MARK_MARGIN, GRID_SIZE } from './cardDocument.styles';

export const CARDS_PER_PAGE = GRID_SIZE.columnCount * GRID_SIZE.rowCount;
const NAME_FONT_SIZES = [
  { maxLength: 20, points: 12 },
  { maxLength: 40, points: 9.5 },
  { maxLength: Infinity, points: 7.5 },
];
const CUT_MARK_ARM = 2;
// A token is random, so any mask scans well, and naming one skips scoring all eight.
const QR_OPTIONS = { type: 'svg', margin: 0, errorCorrectionLevel: 'M', maskPattern: 0 };
const INVERTED_MARK_COLORS = { starColor: BRAND_COLORS.white, figureColor: BRAND_COLORS.teal };

const listIndexes = (length) => Array.from({ length }, (_item, index) => index);

/** Draws a cross at every corner of the grid's cells. */
function renderCutMarks() {
  const { columnCount, rowCount } = GRID_SIZE;
  const getX = (column) => CUT_MARK_MARGIN + column * CARD_SIZE.width;
  const getY = (row) => CUT_MARK_MARGIN + row * CARD_SIZE.height;
  const drawCross = (x, y) =>
    `M${x - CUT_MARK_ARM} ${y}h${2 * CUT_MARK_ARM}M${x} ${y - CUT_MARK_ARM}v${2 * CUT_MARK_ARM}`;
  const crosses = listIndexes(columnCount + 1).flatMap((column) =>
    listIndexes(rowCount + 1).map((row) => drawCross(getX(column), getY(row))),
  );
  const viewBox = `0 0 ${getX(columnCount) + CUT_MARK_MARGIN} ${getY(rowCount) + CUT_MARK_MARGIN}`;
  return html`<svg class="cut-marks" viewBox="${viewBox}"><path d="${crosses}" /></svg>`;
}

function renderHeader(associationName, note, markColors) {
  return html`<header>
    <div class="brand-mark">${trustHtml(renderBrandMarkSvg(markColors))}</div>
    <b class="line"><bdi>${associationName}</bdi></b>
    <span class="note line" dir="auto">${note}</span>
  </header>`;
}

function renderName({ displayName }) {
  const { points } = NAME_FONT_SIZES.find(({ maxLength }) => displayName.length <= maxLength);
  return html`<div dir="auto" class="name" style="font-size: ${points}pt">${displayName}</div>`;
}

function describeHolder({ role, teamName }, t) {
  if (!teamName) return t(`roles.${role}`);
  return role === 'student' ? teamName : `${t(`roles.${role}`)} · ${teamName}`;
}

async function renderScanPanel({ qrToken, cardNumber }) {
  return html`<div>
    <div class="qr">${trustHtml(await renderQr(qrToken, QR_OPTIONS))}</div>
    <div class="code" dir="ltr">${formatCode(cardNumber)}</div>
  </div>`;
}

/** Only students are scanned, so a supervisor's card is a name badge. */
async function renderCard(holder, { t, associationName, seasonName }) {
  return html`<article class="card" style="--team-color: ${holder.teamColor ?? BRAND_COLORS.gold}">
    ${renderHeader(associationName, seasonName, INVERTED_MARK_COLORS)}
    <main>
      <div class="holder">
        <div class="portrait">${trustHtml(renderPortraitSvg(holder.avatar))}</div>
        ${renderName(holder)}
        <div class="team line" dir="auto">${describeHolder(holder, t)}</div>
      </div>
      ${holder.role === 'student' && (await renderScanPanel(holder))}
    </main>
    <footer></footer>
  </article>`;
}

function renderSlip(holder, { t, associationName, appUrl }) {
  return html`<article class="slip">
    ${renderHeader(associationName, t('cardDistribution.slips.secret'))}
    <main>
      <div>
        ${renderName(holder)}
        <div class="hint line" dir="auto">${describeHolder(holder, t)}</div>
      </div>
      <div class="code" dir="ltr">${formatCode(holder.cardCode)}</div>
      <div>
        <div class="hint">${t('cardDistribution.slips.instruction')}</div>
        <div class="line" dir="ltr"><b>${appUrl}</b></div>
      </div>
    </main>
  </article>`;
}

/**
 * Lays `holders` out for `printDocument`. Cards and slips share one grid and order, so their stacks
 * match. `context` is `{ t, language, associationName, seasonName, appUrl }`.
 */
export async function buildCardDocument(kind, holders, context) {
  const renderItem = kind === 'cards' ? renderCard : renderSlip;
  const items = await Promise.all(holders.map((holder) => renderItem(holder, context)));
  const pages = listIndexes(Math.ceil(items.length / CARDS_PER_PAGE)).map((pageIndex) => {
    const pageItems = items.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + 1) * CARDS_PER_PAGE);
    return html`<div class="page"><div class="grid">${renderCutMarks()}${pageItems}</div></div>`;
  });
  return {
    title: context.t(`cardDistribution.${kind}.title`),
    language: context.language,
    css: CARD_DOCUMENT_CSS,
    body: html`${pages}`,
  };
}
