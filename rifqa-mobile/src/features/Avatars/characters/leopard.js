import {
  createBand,
  createCapsule,
  createEllipsoid,
  createPair,
  createRing,
  PI,
  repeatNodes,
} from '../scene/shapes';
import { createRoundedBox, sampleSpline } from '../scene/surfaces';
import {
  attachToHead,
  createArms,
  createCheeks,
  createEye,
  createHead,
  createShirt,
  createShoe,
  createTorso,
  HEAD_RADIUS,
  ORIGIN,
} from './bodyParts';

// The yaw of each rosette on one side of the head, by row.
const ROSETTE_ROWS = [
  { pitch: 1.1, yaws: [0.5, 2.5] },
  { pitch: 0.6, yaws: [0.22, 0.72, 2.2, 2.85] },
  { pitch: 0.16, yaws: [0.9, 1.4, 1.95, 2.45, 2.92] },
  { pitch: -0.3, yaws: [1.1, 1.65, 2.2, 2.8] },
];
const TAIL_PATH = [
  [0, 0.5, -0.25],
  [0.2, 0.3, -0.55],
  [0.58, 0.38, -0.6],
  [0.74, 0.7, -0.52],
  [0.88, 0.88, -0.48],
];
const TAIL_SEGMENT_COUNT = 10;

const createRosette = (angle) => [
  createRing('skinDarkest', 0.052, 0.021, {
    arc: 4.9,
    rotation: [0, 0, angle],
    scale: [1, 1, 0.4],
  }),
  createEllipsoid('skinDark', ORIGIN, [0.045, 0.045, 0.004]),
];

const createFace = () => [
  createEllipsoid('skin', ORIGIN, HEAD_RADIUS),
  [-0.38, 0.38].map((yaw) => attachToHead(yaw, 0.04, createEye(0.095))),
  createCheeks(),
  createEllipsoid('mouth', [0, -0.11, 0.655], [0.07, 0.048, 0.045]),
  createEllipsoid('skinLight', [0, -0.31, 0.49], [0.12, 0.09, 0.09]),
  createEllipsoid('blush', [0, -0.29, 0.57], [0.055, 0.06, 0.035]),
  createPair(
    createEllipsoid('skinLight', [0.09, -0.19, 0.55], [0.13, 0.1, 0.1]),
    [-0.13, -0.24].map((y) => createCapsule('white', [0.18, -0.19, 0.61], [0.44, y, 0.56], 0.006)),
    createEllipsoid('skin', [0.42, 0.48, 0], [0.18, 0.18, 0.09]),
    createEllipsoid('skinDarkest', [0.43, 0.49, 0.06], [0.105, 0.105, 0.04]),
    ROSETTE_ROWS.map(({ pitch, yaws }) =>
      yaws.map((yaw) => attachToHead(yaw, pitch, createRosette(7 * yaw + PI * pitch))),
    ),
  ),
];

function createTail() {
  const getPoint = (index) => sampleSpline(TAIL_PATH, index / TAIL_SEGMENT_COUNT);
  return repeatNodes(TAIL_SEGMENT_COUNT, (index) => [
    createCapsule('skin', getPoint(index), getPoint(index + 1), 0.065),
    createEllipsoid('skinDarkest', getPoint(index + 1), 0.069),
  ]);
}

export const buildLeopard = () => [
  createHead(createFace()),
  createShirt('outfit'),
  createTorso(
    createBand('outfitDark', 1.06, 0.29, 0.08),
    createBand('outfitDark', 0.52, 0.35, 0.04),
  ),
  createEllipsoid('outfitDark', [0, 0.95, -0.29], [0.25, 0.19, 0.12]),
  createRoundedBox('outfitDark', [0, 0.66, 0.29], [0.16, 0.07, 0.04]),
  createArms({ sleeve: 'outfit', cuff: 'accent' }),
  createPair(
    createCapsule('accent', [0.08, 1, 0.29], [0.09, 0.82, 0.31], 0.016),
    createCapsule('skin', [0.18, 0.18, 0], [0.17, 0.5, 0], 0.125),
    createEllipsoid('skinDarkest', [0.2, 0.36, 0.115], [0.032, 0.028, 0.012]),
    createEllipsoid('skinDarkest', [0.295, 0.28, 0.02], [0.012, 0.028, 0.032]),
    createShoe('accent', 'outfit'),
  ),
  createTail(),
];
