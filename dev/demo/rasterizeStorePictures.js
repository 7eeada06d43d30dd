// Usage: node rasterizeStorePictures.js <pictureName> ...
// Prints a JSON array of Base64 JPEGs. It is a separate process because the API turns off sharp's
// SVG loader in its own.
import sharp from 'sharp';
import { renderItemSvg } from './storePictures.js';

async function rasterizePicture(pictureName) {
  const svg = Buffer.from(renderItemSvg(pictureName));
  const jpeg = await sharp(svg).jpeg({ quality: 95 }).toBuffer();
  return jpeg.toString('base64');
}

console.log(JSON.stringify(await Promise.all(process.argv.slice(2).map(rasterizePicture))));
