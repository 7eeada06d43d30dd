// Redraws the committed icon files from the brand mark.
import { join } from 'node:path';
import { BRAND_COLORS, renderBrandMarkSvg } from 'rifqa-core/Brand';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './runExpo.js';

const { teal, white } = BRAND_COLORS;
const ON_TEAL = { starColor: white, figureColor: teal };
const TRANSPARENT = '#00000000';

// `markRatio` keeps the mark inside the area that a launcher's mask leaves visible.
const ICONS = [
  { path: 'src/assets/icon.png', size: 1024, markRatio: 0.75, colors: ON_TEAL, background: teal },
  { path: 'src/assets/adaptive-icon.png', size: 1024, markRatio: 0.56, colors: ON_TEAL },
  { path: 'src/assets/splash.png', size: 512, markRatio: 1 },
  { path: 'public/favicon.png', size: 64, markRatio: 1 },
  { path: 'public/icon-192.png', size: 192, markRatio: 0.75, colors: ON_TEAL, background: teal },
  { path: 'public/icon-512.png', size: 512, markRatio: 0.75, colors: ON_TEAL, background: teal },
];

for (const { path, size, markRatio, colors, background } of ICONS) {
  const margin = Math.round((size * (1 - markRatio)) / 2);
  await sharp(Buffer.from(renderBrandMarkSvg(colors)))
    .resize(size - 2 * margin)
    .flatten(background ? { background } : false)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: background ?? TRANSPARENT,
    })
    .toFile(join(MOBILE_DIRECTORY, path));
}
