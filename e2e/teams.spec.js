import { clickControl, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test('an admin adds a team and sees it in the list', async ({ association, openApp }) => {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'more' });
  await clickControl(page, 'Teams');
  await clickControl(page, 'Add team');
  await fillField(page, 'Team name', 'Falcons');
  await clickControl(page, 'Save');
  await expect(page).toHaveURL('/app/teams');
  await expect(findText(page, 'Falcons')).toBeVisible();
});
