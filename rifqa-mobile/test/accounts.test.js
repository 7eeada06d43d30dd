import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { commonRefusals } from 'rifqa-core';
import { addAccount, getAccount, useAccountStore } from '../src/services/accountStore';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../src/services/apiClient';
import { readTokens } from '../src/services/credentials';
import { createStandInApi } from './standInApi';
import { STAND_IN_CODES } from './standInApi/seed';
import { createFakeServer, failWithNetworkError, refuseWith } from './support/fakeAdapter';
import { advanceTime, fillField, pressControl, renderApp } from './support/renderApp';
import { buildPerson } from './support/samples';

const student = buildPerson('student');

async function submitCode(code) {
  await fillField('Card code', code);
  await pressControl('Sign in');
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

beforeEach(() => useAccountStore.setState({ pendingRevocations: [] }));

describe('sign-in', () => {
  test('three wrong codes lock the form for 60 seconds', async () => {
    await renderApp({ adapter: createStandInApi().adapter });
    for (let attempt = 0; attempt < 3; attempt += 1) await submitCode('ZZZZZZZZ');
    await advanceTime(15_000);
    expect(screen.getByText('Try again in 0:45')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    await advanceTime(45_000);
    await submitCode(STAND_IN_CODES.student);
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  test('a response that times out shows the retry message and stores no account', async () => {
    const api = createStandInApi();
    await renderApp({ adapter: api.adapter });
    api.isSlow = true;
    await submitCode(STAND_IN_CODES.student);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(useAccountStore.getState().accounts).toEqual({});
  });
});

describe('sign-out', () => {
  test("deletes the tokens and the card's cache, also after a throttled write", async () => {
    await renderApp({ person: student, path: 'settings' });
    await signOut();
    await advanceTime(10_000);
    const storageKeys = await AsyncStorage.getAllKeys();
    expect(storageKeys.filter((key) => key.includes(student.id))).toEqual([]);
    expect(await readTokens(student.id)).toBeNull();
  });

  test('works offline and ends the session once the server answers', async () => {
    const handlers = { 'POST /auth/revoke': null };
    const { server } = await renderApp({
      person: student,
      path: 'settings',
      isOffline: true,
      handlers,
    });
    await signOut();
    expect(await screen.findByLabelText('Card code')).toBeOnTheScreen();
    server.isOffline = false;
    await advanceTime(10_000);
    expect(server.findRequests('POST /auth/revoke').map((request) => request.body)).toEqual([
      { associationId: student.associationId, sessionId: student.sessionId },
    ]);
  });
});

describe("a child's card on an admin's phone", () => {
  const admin = buildPerson('admin', { id: '00000000-0000-4000-8000-0000000000b2' });
  const tokens = { token: 'access-token', refreshToken: 'refresh-token' };
  const getActiveAccountId = () => useAccountStore.getState().activeAccountId;

  async function renderSharedPhone() {
    const handlers = { 'POST /auth/staff': { person: admin, ...tokens } };
    await renderApp({ person: student, path: 'settings', handlers });
    act(() => {
      useAccountStore.setState({ accounts: { [admin.id]: admin, [student.id]: student } });
    });
  }

  test('switches to the admin only after the password', async () => {
    await renderSharedPhone();
    await pressControl(/Sign in to switch/);
    expect(getActiveAccountId()).toBe(student.id);
    await fillField('Email', 'admin@example.org');
    await fillField('Password', 'a long password');
    await pressControl('Sign in');
    expect(getActiveAccountId()).toBe(admin.id);
  });

  test('signs out to the sign-in screen', async () => {
    await renderSharedPhone();
    await signOut();
    expect(await screen.findByLabelText('Card code')).toBeOnTheScreen();
    expect(getActiveAccountId()).toBeNull();
  });
});

describe('token refresh', () => {
  const refreshedSession = { token: 'new', refreshToken: 'new-refresh', person: student };

  async function createExpiredClient(refreshHandler) {
    await addAccount({ person: student, token: 'expired', refreshToken: 'old-refresh' });
    const server = createFakeServer({
      'POST /auth/refresh': refreshHandler,
      'GET /me': ({ headers }) =>
        headers.Authorization === 'Bearer new'
          ? student
          : refuseWith(commonRefusals.NOT_SIGNED_IN)(),
    });
    const apiClient = createApiClient({ baseUrl: 'http://localhost', adapter: server.adapter });
    return { server, apiClient, readProfile: () => apiClient.forAccount(student.id).get('/me') };
  }

  test('parallel requests share one refresh', async () => {
    const { server, readProfile } = await createExpiredClient(refreshedSession);
    await Promise.all([readProfile(), readProfile(), readProfile()]);
    expect(server.findRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a lost reply keeps the account, and the next request refreshes again', async () => {
    const { server, readProfile } = await createExpiredClient(failWithNetworkError);
    await expect(readProfile()).rejects.toMatchObject({ code: 'UNREACHABLE' });
    server.handlers['POST /auth/refresh'] = refreshedSession;
    expect(await readProfile()).toEqual(student);
  });

  test('a dead refresh token signs the account out', async () => {
    const { readProfile } = await createExpiredClient(refuseWith(commonRefusals.NOT_SIGNED_IN));
    await expect(readProfile()).rejects.toMatchObject({ code: 'NOT_SIGNED_IN' });
    expect(getAccount(student.id)).toBeUndefined();
  });

  test('a refresh that ends after a sign-out stores no tokens', async () => {
    const { apiClient, readProfile } = await createExpiredClient(async () => {
      await apiClient.signOut(student);
      return refreshedSession;
    });
    await readProfile();
    expect(await readTokens(student.id)).toBeNull();
  });
});

test('a held phone opens by itself after approval', async () => {
  const { server } = await renderApp({ person: { ...student, isHeld: true } });
  expect(await screen.findByText('This phone is waiting for approval')).toBeOnTheScreen();
  server.handlers['GET /me'] = student;
  await advanceTime(4000);
  expect(screen.queryByText(/waiting for approval/i)).toBeNull();
});

test("a guest code goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const guest = {
    id: 'guest',
    displayName: 'Guest',
    code: 'ACDE3467',
    expiresAt: '2098-01-01T09:00:00Z',
    deliveryStatuses: {},
  };
  await renderApp({
    person: buildPerson('supervisor'),
    path: 'guest-codes/guest',
    handlers: { 'GET /guest-codes/guest': guest },
  });
  await pressControl('Share the invitation');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(guest.code) });
});
