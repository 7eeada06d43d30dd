import {
  CERTIFICATE_SIZE,
  drawArcadeFrame,
  drawEmeraldFrame,
  drawMidnightFrame,
  drawNajdiFrame,
} from './certificateFrames.js';
import { drawPaths, drawRosette, traceDiamond, traceKhatam, traceStar } from './ornaments.js';

export { CERTIFICATE_SIZE };

export const CERTIFICATE_TEMPLATES = {
  emerald: {
    drawFrame: drawEmeraldFrame,
    colors: {
      paper: '#FFFCF2',
      ink: '#33413C',
      primary: '#0B4A3C',
      secondary: '#136A55',
      gold: '#D2AC55',
    },
  },
  arcade: {
    drawFrame: drawArcadeFrame,
    colors: {
      paper: '#FFFFFF',
      ink: '#2D3F4E',
      primary: '#12507B',
      secondary: '#2BA7B0',
      gold: '#E2B24F',
    },
  },
  najdi: {
    drawFrame: drawNajdiFrame,
    colors: {
      paper: '#FCF4E4',
      ink: '#46342B',
      primary: '#9C2F24',
      secondary: '#2C211E',
      gold: '#D6A661',
    },
  },
  midnight: {
    drawFrame: drawMidnightFrame,
    colors: {
      paper: '#0F1B3D',
      ink: '#EEF0F7',
      primary: '#F0D08A',
      secondary: '#1F3470',
      gold: '#CFA850',
    },
  },
};

export const CERTIFICATE_TEMPLATE_NAMES = Object.keys(CERTIFICATE_TEMPLATES);

/** Draws the divider under the name, the date and signature rules, and the seal between them. */
function drawRulesAndSeal({ paper, secondary, gold }) {
  const center = [421, 452];
  return [
    drawPaths('M251 326H396M446 326H591M170 459H350M492 459H672', 'none', gold, 0.9),
    drawPaths(
      [traceKhatam([421, 326], 7), traceDiamond([405, 326], 3), traceDiamond([437, 326], 3)],
      gold,
    ),
    drawPaths(traceStar(center, 32, 35, 32), gold),
    drawPaths(traceStar(center, 32, 29, 29), secondary, paper, 0.8),
    drawRosette({
      center,
      radius: 27,
      pointCount: 12,
      fills: [gold, secondary, paper, secondary, gold],
      stroke: gold,
      strokeWidth: 0.5,
    }),
  ];
}

/** Returns the artwork of `templateName` as SVG. It holds no text. */
export function renderCertificateSvg(templateName) {
  const { drawFrame, colors } = CERTIFICATE_TEMPLATES[templateName];
  const { width, height } = CERTIFICATE_SIZE;
  const markup = [drawFrame(colors), drawRulesAndSeal(colors)].flat(Infinity).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${markup}</svg>`;
}
