import { requireSuccess } from '../dev/httpClient.js';
import { buildSampleJpeg } from '../dev/sampleFiles.js';
import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  findText,
} from './support/actions.js';
import { expect, test } from './support/test.js';

test('acceptance check 6: of two students who buy the last item at once, one sees "Out of stock"', async ({
  association,
  openApp,
}) => {
  const item = await association.addStoreItem({ priceCoins: 10, stock: 1 });

  async function openConfirmation() {
    const person = await association.addPerson('student', { balance: 50 });
    const page = await openApp({ person, path: `store/items/${item.id}` });
    await clickControl(page, 'Buy');
    return { person, page };
  }

  async function confirmPurchase(buyer) {
    const [response] = await Promise.all([
      buyer.page.waitForResponse('/orders'),
      clickDialogButton(buyer.page, 'Buy'),
    ]);
    return { ...buyer, status: response.status() };
  }

  const buyers = await Promise.all([openConfirmation(), openConfirmation()]);
  const results = await Promise.all(buyers.map(confirmPurchase));
  const [accepted, refused] = results.sort((first, second) => first.status - second.status);

  await expect(findText(accepted.page, 'Collect at counter')).toBeVisible();
  await expect(findText(refused.page, 'Out of stock')).toBeVisible();
  expect(await association.getBalance(accepted.person.id)).toBe(40);
  expect(await association.getBalance(refused.person.id)).toBe(50);
});

test('a student buys from the grid, then cancels in My orders', async ({
  association,
  openApp,
}) => {
  await association.addStoreItem({ name: 'Juice', priceCoins: 10 });
  const student = await association.addPerson('student', { balance: 50 });
  const page = await openApp({ person: student, path: 'store' });
  await clickControl(page, /Juice/);
  await clickControl(page, 'Increase Quantity');
  await clickControl(page, 'Buy');
  await clickDialogButton(page, 'Buy');
  await expect(findText(page, 'Collect at counter')).toBeVisible();
  const [order] = (await student.api.get('/me/orders')).body.items;
  await expect(findText(page, order.code)).toBeVisible();

  await clickControl(page, 'Back');
  await expect(findText(page, '30 coins')).toBeVisible();
  await clickControl(page, 'My orders');
  await clickControl(page, new RegExp(order.code));
  await clickControl(page, 'Cancel order');
  await clickDialogButton(page, 'Cancel order');
  await expect(findText(page, 'Refunded')).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(50);
});

test('a supervisor adds an item with a picture, archives it and restores it', async ({
  association,
  openApp,
}) => {
  const page = await openApp({
    person: await association.addPerson('supervisor'),
    path: 'store-admin',
  });
  await clickControl(page, 'Add item');
  await fillField(page, 'Item name', 'Football');
  await fillField(page, 'Price in coins', '٥٠');
  await fillField(page, 'Stock', '4');
  await chooseFile(page, 'From library', {
    name: 'football.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildSampleJpeg(),
  });
  await expect(page.getByRole('button', { name: 'Remove the file' })).toBeVisible();
  await clickControl(page, 'Save');
  const itemRow = page.getByRole('button', { name: /Football.*50 coins/ });
  await expect(itemRow.locator('img')).toBeAttached();

  await itemRow.click();
  await clickControl(page, 'Archive item');
  await clickDialogButton(page, 'Archive item');
  await expect(findText(page, 'Nothing on sale yet')).toBeVisible();

  await clickControl(page, 'Archived', 'tab');
  await itemRow.click();
  await clickControl(page, 'Put back on sale');
  await expect(findText(page, 'Nothing is archived')).toBeVisible();
});

test("a supervisor hands over one order by its code and one by the student's card", async ({
  association,
  openApp,
}) => {
  const item = await association.addStoreItem();
  const addBuyer = () => association.addPerson('student', { balance: 50 });
  const buyers = [await addBuyer(), await addBuyer(), await addBuyer()];
  const orders = await Promise.all(
    buyers.map(({ api }) => requireSuccess(api.post('/orders', { itemId: item.id, qty: 1 }))),
  );
  const supervisor = await association.addPerson('supervisor');
  const page = await openApp({ person: supervisor, path: 'counter' });
  const handOverButtons = page.getByRole('button', { name: 'Hand over' });

  async function handOverOnlyMatch() {
    await expect(handOverButtons).toHaveCount(1);
    await handOverButtons.click();
    await clickDialogButton(page, 'Hand over');
    await expect(findText(page, 'Collected')).toBeVisible();
  }

  await clickControl(page, 'Orders');
  await fillField(page, 'Order code', orders[0].code.toLowerCase());
  await handOverOnlyMatch();

  await clickControl(page, "Find by the student's card");
  await fillField(page, 'Card number or code', buyers[1].cardNumber);
  await clickDialogButton(page, 'Find');
  await handOverOnlyMatch();

  const { items } = await requireSuccess(supervisor.api.get('/orders?status=pending'));
  expect(items.map((order) => order.id)).toEqual([orders[2].id]);
});
