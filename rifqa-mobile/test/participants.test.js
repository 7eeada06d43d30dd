import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildCardDocument } from '../src/features/CardDistribution/cardDocument';
import { i18n } from '../src/services/i18n';
import { failWithNetworkError } from './support/fakeAdapter';
import { advanceTime, fillField, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

const CACHE_WRITE_DELAY_MS = 3000;
const STUDENT = buildPerson('student', {
  id: '00000000-0000-4000-8000-0000000000b2',
  email: 'home@example.com',
  phone: '+966551110001',
  cardStatus: 'active',
  deliveryStatuses: {},
});

function renderParticipant() {
  return renderApp({
    person: buildPerson('admin'),
    path: `people/${STUDENT.id}`,
    handlers: {
      'GET /delivery-channels': { mail: true, sms: false },
      [`GET /people/${STUDENT.id}`]: STUDENT,
      [`GET /people/${STUDENT.id}/card`]: { cardCode: 'ACDE3467' },
    },
  });
}

test('a shown card code is not written to storage', async () => {
  await renderParticipant();
  await pressControl('Show the code');
  expect(await screen.findByText(/ACDE 3467/)).toBeOnTheScreen();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain(STUDENT.id);
  expect(storedText).not.toContain('ACDE3467');
});

test("only the server's channels are offered for sending a code", async () => {
  await renderParticipant();
  expect(await screen.findByRole('button', { name: 'Email code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Text code' })).toBeNull();
});

test('saving a new person again after a lost reply repeats the Idempotency-Key', async () => {
  const { server } = await renderApp({
    person: buildPerson('admin'),
    path: 'participants/edit',
    handlers: { 'GET /teams': buildPage([]), 'POST /people': failWithNetworkError },
  });
  await fillField('Name', 'Anas');
  await pressControl('Save');
  await screen.findByText(/Cannot reach the server/);
  await pressControl('Save');
  const keys = server.findRequests('POST /people').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a card with its QR is laid out without a DOM or canvas', async () => {
  const holders = [{ ...STUDENT, qrToken: 'TOKEN' }];
  const { body } = await buildCardDocument('cards', holders, { t: i18n.t, language: 'en' });
  expect(String(body)).toMatch(/class="qr">\s*<svg/);
});

test('adding another person keeps the role and clears the name', async () => {
  await renderApp({
    person: buildPerson('admin'),
    path: 'participants/edit',
    handlers: {
      'GET /teams': buildPage([]),
      'POST /people': { ...STUDENT, role: 'supervisor', cardCode: 'ACDE3467' },
    },
  });
  await fillField('Name', 'Majid');
  await pressControl('Supervisor', 'radio');
  await pressControl('Save');
  await pressControl('Add another person');
  expect(await screen.findByRole('radio', { name: 'Supervisor' })).toBeChecked();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
