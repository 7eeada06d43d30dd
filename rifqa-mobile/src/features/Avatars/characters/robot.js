import {
  createBand,
  createCapsule,
  createCone,
  createEllipsoid,
  createGroup,
  createPair,
  createRing,
  PI,
} from '../scene/shapes';
import { createRoundedBox } from '../scene/surfaces';
import { createArms, createHead } from './bodyParts';

function createFace() {
  const eye = createEllipsoid('light', [0.2, 0, 0], [0.075, 0.11, 0.02]);
  const smile = createRing('light', 0.15, 0.02, {
    arc: PI / 2,
    position: [0, -0.08, 0.53],
    rotation: [0, 0, 1.25 * PI],
  });
  return [
    createRoundedBox('skin', [0, -0.02, 0], [0.6, 0.5, 0.48], 4),
    createRoundedBox('screen', [0, -0.05, 0.4], [0.47, 0.33, 0.13], 4),
    createGroup(
      { position: [0, 0.02, 0.525], motion: 'blink' },
      createPair({ ...eye, isUnlit: true }),
    ),
    { ...smile, isUnlit: true },
  ];
}

export const buildRobot = () => [
  createHead(
    createFace(),
    createPair(createCone('accent', [0.56, -0.03, 0], [0.7, -0.03, 0], 0.2, 0.15)),
    createCapsule('metal', [0, 0.45, 0], [0, 0.68, 0], 0.022),
    createEllipsoid('accent', [0, 0.72, 0], 0.085),
    [-0.14, -0.02, 0.1].map((y) =>
      createCapsule('metal', [-0.2, y, -0.475], [0.2, y, -0.475], 0.022),
    ),
  ),
  createBand('metal', 1.1, 0.14, 0.06),
  createRoundedBox('outfit', [0, 0.74, 0], [0.37, 0.33, 0.29], 3.5),
  createRing('skin', 0.125, 0.03, { position: [0, 0.78, 0.285] }),
  createEllipsoid('accent', [0, 0.78, 0.285], [0.11, 0.11, 0.04]),
  createRoundedBox('accent', [0, 0.76, -0.3], [0.18, 0.18, 0.07]),
  createArms({ sleeve: 'metal', cuff: 'accent', hand: 'skin' }),
  createPair(
    createEllipsoid('skin', [0.36, 0.93, 0], 0.145),
    createGroup(
      { position: [0.18, 0, 0] },
      [0.23, 0.31, 0.39].map((y) => createBand('metal', y, 0.06, 0.045)),
    ),
    createRoundedBox('outfit', [0.19, 0.1, 0.05], [0.15, 0.1, 0.21], 3.5),
  ),
];
