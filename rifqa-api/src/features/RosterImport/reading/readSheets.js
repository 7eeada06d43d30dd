// A sheet is `{ name, rows }`. A row is `{ line, cells }`, with at least one non-blank text cell.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { RefusalError } from 'rifqa-core';
import { rosterImportRefusals } from 'rifqa-core/RosterImport';

const READER_URL = new URL('./readerProcess.js', import.meta.url);
const READER_OPTIONS = {
  execArgv: ['--max-old-space-size=128', '--max-semi-space-size=4'],
  timeout: 30_000,
  serialization: 'advanced',
  stdio: 'ignore',
};

let previousRead = Promise.resolve();

async function runReader(source) {
  const reader = fork(READER_URL, READER_OPTIONS);
  let reply = {};
  reader.once('message', (message) => {
    reply = message;
    reader.disconnect();
  });
  reader.send(source);
  const [exitCode, signal] = await once(reader, 'exit');

  if (reply.sheets) return reply.sheets;
  if (reply.refusal) throw new RefusalError(reply.refusal, reply.details);
  // SIGABRT at the heap limit, or SIGTERM at the timeout.
  if (signal) throw new RefusalError(rosterImportRefusals.ROSTER_TOO_COMPLEX);
  throw reply.error ?? new Error(`The roster reader exited with code ${exitCode}`);
}

/**
 * Resolves to the sheets of `source`, which is `{ bytes }` or `{ text }` with an optional
 * `separator`. A few bytes of a workbook can describe millions of cells, so files are parsed one at
 * a time in a memory-capped process. A worker thread at its cap can abort the whole server.
 */
export function readSheets(source) {
  const read = previousRead.then(() => runReader(source));
  previousRead = Promise.allSettled([read]).then(() => undefined);
  return read;
}
