import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { enqueueJob } from '../src/config/jobQueue.js';
import { payDueSalaries } from '../src/features/Bank/salary.service.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const toRiyadhTime = (dayAndTime) => new Date(`2030-01-${dayAndTime}:00+03:00`);
const runSalaryAt = (dayAndTime) => payDueSalaries(server.database, toRiyadhTime(dayAndTime));

/** By default, 20 coins fall due at midnight on 8, 15, 22 and 29 January. */
async function createSalarySeason(overrides) {
  const association = await createAssociation(server, {
    season: {
      startDate: '2030-01-01',
      endDate: '2030-01-31',
      nextSalaryAt: toRiyadhTime('08T00:00'),
      ...overrides,
    },
  });
  const student = await association.addPerson('student');
  return { association, student, getBalance: () => association.getBalance(student.id) };
}

async function getNextSalaryTime(student) {
  return new Date((await student.api.get('/me/wallet')).body.nextSalaryAt);
}

test('the queued job pays a due salary', async () => {
  const { getBalance } = await createSalarySeason();
  server.clock.set(toRiyadhTime('08T00:00'));
  await enqueueJob(server.database, 'payDueSalaries', {});
  await server.jobQueue.runDueJobs();
  assert.equal(await getBalance(), 20);
});

test('nothing is paid before nextSalaryAt', async () => {
  const { getBalance } = await createSalarySeason();
  await runSalaryAt('07T23:59');
  assert.equal(await getBalance(), 0);
});

test('a late run does not shift the next salary', async () => {
  const { student } = await createSalarySeason();
  await runSalaryAt('10T13:45');
  assert.deepEqual(await getNextSalaryTime(student), toRiyadhTime('15T00:00'));
});

test('parallel runs pay each period once', async () => {
  const { getBalance } = await createSalarySeason();
  await Promise.all(Array.from({ length: 6 }, () => runSalaryAt('15T00:01')));
  assert.equal(await getBalance(), 40);
});

test('after downtime, each missed period gets its own transaction', async () => {
  const { student } = await createSalarySeason();
  await runSalaryAt('25T09:00');
  const { body } = await student.api.get('/me/txns');
  assert.deepEqual(
    body.items.map((txn) => txn.note),
    ['2030-01-22', '2030-01-15', '2030-01-08'],
  );
});

test("a salary due on the season's last day is paid", async () => {
  const { getBalance } = await createSalarySeason({ endDate: '2030-01-15' });
  await runSalaryAt('31T00:00');
  assert.equal(await getBalance(), 40);
});

test("a salary due after the season's last day is never paid", async () => {
  const { getBalance } = await createSalarySeason({ endDate: '2030-01-14' });
  await runSalaryAt('31T00:00');
  assert.equal(await getBalance(), 20);
});

test('a closed season pays no salary', async () => {
  const { getBalance } = await createSalarySeason({ status: 'closed', closedAt: new Date() });
  await runSalaryAt('08T00:00');
  assert.equal(await getBalance(), 0);
});

test('a salary of zero advances the date without a transaction', async () => {
  const { student } = await createSalarySeason({ salaryCoins: 0 });
  await runSalaryAt('08T00:00');
  assert.deepEqual(await getNextSalaryTime(student), toRiyadhTime('15T00:00'));
  assert.deepEqual((await student.api.get('/me/txns')).body.items, []);
});

for (const [label, role, options] of [
  ['a supervisor', 'supervisor'],
  ['a student with a revoked card', 'student', { cardStatus: 'revoked' }],
]) {
  test(`${label} gets no salary`, async () => {
    const { association } = await createSalarySeason();
    const person = await association.addPerson(role, options);
    await runSalaryAt('08T00:00');
    assert.equal(await association.getBalance(person.id), 0);
  });
}
