import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './config/database.js';
import { createJobQueue } from './config/jobQueue.js';
import { deriveKeys } from './config/keys.js';
import { createRoutes } from './routes.js';
import { createJobs } from './scripts/jobs.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const systemClock = { now: () => new Date() };

async function closeHttpServer(httpServer) {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  httpServer.close();
  await once(httpServer, 'close');
  clearTimeout(timer);
}

/**
 * Builds the API from the given parts and listens. Jobs run after `jobQueue.start()`.
 * `mailer` is `{ send({ to, subject, text, html }) }` and `sms` is `{ send({ to, text }) }`;
 * the app offers a channel only when it is not null.
 */
export async function startServer({
  settings,
  logger,
  mailer = null,
  sms = null,
  clock = systemClock,
}) {
  const httpServer = createServer().listen(settings.port, settings.host);
  await once(httpServer, 'listening');
  const hostname = settings.host === '0.0.0.0' ? 'localhost' : settings.host;
  const url = `http://${hostname}:${httpServer.address().port}`;

  const dependencies = {
    settings: { ...settings, publicUrl: settings.publicUrl ?? url },
    database: createDatabase({ databaseUrl: settings.databaseUrl, logger }),
    keys: deriveKeys(settings.appSecret),
    logger,
    mailer,
    sms,
    clock,
  };
  const routes = createRoutes(dependencies);
  httpServer.on('request', createApp({ ...dependencies, routes }));
  const jobQueue = createJobQueue({ ...dependencies, jobs: createJobs(dependencies) });

  async function stop() {
    await Promise.all([closeHttpServer(httpServer), jobQueue.stop()]);
    await dependencies.database.close();
  }

  return { ...dependencies, url, routes, jobQueue, stop };
}
