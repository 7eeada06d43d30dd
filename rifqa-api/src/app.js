import express from 'express';
import { commonRefusals, RefusalError } from 'rifqa-core';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createApiRouter } from './middleware/router.js';
import { createApiHeaders } from './middleware/securityHeaders.js';
import { createWebBuildRouter } from './middleware/webBuild.js';

export function createApp(dependencies) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', dependencies.settings.trustProxy);
  app.use(createApiHeaders());
  app.use(createApiRouter(dependencies));
  app.use(createWebBuildRouter());
  app.use(() => {
    throw new RefusalError(commonRefusals.NOT_FOUND);
  });
  app.use(createErrorHandler(dependencies));
  return app;
}
