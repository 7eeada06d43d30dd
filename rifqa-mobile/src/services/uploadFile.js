import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_IMAGE_WIDTH = 2000;

/** Re-encodes as JPEG, which converts HEIC, drops GPS tags and shortens the upload. */
export async function prepareImage(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_IMAGE_WIDTH) context.resize({ width: MAX_IMAGE_WIDTH });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return prepareDocument({ uri, name: 'image.jpg', mimeType: 'image/jpeg' });
}

export function prepareDocument({ uri, name, mimeType }) {
  return { name, uri, formPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
