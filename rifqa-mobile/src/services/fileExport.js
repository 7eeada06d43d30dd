import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

/** Offers `bytes` (a Uint8Array) in the system share sheet. */
export async function exportFile({ bytes, fileName, mimeType }) {
  const file = createCacheFile(fileName);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
