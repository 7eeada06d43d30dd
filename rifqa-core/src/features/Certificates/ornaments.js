// Geometric ornament as SVG. `trace` functions return path data, and `draw` functions return elements.

export const listIndexes = (count) => Array.from({ length: count }, (_value, index) => index);

const roundCoordinate = (value) => Math.round(value * 10) / 10;

export function tracePolygon(points) {
  return `M${points.map((point) => point.map(roundCoordinate).join(' ')).join('L')}z`;
}

/** With a `phase` of 0 one tip points up. Each unit of `phase` turns the star by half a point. */
export function traceStar([x, y], pointCount, outerRadius, innerRadius, phase = 0) {
  return tracePolygon(
    listIndexes(2 * pointCount).map((index) => {
      const angle = ((index + phase) * Math.PI) / pointCount;
      const radius = index % 2 === 0 ? outerRadius : innerRadius;
      return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
    }),
  );
}

/** The eight-pointed star of two overlapping squares. */
export const traceKhatam = (center, radius) => traceStar(center, 8, radius, radius * 0.765);

export const traceDiamond = (center, radius) => traceStar(center, 2, radius, radius);

/** `paths` is path data or a nested array of it. */
export function drawPaths(paths, fill, stroke = 'none', strokeWidth = 1) {
  return `<path d="${[paths].flat(Infinity).join('')}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** Draws the star polygon {pointCount / fills.length}, filling each ring of kites from outside in. */
export function drawRosette({ center, radius, pointCount, fills, stroke, strokeWidth }) {
  const getCosine = (ring) => Math.cos((ring * Math.PI) / pointCount);
  const getRadius = (ring) => (radius * getCosine(fills.length)) / getCosine(ring);
  return fills.map((fill, index) => {
    const ring = fills.length - index;
    const star = traceStar(center, pointCount, getRadius(ring), getRadius(ring - 1), index);
    return drawPaths(star, fill, stroke, strokeWidth);
  });
}

/** Returns the centres of a grid of square cells that is centred on `center`. */
export function listGridPoints([x, y], columnCount, rowCount, cellSize) {
  return listIndexes(rowCount).flatMap((row) =>
    listIndexes(columnCount).map((column) => [
      x + (column - (columnCount - 1) / 2) * cellSize,
      y + (row - (rowCount - 1) / 2) * cellSize,
    ]),
  );
}
