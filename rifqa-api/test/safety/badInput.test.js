// FUZZ_CASE_COUNT=100000 tries every bad value in every field instead of a seeded sample.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';
import { buildSampleJpeg } from '../../../dev/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { buildInput, buildPath, getRouteCase, getRouteKey, sendInput } from './routeCases.js';
import { createScenario, SCENARIO_TIME } from './scenario.js';
import { createSnapshotReader } from './snapshots.js';

const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 20);
const SEED = 1448;

const BAD_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(9000),
  '%_\\',
  "'; --",
  '__proto__',
  '-1',
  '99999999999999999999',
  '0000-01-01',
  '2031-02-30',
  '2031-06-10T09:00:00+23:59',
  `2031-06-10T09:00:00.${'1'.repeat(200)}Z`,
  '00000000-0000-0000-0000-000000000000',
  'W251bGwsbnVsbF0',
];
const BAD_VALUES = [
  ...BAD_TEXTS,
  null,
  true,
  0,
  -1,
  1.5,
  1_000_000,
  2 ** 31,
  1e308,
  [],
  [null],
  {},
  { toString: 1 },
];
const BAD_FILES = [
  new File([], 'empty.jpg'),
  new File(['<svg onload="alert(1)"/>'], 'image.png', { type: 'image/png' }),
  new File([(await buildSampleJpeg()).subarray(0, 300)], 'truncated.jpg'),
  new File(['PK\x03\x04\0\0'], 'truncated.xlsx'),
  new File(['name\na\0b'], 'nul\0.csv'),
  new File(['%PDF-'], `../\r\n${'x'.repeat(500)}.exe`),
];
const BAD_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['application/json', '[]'],
  ['application/json; charset=unknown', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="a"\r\n'],
];

const server = await startTestServer();
const readSnapshot = await createSnapshotReader(server.database);
const sharedScenario = await createScenario(server);

function listFieldNames(schema) {
  if (!schema) return [];
  const jsonSchema = z.toJSONSchema(schema, { unrepresentable: 'any' });
  const variants = jsonSchema.oneOf ?? jsonSchema.anyOf ?? [jsonSchema];
  return variants.flatMap((variant) => Object.keys(variant.properties ?? {}));
}

/** Returns every input that differs from the valid `input` by one bad value. */
function listBadInputs(route, input) {
  const replaceFields = (part, names, values) =>
    names.flatMap((name) =>
      values.map((value) => ({ ...input, [part]: { ...input[part], [name]: value } })),
    );
  const queryNames = [
    ...listFieldNames(route.query),
    ...(route.method === 'GET' ? ['seasonId'] : []),
  ];
  return [
    ...replaceFields(
      'params',
      Object.keys(input.params),
      BAD_TEXTS.filter((text) => text && text.isWellFormed()),
    ),
    ...replaceFields('query', queryNames, BAD_TEXTS),
    ...replaceFields('body', listFieldNames(route.body), input.file ? BAD_TEXTS : BAD_VALUES),
    ...(route.upload ? BAD_FILES.map((file) => ({ ...input, file })) : []),
  ];
}

function sampleInputs(inputs) {
  if (inputs.length <= CASE_COUNT) return inputs;
  return fc.sample(fc.subarray(inputs, { minLength: CASE_COUNT, maxLength: CASE_COUNT }), {
    seed: SEED,
    numRuns: 1,
  })[0];
}

/** Sends each request, and asserts that none fails with a 5xx or is refused after writing. */
async function assertHandledCleanly(association, requests, sendRequest) {
  let snapshot = await readSnapshot(association.id);
  for (const request of requests) {
    const { status } = await sendRequest(request);
    const description = `${status} for ${inspect(request, { maxStringLength: 60 })}`;
    assert.ok(status < 500, description);
    const nextSnapshot = await readSnapshot(association.id);
    if (status >= 400)
      assert.deepEqual(nextSnapshot, snapshot, `Partial write with ${description}`);
    snapshot = nextSnapshot;
  }
}

for (const route of server.routes) {
  const routeCase = getRouteCase(route);
  if (listBadInputs(route, routeCase).length === 0) continue;

  test(`${getRouteKey(route)} handles bad values`, async () => {
    server.clock.set(SCENARIO_TIME);
    const { association, clients, records } =
      route.method === 'GET' ? sharedScenario : await createScenario(server);
    const inputs = sampleInputs(listBadInputs(route, buildInput(routeCase, records)));
    await assertHandledCleanly(association, inputs, (input) =>
      sendInput(clients[routeCase.actors[0]], route, input),
    );
  });

  if (!route.body && !route.upload) continue;
  test(`${getRouteKey(route)} handles malformed bodies`, async () => {
    server.clock.set(SCENARIO_TIME);
    const { association, clients, records } = sharedScenario;
    const url = server.url + buildPath(route, buildInput(routeCase, records));
    const authorization = `Bearer ${clients[routeCase.actors[0]].getToken?.()}`;
    await assertHandledCleanly(association, BAD_BODIES, async ([contentType, body]) => {
      const response = await fetch(url, {
        method: route.method,
        body,
        headers: { authorization, 'content-type': contentType },
      });
      await response.arrayBuffer();
      return response;
    });
  });
}
