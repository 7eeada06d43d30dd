import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startTemporaryServer } from '../../../dev/localServer.js';

/** Starts one server and database for the calling test file. Each test makes its own association. */
export async function startTestServer(options) {
  const server = await startTemporaryServer(options);
  afterEach(() => server.clock.reset());
  after(() => server.stop());
  return server;
}

/** Asserts that `response` is the rifqa-core `refusal`. */
export function assertRefusal(response, { status, code }) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

export function assertFieldError(response, fieldName, code) {
  assert.deepEqual(
    { status: response.status, code: response.body.fields?.[fieldName]?.code },
    { status: 422, code },
  );
}
