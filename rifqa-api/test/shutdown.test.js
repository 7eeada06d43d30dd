import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import express from 'express';
import { createAssociation } from '../../dev/fixtures.js';
import { createHttpClient } from '../../dev/httpClient.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { startHttpServer } from '../src/config/httpServer.js';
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

test('a keep-alive connection that is busy at shutdown is told to close', async () => {
  const rawRequest = 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n';
  const httpServer = await startHttpServer({ host: '127.0.0.1', port: 0 });
  const app = express().use((_request, response) => app.emit('pendingResponse', response));
  httpServer.mountApp(app);
  const socket = connect(new URL(httpServer.url).port, '127.0.0.1');

  socket.write(rawRequest);
  const [firstResponse] = await once(app, 'pendingResponse');
  const closePromise = httpServer.close();
  socket.write(rawRequest);
  const [secondResponse] = await once(app, 'pendingResponse');
  firstResponse.end();
  secondResponse.end();

  assert.deepEqual((await readText(socket)).match(/Connection: \S+/g), [
    'Connection: keep-alive',
    'Connection: close',
  ]);
  await closePromise;
});
