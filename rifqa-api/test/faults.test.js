import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { requireSuccess } from '../../dev/httpClient.js';
import { enqueueJob } from '../src/config/jobQueue.js';
import { startApiCluster } from './support/apiCluster.js';
import { assertLedgerReconciles, createCoinSeason } from './support/coinFixtures.js';
import { sendMoneyTraffic } from './support/moneyTraffic.js';
import { assertRefusal } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const CALL_COUNT = Number(process.env.FAULT_CALL_COUNT ?? 300);

const cluster = await startApiCluster();
after(() => cluster.stop());
const { fixtureServer, smtpServer, apiProcesses } = cluster;
const { database } = fixtureServer;
const [firstProcess, secondProcess] = apiProcesses;

async function assertEachCallPostedOnce({ association, confirmedTxnIds, retryCount }) {
  assert.ok(retryCount > 0, 'The fault interrupted no call');
  const txns = await database.queryRows(
    "SELECT id FROM coin_txns WHERE association_id = $1 AND kind <> 'salary'",
    [association.id],
  );
  assert.equal(txns.length, CALL_COUNT);
  assert.deepEqual(txns.map((txn) => txn.id).sort(), confirmedTxnIds.sort());
  await assertLedgerReconciles(database);
}

function requestPasswordMail(apiProcess, admin) {
  return requireSuccess(
    apiProcess.createClient().post('/auth/password-reset', { email: admin.email }),
  );
}

function waitForMail(admin) {
  return waitUntil('the mail arrives', () => smtpServer.findMessages(admin.email)[0]);
}

test('killing a process amid money calls leaves each confirmed call exactly once', async () => {
  const traffic = await sendMoneyTraffic(cluster, {
    callCount: CALL_COUNT,
    faultCount: 1,
    async injectFault() {
      await firstProcess.kill();
      await firstProcess.start();
    },
  });
  await assertEachCallPostedOnce(traffic);
});

test('dropping the connections amid money calls leaves each confirmed call exactly once', async () => {
  const traffic = await sendMoneyTraffic(cluster, {
    callCount: CALL_COUNT,
    faultCount: Math.ceil(CALL_COUNT / 100),
    injectFault: cluster.dropConnections,
  });
  await assertEachCallPostedOnce(traffic);
});

test('both processes serve requests and run jobs again after their connections drop', async () => {
  const { admin } = await createCoinSeason(fixtureServer);
  assert.ok((await cluster.dropConnections()) > 0);
  for (const apiProcess of apiProcesses) {
    const isHealthy = async () => (await apiProcess.createClient().get('/health')).status === 200;
    await waitUntil('the process is healthy', isHealthy);
  }
  await requestPasswordMail(firstProcess, admin);
  assert.equal((await waitForMail(admin)).to.text, admin.email);
});

test('mail requested while the mail server is down goes out after its restart', async () => {
  const { admin } = await createCoinSeason(fixtureServer);
  await smtpServer.stop();
  await requestPasswordMail(secondProcess, admin);
  await waitUntil('a delivery attempt has failed', () =>
    database.queryRow(
      "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendPasswordMail' AND last_error IS NOT NULL",
    ),
  );
  await smtpServer.start();
  await waitForMail(admin);
  assert.equal(smtpServer.findMessages(admin.email).length, 1);
});

test('salary jobs on both processes pay a period once', async () => {
  const { association, classmate } = await createCoinSeason(fixtureServer);
  await database.runTransaction(async (transaction) => {
    await transaction.execute('UPDATE seasons SET next_salary_at = $2 WHERE association_id = $1', [
      association.id,
      new Date(),
    ]);
    for (let index = 0; index < 8; index += 1) await enqueueJob(transaction, 'payDueSalaries', {});
  });
  const selectSalaryJob =
    "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'payDueSalaries'";
  await waitUntil(
    'the salary jobs have run',
    async () => !(await database.queryRow(selectSalaryJob)),
  );
  assert.equal(await association.getBalance(classmate.id), 20);
});

test('wrong sign-ins spread over both processes lock the installation out of both', async () => {
  const { student } = await createCoinSeason(fixtureServer);
  const signIn = (apiProcess, code) =>
    apiProcess.createClient({ installId: student.api.installId }).post('/auth/card', { code });
  for (const apiProcess of [firstProcess, secondProcess, firstProcess])
    await signIn(apiProcess, 'WRONG000');
  for (const apiProcess of apiProcesses) {
    assertRefusal(await signIn(apiProcess, student.cardCode), commonRefusals.TOO_MANY_ATTEMPTS);
  }
});

test('a card revoked through one process is signed out of the other at once', async () => {
  const { admin, student } = await createCoinSeason(fixtureServer);
  const readWallet = () => secondProcess.createClient(student.api).get('/me/wallet');
  await requireSuccess(readWallet());
  await requireSuccess(firstProcess.createClient(admin.api).delete(`/people/${student.id}/card`));
  assertRefusal(await readWallet(), commonRefusals.NOT_SIGNED_IN);
});

test('SIGTERM ends a process with exit code 0', async (t) => {
  t.after(() => secondProcess.start());
  assert.equal((await secondProcess.kill('SIGTERM')).exitCode, 0);
});
