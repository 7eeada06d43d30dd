import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { createWebBuildPolicy } from './securityHeaders.js';

export const WEB_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../rifqa-mobile/dist', import.meta.url),
);
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(response, filePath) {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  response.setHeader('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build. Screens live under /app, because the API owns the top-level paths. */
export function createWebBuildRouter() {
  const router = express.Router();
  router.use(createWebBuildPolicy(), compression());
  router.get('/app{/*screenPath}', (request, _response, next) => {
    request.url = '/index.html';
    next();
  });
  router.use(express.static(WEB_BUILD_DIRECTORY, { setHeaders: setCacheHeaders }));
  return router;
}
