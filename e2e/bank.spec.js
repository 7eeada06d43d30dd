import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { attachCanvasCamera } from './support/camera.js';
import { expect, test } from './support/test.js';

const findBalance = (page, coins) =>
  page.getByRole('group', { name: `Your balance: ${coins} coins` });

async function addStudents(association) {
  return {
    sender: await association.addPerson('student', { displayName: 'Omar', balance: 100 }),
    recipient: await association.addPerson('student', { displayName: 'Faisal' }),
  };
}

async function sendAmount(page, amount) {
  await fillField(page, 'Amount', amount);
  await clickControl(page, 'Continue');
  await clickDialogButton(page, 'Send');
}

test('acceptance check 5: 50 of 100 coins at 5% customs leaves 47 and shows a fee of 3', async ({
  association,
  openApp,
}) => {
  const { sender, recipient } = await addStudents(association);
  const page = await openApp({ person: sender, path: 'bank' });
  await clickControl(page, 'Transfer');
  await clickControl(page, 'Card', 'tab');
  await fillField(page, 'Card number or code', recipient.cardCode);
  await clickControl(page, 'Find');
  await fillField(page, 'Amount', '٥٠');
  await expect(page.getByRole('group', { name: 'Customs fee' })).toContainText('3 coins');
  await clickControl(page, 'Continue');
  await clickDialogButton(page, 'Send');

  await expect(findText(page, 'Sent 50 coins to Faisal')).toBeVisible();
  await expect(findBalance(page, 47)).toBeVisible();
  await expect(findText(page, '50 + customs fee 3')).toBeVisible();
  expect(await association.getBalance(recipient.id)).toBe(50);
});

test('acceptance check 11: offline, the Bank shows the cached balance and disables Transfer', async ({
  association,
  openApp,
}) => {
  const { sender } = await addStudents(association);
  const page = await openApp({ person: sender, path: 'bank' });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((json) => json.includes('"balance":100')),
  );
  // As on a phone, the app's own files stay available.
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();

  await expect(findText(page, 'Offline')).toBeVisible();
  await expect(findBalance(page, 100)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Transfer' })).toBeDisabled();
});

test('a transfer finds its recipient by scanning their Receive QR', async ({
  association,
  openApp,
}) => {
  const { sender, recipient } = await addStudents(association);
  const recipientPage = await openApp({ person: recipient, path: 'bank' });
  await clickControl(recipientPage, 'Receive');
  const qrImage = await recipientPage
    .getByRole('img', { name: 'QR code of your card number' })
    .screenshot();

  const page = await openApp({ person: sender, path: 'bank/transfer' });
  const showToCamera = await attachCanvasCamera(page);
  await clickControl(page, 'Scan', 'tab');
  await showToCamera(qrImage);
  await sendAmount(page, '20');
  await expect(findText(page, 'Sent to Faisal')).toBeVisible();
});

test('a transfer whose replies are lost is shown as unknown, then confirmed, and is paid once', async ({
  association,
  openApp,
}) => {
  const { sender, recipient } = await addStudents(association);
  const page = await openApp({ person: sender, path: 'bank/transfer' });
  await page.route(/\/(transfers|me\/request-status)/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await clickControl(page, 'Faisal');
  await sendAmount(page, '20');
  await expect(findText(page, 'Result not known yet')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(findText(page, 'Done: Transfer of 20 coins to Faisal')).toBeVisible();
  await expect(findBalance(page, 79)).toBeVisible();
  expect(await association.getBalance(recipient.id)).toBe(20);
});

test('the list of transactions loads older ones as it scrolls', async ({
  association,
  openApp,
}) => {
  const { sender } = await addStudents(association);
  for (let index = 0; index < 25; index += 1) await association.addCoins(sender.id, 1);
  const page = await openApp({ person: sender, path: 'bank' });
  await expect(async () => {
    await page.getByText('Salary', { exact: true }).last().scrollIntoViewIfNeeded();
    expect(await page.getByText('+100').count()).toBe(1);
  }).toPass();
});

test("an admin's undo of a grant shows in the coin supply", async ({ association, openApp }) => {
  const { recipient } = await addStudents(association);
  const admin = await association.addPerson('admin');
  await admin.api.post('/grants', { personId: recipient.id, amount: 30 });
  const page = await openApp({ person: admin, path: 'coin-supply' });
  await expect(page.getByRole('group', { name: 'In circulation: 130 coins' })).toBeVisible();

  await clickControl(page, 'Coin history');
  await findText(page, 'Faisal').click();
  await clickDialogButton(page, 'Undo');
  await clickDialogButton(page, 'Undo the entry');
  await expect(findText(page, 'Reward taken back')).toBeVisible();
  await clickControl(page, 'Back');
  await expect(page.getByRole('group', { name: 'In circulation: 100 coins' })).toBeVisible();
});
