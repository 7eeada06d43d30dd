import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createCacheFile } from './fileExport';

const A4_PORTRAIT_POINTS = { width: 595, height: 842 };
const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };

const getPageSize = (isLandscape) => (isLandscape ? A4_LANDSCAPE_POINTS : A4_PORTRAIT_POINTS);

/** Returns a data URL, because the iOS print view cannot load local files. */
export async function getFontUrl(fontAsset) {
  const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

export async function printHtml(html, { isLandscape }) {
  const orientation = isLandscape ? Print.Orientation.landscape : Print.Orientation.portrait;
  try {
    await Print.printAsync({ html, orientation, ...getPageSize(isLandscape) });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function shareHtmlAsPdf(html, { title, isLandscape }) {
  const { uri } = await Print.printToFileAsync({ html, ...getPageSize(isLandscape) });
  const namedFile = createCacheFile(`${title}.pdf`);
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
