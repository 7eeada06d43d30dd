import {
  createBand,
  createCapsule,
  createEllipsoid,
  createGroup,
  createPair,
  PI,
} from '../scene/shapes';
import { createLathe, createRoundedBox, createSurface, sampleSpline } from '../scene/surfaces';
import { createArms, createHead, createHumanFace, createShoe, createTorso } from './bodyParts';

// From the crown down: [radius, y, half the angle of the opening for the face].
const SHEMAGH_PROFILE = [
  [0, 0.76, 0],
  [0.34, 0.67, 0],
  [0.57, 0.4, 0.02],
  [0.68, 0.2, 0.72],
  [0.73, -0.04, 0.9],
  [0.75, -0.3, 0.92],
  [0.7, -0.54, 0.8],
];

function getShemaghPoint(u, v) {
  const [radius, y, opening] = sampleSpline(SHEMAGH_PROFILE, v);
  const angle = opening + u * 2 * (PI - opening);
  const drape = Math.max(0, (v - 0.6) / 0.4);
  // The cloth hangs lower at its two front corners and at the back than over the shoulders.
  const cornerDrop = 0.36 * drape * Math.abs(Math.abs(4 * u - 2) - 1.2) ** 1.5;
  const foldedRadius = radius + 0.016 * drape * Math.cos(u * 22 * PI);
  return [
    foldedRadius * Math.sin(angle),
    y - cornerDrop,
    foldedRadius * Math.cos(angle) * (1 - 0.14 * drape),
  ];
}

function getShemaghColor(column, row) {
  const isHem = row === 51;
  const isCheck = row % 2 === 0 && (column + row / 2) % 2 === 0 && row < 50;
  return isHem || isCheck ? 'white' : 'accent';
}

export const buildShemaghBoy = () => [
  createHead(
    createHumanFace(),
    createSurface(getShemaghColor, getShemaghPoint, { columnCount: 96, rowCount: 54 }),
    createGroup(
      { rotation: [-0.04, 0, 0] },
      createBand('ink', 0.47, 0.535, 0.046),
      createBand('ink', 0.55, 0.475, 0.046),
    ),
  ),
  createTorso(
    createLathe('outfit', [
      [0, 1.14],
      [0.26, 1.06],
      [0.36, 0.85],
      [0.4, 0.5],
      [0.44, 0.18],
      [0.41, 0.13],
      [0, 0.13],
    ]),
    createBand('outfit', 1.07, 0.23, 0.05),
  ),
  createCapsule('outfitDark', [0, 0.98, 0.255], [0, 0.7, 0.312], 0.012),
  [
    [0, 0.95, 0.275],
    [0, 0.86, 0.3],
    [0, 0.77, 0.312],
  ].map((position) => createEllipsoid('beak', position, 0.022)),
  createRoundedBox('outfitDark', [0.17, 0.76, 0.26], [0.06, 0.065, 0.025]),
  createArms({ sleeve: 'outfit' }),
  createPair(createShoe('hair', 'ink')),
];
