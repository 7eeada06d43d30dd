export function prepareDocument({ uri, file }) {
  return { name: file.name, uri, formPart: file };
}

/** Most browsers cannot decode HEIC, so the server does the re-encoding. */
export const prepareImage = prepareDocument;
