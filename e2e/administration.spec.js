import { readFile } from 'node:fs/promises';
import { buildSampleJpeg, buildSamplePdf } from '../dev/sampleFiles.js';
import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  findText,
} from './support/actions.js';
import { expect, test } from './support/test.js';

const PDF_FILE = { name: 'محضر.pdf', mimeType: 'application/pdf', buffer: buildSamplePdf() };

async function openAdminScreen({ association, openApp }, tileName) {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, tileName);
  return page;
}

async function downloadFrom(locator) {
  const [download] = await Promise.all([locator.page().waitForEvent('download'), locator.click()]);
  return readFile(await download.path());
}

test('an admin records income with a document and reverses it', async ({
  association,
  openApp,
}) => {
  const page = await openAdminScreen({ association, openApp }, 'Finance');
  await clickControl(page, 'Add entry');
  await fillField(page, 'Amount in riyals', '5000');
  await fillField(page, 'Description', 'Winter appeal');
  await clickControl(page, 'Donations', 'radio');
  await chooseFile(page, 'Choose a file', PDF_FILE);
  await clickControl(page, 'Save');
  await findText(page, 'Winter appeal').click();
  expect(await downloadFrom(findText(page, 'Open the document'))).toEqual(PDF_FILE.buffer);

  await clickControl(page, 'Reverse entry');
  await fillField(page, 'Reason', 'Wrong amount');
  await clickDialogButton(page, 'Reverse entry');
  await expect(findText(page, 'View the reversal')).toBeVisible();
  await clickControl(page, 'Back');
  await expect(page.getByRole('button', { name: /Wrong amount/ })).toContainText('-5,000.00');
});

test('a published decision reaches the public page and its meeting does not', async ({
  association,
  openApp,
}) => {
  const page = await openAdminScreen({ association, openApp }, 'Governance');
  await clickControl(page, 'Add a meeting or decision');
  await fillField(page, 'Title', 'Fourth board session');
  await clickControl(page, 'Save');
  await findText(page, 'Fourth board session').click();
  await clickControl(page, 'Add decision');
  await fillField(page, 'Title', 'Budget approved');
  await chooseFile(page, 'Choose a file', PDF_FILE);
  await clickControl(page, 'Save');
  await findText(page, 'Budget approved').click();
  await expect(findText(page, 'Taken at')).toBeVisible();
  await clickControl(page, 'Publish on the site', 'switch');
  await clickDialogButton(page, 'Publish');
  await expect(page.getByRole('switch')).toBeChecked();

  await page.goto(`/site/${association.slug}`);
  expect(await downloadFrom(page.getByRole('link', { name: 'Download: Budget approved' }))).toEqual(
    PDF_FILE.buffer,
  );
  await expect(page.getByText('Fourth board session')).toHaveCount(0);
});

test('an overdue requirement is flagged until it is ticked', async ({ association, openApp }) => {
  const page = await openAdminScreen({ association, openApp }, 'Compliance');
  await clickControl(page, 'Add requirement');
  await clickControl(page, 'Renew the licence', 'radio');
  await fillField(page, 'Due date', '2020-01-01');
  await clickControl(page, 'Save');
  await expect(findText(page, 'Overdue: 1')).toBeVisible();
  await clickControl(page, 'Renew the licence', 'checkbox');
  await expect(findText(page, 'Nothing is overdue')).toBeVisible();
});

test('an edited profile and logo appear on the public page', async ({ association, openApp }) => {
  const page = await openAdminScreen({ association, openApp }, 'Site');
  await clickControl(page, 'Edit the site');
  await fillField(page, 'Association name', 'Tomorrow Youth');
  await fillField(page, 'About the association', '## Our mission');
  await chooseFile(page, 'From library', {
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildSampleJpeg(80, 80),
  });
  await clickControl(page, 'Save');
  const [publicPage] = await Promise.all([
    page.context().waitForEvent('page'),
    clickControl(page, 'Open the page'),
  ]);
  await expect(publicPage.getByRole('heading', { level: 1 })).toHaveText('Tomorrow Youth');
  await expect(publicPage.getByRole('heading', { name: 'Our mission' })).toBeVisible();
  await expect(publicPage.locator('header img')).toHaveJSProperty('naturalWidth', 80);
});
