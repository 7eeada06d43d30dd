import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { DAY_MS, MINUTE_MS, prayerTimesOn } from 'rifqa-core';
import { createLocalNotifier } from '../dev/localNotifier';
import { refreshAlerts } from '../src/features/Alerts/alertRefresh';
import { useAlertStore } from '../src/features/Alerts/alertStore';
import { addAccount, removeAccount } from '../src/services/accountStore';
import { createApiClient } from '../src/services/apiClient';
import { device, resetDevice } from './support/fakeNotifications';
import { advanceTime, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson, SAMPLE_SEASON } from './support/samples';

jest.mock('expo-notifications', () => require('./support/fakeNotifications'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// The config of a build with ADHAN_SOUND set.
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { adhanRecording: { fileName: 'adhan_0a1b2c3d.wav', credit: 'Sample' } } },
}));

const STUDENT = buildPerson('student');
const SIBLING = buildPerson('student', { id: '00000000-0000-4000-8000-0000000000b2' });
const DHUHR_TIME = prayerTimesOn(SAMPLE_SEASON, '2027-01-01').dhuhr.getTime();
const LAUNCH_TIME = DHUHR_TIME - 30 * MINUTE_MS;
const REMINDER_TIME = LAUNCH_TIME + 5 * MINUTE_MS;
const SETTLE_MS = 1000;
const ACTIVITY = {
  id: '00000000-0000-4000-8000-0000000000e1',
  title: 'Football',
  type: 'activity',
  place: 'Main pitch',
  startsAt: new Date(LAUNCH_TIME + 15 * MINUTE_MS).toISOString(),
  endsAt: new Date(LAUNCH_TIME + 75 * MINUTE_MS).toISOString(),
  status: 'scheduled',
};
const REMINDER = { title: 'In 10 minutes: Football · Main pitch', sound: 'default' };

const advanceTimeTo = (time) => advanceTime(time - Date.now());
const listPendingIds = (kind = '') =>
  [...device.pendingTimers.keys()].filter((id) => id.startsWith(kind));

/** The first step passes the launch delay, and the second lets the requests after it finish. */
async function waitForAlertSync() {
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
}

async function launchApp(options) {
  const app = await renderApp({
    person: STUDENT,
    path: 'schedule',
    handlers: { 'GET /schedule': buildPage([ACTIVITY]) },
    notifier: createLocalNotifier(),
    ...options,
  });
  await waitForAlertSync();
  return app;
}

function closeApp() {
  screen.unmount();
  AppState.currentState = 'background';
}

let appStateListeners;

async function returnToApp() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await waitForAlertSync();
}

function runBackgroundTask({ server, notifier }) {
  const apiClient = createApiClient({ baseUrl: 'http://localhost', adapter: server.adapter });
  return refreshAlerts({ apiClient, notifier });
}

function changeActivity({ server }, changes) {
  server.handlers['GET /schedule'] = buildPage([{ ...ACTIVITY, ...changes }]);
}

beforeEach(() => {
  jest.setSystemTime(LAUNCH_TIME);
  resetDevice();
  useAlertStore.setState(useAlertStore.getInitialState());
  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('acceptance check 7: an activity that starts in 15 minutes is announced after 5', async () => {
  await launchApp();
  expect(screen.getByRole('switch', { name: 'Reminder for Football' })).toBeChecked();
  await advanceTimeTo(REMINDER_TIME - 1);
  expect(device.delivered).toEqual([]);
  await advanceTimeTo(REMINDER_TIME);
  expect(device.delivered).toEqual([REMINDER]);
});

test('acceptance check 8: the adhan sound plays at the next prayer on a locked phone', async () => {
  await launchApp({ handlers: { 'GET /schedule': buildPage([]) } });
  closeApp();
  await advanceTimeTo(DHUHR_TIME - 1);
  expect(device.delivered).toEqual([]);
  await advanceTimeTo(DHUHR_TIME);
  expect(device.delivered).toEqual([
    { title: 'Time for Dhuhr in Riyadh', sound: 'adhan_0a1b2c3d.wav' },
  ]);
});

test('switching a reminder off cancels it', async () => {
  await launchApp();
  await pressControl('Reminder for Football', 'switch');
  expect(listPendingIds('reminder')).toEqual([]);
});

test("switching a prayer's adhan off cancels its seven alerts", async () => {
  await launchApp({ path: 'prayer-times' });
  await pressControl('Adhan for Fajr', 'switch');
  expect(listPendingIds('adhan')).toHaveLength(28);
  expect(listPendingIds('adhan').filter((id) => id.endsWith('fajr'))).toEqual([]);
});

test('returning to the app moves the reminder of a postponed activity', async () => {
  const app = await launchApp();
  changeActivity(app, { startsAt: new Date(LAUNCH_TIME + 20 * MINUTE_MS).toISOString() });
  await returnToApp();
  closeApp();
  await advanceTimeTo(REMINDER_TIME);
  expect(device.delivered).toEqual([]);
  await advanceTime(5 * MINUTE_MS);
  expect(device.delivered).toEqual([REMINDER]);
});

test('the background task removes the reminder of a cancelled activity', async () => {
  const app = await launchApp();
  closeApp();
  changeActivity(app, { status: 'cancelled' });
  await runBackgroundTask(app);
  expect(listPendingIds('reminder')).toEqual([]);
});

test('an offline launch does not restore a reminder that the background task removed', async () => {
  const app = await launchApp();
  closeApp();
  changeActivity(app, { status: 'cancelled' });
  await runBackgroundTask(app);
  await launchApp({ keepStorage: true, isOffline: true });
  expect(listPendingIds('reminder')).toEqual([]);
});

test('the background task extends the adhan to seven days while the server is down', async () => {
  const app = await launchApp();
  closeApp();
  app.server.isOffline = true;
  await advanceTime(3 * DAY_MS);
  await runBackgroundTask(app);
  expect(listPendingIds('adhan')).toHaveLength(35);
});

test('an offline launch restores alerts that the system dropped', async () => {
  await launchApp();
  const expectedIds = listPendingIds();
  screen.unmount();
  device.pendingTimers.clear();
  await launchApp({ keepStorage: true, isOffline: true });
  expect(listPendingIds().sort()).toEqual(expectedIds.sort());
});

test("a sibling's card adds no duplicate alert", async () => {
  await launchApp();
  await act(() => addAccount({ person: SIBLING, token: 'token', refreshToken: 'refresh-token' }));
  await waitForAlertSync();
  expect(listPendingIds()).toHaveLength(36);
});

test('signing the last card out cancels every alert', async () => {
  await launchApp();
  await act(() => removeAccount(STUDENT.id));
  await waitForAlertSync();
  expect(listPendingIds()).toEqual([]);
});

test("a denied permission shows a banner that opens the phone's settings", async () => {
  device.promptAnswer = 'denied';
  await launchApp();
  expect(screen.getByText('The adhan cannot play')).toBeOnTheScreen();
  await pressControl('Allow notifications');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('granting permission in settings schedules the alerts on return', async () => {
  device.promptAnswer = 'denied';
  await launchApp();
  device.permission = 'granted';
  await returnToApp();
  expect(screen.queryByText('The adhan cannot play')).toBeNull();
  expect(listPendingIds('adhan')).toHaveLength(35);
});
