import { Asset } from 'expo-asset';

const FRAME_ID = 'print-frame';

export async function getFontUrl(fontAsset) {
  return new URL(Asset.fromModule(fontAsset).uri, window.location.origin).href;
}

/** The frame stays until the next print, because some browsers' print() returns immediately. */
export async function printHtml(html, { title }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await Promise.allSettled([...frame.contentDocument.fonts].map((font) => font.load()));
  frame.contentWindow.print();
}

/** A browser's print dialog offers "Save as PDF". */
export const shareHtmlAsPdf = printHtml;
