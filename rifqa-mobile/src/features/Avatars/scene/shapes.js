// Builders of scene nodes. A node is a mesh `{ geometry, args, color }` or a group `{ children }`,
// with an optional position, rotation and scale. `color` is a key of the scene palette.
// The y axis points up, and a character faces +z.

export const { PI } = Math;
const HORIZONTAL_ROTATION = [PI / 2, 0, 0];

/** `options.motion` names an entry of MOTIONS. */
export const createGroup = (options, ...children) => ({
  ...options,
  children: children.flat(Infinity),
});

export const mirrorNodes = (...nodes) => createGroup({ scale: [-1, 1, 1] }, nodes);

export const createPair = (...nodes) => [nodes, mirrorNodes(nodes)];

/** Moves `nodes` onto a sphere around the origin, with their +z pointing outwards. */
export function attachToSphere(radius, yaw, pitch, ...nodes) {
  return createGroup(
    { rotation: [-pitch, yaw, 0, 'YXZ'] },
    createGroup({ position: [0, 0, radius] }, nodes),
  );
}

/** `radii` is one number for a sphere, or one per axis. */
export function createEllipsoid(color, position, radii, rotation) {
  const segmentCount = Math.max(...[radii].flat()) > 0.2 ? 40 : 18;
  return {
    geometry: 'sphereGeometry',
    args: [1, segmentCount, segmentCount / 2 + 3],
    color,
    position,
    scale: radii,
    rotation,
  };
}

/** The part of a sphere within `angle` radians of its top. */
export function createDome(color, radius, angle, { sideCount = 40, ...transform } = {}) {
  return {
    geometry: 'sphereGeometry',
    args: [radius, sideCount, 20, 0, 2 * PI, 0, angle],
    color,
    ...transform,
  };
}

/** A torus that faces +z. */
export function createRing(color, radius, thickness, { arc = 2 * PI, ...transform } = {}) {
  return { geometry: 'torusGeometry', args: [radius, thickness, 10, 40, arc], color, ...transform };
}

/** A horizontal ring around the y axis. */
export const createBand = (color, y, radius, thickness) =>
  createRing(color, radius, thickness, { position: [0, y, 0], rotation: HORIZONTAL_ROTATION });

function measureSegment(start, end) {
  const [x, y, z] = end.map((value, axis) => value - start[axis]);
  const length = Math.hypot(x, y, z);
  const position = start.map((value, axis) => (value + end[axis]) / 2);
  return { length, position, rotation: [Math.acos(y / length), Math.atan2(x, z), 0, 'YXZ'] };
}

export function createCapsule(color, start, end, radius) {
  const { length, ...transform } = measureSegment(start, end);
  return { geometry: 'capsuleGeometry', args: [radius, length, 6, 18], color, ...transform };
}

export function createCone(color, start, end, startRadius, endRadius = 0) {
  const { length, ...transform } = measureSegment(start, end);
  return {
    geometry: 'cylinderGeometry',
    args: [endRadius, startRadius, length, 32],
    color,
    ...transform,
  };
}

export const createCord = (color, points, radius) =>
  points.slice(1).map((point, index) => createCapsule(color, points[index], point, radius));

export const repeatNodes = (count, createNodes) =>
  Array.from({ length: count }, (_value, index) => createNodes(index));

/** Repeats `nodes` at equal angles around the z axis. */
export const createRadialCopies = (count, ...nodes) =>
  repeatNodes(count, (index) => createGroup({ rotation: [0, 0, (2 * PI * index) / count] }, nodes));
