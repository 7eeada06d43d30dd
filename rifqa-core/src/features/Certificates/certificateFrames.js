import {
  drawPaths,
  drawRosette,
  listGridPoints,
  listIndexes,
  traceDiamond,
  traceKhatam,
  tracePolygon,
  traceStar,
} from './ornaments.js';

/** Landscape A4, in points. */
export const CERTIFICATE_SIZE = { width: 842, height: 595 };

const { width: WIDTH, height: HEIGHT } = CERTIFICATE_SIZE;
const CENTER = [WIDTH / 2, HEIGHT / 2];

const traceRectangle = (insetX, insetY = insetX) =>
  `M${insetX} ${insetY}H${WIDTH - insetX}V${HEIGHT - insetY}H${insetX}z`;

const listCorners = (insetX, insetY = insetX) =>
  [insetX, WIDTH - insetX].flatMap((x) => [insetY, HEIGHT - insetY].map((y) => [x, y]));

/** Returns the `points` that lie outside a centred rectangle. */
const excludeCenter = (points, halfWidth, halfHeight) =>
  points.filter(
    ([x, y]) => Math.abs(x - CENTER[0]) > halfWidth || Math.abs(y - CENTER[1]) > halfHeight,
  );

/** A border of star-and-cross tiles, as on an illuminated manuscript. */
export function drawEmeraldFrame({ paper, primary, secondary, gold }) {
  const stars = excludeCenter(listGridPoints(CENTER, 19, 13, 41.4), 350, 230);
  const crosses = excludeCenter(listGridPoints(CENTER, 20, 14, 41.4), 330, 210);
  return [
    drawPaths(traceRectangle(0), primary),
    drawPaths(traceRectangle(15), 'none', gold, 1.6),
    drawPaths(
      stars.map((point) => traceKhatam(point, 20.7)),
      secondary,
      gold,
      1.1,
    ),
    drawPaths(
      stars.map((point) => traceStar(point, 8, 15.8, 8.6, 1)),
      primary,
      gold,
      0.7,
    ),
    drawPaths(
      stars.map((point) => traceKhatam(point, 4.5)),
      gold,
    ),
    drawPaths(
      crosses.map((point) => traceDiamond(point, 4)),
      gold,
    ),
    drawPaths(traceRectangle(79), paper, gold, 3),
    drawPaths(traceRectangle(86), 'none', gold, 0.7),
    listCorners(62).map((center) => [
      drawPaths(traceKhatam(center, 54), primary, gold, 2),
      drawRosette({
        center,
        radius: 40,
        pointCount: 16,
        fills: [secondary, gold, primary, paper, secondary, secondary],
        stroke: gold,
        strokeWidth: 0.7,
      }),
      drawPaths(traceKhatam(center, 9), gold),
    ]),
  ];
}

/** Two gold rosettes on a night sky. */
export function drawMidnightFrame({ paper, secondary, gold }) {
  const lattice = listGridPoints(CENTER, 15, 11, 60).map((point) => traceKhatam(point, 30));
  const fills = [paper, secondary, paper, gold, secondary, paper, secondary, paper, paper, paper];
  return [
    drawPaths(traceRectangle(0), paper),
    drawPaths(lattice, 'none', '#18264D', 1),
    drawPaths(traceRectangle(22), 'none', gold, 2),
    drawPaths(traceRectangle(29), 'none', gold, 0.6),
    listCorners(29).map((center) => [
      drawPaths(traceKhatam(center, 19), paper, gold, 1.2),
      drawPaths(traceStar(center, 8, 12, 6), gold),
    ]),
    [0, WIDTH].map((x) => {
      const center = [x, HEIGHT / 2];
      return [
        drawPaths(traceStar(center, 24, 166, 152, 1), secondary, gold, 1.4),
        drawRosette({ center, radius: 152, pointCount: 24, fills, stroke: gold, strokeWidth: 0.9 }),
        drawPaths(traceStar(center, 12, 33, 20), gold),
      ];
    }),
  ];
}

