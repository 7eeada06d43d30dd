import {
  attachToSphere,
  createBand,
  createCapsule,
  createCone,
  createCord,
  createDome,
  createEllipsoid,
  createGroup,
  createPair,
  createRadialCopies,
  createRing,
  PI,
} from '../scene/shapes';
import { createLathe, createRoundedBox } from '../scene/surfaces';
import { createArms, createHead, createHumanFace, createShoe, createTorso } from './bodyParts';

const createHeadscarf = () => [
  createDome('accentLight', 0.615, 1.12),
  createEllipsoid('accent', [0, -0.26, -0.14], [0.55, 0.56, 0.47]),
  createGroup(
    { rotation: [0.04, 0, 0] },
    createDome('accent', 0.67, PI - 0.86, { rotation: [-PI / 2, 0, 0] }),
    createRing('accent', 0.485, 0.055, { position: [0, 0, 0.39] }),
  ),
];

const createShawl = () => [
  createGroup(
    { position: [0, 1.05, 0], rotation: [0.14, 0, 0], scale: [1, 1, 0.88] },
    createLathe('accent', [
      [0.36, 0.16],
      [0.37, 0.04],
      [0.45, -0.08],
      [0.46, -0.16],
      [0.3, -0.18],
    ]),
    createGroup({ rotation: [0, 0, 0.14] }, createBand('accentDark', -0.03, 0.41, 0.028)),
  ),
  createEllipsoid('accent', [0.12, 0.74, -0.37], [0.17, 0.3, 0.06], [0.1, 0, 0.2]),
];

const createFlower = () => [
  createRadialCopies(5, createEllipsoid('white', [0, 0.075, 0], [0.05, 0.062, 0.025])),
  createEllipsoid('beak', [0, 0, 0.02], 0.04),
];

function getAbayaColor(column, row) {
  const isFrontTrim = column === 0 || column === 71;
  const isHemTrim = row === 23 || (row === 21 && column % 2 === 0);
  return isFrontTrim || isHemTrim ? 'beak' : 'outfit';
}

export const buildHijabGirl = () => [
  createHead(
    createHumanFace(),
    createHeadscarf(),
    attachToSphere(0.69, 0.78, 0.62, createFlower()),
  ),
  createShawl(),
  createTorso(
    createLathe(
      getAbayaColor,
      [
        [0, 1.14],
        [0.26, 1.06],
        [0.34, 0.82],
        [0.41, 0.48],
        [0.52, 0.16],
        [0.49, 0.1],
        [0, 0.1],
      ],
      { columnCount: 72, rowCount: 36 },
    ),
  ),
  createArms({ sleeve: 'outfit', cuff: 'beak' }),
  createGroup({ position: [0, 0, 0.14] }, createPair(createShoe('accent', 'white'))),
];

const createGlasses = () => [
  createPair(attachToSphere(0.645, 0.33, -0.04, createRing('screen', 0.15, 0.014))),
  createCapsule('screen', [-0.06, 0, 0.655], [0.06, 0, 0.655], 0.013),
];

const createStethoscope = () => [
  createCord(
    'screen',
    [
      [0.24, 1.02, 0.3],
      [0.24, 0.86, 0.37],
      [0.2, 0.74, 0.33],
      [0.18, 0.66, 0.32],
    ],
    0.018,
  ),
  createCone('metal', [0.18, 0.63, 0.28], [0.19, 0.63, 0.345], 0.07, 0.065),
  createEllipsoid('white', [0.19, 0.63, 0.345], [0.04, 0.04, 0.012]),
  createCord(
    'screen',
    [
      [-0.24, 1.02, 0.3],
      [-0.24, 0.86, 0.37],
      [-0.2, 0.76, 0.33],
    ],
    0.018,
  ),
  createCord(
    'metal',
    [
      [-0.24, 0.6, 0.29],
      [-0.25, 0.69, 0.29],
      [-0.2, 0.76, 0.33],
      [-0.14, 0.69, 0.33],
      [-0.15, 0.6, 0.33],
    ],
    0.015,
  ),
];

export const buildDoctor = () => [
  createHead(createHumanFace(), createHeadscarf(), createGlasses()),
  createShawl(),
  createTorso(
    createLathe(
      (column) => (column === 0 || column === 35 ? 'accentDark' : 'outfit'),
      [
        [0, 1.14],
        [0.26, 1.06],
        [0.35, 0.82],
        [0.41, 0.55],
        [0.47, 0.3],
      ],
    ),
    createLathe('accentDark', [
      [0.38, 0.5],
      [0.44, 0.18],
      [0.41, 0.13],
      [0, 0.13],
    ]),
  ),
  createPair(
    createGroup(
      { rotation: [0, 0.62, 0] },
      createRoundedBox('outfitDark', [0.03, 0.44, 0.365], [0.075, 0.06, 0.025]),
    ),
  ),
  createStethoscope(),
  createArms({ sleeve: 'outfit', cuff: 'accent' }),
  createGroup({ position: [0, 0, 0.08] }, createPair(createShoe('white', 'metal'))),
];
