import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import dotenv from 'dotenv';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
  withClient,
} from '../rifqa-api/src/config/migrations.js';
import { readDatabaseUrl } from '../rifqa-api/src/config/settings.js';

dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });

const LOCAL_SERVER_URL = 'postgres://localhost:5432/postgres';

function getServerUrl() {
  return readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_SERVER_URL });
}

/** Returns the URL of database `name` on the server at DATABASE_URL. */
export function getDatabaseUrl(name) {
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name) {
  await withClient(getServerUrl(), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}

/**
 * Creates database `name` unless it exists, and fills it with `initialize(databaseUrl)`.
 * It is built under a staging name, so an interrupted run never leaves it half filled.
 */
export function ensureDatabase(name, initialize) {
  return withClient(getServerUrl(), async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount > 0) return;
    const stagingName = `${name}_staging`;
    await dropDatabase(stagingName);
    await client.query(`CREATE DATABASE ${stagingName} ENCODING 'UTF8' TEMPLATE template0`);
    await initialize(getDatabaseUrl(stagingName));
    await client.query(`ALTER DATABASE ${stagingName} RENAME TO ${name}`);
  });
}

async function ensureMigratedTemplate() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(fileName).update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  const name = `rifqa_template_${hash.digest('hex').slice(0, 12)}`;
  await ensureDatabase(name, migrateDatabase);
  return name;
}

/** Returns `{ name, url, drop }` of a new database, migrated unless `isEmpty`. */
export async function createTemporaryDatabase({ isEmpty = false } = {}) {
  const name = `rifqa_test_${randomBytes(6).toString('hex')}`;
  const template = isEmpty ? 'template0' : await ensureMigratedTemplate();
  await withClient(getServerUrl(), (client) =>
    client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${template}`),
  );
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
