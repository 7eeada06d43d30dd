import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { commonRefusals, createFieldError, parseInput, RefusalError } from 'rifqa-core';
import { idField } from 'rifqa-core/fields';
import { fileRefusals, MAX_UPLOAD_BYTES } from 'rifqa-core/Files';
import { z } from 'zod';

const MAX_JSON_BYTES = 1024 * 1024;

const idParamsSchema = z.record(z.string(), idField());
const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));
const multipartParser = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 30, fieldSize: 256 * 1024 },
});

async function parseMultipartBody({ field, required }, request, response) {
  try {
    await promisify(multipartParser.single(field))(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw new RefusalError(fileRefusals.FILE_TOO_LARGE);
    throw createFieldError(field, 'invalid', `Malformed multipart body: ${error.message}`);
  }
  if (required && !request.file) throw createFieldError(field, 'required', 'A file is required');
}

function parseParams(route, request) {
  if (!route.path.includes(':')) return {};
  const result = (route.params ?? idParamsSchema).safeParse({ ...request.params });
  if (!result.success) throw new RefusalError(commonRefusals.NOT_FOUND);
  return result.data;
}

/** Reads and validates the input that `route` declares. Undeclared input is never read. */
export async function readInput(route, request, response) {
  const params = parseParams(route, request);
  if (route.upload) await parseMultipartBody(route.upload, request, response);
  if (route.body) await parseJsonBody(request, response);
  return {
    params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    file: request.file,
  };
}
