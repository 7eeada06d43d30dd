// Entry point of the child process that images.js forks. It answers one message with a JPEG or null.
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { encodeJpeg, openImage } from './jpegEncoder.js';

/** sharp's prebuilt binary reads HEIC headers but has no HEVC decoder. */
async function encodeHeicAsJpeg(buffer, maxDimension) {
  const bitmap = await decodeHeic({ buffer }).catch(() => null);
  if (!bitmap) return null;
  const raw = { width: bitmap.width, height: bitmap.height, channels: 4 };
  return encodeJpeg(sharp(bitmap.data, { raw }), maxDimension);
}

// A listener that stays registered keeps the process alive until the parent ends it or disconnects.
process.on('message', async ({ buffer, isHeic, maxDimension }) => {
  const jpeg = isHeic
    ? await encodeHeicAsJpeg(buffer, maxDimension)
    : await encodeJpeg(openImage(buffer), maxDimension);
  process.send({ jpeg });
});
