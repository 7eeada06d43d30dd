import { AVATAR_MODEL_NAMES, resolveAvatarColors } from './avatars.catalog.js';
import { HUMAN_PORTRAITS } from './humanPortraits.js';
import { MASCOT_PORTRAITS } from './mascotPortraits.js';
import { drawCircle, drawLine, drawRectangle, drawShape, drawShoulders } from './portraitShapes.js';

const PORTRAITS = { ...HUMAN_PORTRAITS, ...MASCOT_PORTRAITS };

const drawBackground = (color) => drawRectangle(0, 0, 100, 100, 0, color);

const DEFAULT_PORTRAIT = [
  drawBackground('#CDEBE4'),
  drawShape('M50 7l12 12h17v17l12 12-12 12v17H21V60L9 48l12-12V19h17z', '#E6F6F2'),
  drawShoulders('#0F766E'),
  drawCircle(50, 48, 21, '#2BA597'),
  drawLine('M42.5 45v2.5M57.5 45v2.5M43 55.5q7 6 14 0', '#FFFFFF', 3.2),
];

function drawPortrait(avatar) {
  if (!AVATAR_MODEL_NAMES.includes(avatar?.model)) return DEFAULT_PORTRAIT;
  const colors = resolveAvatarColors(avatar);
  return [drawBackground(colors.background), PORTRAITS[avatar.model](colors)];
}

/**
 * Returns a square SVG portrait that is safe to inline: it holds no id and no unvalidated value.
 * A null `avatar` or an unknown model gives the default portrait.
 */
export function renderPortraitSvg(avatar) {
  const markup = drawPortrait(avatar).flat(Infinity).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${markup}</svg>`;
}
