import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

async function openGrantForm(openApp, supervisor, student) {
  const page = await openApp({ person: supervisor });
  await fillField(page, 'Card number or code', student.cardNumber);
  await clickControl(page, 'Find');
  await clickDialogButton(page, 'Grant coins');
  return page;
}

test('acceptance check 4: with 90 of 100 coins used, a grant of 20 is refused', async ({
  association,
  openApp,
}) => {
  const supervisor = await association.addPerson('supervisor');
  const student = await association.addPerson('student');
  await supervisor.api.post('/grants', { personId: student.id, amount: 90 });
  const page = await openGrantForm(openApp, supervisor, student);
  await clickDialogButton(page, 'Grant 20 coins');
  await expect(findText(page, 'Daily allowance exceeded')).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(90);
});

test("a usual amount is granted in two taps from the student's sheet", async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { displayName: 'Omar' });
  const page = await openGrantForm(openApp, await association.addPerson('supervisor'), student);
  await clickDialogButton(page, 'Grant 10 coins');
  await expect(findText(page, 'Granted 10 coins to Omar')).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(10);
});

test("a limit set by the admin shows in the supervisor's allowance", async ({
  association,
  openApp,
}) => {
  const supervisor = await association.addPerson('supervisor', { displayName: 'Majed' });
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Limits');
  await findText(page, 'Majed').click();
  await fillField(page, 'Coins a day', '250');
  await clickControl(page, 'Save');
  await expect(findText(page, '250 coins and 100 points a day')).toBeVisible();

  const supervisorPage = await openApp({ person: supervisor, path: 'allowance' });
  await expect(findText(supervisorPage, 'Used 0 of 250')).toBeVisible();
});
