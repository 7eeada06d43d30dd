// Meshes that three has no geometry for: patterned cloth and rounded boxes.
import { createGroup, PI } from './shapes';

const DERIVATIVE_STEP = 0.002;

/** Returns the point at `progress` (0 to 1) of the Catmull-Rom spline through `points`. */
export function sampleSpline(points, progress) {
  const lastIndex = points.length - 1;
  const index = Math.min(Math.floor(progress * lastIndex), lastIndex - 1);
  const t = progress * lastIndex - index;
  const [start, end] = [points[index], points[index + 1]];
  const [previous, next] = [points[index - 1] ?? start, points[index + 2] ?? end];
  return start.map((b, axis) => {
    const [a, c, d] = [previous[axis], end[axis], next[axis]];
    return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  });
}

function computeNormal(getPoint, u, v) {
  // The derivatives are taken just inside the edges, where they cannot vanish at a pole.
  const [innerU, innerV] = [u, v].map(
    (value) => DERIVATIVE_STEP + value * (1 - 3 * DERIVATIVE_STEP),
  );
  const origin = getPoint(innerU, innerV);
  const subtractOrigin = (point) => point.map((value, axis) => value - origin[axis]);
  const [ux, uy, uz] = subtractOrigin(getPoint(innerU + DERIVATIVE_STEP, innerV));
  const [vx, vy, vz] = subtractOrigin(getPoint(innerU, innerV + DERIVATIVE_STEP));
  const normal = [uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx];
  const length = Math.hypot(...normal);
  return normal.map((value) => value / length);
}

/**
 * Samples `getPoint(u, v)` over the unit square and returns one mesh per colour.
 * `color` is a palette key, or a function from a cell's column and row to one.
 */
export function createSurface(color, getPoint, { columnCount = 36, rowCount = 20 } = {}) {
  const positions = [];
  const normals = [];
  const indicesByColor = {};
  for (let row = 0; row <= rowCount; row += 1) {
    for (let column = 0; column <= columnCount; column += 1) {
      positions.push(...getPoint(column / columnCount, row / rowCount));
      normals.push(...computeNormal(getPoint, column / columnCount, row / rowCount));
      if (row === rowCount || column === columnCount) continue;
      const index = row * (columnCount + 1) + column;
      const nextRowIndex = index + columnCount + 1;
      const cellColor = typeof color === 'function' ? color(column, row) : color;
      indicesByColor[cellColor] ??= [];
      indicesByColor[cellColor].push(index, index + 1, nextRowIndex);
      indicesByColor[cellColor].push(index + 1, nextRowIndex + 1, nextRowIndex);
    }
  }
  const vertices = { positions: new Float32Array(positions), normals: new Float32Array(normals) };
  return Object.entries(indicesByColor).map(([cellColor, indices]) => ({
    color: cellColor,
    buffers: { ...vertices, indices: new Uint16Array(indices) },
  }));
}

/** Revolves a smooth `profile` of `[radius, y]` points around the y axis. */
export function createLathe(color, profile, resolution) {
  function getPoint(u, v) {
    const [radius, y] = sampleSpline(profile, v);
    return [radius * Math.sin(2 * PI * u), y, radius * Math.cos(2 * PI * u)];
  }
  return createSurface(color, getPoint, resolution);
}

/** A superellipsoid. An `exponent` of 2 is an ellipsoid, and larger ones sharpen the corners. */
export function createRoundedBox(color, position, halfSizes, exponent = 5) {
  function getPoint(u, v) {
    const direction = [
      Math.sin(PI * v) * Math.sin(2 * PI * u),
      Math.cos(PI * v),
      Math.sin(PI * v) * Math.cos(2 * PI * u),
    ];
    const norm =
      direction.reduce((sum, value) => sum + Math.abs(value) ** exponent, 0) ** (1 / exponent);
    return direction.map((value) => value / norm);
  }
  const rowCount = Math.max(...halfSizes) > 0.3 ? 32 : 12;
  const meshes = createSurface(color, getPoint, { columnCount: 2 * rowCount, rowCount });
  return createGroup({ position, scale: halfSizes }, meshes);
}
