import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { readSettings } from '../src/config/settings.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/rifqa',
  APP_SECRET: 'x'.repeat(32),
};

function runServerCommand(databaseUrl) {
  const env = { ...VALID_ENVIRONMENT, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
  return spawnSync(process.execPath, [join(import.meta.dirname, '../index.js')], {
    env,
    cwd: tmpdir(),
    encoding: 'utf8',
  });
}

for (const [name, value] of [
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost'],
  ['APP_SECRET', ''],
  ['APP_SECRET', 'short'],
  ['HOST', 'not a host'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.org'],
  ['SMTP_URL', 'https://example.org'],
  ['MAIL_FROM', 'Rifqa'],
  ['TRUST_PROXY', 'everyone'],
]) {
  test(`${name}="${value}" is refused by name`, () => {
    assert.throws(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value }), {
      message: new RegExp(`^${name} must `),
    });
  });
}

test('no proxy is trusted by default', () => {
  assert.equal(readSettings(VALID_ENVIRONMENT).trustProxy, false);
});

test('an unmigrated database stops the start with the command to run', async (context) => {
  const database = await createTemporaryDatabase({ isEmpty: true });
  context.after(database.drop);
  const { status, stderr } = runServerCommand(database.url);
  assert.equal(status, 1);
  assert.match(stderr, /npm run migrate/);
});

test('an unreachable database stops the start with one sentence', async () => {
  const database = await createTemporaryDatabase({ isEmpty: true });
  await database.drop();
  const { status, stderr } = runServerCommand(database.url);
  assert.equal(status, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL .* set DATABASE_URL .*\.\n$/);
});
