import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createAssociation } from '../../../dev/fixtures.js';
import { buildFormData, createHttpClient } from '../../../dev/httpClient.js';
import { startServerProcess } from '../../../dev/serverProcess.js';
import { buildWorkbook } from '../support/rosters.js';
import { startTestServer } from '../support/testServer.js';

const MEMORY_CAP_MB = 512;
const MEGABYTE = 1024 * 1024;
const PARALLEL_COPY_COUNT = 3;

const server = await startTestServer();

/** Returns `[expectedCode, method, path, body]` for each limit. */
async function buildOversizedRequests() {
  const importRoster = (file) => ['POST', '/people/import', buildFormData({ file })];
  const hugeImage = await sharp({
    create: { width: 8000, height: 8000, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  return [
    ['TOO_LARGE', 'POST', '/teams', { name: 'x'.repeat(2 * MEGABYTE) }],
    ['FILE_TOO_LARGE', ...importRoster(Buffer.alloc(40 * MEGABYTE))],
    ['IMAGE_TOO_LARGE', 'PATCH', '/association', buildFormData({ logo: hugeImage })],
    ['ROSTER_TOO_MANY_ROWS', ...importRoster(Buffer.from(`name\n${'Ali\n'.repeat(3_000_000)}`))],
    [
      'ROSTER_UNPACKED_TOO_LARGE',
      ...importRoster(await buildWorkbook({ Roster: [['name'], ['a'.repeat(25 * MEGABYTE)]] })),
    ],
  ];
}

test('parallel over-limit requests are refused within the memory cap', async (context) => {
  const admin = await (await createAssociation(server)).addPerson('admin');
  const serverProcess = await startServerProcess({
    databaseUrl: server.settings.databaseUrl,
    nodeArgs: [`--max-old-space-size=${MEMORY_CAP_MB / 2}`],
  });
  context.after(() => serverProcess.stop());
  const api = createHttpClient(serverProcess.url, { getToken: admin.api.getToken });
  const requests = (await buildOversizedRequests()).flatMap((request) =>
    Array(PARALLEL_COPY_COUNT).fill(request),
  );

  const responses = await Promise.all(
    requests.map(([, ...request]) => api.sendRequest(...request)),
  );
  const { peakMemoryMb } = await serverProcess.stop();

  assert.deepEqual(
    responses.map(({ body }) => body.code),
    requests.map(([expectedCode]) => expectedCode),
  );
  assert.ok(peakMemoryMb < MEMORY_CAP_MB, `Peak resident memory was ${peakMemoryMb} MB`);
});
