import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { buildInput, getRouteCase, getRouteKey, listRecordNames, sendInput } from './routeCases.js';
import { createScenario, SCENARIO_TIME } from './scenario.js';
import { createSnapshotReader } from './snapshots.js';

const server = await startTestServer();
const readSnapshot = await createSnapshotReader(server.database);
const target = await createScenario(server);
const outsider = await createScenario(server);

const isIdentifier = (recordName) => /Id$|^card/.test(recordName);
const readSnapshots = () =>
  Promise.all([target, outsider].map(({ association }) => readSnapshot(association.id)));

// The /auth routes take credentials, which select their own association.
for (const route of server.routes.filter(({ path }) => !path.startsWith('/auth/'))) {
  const routeCase = getRouteCase(route);

  for (const recordName of listRecordNames(routeCase).filter(isIdentifier)) {
    test(`${getRouteKey(route)} answers 404 to another association's ${recordName}`, async () => {
      server.clock.set(SCENARIO_TIME);
      const snapshots = await readSnapshots();
      const input = buildInput(routeCase, {
        ...outsider.records,
        [recordName]: target.records[recordName],
      });
      for (const actor of routeCase.actors) {
        assert.equal((await sendInput(outsider.clients[actor], route, input)).status, 404);
      }
      assert.deepEqual(await readSnapshots(), snapshots);
    });
  }

  if (route.method !== 'GET') continue;
  test(`${getRouteKey(route)} returns nothing of another association`, async () => {
    server.clock.set(SCENARIO_TIME);
    const { body } = await sendInput(
      outsider.clients[routeCase.actors[0]],
      route,
      buildInput(routeCase, outsider.records),
    );
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const leakedNames = Object.keys(target.records).filter(
      (name) => isIdentifier(name) && text.includes(target.records[name]),
    );
    assert.deepEqual(leakedNames, []);
  });
}

test('every foreign key includes the association', async () => {
  const rows = await server.database.queryRows(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace
       AND pg_get_constraintdef(oid) !~ 'REFERENCES (associations\\(id|\\w+\\(association_id, )'`,
  );
  assert.deepEqual(rows, []);
});