function drawSaduBand({ paper, primary, secondary, gold }) {
  const traceTriangles = (count, baseY, apexY) =>
    listIndexes(count).map((index) => {
      const step = WIDTH / count;
      return tracePolygon([
        [index * step, baseY],
        [(index + 0.5) * step, apexY],
        [(index + 1) * step, baseY],
      ]);
    });
  const traceMerlon = ([x, y]) => `M${x - 17} ${y}v6h6v6h6v5l5 7 5-7v-5h6v-6h6v-6z`;
  const diamonds = listGridPoints([WIDTH / 2, 39], 21, 1, 42);
  const joints = listGridPoints([WIDTH / 2, 39], 22, 1, 42);
  const merlons = listGridPoints([WIDTH / 2, 73], 21, 1, 42);
  return [
    drawPaths(`M0 0H${WIDTH}v74H0z`, primary),
    drawPaths(`M0 18H${WIDTH}v42H0z`, secondary),
    drawPaths([traceTriangles(80, 16, 8), traceTriangles(80, 62, 70)], paper),
    drawPaths(
      diamonds.map((point) => traceDiamond(point, 17)),
      primary,
      paper,
      1.6,
    ),
    drawPaths(
      diamonds.map((point) => traceDiamond(point, 7)),
      secondary,
      gold,
      2.5,
    ),
    drawPaths(
      joints.map(([x, y]) => [traceDiamond([x, y - 12], 4.5), traceDiamond([x, y + 12], 4.5)]),
      gold,
    ),
    drawPaths(merlons.map(traceMerlon), gold),
    drawPaths(
      merlons.map(([x, y]) => `M${x - 4} ${y + 4}h8l-4 7z`),
      paper,
    ),
  ].join('');
}

/** Woven sadu bands under the stepped parapet of a Najdi house. */
export function drawNajdiFrame(colors) {
  const band = drawSaduBand(colors);
  const chain = [52, WIDTH - 52].flatMap((x) => listGridPoints([x, HEIGHT / 2], 1, 15, 24));
  const fills = [colors.primary, colors.gold, colors.secondary, colors.paper, colors.primary];
  return [
    drawPaths(traceRectangle(0), colors.paper),
    band,
    `<g transform="matrix(1 0 0 -1 0 ${HEIGHT})">${band}</g>`,
    drawPaths(
      chain.map((point) => traceDiamond(point, 12)),
      'none',
      colors.gold,
      1.2,
    ),
    drawPaths(
      chain.map((point) => traceDiamond(point, 4)),
      colors.primary,
    ),
    [52, WIDTH - 52].map((x) => [
      drawPaths(traceKhatam([x, HEIGHT / 2], 42), colors.paper, colors.gold, 1.2),
      drawRosette({
        center: [x, HEIGHT / 2],
        radius: 31,
        pointCount: 12,
        fills,
        stroke: colors.paper,
        strokeWidth: 0.6,
      }),
    ]),
  ];
}

/** A pointed arch in a wall of glazed tiles. */
export function drawArcadeFrame({ paper, primary, secondary, gold }) {
  const stars = excludeCenter(listGridPoints(CENTER, 15, 11, 62), 260, 130);
  const joints = excludeCenter(listGridPoints(CENTER, 14, 10, 62), 260, 130);
  const arch =
    'M84 548V205q0-34 34-38c2-58 62-82 150-92 70-8 123-17 153-51 30 34 83 43 153 51 88 10 148 34 150 92q34 4 34 38V548z';
  return [
    drawPaths(traceRectangle(0), primary),
    drawPaths(
      stars.map((point) => traceStar(point, 8, 31, 16.8)),
      secondary,
      paper,
      1.6,
    ),
    drawPaths(
      joints.map((point) => traceStar(point, 4, 12.8, 5.3, 1)),
      gold,
      paper,
      1.6,
    ),
    drawPaths(
      stars.map((point) => traceStar(point, 8, 16.8, 12.8, 1)),
      primary,
      paper,
      1.2,
    ),
    drawPaths(
      stars.map((point) => traceKhatam(point, 7)),
      gold,
    ),
    drawPaths(arch, 'none', primary, 30),
    drawPaths(arch, 'none', gold, 19),
    drawPaths(arch, paper, paper, 12),
    drawPaths(arch, 'none', gold, 0.8),
  ];
}
