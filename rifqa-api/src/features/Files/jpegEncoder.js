import sharp from 'sharp';

const JPEG_QUALITY = 82;

// Only raster photo formats are parsed: an uploaded SVG or TIFF never reaches its loader.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

/** Returns `{ pixelCount, isHeic }` without decoding any pixel, or null if `buffer` is no image. */
export async function readImageHeader(buffer) {
  try {
    const image = sharp(buffer, { limitInputPixels: false, failOn: 'error' });
    const { width, height, compression } = await image.metadata();
    return { pixelCount: width * height, isHeic: compression === 'hevc' };
  } catch {
    return null;
  }
}

export function openImage(buffer) {
  return sharp(buffer, { failOn: 'error' }).autoOrient();
}

/** Returns the sharp `image` as a JPEG without metadata, or null if its pixel data is corrupt. */
export function encodeJpeg(image, maxDimension) {
  return image
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => null);
}
