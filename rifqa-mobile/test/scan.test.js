import { generateKeyPairSync, sign } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { useCameraPermissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { attendanceRefusals } from 'rifqa-core/Attendance';
import { encodeQrToken } from 'rifqa-core/Card';
import { scanRefusals } from 'rifqa-core/Scan';
import { addAccount, removeAccount } from '../src/services/accountStore';
import { reportReachability } from '../src/services/connectivity';
import { refuseWith } from './support/fakeAdapter';
import { advanceTime, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson, SAMPLE_SEASON } from './support/samples';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-brightness', () => ({
  isAvailableAsync: async () => true,
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const SERVER_TIME = Date.parse('2027-01-10T13:00:00Z');
const SUPERVISOR = buildPerson('supervisor');
const SERVER_KEYS = generateKeyPairSync('ed25519');
const ACTIVITY = {
  id: '00000000-0000-4000-8000-0000000000d1',
  title: 'Football',
  type: 'activity',
  status: 'scheduled',
  startsAt: '2027-01-10T12:50:00.000Z',
  endsAt: '2027-01-10T14:00:00.000Z',
};
const [OMAR, SAAD] = [
  ['Omar', '12345674'],
  ['Saad', '22222220'],
].map(([displayName, cardNumber], index) => ({
  id: `00000000-0000-4000-8000-0000000000e${index}`,
  displayName,
  cardNumber,
  cardStatus: 'active',
  avatar: null,
  joinedAt: '2027-01-01T00:00:00.000Z',
  flags: [],
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(SERVER_TIME);
  useCameraPermissions.mockReturnValue([{ granted: true }]);
});

function signToken({ id, cardNumber }, overrides, { privateKey } = SERVER_KEYS) {
  const claims = { personId: id, seasonId: SAMPLE_SEASON.id, cardNumber };
  return encodeQrToken({ ...claims, expiresAt: SERVER_TIME + MINUTE_MS, ...overrides }, (payload) =>
    sign(null, payload, privateKey),
  );
}

async function renderScan({ handlers, ...options } = {}) {
  const { x } = SERVER_KEYS.publicKey.export({ format: 'jwk' });
  const serverTime = new Date(SERVER_TIME).toISOString();
  const { server } = await renderApp({
    person: SUPERVISOR,
    handlers: {
      'GET /schedule': buildPage([ACTIVITY]),
      'GET /scans/key': { publicKey: Buffer.from(x, 'base64url').toString('hex'), serverTime },
      'GET /scans/roster': {
        seasonId: SAMPLE_SEASON.id,
        generatedAt: serverTime,
        students: [OMAR, SAAD],
      },
      [`GET /activities/${ACTIVITY.id}/attendance`]: buildPage([]),
      'POST /attendance': {},
      ...handlers,
    },
    ...options,
  });
  await screen.findByRole('button', { name: /of 2 present/ });
  return server;
}

async function setOnline(server, isOnline) {
  server.isOffline = !isOnline;
  await act(async () => reportReachability(isOnline));
  await advanceTime(0);
}

async function renderOfflineGate(options) {
  const server = await renderScan(options);
  await pressControl('Gate mode', 'switch');
  await setOnline(server, false);
  return server;
}

async function showToCamera(qrText) {
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: qrText });
  await advanceTime(0);
}

const listSentScans = (server) => server.findRequests('POST /attendance').map(({ body }) => body);

test('acceptance check 9: a denied camera shows an explanation and a manual code field', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }]);
  await renderScan();
  expect(screen.getByText(/uses the camera only to read QR codes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number or code')).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('gate mode keeps the screen awake', async () => {
  await renderScan();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressControl('Gate mode', 'switch');
  expect(useKeepAwake).toHaveBeenCalled();
});

test("the student's sheet opens before the server answers", async () => {
  await renderScan({ handlers: { 'POST /scans': () => new Promise(() => {}) } });
  await showToCamera(signToken(OMAR));
  expect(screen.getByText('Omar')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark present' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Sell' })).toBeDisabled();
});

test('a card that stays in view is scanned once', async () => {
  await renderOfflineGate();
  for (let reportCount = 0; reportCount < 10; reportCount += 1) {
    await showToCamera(signToken(OMAR));
    await advanceTime(500);
  }
  expect(screen.getByText('Marked present')).toBeOnTheScreen();
});

test.each([
  ['a forged token', signToken(OMAR, {}, generateKeyPairSync('ed25519')), /not a Rifqa card/],
  ["another season's card", signToken(OMAR, { seasonId: ACTIVITY.id }), /another season/],
])('%s is refused offline', async (_description, qrText, expectedMessage) => {
  await renderOfflineGate();
  await showToCamera(qrText);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a printed card marks attendance offline, flagged', async () => {
  const server = await renderOfflineGate();
  await showToCamera(signToken(OMAR, { expiresAt: null }));
  await setOnline(server, true);
  expect(listSentScans(server)).toMatchObject([{ personId: OMAR.id, isFlagged: true }]);
});

