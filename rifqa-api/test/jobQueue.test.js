import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createDatabase } from '../src/config/database.js';
import { createJobQueue, enqueueJob } from '../src/config/jobQueue.js';
import { withClient } from '../src/config/migrations.js';
import { waitUntil } from './support/waitUntil.js';

function createRecordingLogger() {
  const errors = [];
  return { errors, error: (entry) => errors.push(entry), warn() {}, debug() {} };
}

/** Returns a temporary database whose connections `startOutage` drops and then refuses. */
async function createInterruptibleDatabase() {
  const target = await createTemporaryDatabase();
  // PostgreSQL cannot disallow connections to the database of the current session.
  const control = await createTemporaryDatabase({ isEmpty: true });
  const runControlQuery = (sql) => withClient(control.url, (client) => client.query(sql));
  return {
    url: target.url,
    async startOutage() {
      await runControlQuery(`ALTER DATABASE ${target.name} ALLOW_CONNECTIONS false`);
      await runControlQuery(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${target.name}'`,
      );
    },
    endOutage: () => runControlQuery(`ALTER DATABASE ${target.name} ALLOW_CONNECTIONS true`),
    drop: () => Promise.all([target.drop(), control.drop()]),
  };
}

test('a job that fails during a database outage is retried when the outage ends', async (t) => {
  const { url: databaseUrl, startOutage, endOutage, drop } = await createInterruptibleDatabase();
  const logger = createRecordingLogger();
  const database = createDatabase({ databaseUrl, logger });
  const attemptNumbers = [];
  async function failFirstAttempt(_payload, { job }) {
    attemptNumbers.push(job.attempts);
    if (job.attempts > 1) return;
    await startOutage();
    throw new Error('Attempt 1 failed');
  }
  const jobs = [{ name: 'failFirstAttempt', run: failFirstAttempt }];
  const jobQueue = createJobQueue({ settings: { databaseUrl }, logger, jobs });
  t.after(async () => {
    await Promise.all([jobQueue.stop(), database.close()]);
    await drop();
  });

  await enqueueJob(database, 'failFirstAttempt', {});
  await jobQueue.start();
  await waitUntil('the queue cannot record the failure', () =>
    logger.errors.some((entry) => /Failed to fail jobs/.test(entry)),
  );
  await endOutage();
  await waitUntil('the job runs again', () => attemptNumbers.length > 1);

  assert.deepEqual(attemptNumbers, [1, 2]);
});
