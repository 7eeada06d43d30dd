import {
  attachToSphere,
  createCapsule,
  createCone,
  createDome,
  createEllipsoid,
  createGroup,
  createPair,
  createRing,
  mirrorNodes,
  PI,
} from '../scene/shapes';
import { createLathe } from '../scene/surfaces';

export const HEAD_RADIUS = 0.6;
export const ORIGIN = [0, 0, 0];

export const attachToHead = (yaw, pitch, ...nodes) =>
  attachToSphere(HEAD_RADIUS, yaw, pitch, nodes);

/** Positions `nodes`, given relative to the head's centre, on the shoulders. */
export const createHead = (...nodes) =>
  createGroup(
    { position: [0, 1.62, 0], rotation: [-0.05, 0, 0], scale: [1.05, 0.97, 1], motion: 'sway' },
    nodes,
  );

/** Flattens `nodes` from front to back, which makes a lathe oval like a torso. */
export const createTorso = (...nodes) => createGroup({ scale: [1, 1, 0.82] }, nodes);

export function createEye(radius) {
  const createHighlight = (position, size) => ({
    ...createEllipsoid('white', position, [size, size, 0.12]),
    isUnlit: true,
  });
  return createGroup(
    { scale: radius, motion: 'blink' },
    createEllipsoid('ink', ORIGIN, [1, 1.25, 0.26]),
    createHighlight([0.28, 0.48, 0.2], 0.36),
    createHighlight([-0.32, -0.5, 0.17], 0.16),
  );
}

export function createSmile(radius) {
  return createGroup(
    { scale: radius, rotation: [0.12, 0, 0] },
    createDome('mouth', 1, PI / 2, { rotation: [0, 0, PI], scale: [1, 1, 0.12] }),
    createEllipsoid('blush', [0, -0.68, 0.06], [0.5, 0.24, 0.07]),
    createDome('white', 1, PI / 2, {
      position: [0, -0.03, 0.1],
      rotation: [0, 0, PI],
      scale: [0.8, 0.3, 0.06],
      isUnlit: true,
    }),
  );
}

export const createCheeks = () =>
  createPair(
    attachToHead(0.58, -0.27, createEllipsoid('cheek', [0, 0, -0.008], [0.095, 0.065, 0.018])),
  );

export function createHumanFace() {
  const eyebrow = createRing('hair', 0.14, 0.016, {
    arc: 1.1,
    position: [0, -0.14, 0],
    rotation: [0, 0, 0.95],
  });
  return [
    createEllipsoid('skin', ORIGIN, HEAD_RADIUS),
    [-0.35, 0.35].map((yaw) => attachToHead(yaw, -0.04, createEye(0.082))),
    createPair(attachToHead(0.35, 0.25, eyebrow)),
    createCheeks(),
    attachToHead(0, -0.19, createEllipsoid('nose', ORIGIN, [0.055, 0.042, 0.05])),
    attachToHead(0, -0.34, createSmile(0.125)),
  ];
}

export const createEars = () =>
  createPair(
    createEllipsoid('skin', [0.6, -0.08, 0.04], [0.1, 0.125, 0.07]),
    createEllipsoid('cheek', [0.63, -0.08, 0.09], [0.04, 0.06, 0.022]),
  );

export const createShortHair = () => [
  createDome('hair', 0.63, 1.62, { rotation: [-0.66, 0, 0] }),
  [-0.72, -0.3, 0.15, 0.6].map((yaw) =>
    attachToHead(yaw, 0.58, createEllipsoid('hair', ORIGIN, [0.22, 0.125, 0.085], [0, 0, 0.4])),
  ),
  createPair(attachToHead(1.2, 0.25, createEllipsoid('hair', ORIGIN, [0.12, 0.22, 0.05]))),
];

/** One arm rests and the other waves. Each option is a palette key. */
export function createArms({ sleeve, forearm = sleeve, cuff = forearm, hand = 'skin' }) {
  const shoulder = [0.27, 0.95, 0];
  const lowerArm = [
    createCapsule(forearm, ORIGIN, [0, 0.17, 0], forearm === sleeve ? 0.105 : 0.082),
    createCone(cuff, [0, 0.17, 0], [0, 0.23, 0], 0.11, 0.105),
    createEllipsoid(hand, [0, 0.31, 0], [0.1, 0.1, 0.068]),
    [-0.052, 0, 0.052].map((x) => createCapsule(hand, [x, 0.33, 0], [1.3 * x, 0.41, 0.01], 0.033)),
    createCapsule(hand, [-0.04, 0.28, 0.01], [-0.11, 0.32, 0.02], 0.036),
  ];
  const createArm = (elbow, options) => [
    createCapsule(sleeve, shoulder, elbow, 0.11),
    createGroup({ position: elbow, ...options }, lowerArm),
  ];
  return [
    createArm([0.46, 0.76, 0], { rotation: [-0.3, 0, PI + 0.25] }),
    mirrorNodes(createArm([0.55, 0.84, 0.1], { rotation: [0.55, 0, -0.8], motion: 'wave' })),
  ];
}

export const createShirt = (color) =>
  createTorso(
    createLathe(color, [
      [0, 1.14],
      [0.26, 1.06],
      [0.36, 0.85],
      [0.385, 0.6],
      [0.36, 0.5],
      [0, 0.48],
    ]),
  );

export const createShoe = (color, soleColor) => [
  createEllipsoid(color, [0.18, 0.09, 0.07], [0.135, 0.1, 0.2]),
  createEllipsoid(soleColor, [0.18, 0.04, 0.07], [0.145, 0.04, 0.215]),
];

export const createLegsInShorts = ({ shorts, socks, shoes }) =>
  createPair(
    createCone(shorts, [0.19, 0.34, 0], [0.16, 0.56, 0], 0.17, 0.2),
    createCapsule('skin', [0.18, 0.15, 0], [0.18, 0.4, 0], 0.1),
    createCone(socks, [0.18, 0.1, 0], [0.18, 0.26, 0], 0.105, 0.11),
    createShoe(shoes, 'white'),
  );