test('a phone clock that is a day ahead changes neither the scan time nor the flag', async () => {
  jest.setSystemTime(SERVER_TIME + DAY_MS);
  const server = await renderOfflineGate();
  await showToCamera(signToken(OMAR));
  await setOnline(server, true);
  const [{ scannedAt, isFlagged }] = listSentScans(server);
  expect(scannedAt).toMatch(/^2027-01-10T13:00/);
  expect(isFlagged).toBe(false);
});

test('a scan that cannot be stored is not shown as marked', async () => {
  await renderOfflineGate();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await showToCamera(signToken(OMAR));
  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
});

test('scans survive a sign-out and replay in order with their scan times', async () => {
  const server = await renderOfflineGate();
  await showToCamera(signToken(SAAD));
  await showToCamera(signToken(OMAR));
  await act(() => removeAccount(SUPERVISOR.id));
  jest.setSystemTime(SERVER_TIME + HOUR_MS);
  await setOnline(server, true);
  await act(() => addAccount({ person: SUPERVISOR, token: 'token', refreshToken: 'refresh' }));
  await advanceTime(0);
  const scannedAt = expect.stringMatching(/^2027-01-10T13:00/);
  expect(listSentScans(server)).toMatchObject([
    { personId: SAAD.id, scannedAt },
    { personId: OMAR.id, scannedAt },
  ]);
});

test('a duplicate replay is dropped', async () => {
  const handlers = { 'POST /attendance': refuseWith(attendanceRefusals.ALREADY_MARKED) };
  const server = await renderOfflineGate({ handlers });
  await showToCamera(signToken(OMAR));
  expect(screen.getByText('1 scan waiting to be sent')).toBeOnTheScreen();
  await setOnline(server, true);
  expect(screen.queryByText(/1 scan/)).toBeNull();
});

test('a refused replay is listed and does not block the next', async () => {
  const refuseCard = refuseWith(scanRefusals.CARD_VOID);
  const server = await renderOfflineGate({
    handlers: { 'POST /attendance': ({ body }) => (body.personId === OMAR.id ? refuseCard() : {}) },
  });
  await showToCamera(signToken(OMAR));
  await showToCamera(signToken(SAAD));
  await setOnline(server, true);
  expect(listSentScans(server)).toHaveLength(2);
  await pressControl('1 scan refused');
  expect(await screen.findByText('This card was revoked or replaced')).toBeOnTheScreen();
});

test('a scan stored in format version 1 is sent after a restart', async () => {
  await renderScan();
  screen.unmount();
  const body = {
    activityId: ACTIVITY.id,
    personId: OMAR.id,
    cardNumber: OMAR.cardNumber,
    scannedAt: '2027-01-10T12:55:00.000Z',
    isFlagged: false,
  };
  const { associationId, id: scannedBy } = SUPERVISOR;
  await AsyncStorage.setItem(
    `rifqa.scan.${ACTIVITY.id}.${OMAR.id}`,
    JSON.stringify({
      version: 1,
      sequence: 1,
      state: 'pending',
      associationId,
      scannedBy,
      ...body,
    }),
  );
  expect(listSentScans(await renderScan({ keepStorage: true }))).toEqual([body]);
});

describe('My card', () => {
  async function renderCard(options) {
    const { server } = await renderApp({
      person: buildPerson('student'),
      handlers: { 'GET /qr-token': { token: signToken(OMAR) } },
      ...options,
    });
    await screen.findByLabelText('QR code of my card');
    await advanceTime(0);
    return server;
  }

  function expectBrightnessRestored() {
    if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
    else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  }

  test('replaces its token within every minute', async () => {
    const server = await renderCard();
    server.requests.length = 0;
    await advanceTime(MINUTE_MS);
    expect(server.findRequests('GET /qr-token')).toHaveLength(1);
  });

  test('shows the last token on an offline start days later', async () => {
    await renderCard();
    screen.unmount();
    jest.setSystemTime(SERVER_TIME + 9 * DAY_MS);
    await renderCard({ keepStorage: true, isOffline: true });
    expect(screen.getByText('Saved copy')).toBeOnTheScreen();
  });

  test('raises the brightness until another tab opens', async () => {
    await renderCard();
    expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
    Brightness.restoreSystemBrightnessAsync.mockClear();
    await pressControl('More', 'tab');
    expectBrightnessRestored();
  });

  test('restores the brightness when the app leaves the foreground', async () => {
    await renderCard();
    Brightness.restoreSystemBrightnessAsync.mockClear();
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('background')));
    await advanceTime(0);
    expectBrightnessRestored();
  });
});
