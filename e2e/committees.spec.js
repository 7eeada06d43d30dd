import { fileURLToPath } from 'node:url';
import { requireSuccess } from '../dev/httpClient.js';
import { buildInvoiceQr } from '../dev/sampleFiles.js';
import {
  createCommitteeFixture,
  submitExpense,
} from '../rifqa-api/test/support/committeeFixture.js';
import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  findText,
} from './support/actions.js';
import { expect, test } from './support/camera.js';

const HEIC_PHOTO_PATH = fileURLToPath(
  new URL('../rifqa-api/test/fixtures/12-megapixels.heic', import.meta.url),
);

test('acceptance check 10: an added expense shows as submitted and lowers the remaining budget', async ({
  server,
  openApp,
}) => {
  const { member } = await createCommitteeFixture(server);
  const page = await openApp({ person: member, path: 'more' });
  await clickControl(page, 'My committee');
  await clickControl(page, 'Add expense');
  await expect(findText(page, 'Photograph the invoice only')).toBeVisible();
  await fillField(page, 'Amount in riyals', '120.50');
  await fillField(page, 'Description', 'Paint');
  await chooseFile(page, 'From library', HEIC_PHOTO_PATH);
  await clickControl(page, 'Submit expense');
  await expect(page.getByRole('button', { name: /Paint/ })).toContainText('Submitted');
  await expect(findText(page, 'SAR 879.50')).toBeVisible();
});

test("scanning an invoice's QR fills the form and warns of an earlier claim", async ({
  server,
  openApp,
  launchCameraBrowser,
}) => {
  const { member, treasurer } = await createCommitteeFixture(server);
  const invoiceQr = buildInvoiceQr({ seller: 'مكتبة الأفق', total: '115.00' });
  await requireSuccess(submitExpense(treasurer, { invoiceQr }));
  const browser = await launchCameraBrowser(invoiceQr);
  const page = await openApp({ person: member, path: 'expenses/new', browser });
  await findText(page, "Scan the invoice's QR").click();
  await expect(page.getByLabel('Amount in riyals')).toHaveValue('115.00');
  await expect(page.getByLabel('Description')).toHaveValue('مكتبة الأفق');
  await expect(findText(page, 'This invoice has already been claimed')).toBeVisible();
});

test('the treasurer sees the invoice and approves the expense', async ({ server, openApp }) => {
  const { admin, member, treasurer } = await createCommitteeFixture(server);
  await requireSuccess(submitExpense(member));
  const page = await openApp({ person: treasurer, path: 'my-committee' });
  await findText(page, 'Paint').click();
  await expect(page.getByRole('img', { name: 'Invoice photo' })).toBeAttached();
  await clickControl(page, 'Approve');
  await clickDialogButton(page, 'Approve');
  await expect(findText(page, 'Decided by')).toBeVisible();
  expect((await admin.api.get('/finance/summary')).body.outgoing).toBe('100.00');
});

test('an admin creates a committee and appoints its treasurer', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { displayName: 'Faisal' });
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Committees');
  await clickControl(page, 'Add committee');
  await fillField(page, 'Committee name', 'Culture');
  await fillField(page, 'Budget in riyals', '2000');
  await clickControl(page, 'Save');
  await findText(page, 'Culture').click();
  await clickControl(page, 'Members', 'tab');
  await clickControl(page, 'Add members');
  await clickControl(page, 'Faisal', 'checkbox');
  await clickDialogButton(page, /^Done/);
  await clickControl(page, /Faisal/);
  await clickDialogButton(page, 'Make treasurer');
  await expect(page.getByRole('button', { name: /Faisal/ })).toContainText('Treasurer');
  expect((await student.api.get('/me')).body.committeeRole).toBe('treasurer');
});

test("a supervisor pays a prize from a committee's coin budget", async ({ server, openApp }) => {
  const { association, member } = await createCommitteeFixture(server, { budgetCoins: 200 });
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'more' });
  await clickControl(page, 'Prizes');
  await clickControl(page, 'Pay a prize');
  await findText(page, member.displayName).click();
  await fillField(page, 'Coins', '150');
  await clickDialogButton(page, 'Pay prize');
  await expect(findText(page, '50 of 200 coins left')).toBeVisible();
  expect(await association.getBalance(member.id)).toBe(150);
});
