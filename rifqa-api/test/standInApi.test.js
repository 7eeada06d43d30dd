// Runs one set of cases against the real server and against the app tests' stand-in API.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { createAssociation } from '../../dev/fixtures.js';
import { buildFormData, createHttpClient } from '../../dev/httpClient.js';
import { createStandInApi } from '../../rifqa-mobile/test/standInApi/index.js';
import { STAND_IN_ADMIN, STAND_IN_CODES } from '../../rifqa-mobile/test/standInApi/seed.js';
import { UNKNOWN_CODE } from './support/installation.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
await (await createAssociation(server)).addPerson('admin', STAND_IN_ADMIN);
const invoice = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

/** A case returns steps of [caller, 'METHOD /path', body, expectedStatus, expectedBodyFields]. */
const CASES = {
  'staff sign-in': () => [
    [null, 'POST /auth/staff', { ...STAND_IN_ADMIN, password: 'wrong' }, 401],
    [null, 'POST /auth/staff', STAND_IN_ADMIN, 200],
  ],
  lockout: ({ codes }) => [
    [null, 'POST /auth/card', { code: UNKNOWN_CODE }, 401, { message: 'Code not recognised' }],
    [null, 'POST /auth/card', { code: UNKNOWN_CODE }, 401, { retryAfter: undefined }],
    [null, 'POST /auth/card', { code: UNKNOWN_CODE }, 401, { retryAfter: 60 }],
    [null, 'POST /auth/card', { code: codes.student }, 429],
  ],
  'access control': () => [
    [null, 'GET /schedule', undefined, 401],
    [null, 'POST /auth/refresh', { refreshToken: 'unknown' }, 401],
    ['supervisor', 'GET /me/wallet', undefined, 403],
    ['student', 'POST /grants', {}, 403],
    ['student', 'POST /auth/sign-out', undefined, 204],
    ['student', 'GET /me', undefined, 401],
  ],
  reads: () =>
    ['/health', '/me', '/season', '/schedule', '/posts', '/qr-token'].map((path) => [
      'student',
      `GET ${path}`,
      undefined,
      200,
    ]),
  transfers: ({ codes }) => [
    ['student', 'POST /transfers', { toCardCode: codes.classmate, amount: 50 }, 201, { fee: 3 }],
    ['student', 'GET /me/wallet', undefined, 200, { balance: 47 }],
    ['classmate', 'GET /me/wallet', undefined, 200, { balance: 50 }],
    ['student', 'GET /me/txns', undefined, 200, { nextCursor: null }],
    ['student', 'POST /transfers', { toCardCode: codes.classmate, amount: 47 }, 409],
    ['student', 'POST /transfers', { toCardCode: codes.classmate, amount: 501 }, 422],
    ['student', 'POST /transfers', { toCardCode: codes.student, amount: 1 }, 422],
    ['student', 'POST /transfers', { toCardCode: UNKNOWN_CODE, amount: 1 }, 404],
  ],
  orders: ({ itemId }) => [
    ['classmate', 'POST /orders', { itemId, qty: 1 }, 409, { code: 'INSUFFICIENT_BALANCE' }],
    ['student', 'POST /orders', { itemId, qty: 1 }, 201, { status: 'pending' }],
    ['student', 'POST /orders', { itemId, qty: 1 }, 409, { message: 'Out of stock' }],
  ],
  attendance: ({ activityId, personId }) => [
    ['supervisor', 'POST /attendance', { activityId, personId }, 201, { status: 'present' }],
    [
      'supervisor',
      'POST /attendance',
      { activityId, personId },
      409,
      { message: 'Already marked' },
    ],
  ],
  allowance: ({ personId, teamId }) => [
    ['supervisor', 'POST /grants', { personId, amount: 90 }, 201, { kind: 'grant' }],
    [
      'supervisor',
      'POST /grants',
      { personId, amount: 20 },
      409,
      { message: 'Daily allowance exceeded' },
    ],
    ['supervisor', 'POST /team-points', { teamId, points: 100, reason: 'Tidy' }, 201],
    ['supervisor', 'POST /team-points', { teamId, points: 1, reason: 'Tidy' }, 409],
  ],
  expenses: () => {
    const fields = { amount: '12.50', description: 'Water' };
    return [
      ['student', 'POST /expenses', buildFormData({ ...fields, invoice }), 201, fields],
      ['student', 'POST /expenses', buildFormData(fields), 422],
      ['classmate', 'POST /expenses', buildFormData({ ...fields, invoice }), 403],
    ];
  },
};

