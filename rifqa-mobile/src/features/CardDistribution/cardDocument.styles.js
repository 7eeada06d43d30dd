import { PALETTE } from '../../constants/theme';

// Millimetres. A card is ISO/IEC 7810 ID-1, so it fits the usual badge holders.
export const CARD_SIZE = { width: 85.6, height: 54 };
export const GRID_SIZE = { columnCount: 2, rowCount: 5 };
export const CUT_MARK_MARGIN = 6;

const colors = PALETTE.light;

export const CARD_DOCUMENT_CSS = `
  body { color: ${colors.text}; font-size: 7.5pt; line-height: 1.45; }
  svg { display: block; width: 100%; height: 100%; }
  .page { padding-top: 7mm; page-break-inside: avoid; }
  .page + .page { page-break-before: always; }
  .grid { position: relative; display: grid; margin: auto; padding: ${CUT_MARK_MARGIN}mm;
    width: ${GRID_SIZE.columnCount * CARD_SIZE.width + 2 * CUT_MARK_MARGIN}mm;
    grid-template-columns: repeat(${GRID_SIZE.columnCount}, ${CARD_SIZE.width}mm);
    grid-template-rows: repeat(${GRID_SIZE.rowCount}, ${CARD_SIZE.height}mm); }
  .cut-marks { position: absolute; top: 0; left: 0; stroke: ${colors.muted}; stroke-width: 0.15; }

  article { display: flex; flex-direction: column; margin: 2mm; overflow: hidden;
    border: 0.3mm solid ${colors.primary}; border-radius: 3.5mm; }
  header { display: flex; flex: none; align-items: center; gap: 2mm; height: 9.5mm; padding: 0 3mm;
    background: ${colors.primary}; color: ${colors.onPrimary}; }
  header b { flex: 1; font-size: 8.5pt; }
  header .note { max-width: 26mm; }
  .brand-mark { flex: none; width: 6.5mm; height: 6.5mm; }
  .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .name { font-weight: 700; line-height: 1.3; overflow-wrap: anywhere; }
  .code { font-weight: 700; letter-spacing: 0.12em; white-space: nowrap; }

  .card main { display: flex; flex: 1; min-height: 0; padding: 0 3mm; gap: 3mm; align-items: center; }
  .holder { display: flex; flex: 1; min-width: 0; flex-direction: column; align-items: center;
    gap: 1.2mm; text-align: center; }
  .portrait { width: 17mm; height: 17mm; overflow: hidden; border: 0.7mm solid var(--team-color);
    border-radius: 50%; }
  .team { max-width: 100%; padding: 0.3mm 2.5mm; border-radius: 3mm; background: ${colors.mutedSoft};
    font-weight: 700; }
  .qr { width: 29mm; height: 29mm; margin: 1.8mm 0 1.2mm; }
  .card .code { font-size: 11pt; line-height: 1.3; text-align: center; }
  .card footer { flex: none; height: 1.6mm; background: var(--team-color); }

  .slip { border: 0.3mm dashed ${colors.coin}; }
  .slip header { background: ${colors.coinSoft}; color: ${colors.coin}; }
  .slip main { display: flex; flex: 1; flex-direction: column; justify-content: space-evenly;
    padding: 0 4mm; text-align: center; }
  .slip .code { border-radius: 2.5mm; background: ${colors.background}; font-size: 21pt; }
  .slip .hint { color: ${colors.muted}; }
`;
