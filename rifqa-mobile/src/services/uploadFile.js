import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_IMAGE_WIDTH = 2000;

/** Re-encodes the image, which converts HEIC, drops GPS tags and shortens the upload. */
export async function prepareImage(asset) {
  // JPEG has no alpha channel, and would give a transparent logo a black ground.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_IMAGE_WIDTH) context.resize({ width: MAX_IMAGE_WIDTH });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  return prepareDocument({ uri, name: `image.${format}`, mimeType: `image/${format}` });
}

export function prepareDocument({ uri, name, mimeType }) {
  return { name, uri, formPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
