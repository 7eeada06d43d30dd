import { clickControl, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test("a reload stays on the screen, and the browser's Back leaves it", async ({
  association,
  openApp,
}) => {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Teams');
  await expect(page).toHaveURL('/app/teams');
  await page.reload();
  await expect(findText(page, 'No teams yet')).toBeVisible();
  // The navigator sets the title in the effect pass that also subscribes to the history.
  await expect(page).toHaveTitle(/^Teams/);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
});

test('a toast does not block the header under it', async ({ association, openApp }) => {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'teams/edit' });
  await clickControl(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCSS('pointer-events', 'none');
});

test('an Arabic device gets a right-to-left page', async ({ association, openApp }) => {
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'more',
    locale: 'ar-SA',
  });
  await expect(page.getByRole('tab', { name: 'المزيد' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});
