import { DAY_MS } from 'rifqa-core';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test('a supervisor opens an unrewarded student, then adds, closes and deletes a note', async ({
  server,
  association,
  openApp,
}) => {
  server.clock.set(association.getTimeAfter(-15 * DAY_MS));
  await association.addPerson('student', { displayName: 'Omar', balance: 20 });
  server.clock.reset();
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'more' });
  await clickControl(page, 'Follow-up');
  await clickControl(page, /Omar.*No reward for 2 weeks/);
  await expect(findText(page, 'No notes yet')).toBeVisible();

  await clickControl(page, 'Add note');
  await clickControl(page, 'Family contact', 'radio');
  await fillField(page, 'Note', 'Called his father');
  await clickControl(page, 'Save');
  await expect(findText(page, /^Open note$/)).toBeVisible();
  await expect(findText(page, 'Called his father')).toBeVisible();

  await clickControl(page, 'Close note');
  await expect(page.getByRole('button', { name: 'Reopen note' })).toBeVisible();

  await clickControl(page, 'Edit note');
  await clickControl(page, 'Delete note');
  await clickDialogButton(page, 'Delete');
  await expect(findText(page, 'No notes yet')).toBeVisible();
});
