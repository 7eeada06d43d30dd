import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { createPool } from './database.js';

const JOB_CONCURRENCY = 2;

/** Queues job `name` atomically with `transaction`. `payload` is stored: pass ids, no secrets. */
export async function enqueueJob(transaction, name, payload, { maxAttempts = 25 } = {}) {
  await transaction.execute('SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3)', [
    name,
    JSON.stringify(payload),
    maxAttempts,
  ]);
}

/** Each of `jobs` is `{ name, run(payload, helpers), cron? }`. A job that throws is retried. */
export function createJobQueue({ settings, logger, jobs }) {
  // Two extra connections: one for LISTEN and one for the cron scheduler.
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger, max: JOB_CONCURRENCY + 2 });
  const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
  const options = {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.run])),
    logger: new Logger(() => (level, message) => logger[logLevels[level]](message)),
  };
  const cronItems = jobs
    .filter((job) => job.cron)
    .map((job) => ({ task: job.name, match: job.cron }));
  let runner = null;

  return {
    async start() {
      runner = await run({ ...options, parsedCronItems: parseCronItems(cronItems) });
    },
    /** Runs every job that is due, then resolves. */
    runDueJobs: () => runOnce(options),
    async stop() {
      await runner?.stop();
      await pool.end();
    },
  };
}
