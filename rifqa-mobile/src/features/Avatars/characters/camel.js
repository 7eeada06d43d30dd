import {
  attachToSphere,
  createCapsule,
  createCone,
  createCord,
  createEllipsoid,
  createGroup,
  createPair,
  createRing,
  PI,
} from '../scene/shapes';
import { createLathe } from '../scene/surfaces';
import { createEye, createSmile, ORIGIN } from './bodyParts';

const SKULL_RADIUS = 0.43;

const createFace = () => [
  createEllipsoid('skin', ORIGIN, SKULL_RADIUS),
  createEllipsoid('skinLight', [0, -0.16, 0.36], [0.32, 0.23, 0.32]),
  [-0.46, 0.46].map((yaw) => attachToSphere(SKULL_RADIUS, yaw, 0.3, createEye(0.078))),
  createPair(
    attachToSphere(
      SKULL_RADIUS,
      0.46,
      0.3,
      createCapsule('ink', [0.05, 0.05, 0.01], [0.12, 0.09, 0.01], 0.009),
      createCapsule('ink', [0.03, 0.07, 0.01], [0.075, 0.135, 0.01], 0.009),
    ),
    attachToSphere(
      SKULL_RADIUS,
      0.9,
      0.02,
      createEllipsoid('cheek', ORIGIN, [0.075, 0.055, 0.012]),
    ),
    createEllipsoid('skinDarkest', [0.11, -0.06, 0.615], [0.045, 0.02, 0.02], [0, 0.3, 0.5]),
    createEllipsoid('skin', [0.43, 0.24, -0.08], [0.14, 0.075, 0.05], [0, 0.3, 0.6]),
    createEllipsoid('skinDark', [0.45, 0.25, -0.05], [0.085, 0.04, 0.03], [0, 0.3, 0.6]),
    createEllipsoid('skinDark', [0.12, 0.41, 0.06], 0.1),
  ),
  createEllipsoid('skinDark', [0, 0.45, 0.1], 0.12),
  createGroup({ position: [0, -0.18, 0.677], rotation: [0.25, 0, 0] }, createSmile(0.11)),
];

const createTassel = ([x, y, z]) => [
  createEllipsoid('accent', [x, y, z], 0.035),
  createCone('accent', [x, y - 0.15, z], [x, y, z], 0.05, 0.015),
];

function getBlanketColor(column, row) {
  if (row === 8 || row === 19) return 'accent';
  if (row === 12 || row === 16) return 'ink';
  return row > 12 && row < 16 && (column + row) % 2 === 0 ? 'white' : 'outfit';
}

const createBlanket = () =>
  createGroup(
    { position: [0, 0, -0.2] },
    createLathe(
      getBlanketColor,
      [
        [0, 1.56],
        [0.2, 1.5],
        [0.35, 1.28],
        [0.45, 1.05],
        [0.475, 0.82],
      ],
      { columnCount: 48 },
    ),
    createPair(
      [
        [0.43, 0.8, -0.2],
        [0.48, 0.8, 0],
        [0.43, 0.8, 0.2],
      ].map(createTassel),
    ),
  );

const createLeg = (z) => [
  createCone('skin', [0.23, 0.08, z], [0.22, 0.78, z], 0.075, 0.13),
  createEllipsoid('skin', [0.23, 0.36, z + 0.01], 0.115),
  [0.18, 0.28].map((x) => createEllipsoid('skinDark', [x, 0.06, z + 0.04], [0.08, 0.065, 0.14])),
];

export const buildCamel = () =>
  // The body starts at an angle, so that the hump shows beside the face.
  createGroup(
    { rotation: [0, -0.5, 0], scale: 0.94 },
    createGroup(
      {
        position: [0, 1.86, 0.52],
        rotation: [0, 0.55, 0],
        scale: [1.02, 1.02, 1.12],
        motion: 'sway',
      },
      createFace(),
    ),
    createCord(
      'skin',
      [
        [0, 0.92, 0.22],
        [0, 1.06, 0.46],
        [0, 1.3, 0.54],
        [0, 1.7, 0.5],
      ],
      0.19,
    ),
    createRing('outfit', 0.2, 0.045, { position: [0, 1.25, 0.53], rotation: [PI / 2 + 0.3, 0, 0] }),
    createTassel([0, 1.16, 0.76]),
    createEllipsoid('skin', [0, 0.88, -0.14], [0.43, 0.37, 0.62]),
    createBlanket(),
    createPair([0.18, -0.46].map(createLeg)),
    createCord(
      'skin',
      [
        [0, 0.98, -0.72],
        [0, 0.88, -0.83],
        [0, 0.7, -0.86],
      ],
      0.03,
    ),
    createEllipsoid('skinDark', [0, 0.62, -0.86], [0.06, 0.11, 0.06]),
  );
