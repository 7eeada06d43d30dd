import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { commonRefusals, MINUTE_MS } from 'rifqa-core';
import { usePendingActionStore } from '../src/services/pendingMoneyActions';
import { failWithNetworkError, refuseWith } from './support/fakeAdapter';
import { advanceTime, fillField, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

const ALL_RETRIES_MS = 3000;
const STORAGE_KEY = 'rifqa.pendingMoneyActions';
const STUDENT = buildPerson('student');
const HANDLERS = {
  'GET /me/wallet': { balance: 100, nextSalaryAt: null, salaryCoins: 20, customsRatePct: 5 },
  'GET /me/txns': buildPage([]),
  'GET /me/request-status': { isCommitted: false },
  'GET /classmates': buildPage([{ id: 'classmate-id', displayName: 'Faisal', avatar: null }]),
  'POST /transfers': { amount: 50 },
};

const resetPendingActions = () =>
  usePendingActionStore.setState({ actions: [], firstAttemptKeys: [] });
const listSentKeys = (server) =>
  server.findRequests('POST /transfers').map((request) => request.headers['Idempotency-Key']);

/** Returns a handler that gets no response the first time and runs `handler` afterwards. */
const failOnceThen = (handler) => jest.fn(handler).mockImplementationOnce(failWithNetworkError);

async function enterTransfer(amount, handlers) {
  const { server } = await renderApp({
    person: STUDENT,
    path: 'bank/transfer',
    handlers: { ...HANDLERS, ...handlers },
  });
  await pressControl('Faisal');
  await fillField('Amount', amount);
  return server;
}

async function sendTransfer(transferHandler) {
  const server = await enterTransfer('50', { 'POST /transfers': transferHandler });
  await pressControl('Continue');
  await pressControl('Send');
  await advanceTime(ALL_RETRIES_MS);
  return server;
}

/** Starts the app again as `person`, with only the pending actions that reached storage. */
async function restartApp(person) {
  const storedActions = await AsyncStorage.getItem(STORAGE_KEY);
  screen.unmount();
  await resetPendingActions();
  await AsyncStorage.setItem(STORAGE_KEY, storedActions);
  await usePendingActionStore.persist.rehydrate();
  return (await renderApp({ person, path: 'bank', handlers: HANDLERS })).server;
}

beforeEach(resetPendingActions);

test('an amount that the balance cannot cover with customs cannot be sent', async () => {
  await enterTransfer('100');
  expect(screen.getByText('With customs, this is 5 coins more than you have.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a lost reply is retried with the same Idempotency-Key', async () => {
  const server = await sendTransfer(failOnceThen(() => ({ amount: 50 })));
  const [firstKey, ...retryKeys] = listSentKeys(server);
  expect(retryKeys).toEqual([expect.stringMatching(firstKey)]);
  expect(screen.getByText('Sent 50 coins to Faisal')).toBeOnTheScreen();
});

test('a refused transfer is not retried and keeps the typed amount', async () => {
  const server = await sendTransfer(refuseWith(commonRefusals.INSUFFICIENT_BALANCE));
  expect(listSentKeys(server)).toHaveLength(1);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test('a retry that meets a closed season leaves the result unknown', async () => {
  await sendTransfer(failOnceThen(refuseWith(commonRefusals.NO_ACTIVE_SEASON)));
  expect(screen.getByText('Result not known yet')).toBeOnTheScreen();
});

test('a transfer interrupted by a restart is sent again only on a tap, with its key', async () => {
  const firstServer = await sendTransfer(() => new Promise(() => {}));
  const server = await restartApp(STUDENT);
  await advanceTime(MINUTE_MS);
  expect(listSentKeys(server)).toEqual([]);
  await pressControl('Send again');
  expect(listSentKeys(server)).toEqual([listSentKeys(firstServer)[0]]);
});

test("a sibling on the same phone does not see another card's unanswered transfer", async () => {
  await sendTransfer(failWithNetworkError);
  await restartApp(buildPerson('student', { id: 'sibling-id' }));
  expect(await screen.findByText('Your balance')).toBeOnTheScreen();
  expect(screen.queryByText('Result not known yet')).toBeNull();
});
