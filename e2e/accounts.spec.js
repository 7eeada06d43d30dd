import { formatCode } from 'rifqa-core';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

const PASSWORD = 'date palm lantern';
const NEW_PASSWORD = 'falcon desert moon';

const findTab = (page, name) => page.getByRole('tab', { name });

async function submitCode(page, code) {
  await fillField(page, 'Card code', code);
  await clickControl(page, 'Sign in');
}

async function openSettings(page) {
  await findTab(page, 'More').click();
  await clickControl(page, 'Settings');
}

test('an admin changes their password, signs out and signs in with it', async ({
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const page = await openApp({ person: admin, path: 'settings' });
  await clickControl(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickControl(page, 'Save');
  await clickControl(page, 'Sign out');
  await clickDialogButton(page, 'Sign out');
  await findTab(page, 'Staff').click();
  await fillField(page, 'Email', admin.email);
  await fillField(page, 'Password', NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(findTab(page, 'More')).toBeVisible();
});

test('an admin resets a forgotten password through the mailed link', async ({
  server,
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin', { password: PASSWORD });
  const page = await openApp();
  await findTab(page, 'Staff').click();
  await clickControl(page, 'Forgot your password?');
  await fillField(page, 'Email', admin.email);
  await clickControl(page, 'Send the link');
  await expect(findText(page, 'Check your mail')).toBeVisible();
  await server.jobQueue.runDueJobs();
  await page.goto(
    server.mailer.messages.findLast(({ to }) => to === admin.email).text.match(/http\S+/)[0],
  );
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickControl(page, 'Save and sign in');
  await expect(findTab(page, 'More')).toBeVisible();
});

test('the first phone approves a second one, which opens by itself', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student');
  const secondPhone = await openApp();
  await submitCode(secondPhone, student.cardCode);
  const [requestLabel] = (await findText(secondPhone, /request \d{4}/).innerText()).match(
    /request \d{4}/,
  );
  const firstPhone = await openApp({ person: student });
  await expect(findText(firstPhone, requestLabel)).toBeVisible();
  await clickControl(firstPhone, 'Approve');
  await expect(findText(secondPhone, /waiting for approval/i)).toBeHidden();
  await expect(findTab(secondPhone, 'Bank')).toBeVisible();
});

test('siblings add a card, switch and sign one out', async ({ association, openApp }) => {
  const omar = await association.addPerson('student', { displayName: 'Omar' });
  const sara = await association.addPerson('student', { displayName: 'Sara', isSignedIn: false });
  const page = await openApp({ person: omar, path: 'settings' });
  await clickControl(page, 'Add a card');
  await submitCode(page, sara.cardCode);
  await expect(findText(page, 'Sara')).toBeVisible();
  await openSettings(page);
  await clickControl(page, /^Omar/);
  await openSettings(page);
  await clickControl(page, 'Sign Sara out');
  await clickDialogButton(page, 'Sign out');
  await expect(findText(page, 'Sara')).toBeHidden();
  await expect(findText(page, 'Omar')).toBeVisible();
});

test('language and theme survive a reload', async ({ association, openApp }) => {
  const page = await openApp({ person: await association.addPerson('guest'), path: 'settings' });
  await clickControl(page, 'Dark', 'radio');
  await clickControl(page, 'العربية', 'radio');
  await page.reload();
  await clickControl(page, 'عن رفقة');
  await expect(findText(page, /الإصدار \d+\.\d+/)).toBeVisible();
  await expect(page.locator('html[dir="rtl"].dark')).toBeAttached();
});

test('a guest signs in with a mailed code, until a supervisor revokes it', async ({
  server,
  association,
  openApp,
}) => {
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'more' });
  await clickControl(page, 'Guest codes');
  await clickControl(page, 'New guest code');
  await clickControl(page, '2', 'radio');
  await clickControl(page, 'Create the code');
  await clickControl(page, 'Send by email');
  await fillField(page, "Guest's email", 'visitor@example.com');
  await clickDialogButton(page, 'Send');
  await expect(findText(page, 'Sending')).toBeVisible();
  await server.jobQueue.runDueJobs();
  const code = (await findText(page, /\u2066\w{4} \w{4}/).innerText()).replace(/\W/g, '');
  const mail = server.mailer.messages.findLast(({ to }) => to === 'visitor@example.com');
  expect(mail.text.replaceAll(' ', '')).toContain(code);

  const guestPage = await openApp();
  await submitCode(guestPage, formatCode(code));
  await expect(guestPage.getByRole('tablist').last().getByRole('tab')).toHaveText([
    /Schedule/,
    /News/,
    /Prayer/,
    /Settings/,
  ]);
  await clickControl(page, 'Revoke the code');
  await clickDialogButton(page, 'Revoke the code');
  await expect(findText(page, /^Revoked$/)).toBeVisible();
  await guestPage.reload();
  await expect(findTab(guestPage, 'Card code')).toBeVisible();
});

test('acceptance check 12: an expired guest code shows "Code not recognised"', async ({
  association,
  openApp,
}) => {
  const guest = await association.addPerson('guest', {
    guestExpiresAt: association.getTimeAfter(-1000),
  });
  const page = await openApp();
  await submitCode(page, guest.cardCode);
  await expect(findText(page, 'Code not recognised')).toBeVisible();
});

test('a withdrawn permission shows in the filtered audit log', async ({ association, openApp }) => {
  const admin = await association.addPerson('admin');
  await association.addPerson('supervisor', { displayName: 'Majed' });
  await admin.api.post('/teams', { name: 'Falcons', color: '#0D9488' });
  const page = await openApp({ person: admin, path: 'more' });
  await clickControl(page, 'Permissions');
  await clickControl(page, /^Majed/);
  await clickControl(page, 'Grant coins', 'switch');
  await clickControl(page, 'Back');
  await expect(findText(page, /\d+ of \d+ permissions/)).toBeVisible();
  await clickControl(page, 'Back');
  await clickControl(page, 'Audit log');
  await expect(findText(page, 'Falcons')).toBeVisible();
  await clickControl(page, 'What');
  await clickControl(page, 'Changed permissions', 'radio');
  await expect(findText(page, 'Falcons')).toBeHidden();
  await expect(findText(page, 'Withdrawn: Grant coins')).toBeVisible();
});
