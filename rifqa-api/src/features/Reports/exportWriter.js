import { fork } from 'node:child_process';
import { on } from 'node:events';
import { promisify } from 'node:util';

const WRITER_URL = new URL('./writerProcess.js', import.meta.url);
const WRITER_OPTIONS = {
  execArgv: [],
  env: {},
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
};

/**
 * Returns the xlsx file of export `kind`. `batches` is an async iterator of arrays of rows. A child
 * process keeps ExcelJS's seconds of work off the event loop and returns its memory when it exits.
 */
export async function writeExportFile(kind, language, batches) {
  const writer = fork(WRITER_URL, [kind, language], WRITER_OPTIONS);
  const sendMessage = promisify(writer.send.bind(writer));
  const messages = on(writer, 'message', { close: ['close'] });
  try {
    // One batch ahead, so that PostgreSQL reads while the child writes.
    let batch = await batches.next();
    for await (const [{ needsBatch, content }] of messages) {
      if (!needsBatch) return content;
      await sendMessage(batch);
      batch = await batches.next();
    }
    throw new Error(`The export writer exited with ${writer.signalCode ?? writer.exitCode}`);
  } finally {
    writer.kill();
  }
}
