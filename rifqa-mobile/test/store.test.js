import { screen } from '@testing-library/react-native';
import { fileRefusals } from 'rifqa-core/Files';
import { storeRefusals } from 'rifqa-core/Store';
import { failWithNetworkError, refuseWith } from './support/fakeAdapter';
import { advanceTime, fillField, pressControl, renderApp } from './support/renderApp';
import { buildPage, buildPerson } from './support/samples';

jest.mock('../src/services/filePicker', () => ({
  pickImage: async () => ({ name: 'image.jpg', uri: 'file:///image.jpg', formPart: 'JPEG bytes' }),
}));
jest.mock('../src/components/scanner/QrScanner', () => ({ QrScanner: () => null }));

const ITEM = {
  id: '00000000-0000-4000-8000-0000000000d1',
  name: 'Juice',
  priceCoins: 10,
  stock: 5,
  archived: false,
  imageUrl: null,
};
const ORDER = {
  id: '00000000-0000-4000-8000-0000000000e1',
  buyerId: buildPerson('student').id,
  itemName: ITEM.name,
  qty: 1,
  totalCoins: 10,
  code: '7N6AHY',
  status: 'pending',
  createdAt: '2027-01-08T13:00:00.000Z',
};
const BUYER = buildPerson('student', {
  id: '00000000-0000-4000-8000-0000000000b2',
  displayName: 'Omar',
});
const UPDATE_ITEM_ROUTE = `PATCH /store-items/${ITEM.id}`;

const listBodies = (server, route) => server.findRequests(route).map((request) => request.body);

function renderScreen(role, path, handlers) {
  return renderApp({
    person: buildPerson(role),
    path,
    handlers: {
      'GET /store-items': buildPage([ITEM]),
      'GET /me/wallet': { balance: 50, nextSalaryAt: null, salaryCoins: 20 },
      'POST /scans': { person: BUYER, live: false, flags: [] },
      ...handlers,
    },
  });
}

async function checkOutByCardNumber() {
  await pressControl('Add Juice');
  await pressControl('Scan the student');
  await fillField('Card number or code', BUYER.cardNumber);
  await pressControl('Find');
}

test('a changed price asks again before buying at the new price', async () => {
  const { server } = await renderScreen('student', `store/items/${ITEM.id}`, {
    'POST /orders': refuseWith(storeRefusals.PRICE_CHANGED, { priceCoins: 12 }),
  });
  await pressControl('Buy');
  await pressControl('Buy');
  expect(await screen.findByText(/The total for Juice is now 12 coins/)).toBeOnTheScreen();
  server.handlers['POST /orders'] = ORDER;
  await pressControl('Buy');
  expect(listBodies(server, 'POST /orders').map((body) => body.expectedPriceCoins)).toEqual([
    10, 12,
  ]);
});

test('Buy is disabled once the server is unreachable', async () => {
  const { server } = await renderScreen('student', `store/items/${ITEM.id}`);
  expect(await screen.findByRole('button', { name: 'Buy' })).toBeEnabled();
  server.isOffline = true;
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('the order code shows when the connection drops right after buying', async () => {
  await renderScreen('student', `store/items/${ITEM.id}`, {
    'POST /orders': ORDER,
    [`GET /orders/${ORDER.id}`]: failWithNetworkError,
  });
  await pressControl('Buy');
  await pressControl('Buy');
  expect(await screen.findByText(/7N6AHY/)).toBeOnTheScreen();
});

test('an order opens offline from the cached list', async () => {
  const { server } = await renderScreen('student', 'my-orders', {
    'GET /me/orders': buildPage([ORDER]),
  });
  await screen.findByText('Juice');
  server.isOffline = true;
  await pressControl(/Juice/);
  expect(await screen.findByText(/Show this code/)).toBeOnTheScreen();
});

test('a counter sale by card number waits until the supervisor confirms the student', async () => {
  const { server } = await renderScreen('supervisor', 'counter', { 'POST /counter-sales': {} });
  await checkOutByCardNumber();
  expect(await screen.findByText('Is this Omar?')).toBeOnTheScreen();
  expect(listBodies(server, 'POST /counter-sales')).toEqual([]);
  await pressControl('Charge 10 coins');
  expect(listBodies(server, 'POST /counter-sales')).toEqual([
    { personId: BUYER.id, items: [{ itemId: ITEM.id, qty: 1, expectedPriceCoins: 10 }] },
  ]);
});

test('a refused sale names the item and keeps the basket', async () => {
  await renderScreen('supervisor', 'counter', {
    'POST /counter-sales': refuseWith(storeRefusals.OUT_OF_STOCK, { itemName: 'Juice' }),
  });
  await checkOutByCardNumber();
  await pressControl('Charge 10 coins');
  expect(await screen.findByText('Juice: Out of stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan the student' })).toBeEnabled();
});

test('an unanswered sale empties the basket, so that it is not charged again', async () => {
  await renderScreen('supervisor', 'counter', { 'POST /counter-sales': failWithNetworkError });
  await checkOutByCardNumber();
  await pressControl('Charge 10 coins');
  await advanceTime(3000);
  expect(screen.queryByRole('button', { name: 'Scan the student' })).not.toBeOnTheScreen();
});

test('saving an item with its stock unedited sends no stock', async () => {
  const { server } = await renderScreen('supervisor', `store-admin/edit/${ITEM.id}`, {
    [UPDATE_ITEM_ROUTE]: ITEM,
  });
  await fillField('Price in coins', '12');
  await pressControl('Save');
  expect(listBodies(server, UPDATE_ITEM_ROUTE)).toEqual([{ name: 'Juice', priceCoins: 12 }]);
});

test('after a stock conflict, the next save expects the stock that was reported', async () => {
  const { server } = await renderScreen('supervisor', `store-admin/edit/${ITEM.id}`, {
    [UPDATE_ITEM_ROUTE]: refuseWith(storeRefusals.STOCK_CHANGED, { stock: 3 }),
  });
  await fillField('Stock', '20');
  await pressControl('Save');
  expect(await screen.findByText(/Stock became 3/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(listBodies(server, UPDATE_ITEM_ROUTE).map((body) => body.expectedStock)).toEqual([5, 3]);
});

test('saving again after a failed picture upload adds no second item', async () => {
  const uploadRoute = `PUT /store-items/${ITEM.id}/image`;
  const { server } = await renderScreen('supervisor', 'store-admin/edit', {
    'POST /store-items': ITEM,
    [UPDATE_ITEM_ROUTE]: ITEM,
    [uploadRoute]: refuseWith(fileRefusals.NOT_AN_IMAGE),
  });
  await fillField('Item name', 'Juice');
  await fillField('Price in coins', '10');
  await fillField('Stock', '5');
  await pressControl('From library');
  await pressControl('Save');
  await pressControl('Save');
  expect(server.findRequests(uploadRoute)).toHaveLength(2);
  expect(server.findRequests('POST /store-items')).toHaveLength(1);
});
