import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createHttpClient } from '../../../dev/httpClient.js';
import { DEV_APP_SECRET, startTemporaryServer } from '../../../dev/localServer.js';
import { startSmtpServer } from './smtpServer.js';

const ENTRY_POINT = fileURLToPath(new URL('../../index.js', import.meta.url));
const APPLICATION_NAME = 'rifqa-fault-test';

function readListeningUrl(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The API process exited with code ${code}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).url);
    });
  });
}

/** Runs the production entry point. After `kill()`, `start()` listens on a new port. */
async function startApiProcess(env) {
  let child;
  let exit;
  let url;

  async function start() {
    child = spawn(process.execPath, [ENTRY_POINT], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    exit = once(child, 'exit');
    url = await readListeningUrl(child);
  }

  await start();
  return {
    start,
    /** Resolves to the exit code, which is null when the signal ended the process. */
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
    /** `session` is a fixture person's `api`, or `{ installId }` for a signed-out installation. */
    createClient: (session) => createHttpClient(url, session),
  };
}

/**
 * Starts two API processes and an SMTP server on loopback, with one temporary database.
 * `fixtureServer` runs no jobs: it only builds fixtures and reads results.
 */
export async function startApiCluster() {
  const fixtureServer = await startTemporaryServer();
  const smtpServer = await startSmtpServer();
  const env = {
    ...process.env,
    DATABASE_URL: fixtureServer.settings.databaseUrl,
    APP_SECRET: DEV_APP_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: smtpServer.url,
    PGAPPNAME: APPLICATION_NAME,
  };
  const apiProcesses = await Promise.all([startApiProcess(env), startApiProcess(env)]);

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
