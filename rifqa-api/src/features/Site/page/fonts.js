import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { FileResponse } from '../../../utils/fileResponse.js';

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  regular:
    require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf'),
};

export const FONT_WEIGHTS = Object.keys(FONT_PATHS);

export async function loadFontResponse(fontWeight) {
  return new FileResponse({
    content: await readFile(FONT_PATHS[fontWeight]),
    contentType: 'font/ttf',
    headers: { 'Cache-Control': 'public, max-age=2592000' },
  });
}
