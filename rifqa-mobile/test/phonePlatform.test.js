// What a phone does differently from the browser build.
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  processColor,
} from 'react-native';
import { confirmAction } from '../src/components/feedback/ConfirmDialog';
import { PALETTE } from '../src/constants/theme';
import { createFormatters } from '../src/services/formatters';
import { usePreferences } from '../src/services/preferences';
import { setUpNativeStyles } from './support/nativeStyles';
import { advanceTime, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

// The window of react-native-safe-area-context's mock.
const WINDOW_HEIGHT = 640;

setUpNativeStyles();

function renderTeamForm(options) {
  const handlers = { 'GET /teams': buildPage([]) };
  return renderApp({ person: buildPerson('admin'), path: 'teams/edit', handlers, ...options });
}

test.each(['light', 'dark'])('a colour class resolves to its %s token', async (theme) => {
  await renderTeamForm();
  act(() => {
    usePreferences.setState({ theme });
  });
  const { backgroundColor } = screen.getByRole('button', { name: 'Save' }).props.style;
  expect(processColor(backgroundColor)).toBe(processColor(PALETTE[theme].primary));
});

test('a footer rests just above the keyboard, whatever the bars above its screen', async () => {
  const [barsHeight, keyboardHeight] = [80, 300];
  await renderTeamForm();
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  const layout = { x: 0, y: 0, width: 320, height: WINDOW_HEIGHT - barsHeight };
  fireEvent(frame, 'layout', { nativeEvent: { layout }, persist() {} });
  await advanceTime(0);
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - keyboardHeight, height: keyboardHeight },
    });
  });
  expect(frame).toHaveStyle({ paddingBottom: keyboardHeight });
});

test('a confirmation uses a native Modal only on Android', async () => {
  await renderTeamForm();
  act(() => {
    confirmAction({ title: 'Print the cards?', confirmLabel: 'Print' });
  });
  expect(screen.getByRole('button', { name: 'Print' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('a Saudi time is formatted without Intl time zones', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat');
  const { formatDateTime } = createFormatters('en', 'Asia/Riyadh');
  expect(formatDateTime('2027-01-09T21:05:00Z')).toBe('10 Jan, 12:05 AM');
  expect(dateTimeFormat).not.toHaveBeenCalled();
});
