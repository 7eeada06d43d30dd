import decodeHeic from 'heic-decode';
import { RefusalError } from 'rifqa-core';
import { fileRefusals, MAX_IMAGE_PIXELS } from 'rifqa-core/Files';
import sharp from 'sharp';

// Only raster photo formats are parsed: an uploaded SVG or TIFF never reaches its loader.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

/** sharp's prebuilt binary reads HEIC headers but has no HEVC decoder. */
async function openHeic(buffer) {
  const { width, height, data } = await decodeHeic({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Returns an upright JPEG without metadata, at most `maxDimension` pixels a side; null if unreadable. */
export async function reencodeImage(buffer, maxDimension) {
  try {
    const { width, height, compression } = await sharp(buffer, {
      limitInputPixels: false,
    }).metadata();
    if (width * height > MAX_IMAGE_PIXELS) throw new RefusalError(fileRefusals.IMAGE_TOO_LARGE);
    const image =
      compression === 'hevc'
        ? await openHeic(buffer)
        : sharp(buffer, { failOn: 'error' }).autoOrient();
    return await image
      .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    return null;
  }
}
