import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiRouter } from '../../src/middleware/router.js';
import { startTestServer } from '../support/testServer.js';
import { EVERYONE, SIGNED_OUT, STAFF } from './cases/actors.js';
import { buildInput, getRouteCase, getRouteKey, ROUTE_CASES, sendInput } from './routeCases.js';
import { createScenario, SCENARIO_TIME } from './scenario.js';
import { createSnapshotReader } from './snapshots.js';

const server = await startTestServer();
const readSnapshot = await createSnapshotReader(server.database);
const sharedScenario = await createScenario(server);

async function getStatus({ clients, records }, actor, route) {
  return (await sendInput(clients[actor], route, buildInput(getRouteCase(route), records))).status;
}

async function getStatusWithoutAbility(actor, route, ability) {
  const setWithdrawnAbilities = (abilities) =>
    server.database.execute(
      'UPDATE people SET withdrawn_abilities = $3 WHERE (association_id, id) = ($1, $2)',
      [sharedScenario.association.id, sharedScenario.records[`${actor}Id`], abilities],
    );
  await setWithdrawnAbilities([ability]);
  return getStatus(sharedScenario, actor, route).finally(() => setWithdrawnAbilities([]));
}

function getExpectedRefusal({ hiddenFrom }, actor) {
  if (SIGNED_OUT.includes(actor)) return 401;
  return hiddenFrom.includes(actor) ? 404 : 403;
}

test('every route has a case, and every case a route', () => {
  assert.deepEqual(server.routes.map(getRouteKey).sort(), Object.keys(ROUTE_CASES).sort());
});

test('a route without a permission stops the start', () => {
  assert.throws(
    () => createApiRouter({ ...server, routes: [{ method: 'GET', path: '/open' }] }),
    /GET \/open declares unknown permission/,
  );
});

for (const route of server.routes) {
  test(`${getRouteKey(route)} serves its actors`, async () => {
    server.clock.set(SCENARIO_TIME);
    const { actors, status: expectedStatus } = getRouteCase(route);
    for (const actor of actors) {
      const scenario = route.method === 'GET' ? sharedScenario : await createScenario(server);
      const status = await getStatus(scenario, actor, route);
      assert.ok(
        expectedStatus ? status === expectedStatus : status < 300,
        `${actor} got ${status}`,
      );
    }
  });

  test(`${getRouteKey(route)} refuses everyone else and writes nothing`, async () => {
    server.clock.set(SCENARIO_TIME);
    const routeCase = getRouteCase(route);
    const snapshot = await readSnapshot(sharedScenario.association.id);
    const actual = {};
    const expected = {};
    for (const actor of EVERYONE) {
      if (!routeCase.actors.includes(actor)) {
        actual[actor] = await getStatus(sharedScenario, actor, route);
      } else if (routeCase.ability && STAFF.includes(actor)) {
        actual[actor] = await getStatusWithoutAbility(actor, route, routeCase.ability);
      }
      if (actor in actual) expected[actor] = getExpectedRefusal(routeCase, actor);
    }
    assert.deepEqual(actual, expected);
    assert.deepEqual(await readSnapshot(sharedScenario.association.id), snapshot);
  });
}
