import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createPool } from './database.js';
import { createLogger } from './logger.js';
import { SetupError } from './settings.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE = '42P01';
const silentLogger = createLogger({ level: 'silent' });

/** Runs `callback(client)` on a connection of its own. Throws SetupError if it cannot connect. */
export async function withClient(databaseUrl, callback) {
  const pool = createPool({ databaseUrl, logger: silentLogger, max: 1 });
  const client = await pool.connect().catch((error) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): set DATABASE_URL to a running server, such as postgres://user:password@localhost:5432/postgres.`,
    );
  });
  try {
    return await callback(client);
  } finally {
    client.release();
    await pool.end();
  }
}

/** Applies pending migrations, the job queue's included, and returns the names of the app's. */
export async function migrateDatabase(databaseUrl) {
  const applied = await withClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: silentLogger,
    }),
  );
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  return applied.map((migration) => migration.name);
}

async function countAppliedMigrations(client) {
  try {
    return (await client.query('SELECT name FROM migrations')).rowCount;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

export async function assertMigrated(databaseUrl) {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  if ((await withClient(databaseUrl, countAppliedMigrations)) < fileNames.length) {
    throw new SetupError(
      'The database at DATABASE_URL has pending migrations: run "npm run migrate".',
    );
  }
}
