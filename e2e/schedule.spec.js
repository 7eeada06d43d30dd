import { addCalendarDays, DAY_MS, getDayInZone, MINUTE_MS, prayerTimesOn } from 'rifqa-core';
import { requireSuccess } from '../dev/httpClient.js';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

function addTomorrowsActivity(association) {
  return association.addActivity({ startsAt: association.getTimeAfter(DAY_MS) });
}

function getSeasonDay({ season }, dayOffset) {
  return addCalendarDays(getDayInZone(new Date(), season.timezone), dayOffset);
}

test('an admin repeats an activity 20 minutes after Asr', async ({ association, openApp }) => {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Schedule admin');
  await clickControl(page, 'Add activity');
  await fillField(page, 'Title', 'Quran circle');
  await fillField(page, 'Place', 'Mosque');
  await fillField(page, 'Date', getSeasonDay(association, 2));
  await clickControl(page, 'After a prayer', 'radio');
  await clickControl(page, 'Repeat weekly', 'switch');
  await clickControl(page, 'Sunday', 'checkbox');
  await clickControl(page, 'Tuesday', 'checkbox');
  await fillField(page, 'Until', getSeasonDay(association, 9));
  await expect(findText(page, 'Adds 3 activities.')).toBeVisible();
  await clickControl(page, 'Save');
  await expect(page.getByText('20 minutes after Asr')).toHaveCount(3);
});

test("an admin changes an activity's place", async ({ association, openApp }) => {
  await addTomorrowsActivity(association);
  const page = await openApp({ person: await association.addPerson('admin'), path: 'activities' });
  await findText(page, 'Football').click();
  await fillField(page, 'Place', 'Indoor hall');
  await clickControl(page, 'Save');
  await expect(page.getByRole('button', { name: /Football.*Indoor hall/ })).toBeVisible();
});

test('an admin cancels an activity', async ({ association, openApp }) => {
  await addTomorrowsActivity(association);
  const page = await openApp({ person: await association.addPerson('admin'), path: 'activities' });
  await findText(page, 'Football').click();
  await clickControl(page, 'Cancel activity');
  await clickDialogButton(page, 'Cancel activity');
  await expect(page.getByRole('button', { name: /Football.*Cancelled/ })).toBeVisible();
});

test('a reminder that was switched off stays off after a reload', async ({
  association,
  openApp,
}) => {
  await addTomorrowsActivity(association);
  const page = await openApp({ person: await association.addPerson('student'), path: 'schedule' });
  await clickControl(page, 'Reminder for Football', 'switch');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Reminder for Football' })).not.toBeChecked();
});

test("after Isha the countdown runs to tomorrow's Fajr, in any device time zone", async ({
  association,
  openApp,
}) => {
  const page = await openApp({
    person: await association.addPerson('student'),
    path: 'prayer-times',
    timezoneId: 'America/Los_Angeles',
  });
  const { isha } = prayerTimesOn(association.season, '2027-01-01');
  await page.clock.setFixedTime(isha.getTime() + MINUTE_MS);
  await expect(findText(page, 'Fajr tomorrow at 5:15 AM')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('10:28:00');
});

test('the test alert in Settings plays the bundled sound', async ({ association, openApp }) => {
  const page = await openApp({
    person: await association.addPerson('student'),
    path: 'settings',
    permissions: ['notifications'],
  });
  const soundResponse = page.waitForResponse('**/sounds/*.wav');
  await clickControl(page, 'Play a test');
  await expect(findText(page, 'This is how a prayer alert sounds')).toBeVisible();
  expect((await soundResponse).ok()).toBe(true);
});

test('a student sends an excuse from the schedule', async ({ association, openApp }) => {
  await addTomorrowsActivity(association);
  const page = await openApp({ person: await association.addPerson('student'), path: 'schedule' });
  await findText(page, 'Football').click();
  await clickDialogButton(page, 'Send an excuse');
  await clickControl(page, 'Family travel', 'radio');
  await clickControl(page, 'Submit');
  await expect(page).toHaveURL('/app/excuses');
  await expect(findText(page, 'Pending')).toBeVisible();
});

test('a supervisor approves an excuse in the Inbox', async ({ association, openApp }) => {
  const activity = await addTomorrowsActivity(association);
  const student = await association.addPerson('student');
  await requireSuccess(
    student.api.post('/excuses', { activityId: activity.id, reason: 'Dentist' }),
  );
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'inbox' });
  await expect(page.getByRole('tab', { name: 'Inbox' })).toContainText('1');
  await clickControl(page, 'Approve');
  await expect(findText(page, 'Nothing is waiting')).toBeVisible();
  await clickControl(page, 'Decided excuses');
  await expect(findText(page, /^Approved$/)).toBeVisible();
});

test('the Inbox omits the requests that a supervisor may not decide', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { balance: 50 });
  const item = await association.addStoreItem();
  await requireSuccess(student.api.post('/orders', { itemId: item.id, qty: 1 }));
  const activity = await addTomorrowsActivity(association);
  await requireSuccess(
    student.api.post('/excuses', { activityId: activity.id, reason: 'Dentist' }),
  );
  await association.openSession(student.id, { isHeld: true });
  const person = await association.addPerson('supervisor', {
    withdrawnAbilities: ['decideExcuses'],
  });
  const page = await openApp({ person, path: 'inbox' });
  await expect(page.getByRole('heading')).toHaveText([
    'Inbox',
    'Phones to approve',
    'Orders to hand over',
  ]);
});
