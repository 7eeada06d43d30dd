import { addCalendarDays, DEFAULT_TIMEZONE, getDayInZone, getTimeInZone } from 'rifqa-core';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { createSeason, expect, issueCard, signInWithCard, test } from './support/production.js';

/** The activity runs from now until this time tomorrow, so it is in progress at any time of day. */
async function planCurrentActivity(adminPage, title) {
  const now = Date.now();
  const day = getDayInZone(now, DEFAULT_TIMEZONE);
  const time = getTimeInZone(now, DEFAULT_TIMEZONE);
  await clickControl(adminPage, 'Plan the first activity');
  await fillField(adminPage, 'Title', title);
  await fillField(adminPage, 'Place', 'Main hall');
  await fillField(adminPage, 'Date', day);
  await clickControl(adminPage, 'At a set time', 'radio');
  await fillField(adminPage, 'Start time', time);
  await fillField(adminPage, 'End time', time);
  await clickControl(adminPage, 'Ends on a later day', 'switch');
  await fillField(adminPage, 'End date', addCalendarDays(day, 1));
  await clickControl(adminPage, 'Save');
}

test("a new association runs its season's first day", async ({
  adminPage,
  launchCameraBrowser,
  openApp,
}) => {
  await test.step('the admin creates a season and an activity', async () => {
    await createSeason(adminPage, 'Summer');
    await clickControl(adminPage, 'Back');
    await planCurrentActivity(adminPage, 'Opening day');
  });

  const cardCodes = await test.step('the admin issues two cards', async () => {
    await clickControl(adminPage, 'Participants', 'tab');
    return {
      student: await issueCard(adminPage, 'Omar Alharbi', ['Student']),
      supervisor: await issueCard(adminPage, 'Majid Alkhalidi', ['Supervisor']),
    };
  });

  const studentPage = await openApp();
  await test.step('the student signs in and shows the QR', async () => {
    await signInWithCard(studentPage, cardCodes.student);
    await expect(studentPage.getByRole('img', { name: 'QR code of my card' })).toBeVisible();
  });

  await test.step('the supervisor scans that QR, marks present and grants coins', async () => {
    const browser = await launchCameraBrowser(await studentPage.screenshot());
    const supervisorPage = await openApp({ browser });
    await signInWithCard(supervisorPage, cardCodes.supervisor);
    await expect(supervisorPage.getByRole('dialog')).toContainText('Omar Alharbi');
    await clickDialogButton(supervisorPage, 'Mark present');
    await clickDialogButton(supervisorPage, 'Grant coins');
    await fillField(supervisorPage, 'Reason (optional)', 'First to arrive');
    await clickDialogButton(supervisorPage, 'Grant 10 coins');
    await expect(supervisorPage.getByRole('alert').filter({ hasText: '10 coins' })).toBeVisible();
  });

  await test.step('the student sees the coins in the Bank', async () => {
    await clickControl(studentPage, 'Bank', 'tab');
    await expect(studentPage.getByRole('group', { name: 'Your balance: 10 coins' })).toBeVisible();
    await expect(findText(studentPage, 'First to arrive')).toBeVisible();
  });

  await test.step("the admin sees the student on the activity's roll", async () => {
    await clickControl(adminPage, 'More', 'tab');
    await clickControl(adminPage, 'Attendance');
    await clickControl(adminPage, /Opening day/);
    await expect(adminPage.getByRole('tab', { name: 'Present: 1' })).toBeVisible();
  });
});
