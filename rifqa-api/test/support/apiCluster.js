import { createHttpClient } from '../../../dev/httpClient.js';
import { startTemporaryServer } from '../../../dev/localServer.js';
import { startServerProcess } from '../../../dev/serverProcess.js';
import { startSmtpServer } from './smtpServer.js';

const APPLICATION_NAME = 'rifqa-fault-test';

/** After `kill()`, `start()` runs a new process on a new port. */
async function startApiProcess(options) {
  let serverProcess = await startServerProcess(options);
  return {
    async start() {
      serverProcess = await startServerProcess(options);
    },
    kill: (signal = 'SIGKILL') => serverProcess.stop(signal),
    /** `session` is a fixture person's `api`, or `{ installId }` for a signed-out installation. */
    createClient: (session) => createHttpClient(serverProcess.url, session),
  };
}

/**
 * Starts two API processes and an SMTP server on loopback, with one temporary database.
 * `fixtureServer` runs no jobs: it only builds fixtures and reads results.
 */
export async function startApiCluster() {
  const fixtureServer = await startTemporaryServer();
  const smtpServer = await startSmtpServer();
  const options = {
    databaseUrl: fixtureServer.settings.databaseUrl,
    env: { SMTP_URL: smtpServer.url, PGAPPNAME: APPLICATION_NAME },
  };
  const apiProcesses = await Promise.all([startApiProcess(options), startApiProcess(options)]);

  return {
    fixtureServer,
    smtpServer,
    apiProcesses,
    dropConnections: () =>
      fixtureServer.database.execute(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1`,
        [APPLICATION_NAME],
      ),
    async stop() {
      await Promise.all(apiProcesses.map((apiProcess) => apiProcess.kill()));
      await Promise.all([smtpServer.stop(), fixtureServer.stop()]);
    },
  };
}
