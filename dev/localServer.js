import { createLogger } from '../rifqa-api/src/config/logger.js';
import { readSettings } from '../rifqa-api/src/config/settings.js';
import { startServer } from '../rifqa-api/src/server.js';
import { createTemporaryDatabase } from './databases.js';
import { createAdjustableClock, createRecordingSender } from './standIns.js';

export const DEV_APP_SECRET = 'rifqa-development-secret-not-for-production';

/** Starts the API on loopback with stand-ins. `env` overrides settings and `parts` stand-ins. */
export function startLocalServer({ databaseUrl, env, ...parts }) {
  return startServer({
    settings: readSettings({
      DATABASE_URL: databaseUrl,
      APP_SECRET: DEV_APP_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    }),
    logger: createLogger({ level: 'error' }),
    mailer: createRecordingSender(),
    sms: createRecordingSender(),
    clock: createAdjustableClock(),
    ...parts,
  });
}

/** Like startLocalServer, on a new database that `stop()` drops. */
export async function startTemporaryServer(options) {
  const temporaryDatabase = await createTemporaryDatabase();
  const server = await startLocalServer({ ...options, databaseUrl: temporaryDatabase.url });
  return {
    ...server,
    async stop() {
      await server.stop();
      await temporaryDatabase.drop();
    },
  };
}
