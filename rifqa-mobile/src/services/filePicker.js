import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { fileRefusals, MAX_UPLOAD_BYTES } from 'rifqa-core/Files';
import { ApiError } from './apiError';
import { prepareDocument, prepareImage } from './uploadFile';

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/*'];

// Each picker resolves to `{ name, uri, formPart }` for `api.upload`, or to null when cancelled.

function assertUploadSize(byteCount) {
  if (byteCount > MAX_UPLOAD_BYTES) throw new ApiError({ code: fileRefusals.FILE_TOO_LARGE.code });
}

/** `source` is 'camera' or 'library'. */
export async function pickImage(source) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new ApiError({ code: 'CAMERA_DENIED' });
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: ['images'] });
  if (result.canceled) return null;
  const image = await prepareImage(result.assets[0]);
  assertUploadSize(image.formPart.size);
  return image;
}

export async function pickDocument(mimeTypes) {
  const result = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (result.canceled) return null;
  assertUploadSize(result.assets[0].size);
  return prepareDocument(result.assets[0]);
}
