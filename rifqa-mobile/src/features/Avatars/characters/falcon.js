import {
  createBand,
  createCapsule,
  createCone,
  createEllipsoid,
  createGroup,
  createPair,
  mirrorNodes,
  repeatNodes,
} from '../scene/shapes';
import { attachToHead, createEye, createHead, HEAD_RADIUS, ORIGIN } from './bodyParts';

const CHEST_SPOTS = [
  [0.1, 0.62, 0.482],
  [0.24, 0.68, 0.425],
  [0, 0.48, 0.462],
  [0.18, 0.47, 0.415],
];

const createFace = () => [
  createEllipsoid('skin', ORIGIN, HEAD_RADIUS),
  createPair(createEllipsoid('skinLight', [0.085, -0.05, 0.15], 0.47)),
  [-0.42, 0.42].map((yaw) =>
    attachToHead(
      yaw,
      0.03,
      createGroup(
        { position: [0, 0, 0.045] },
        createEllipsoid('beak', ORIGIN, [0.128, 0.152, 0.02]),
        createEye(0.105),
      ),
    ),
  ),
  createPair(
    attachToHead(0.62, -0.28, createEllipsoid('cheek', [0, 0, 0.04], [0.085, 0.055, 0.016])),
    attachToHead(
      0.42,
      0.4,
      createEllipsoid('skinDark', [0, 0, 0.012], [0.15, 0.036, 0.04], [0, 0, 0.04]),
    ),
  ),
  createEllipsoid('beak', [0, -0.12, 0.64], [0.125, 0.115, 0.18], [0.35, 0, 0]),
  createCone('skinDarkest', [0, -0.16, 0.755], [0, -0.34, 0.8], 0.068, 0.008),
  createEllipsoid('beak', [0, -0.24, 0.6], [0.085, 0.05, 0.11]),
  repeatNodes(3, (index) =>
    attachToHead(
      0,
      1.25 + 0.33 * index,
      createEllipsoid('skinDark', [0, 0.04, 0.03], [0.075, 0.085, 0.2], [-0.7, 0, 0]),
    ),
  ),
];

function createWing(options) {
  return createGroup(
    { position: [0.42, 0.95, 0], ...options },
    createEllipsoid('skin', [0.03, -0.18, 0], [0.17, 0.28, 0.13]),
    repeatNodes(4, (index) =>
      createGroup(
        { rotation: [0, 0, 0.2 - 0.2 * index] },
        createEllipsoid(
          'skinDark',
          [0.02, -0.44 + 0.04 * index, -0.015 * index],
          [0.075, 0.3, 0.055],
        ),
      ),
    ),
  );
}

export const buildFalcon = () => [
  createGroup({ position: [0, -0.06, 0] }, createHead(createFace())),
  createEllipsoid('skin', [0, 0.7, 0], [0.5, 0.52, 0.45]),
  createEllipsoid('skinLight', [0, 0.66, 0.14], [0.39, 0.42, 0.36]),
  createPair(
    [0.12, 0.3].map((x) =>
      createEllipsoid('skinDark', [x * 0.75, 0.72, x * 0.2 - 0.44], [0.09, 0.22, 0.05]),
    ),
  ),
  createPair(
    CHEST_SPOTS.map((position) => createEllipsoid('skin', position, [0.026, 0.042, 0.016])),
  ),
  createBand('outfit', 1.06, 0.35, 0.075),
  createGroup(
    { position: [0, 0, 0.42], scale: [1, 1, 0.25] },
    createCone('outfit', [0, 1.05, -0.15], [0, 0.72, 0.4], 0.25, 0.02),
  ),
  createEllipsoid('accent', [0, 0.93, 0.48], [0.06, 0.06, 0.025]),
  createWing({ rotation: [0, 0.4, 0.42] }),
  mirrorNodes(createWing({ rotation: [0, -0.2, 2], motion: 'wave' })),
  [-0.4, 0, 0.4].map((yaw) =>
    createGroup(
      { rotation: [0, yaw, 0] },
      createEllipsoid('skinDark', [0, 0.32, -0.52], [0.11, 0.04, 0.32], [-0.45, 0, 0]),
    ),
  ),
  createPair(
    createEllipsoid('skin', [0.2, 0.3, 0.02], 0.15),
    createCapsule('beak', [0.2, 0.06, 0.03], [0.2, 0.25, 0.02], 0.05),
    [0.09, 0.21, 0.33].map((x) => createCapsule('beak', [0.2, 0.05, 0.03], [x, 0.05, 0.21], 0.045)),
  ),
];
