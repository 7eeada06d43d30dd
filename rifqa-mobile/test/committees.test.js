import './support/nativeFormData';
import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { failWithNetworkError } from './support/fakeAdapter';
import { fillField, pressControl, renderApp } from './support/renderApp';
import { buildPerson } from './support/samples';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'file:///IMG_0001.HEIC', mimeType: 'image/heic', width: 4032, height: 3024 }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const COMMITTEE = {
  id: 'committee-1',
  budgetMoney: '1000.00',
  spent: '900.00',
  remaining: '100.00',
};
const TREASURER = buildPerson('student', { committeeId: COMMITTEE.id, committeeRole: 'treasurer' });
const resizeImage = jest.fn();

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockReturnValue({
    resize: resizeImage,
    renderAsync: async () => ({
      saveAsync: async ({ format }) => ({ uri: `file:///out.${format}` }),
    }),
  });
});

function renderExpenseForm() {
  return renderApp({
    person: TREASURER,
    path: 'expenses/new',
    handlers: { 'GET /me/committee': COMMITTEE, 'POST /expenses': failWithNetworkError },
  });
}

async function submitPhotographedExpense() {
  await fillField('Amount in riyals', '٤٥٫٥٠');
  await fillField('Description', 'Paint');
  await pressControl('Take a photo');
  await pressControl('Submit expense');
  await screen.findByText(/Cannot reach the server/);
}

test('a 12-megapixel HEIC photo is uploaded as a smaller JPEG', async () => {
  const { server } = await renderExpenseForm();
  await submitPhotographedExpense();
  expect(resizeImage).toHaveBeenCalledWith({ width: 2000 });
  expect(server.findRequests('POST /expenses')[0].body.getAll('invoice')).toEqual([
    { uri: 'file:///out.jpeg', name: 'image.jpeg', type: 'image/jpeg' },
  ]);
});

test('a failed upload keeps the form and is sent again under the same Idempotency-Key', async () => {
  const { server } = await renderExpenseForm();
  await submitPhotographedExpense();
  await pressControl('Submit expense');
  const [first, second] = server.findRequests('POST /expenses');
  expect(second.body.getParts()).toEqual(first.body.getParts());
  expect(first.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('an expense without a photo is not sent', async () => {
  const { server } = await renderExpenseForm();
  await fillField('Amount in riyals', '45');
  await fillField('Description', 'Paint');
  await pressControl('Submit expense');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(server.findRequests('POST /expenses')).toEqual([]);
});

test('a denied camera points to the settings and the library', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderExpenseForm();
  await pressControl('Take a photo');
  expect(await screen.findByText(/Allow the camera in your phone's settings/)).toBeOnTheScreen();
});

test('an amount above the remaining budget shows a warning', async () => {
  await renderExpenseForm();
  await fillField('Amount in riyals', '100.01');
  expect(await screen.findByText(/more than the remaining budget/)).toBeOnTheScreen();
});

test('a treasurer is offered to withdraw their own expense, not to approve it', async () => {
  const expense = {
    id: 'expense-1',
    committeeId: COMMITTEE.id,
    amount: '45.50',
    description: 'Paint',
    status: 'submitted',
    by: TREASURER.id,
    at: '2027-01-05T13:30:00.000Z',
  };
  await renderApp({
    person: TREASURER,
    path: `expense/${expense.id}`,
    handlers: { [`GET /expenses/${expense.id}`]: expense },
  });
  expect(await screen.findByRole('button', { name: 'Withdraw expense' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
