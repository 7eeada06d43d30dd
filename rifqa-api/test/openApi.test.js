import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { OPEN_API_FILE_URL, renderOpenApi } from '../../dev/openApi.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('docs/openapi.json matches the route table', async () => {
  const isCurrent = (await readFile(OPEN_API_FILE_URL, 'utf8')) === renderOpenApi(server.routes);
  assert.ok(isCurrent, 'docs/openapi.json is out of date: run "npm run openapi"');
});

test("the document carries a schema's bounds and required fields", () => {
  const { paths } = JSON.parse(renderOpenApi(server.routes));
  const { schema } = paths['/transfers'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['amount']);
  assert.deepEqual(schema.properties.amount, { type: 'integer', minimum: 1, maximum: 500 });
});
