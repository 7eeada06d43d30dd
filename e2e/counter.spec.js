import { requireSuccess } from '../dev/httpClient.js';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { attachCanvasCamera, expect, test } from './support/camera.js';

test("a supervisor fills a basket, scans the student's live QR and charges", async ({
  association,
  openApp,
}) => {
  await association.addStoreItem({ name: 'Juice', priceCoins: 5 });
  await association.addStoreItem({ name: 'Pen', priceCoins: 3 });
  const student = await association.addPerson('student', { displayName: 'Omar', balance: 50 });
  const page = await openApp({
    person: await association.addPerson('supervisor'),
    path: 'counter',
  });
  const showToCamera = await attachCanvasCamera(page);

  await clickControl(page, 'Add Juice');
  await clickControl(page, 'Increase Juice');
  await clickControl(page, 'Add Pen');
  await clickControl(page, 'Scan the student');
  await showToCamera((await requireSuccess(student.api.get('/qr-token'))).token);
  await expect(findText(page, 'Sell to Omar?')).toBeVisible();
  await clickDialogButton(page, 'Charge 13 coins');

  await expect(findText(page, '8 left')).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(37);
});

test('selling from the scan sheet after a typed card number asks who is there', async ({
  association,
  openApp,
}) => {
  await association.addStoreItem({ name: 'Juice', priceCoins: 5 });
  const student = await association.addPerson('student', { displayName: 'Omar', balance: 50 });
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'scan' });
  await fillField(page, 'Card number or code', student.cardNumber);
  await clickControl(page, 'Find');
  await clickDialogButton(page, 'Sell');
  await clickControl(page, 'Juice', 'checkbox');
  await clickDialogButton(page, 'Charge 5 coins');
  await clickControl(page.getByRole('dialog', { name: 'Is this Omar?' }), 'Charge 5 coins');
  await expect.poll(() => association.getBalance(student.id)).toBe(45);
});
