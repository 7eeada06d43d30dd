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

test("a student sees a supervisor's points, their reason and their own team", async ({
  association,
  openApp,
}) => {
  const team = await association.addTeam({ name: 'Falcons' });
  const supervisorPage = await openApp({
    person: await association.addPerson('supervisor'),
    path: 'ranking',
  });
  await clickControl(supervisorPage, 'Add team points');
  for (const choice of ['Falcons', '20', 'Teamwork'])
    await clickControl(supervisorPage, choice, 'radio');
  await clickControl(supervisorPage, 'Add points');
  await expect(findText(supervisorPage, 'Points added')).toBeVisible();

  const page = await openApp({
    person: await association.addPerson('student', { teamId: team.id }),
    path: 'ranking',
  });
  for (const text of ['20 points', 'Teamwork', 'My team'])
    await expect(findText(page, text)).toBeVisible();
});
