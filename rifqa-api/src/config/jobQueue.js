import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { createPool } from './database.js';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;
// Lower runs first, so a backlog of mail never delays the salary.
const CRON_PRIORITY = -1;

/** Queues job `name` atomically with `transaction`. `payload` is stored: pass ids, no secrets. */
export async function enqueueJob(transaction, name, payload, { maxAttempts = 25 } = {}) {
  await transaction.execute('SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3)', [
    name,
    JSON.stringify(payload),
    maxAttempts,
  ]);
}

/**
 * Starts a runner and resolves to the function that stops it. A runner exits when it cannot record
 * a job's result, so it is replaced, and its jobs unlocked, as soon as the database answers again.
 */
async function startSupervisedRunner(options, logger) {
  const events = new EventEmitter();
  let workerPool;
  let isStopping = false;
  events.on('pool:create', (event) => {
    workerPool = event.workerPool;
  });
  const stopRequest = once(events, 'stopRequested');

  async function awaitExit(runner) {
    await Promise.race([runner.promise, stopRequest]);
    // stop() rejects when the runner has already begun to stop by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  async function superviseRunners(firstRunner) {
    await awaitExit(firstRunner);
    while (!isStopping) {
      try {
        await options.pgPool.query('SELECT graphile_worker.force_unlock_workers($1)', [
          [workerPool.id],
        ]);
        await awaitExit(await run({ ...options, events }));
      } catch (error) {
        logger.error({ err: error }, `Job runner is down; restarting in ${RESTART_DELAY_MS} ms`);
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunners(await run({ ...options, events }));
  return function stopRunner() {
    isStopping = true;
    events.emit('stopRequested');
    return supervision;
  };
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
    // Without batching, a failed write of a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.run])),
    logger: new Logger(() => (level, message) => logger[logLevels[level]](message)),
  };
  const cronItems = jobs
    .filter((job) => job.cron)
    .map((job) => ({ task: job.name, match: job.cron, options: { priority: CRON_PRIORITY } }));
  let stopRunner = null;

  return {
    async start() {
      const parsedCronItems = parseCronItems(cronItems);
      stopRunner = await startSupervisedRunner({ ...options, parsedCronItems }, logger);
    },
    /** Runs every job that is due, then resolves. */
    runDueJobs: () => runOnce(options),
    async stop() {
      await stopRunner?.();
      await pool.end();
    },
  };
}
