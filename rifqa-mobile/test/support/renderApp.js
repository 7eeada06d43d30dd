import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { addAccount, useAccountStore } from '../../src/services/accountStore';
import { createApiClient } from '../../src/services/apiClient';
import { reportReachability } from '../../src/services/connectivity';
import { usePreferences } from '../../src/services/preferences';
import { createFakeServer } from './fakeAdapter';
import { createRecordingNotifier } from './recordingNotifier';
import { SAMPLE_SEASON } from './samples';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app at `path`, signed in as `person` (or signed out without one).
 * `keepStorage` simulates a restart. `adapter` replaces the fake server built from `handlers`.
 */
export async function renderApp({
  person,
  path = '',
  handlers,
  adapter,
  language = 'en',
  isOffline = false,
  keepStorage = false,
  notifier = createRecordingNotifier(),
} = {}) {
  if (!keepStorage) {
    await AsyncStorage.clear();
    useAccountStore.setState({ accounts: {}, activeAccountId: null, viewedSeason: null });
    usePreferences.setState({ language, theme: 'light' });
    if (person) await addAccount({ person, token: 'access-token', refreshToken: 'refresh-token' });
  }
  const server = createFakeServer({
    'GET /health': { status: 'ok' },
    'GET /me': person,
    'GET /season': SAMPLE_SEASON,
    ...handlers,
  });
  server.isOffline = isOffline;
  reportReachability(!isOffline);
  Linking.getInitialURL.mockResolvedValue(`rifqa://app/${path}`);

  const apiClient = createApiClient({
    baseUrl: 'http://localhost',
    adapter: adapter ?? server.adapter,
  });
  render(<App apiClient={apiClient} notifier={notifier} />);
  await advanceTime(0);
  return { server, notifier };
}

/** Presses the last match, which is the one in the topmost dialog or sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await advanceTime(0);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
