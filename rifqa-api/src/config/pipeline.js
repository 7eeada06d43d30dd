// Statements that are started on one connection without an await between them share a round trip.
// PostgreSQL still runs them one after another, each with a new snapshot.
import { Socket } from 'node:net';
import pg from 'pg';

/** Sends the statements of one event loop tick in one socket write. */
export class PipelinedClient extends pg.Client {
  #socket;

  constructor(config) {
    const socket = new Socket();
    super({ ...config, pipeline: true, stream: () => socket });
    this.#socket = socket;
  }

  query(...args) {
    this.#socket.cork();
    process.nextTick(() => this.#socket.uncork());
    return super.query(...args);
  }
}

/**
 * Like Promise.all for the `steps` of one transaction, but it waits for every step and rejects with
 * the first error in step order. A step also runs when an earlier one throws, and is rolled back.
 */
export async function awaitPipeline(steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
