import { createApp } from './app.js';
import { createDatabase } from './config/database.js';
import { startHttpServer } from './config/httpServer.js';
import { createJobQueue } from './config/jobQueue.js';
import { deriveKeys } from './config/keys.js';
import { createRoutes } from './routes.js';
import { createJobs } from './scripts/jobs.js';

const systemClock = { now: () => new Date() };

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
  const httpServer = await startHttpServer(settings);
  const { url } = httpServer;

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
  httpServer.mountApp(createApp({ ...dependencies, routes }));
  const jobQueue = createJobQueue({ ...dependencies, jobs: createJobs(dependencies) });

  async function stop() {
    await Promise.all([httpServer.close(), jobQueue.stop()]);
    await dependencies.database.close();
  }

  return { ...dependencies, url, routes, jobQueue, stop };
}
