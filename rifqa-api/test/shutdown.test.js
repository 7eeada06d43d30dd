import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { createHttpClient } from '../../dev/httpClient.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { startTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = await startTestServer();

test('SIGTERM lets a request in progress finish, then exits with 0', async (context) => {
  const admin = await (await createAssociation(server)).addPerson('admin');
  const serverProcess = await startServerProcess({ databaseUrl: server.settings.databaseUrl });
  context.after(() => serverProcess.stop('SIGKILL'));
  const api = createHttpClient(serverProcess.url, { getToken: admin.api.getToken });

  const pending = await server.database.runTransaction(async (transaction) => {
    await transaction.execute('LOCK TABLE teams');
    const response = api.get('/teams');
    await waitUntil('the request waits for the lock', () =>
      transaction.execute(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      ),
    );
    const exit = serverProcess.stop();
    await waitUntil('the server stops accepting requests', () =>
      api.get('/health').then(
        () => false,
        () => true,
      ),
    );
    return { response, exit };
  });

  assert.equal((await pending.response).status, 200);
  assert.equal((await pending.exit).exitCode, 0);
});
