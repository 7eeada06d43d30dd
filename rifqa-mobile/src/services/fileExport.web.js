const OBJECT_URL_LIFETIME_MS = 60_000;

/** Saves `bytes` (a Uint8Array) as a browser download. */
export async function exportFile({ bytes, fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
