import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Path separators, and what a file system or Android's URI parser rejects.
const UNSAFE_NAME_PATTERN = /[\\/:*?"<>|#%[\]^]/g;

export function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName.replace(UNSAFE_NAME_PATTERN, '-'));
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
