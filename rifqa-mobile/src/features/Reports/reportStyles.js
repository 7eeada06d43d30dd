import { PALETTE } from '../../constants/theme';

const colors = PALETTE.light;

export const REPORT_CSS = `
  @page { margin: 14mm; }
  body { color: ${colors.text}; font-size: 10.5pt; line-height: 1.55; }
  header { display: flex; align-items: center; gap: 8mm; padding: 9mm; border-radius: 6mm; background: ${colors.primary}; color: ${colors.onPrimary}; }
  header div { flex: 1; overflow-wrap: anywhere; }
  header svg { width: 26mm; height: 26mm; }
  h1 { font-size: 24pt; }
  h2 { margin: 7mm 0 3mm; font-size: 14pt; color: ${colors.primary}; break-after: avoid; }
  section, tr { break-inside: avoid; }
  .tiles { display: flex; gap: 3mm; margin-bottom: 3mm; }
  .tiles div { flex: 1; padding: 3mm 4mm; border-radius: 4mm; background: ${colors.background}; color: ${colors.muted}; font-size: 9.5pt; }
  .tiles b { display: block; color: ${colors.text}; font-size: 16pt; }
  .chart { display: flex; align-items: flex-end; height: 40mm; border-bottom: 0.3mm solid ${colors.border}; }
  .chart div { flex: 1; min-width: 0; text-align: center; font-size: 7.5pt; }
  .chart i { display: block; width: 70%; max-width: 12mm; margin: 0 auto; border-radius: 1mm 1mm 0 0; background: ${colors.primary}; }
  .axis { display: flex; justify-content: space-between; }
  .axis, footer { color: ${colors.muted}; font-size: 9pt; }
  table { width: 100%; margin-bottom: 3mm; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 1.4mm 3mm; border-bottom: 0.2mm solid ${colors.border}; text-align: end; }
  th { background: ${colors.primarySoft}; }
  th:first-child, td:first-child { width: 26%; text-align: start; }
  footer { margin-top: 8mm; }`;
