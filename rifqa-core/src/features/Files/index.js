import { defineRefusals } from '../../refusals.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 60_000_000;

export const fileRefusals = defineRefusals({
  FILE_TOO_LARGE: [413, 'File is larger than 15 MB'],
  IMAGE_TOO_LARGE: [413, 'Image is larger than 60 megapixels'],
  NOT_AN_IMAGE: [422, 'File is not a readable JPEG, PNG, WebP or HEIC image'],
  NOT_A_DOCUMENT: [422, 'File is not a PDF or a readable image'],
});
