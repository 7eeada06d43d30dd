// A file has no route of its own: the feature that owns the record serves it under that record's
// permission. Prepare uploads before opening a transaction, because encoding is slow.
import { parse } from 'node:path';
import { normalizeLine, RefusalError } from 'rifqa-core';
import { fileRefusals } from 'rifqa-core/Files';
import { FileResponse } from '../../utils/fileResponse.js';
import { requireFound } from '../../utils/requireFound.js';
import { reencodeImage } from './images.js';

const PDF_SIGNATURE = '%PDF-';
const DOCUMENT_IMAGE_DIMENSION = 2400;
const MAX_BASE_NAME_LENGTH = 100;

/** React Native's FormData percent-encodes a file name, and a browser does not. */
function decodeFileName(fileName) {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

function buildFileName(upload, extension) {
  const originalName = decodeFileName(upload.originalname);
  const baseName = normalizeLine(parse(originalName).name.replace(/\p{Cc}/gu, ''));
  return `${baseName.slice(0, MAX_BASE_NAME_LENGTH).toWellFormed() || 'file'}.${extension}`;
}

async function prepareJpeg(upload, maxDimension, refusal) {
  const content = await reencodeImage(upload.buffer, maxDimension);
  if (!content) throw new RefusalError(refusal);
  return { fileName: buildFileName(upload, 'jpg'), contentType: 'image/jpeg', content };
}

/** Turns a route's `file` into the argument of `insertFile`. The declared MIME type is ignored. */
export function prepareImage(upload, maxDimension = DOCUMENT_IMAGE_DIMENSION) {
  return prepareJpeg(upload, maxDimension, fileRefusals.NOT_AN_IMAGE);
}

/** Like `prepareImage`, and also accepts a PDF. */
export async function prepareDocument(upload) {
  if (upload.buffer.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
    return prepareJpeg(upload, DOCUMENT_IMAGE_DIMENSION, fileRefusals.NOT_A_DOCUMENT);
  }
  return {
    fileName: buildFileName(upload, 'pdf'),
    contentType: 'application/pdf',
    content: upload.buffer,
  };
}

/** Returns the new file's id. */
export async function insertFile(executor, { associationId }, { fileName, contentType, content }) {
  const { id } = await executor.queryRow(
    `INSERT INTO files (association_id, file_name, content_type, content)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [associationId, fileName, contentType, content],
  );
  return id;
}

export async function deleteStoredFile(executor, { associationId }, fileId) {
  await executor.execute('DELETE FROM files WHERE (association_id, id) = ($1, $2)', [
    associationId,
    fileId,
  ]);
}

export async function loadFileResponse(executor, { associationId }, fileId) {
  const file = await executor.queryRow(
    'SELECT file_name, content_type, content FROM files WHERE (association_id, id) = ($1, $2)',
    [associationId, fileId],
  );
  return new FileResponse(requireFound(file));
}
