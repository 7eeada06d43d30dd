import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test('an admin adds a violation type, fines a student with it and undoes the fine', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { displayName: 'Omar', balance: 4 });
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Violation types');
  await clickControl(page, 'Add type');
  await fillField(page, 'Name', 'Left the hall');
  await fillField(page, 'Usual fine in coins', '10');
  await clickControl(page, 'Save');
  await expect(findText(page, 'Fine: 10 coins')).toBeVisible();

  await clickControl(page, 'Back');
  await clickControl(page, 'Violations');
  await clickControl(page, 'Record violation');
  await fillField(page, 'Card number or code', student.cardNumber);
  await clickDialogButton(page, 'Find');
  await clickControl(page, 'Left the hall', 'radio');
  await clickDialogButton(page, 'Record violation');
  await clickControl(page.getByRole('dialog', { name: 'Is this Omar?' }), 'Record violation');
  await expect(page.getByRole('button', { name: /Omar.*Fine: 10 coins, taken: 4/ })).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(0);

  await clickControl(page, 'Undo');
  await clickDialogButton(page, 'Undo violation');
  await expect(page.getByRole('button', { name: /Omar.*Undone/ })).toBeVisible();
  expect(await association.getBalance(student.id)).toBe(4);
});
