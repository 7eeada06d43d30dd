// SVG fragments on a 100×100 canvas. None uses an id, so any number can share one page.
import { FIXED_AVATAR_COLORS } from './avatars.catalog.js';

const { ink, white, blush } = FIXED_AVATAR_COLORS;

export const drawShape = (path, color) => `<path d="${path}" fill="${color}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, color) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;

export const drawCircle = (x, y, radius, color) => drawEllipse(x, y, radius, radius, color);

export const drawRectangle = (x, y, width, height, radius, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;

export const drawLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawDashedLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${width} ${width}"/>`;

/** Draws `fragments` and their reflection across the vertical centre line. */
export function drawMirrored(...fragments) {
  const markup = fragments.join('');
  return `${markup}<g transform="matrix(-1 0 0 1 100 0)">${markup}</g>`;
}

export const drawShoulders = (color) => drawShape('M15 100q1-25 35-26 34 1 35 26z', color);

/** `offsetX` is the distance of each eye from the centre line. */
export function drawEyes(offsetX, y, radius) {
  const drawEye = (x) =>
    drawEllipse(x, y, radius, radius * 1.2, ink) +
    drawCircle(x + radius / 4, y - radius / 2, radius / 2.5, white);
  return drawEye(50 - offsetX) + drawEye(50 + offsetX);
}

export const drawCheeks = (offsetX, y) =>
  `<path d="M${49 - offsetX} ${y}h2M${49 + offsetX} ${y}h2" stroke="${blush}" stroke-opacity="0.4" stroke-width="5" stroke-linecap="round"/>`;