function createStandInTarget() {
  const { seed, handleRequest } = createStandInApi();
  return {
    sendRequest: handleRequest,
    codes: STAND_IN_CODES,
    personId: seed.people.student.id,
    itemId: seed.item.id,
    teamId: seed.team.id,
    activityId: seed.activity.id,
  };
}

/** Creates the stand-in's seed on the real server. */
async function createServerTarget() {
  const association = await createAssociation(server, { requiresPhoneApproval: false });
  const committee = await association.addCommittee();
  const student = await association.addPerson('student', {
    balance: 100,
    committeeId: committee.id,
  });
  const classmate = await association.addPerson('student');
  const supervisor = await association.addPerson('supervisor');
  await supervisor.api.post('/posts', { type: 'news', title: 'Welcome', bodyMd: 'Text' });
  const installId = randomUUID();
  return {
    sendRequest: ({ method, path, body, token }) =>
      createHttpClient(server.url, { installId, getToken: () => token }).sendRequest(
        method,
        path,
        body,
      ),
    codes: {
      student: student.cardCode,
      classmate: classmate.cardCode,
      supervisor: supervisor.cardCode,
    },
    personId: student.id,
    itemId: (await association.addStoreItem({ stock: 1 })).id,
    teamId: (await association.addTeam()).id,
    activityId: (await association.addActivity()).id,
  };
}

/** Runs the steps against `target`, checks each expectation, and returns the response bodies. */
async function runCase(target, listSteps) {
  const tokens = {};
  for (const [name, code] of Object.entries(target.codes)) {
    const response = await target.sendRequest({
      method: 'POST',
      path: '/auth/card',
      body: { code },
    });
    tokens[name] = response.body.token;
  }
  const bodies = [];
  for (const [caller, route, body, expectedStatus, expectedFields = {}] of listSteps(target)) {
    const [method, path] = route.split(' ');
    const response = await target.sendRequest({ method, path, body, token: tokens[caller] });
    assert.equal(response.status, expectedStatus, `${route}: ${JSON.stringify(response.body)}`);
    for (const [name, expected] of Object.entries(expectedFields)) {
      assert.equal(response.body[name], expected, `${route}: ${name}`);
    }
    if (response.status !== 204) bodies.push(response.body);
  }
  return bodies;
}

/** Every value in `standInValue` must exist in `serverValue` with the same type. */
function assertShapeIsSubset(standInValue, serverValue, path) {
  assert.equal(typeof standInValue, typeof serverValue, `Type of ${path}`);
  if (typeof standInValue !== 'object' || standInValue === null) return;
  for (const [key, value] of Object.entries(standInValue)) {
    assertShapeIsSubset(value, serverValue?.[key], `${path}.${key}`);
  }
}

const listRefusals = (bodies) =>
  bodies.filter((body) => body.message).map(({ code, message }) => ({ code, message }));

for (const [name, listSteps] of Object.entries(CASES)) {
  test(`the stand-in API and the server agree on ${name}`, async () => {
    const serverBodies = await runCase(await createServerTarget(), listSteps);
    const standInBodies = await runCase(createStandInTarget(), listSteps);
    assert.deepEqual(listRefusals(standInBodies), listRefusals(serverBodies));
    assertShapeIsSubset(standInBodies, serverBodies, 'bodies');
  });
}
