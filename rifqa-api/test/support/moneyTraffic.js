import assert from 'node:assert/strict';
import { createAssociation } from '../../../dev/fixtures.js';
import { waitUntil } from './waitUntil.js';

const STUDENT_COUNT = 12;
const CONCURRENCY = 16;
const OPENING_BALANCE = 1_000_000;

// Each returns `[caller, path, body]` of a request that posts exactly one CoinTxn.
const REQUEST_BUILDERS = [
  ({ student, classmate }) => [
    student,
    '/transfers',
    { toCardCode: classmate.cardNumber, amount: 7 },
  ],
  ({ supervisor, student }) => [supervisor, '/grants', { personId: student.id, amount: 3 }],
  ({ student, line }) => [student, '/orders', line],
  ({ supervisor, student, line }) => [
    supervisor,
    '/counter-sales',
    { personId: student.id, items: [line] },
  ],
  ({ supervisor, student }) => [
    supervisor,
    '/violations',
    { personId: student.id, type: 'Late', fineCoins: 2 },
  ],
];

/** Balances, stock and allowance are so large that no request is refused. */
async function createTrafficSeason(server) {
  const association = await createAssociation(server, {
    season: { defaultCoinLimit: OPENING_BALANCE },
  });
  const addStudent = () => association.addPerson('student', { balance: OPENING_BALANCE });
  const item = await association.addStoreItem({ stock: OPENING_BALANCE });
  return {
    association,
    supervisor: await association.addPerson('supervisor'),
    students: await Promise.all(Array.from({ length: STUDENT_COUNT }, addStudent)),
    line: { itemId: item.id, qty: 1 },
  };
}

/**
 * Sends `callCount` money calls to both processes of `cluster`, and runs `injectFault()` at
 * `faultCount` even intervals while calls are in flight. Like the app, it repeats a call that got no
 * answer or a 503 with the same Idempotency-Key.
 * Returns `{ association, confirmedTxnIds, retryCount }`.
 */
export async function sendMoneyTraffic(cluster, { callCount, faultCount, injectFault }) {
  const { association, students, supervisor, line } = await createTrafficSeason(
    cluster.fixtureServer,
  );
  const faultInterval = Math.ceil(callCount / (faultCount + 1));
  const faults = [];
  const confirmedTxnIds = [];
  let attemptCount = 0;
  let nextIndex = 0;

  async function attemptCall(index) {
    const [caller, path, body] = REQUEST_BUILDERS[index % REQUEST_BUILDERS.length]({
      student: students[index % STUDENT_COUNT],
      classmate: students[(index + 1) % STUDENT_COUNT],
      supervisor,
      line,
    });
    attemptCount += 1;
    const client = cluster.apiProcesses[attemptCount % 2].createClient(caller.api);
    const response = await client
      .post(path, body, { 'Idempotency-Key': `call-${index}` })
      .catch(() => null);
    return response?.status === 503 ? null : response;
  }

  async function sendRemainingCalls() {
    while (nextIndex < callCount) {
      const index = nextIndex;
      nextIndex += 1;
      if (index > 0 && index % faultInterval === 0) faults.push(injectFault());
      const { status, body } = await waitUntil(`call ${index} is answered`, () =>
        attemptCall(index),
      );
      assert.equal(status, 201, JSON.stringify(body));
      confirmedTxnIds.push(body.txnId ?? body.id);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, sendRemainingCalls));
  await Promise.all(faults);
  return { association, confirmedTxnIds, retryCount: attemptCount - callCount };
}
