// A sheet is `{ name, rows }`. A row is `{ line, cells }`, with at least one non-blank text cell.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { RefusalError } from 'rifqa-core';
import { rosterImportRefusals } from 'rifqa-core/RosterImport';

const WORKER_URL = new URL('./readSheets.worker.js', import.meta.url);
const WORKER_LIMITS = { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 8 };
const WORKER_TIMEOUT_MS = 30_000;
const OVER_LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

let previousRead = Promise.resolve();

async function runWorker(source) {
  const worker = new Worker(WORKER_URL, { workerData: source, resourceLimits: WORKER_LIMITS });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [{ sheets, refusal, details }] = await once(worker, 'message', { signal });
    if (refusal) throw new RefusalError(refusal, details);
    return sheets;
  } catch (error) {
    if (!OVER_LIMIT_ERROR_CODES.includes(error.code)) throw error;
    throw new RefusalError(rosterImportRefusals.ROSTER_TOO_COMPLEX);
  } finally {
    await worker.terminate();
  }
}

/**
 * Resolves to the sheets of `source`, which is `{ bytes }` or `{ text }`. A few bytes of a workbook
 * can describe millions of cells, so parsing runs in one memory-capped thread at a time.
 */
export function readSheets(source) {
  const read = previousRead.then(() => runWorker(source));
  previousRead = read.then(
    () => undefined,
    () => undefined,
  );
  return read;
}
