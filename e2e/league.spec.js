import { clickControl, fillField } from './support/actions.js';
import { expect, test } from './support/test.js';

test('a supervisor enters a result, then corrects it', async ({ association, openApp }) => {
  await association.addTeam({ name: 'Falcons' });
  await association.addTeam({ name: 'Knights' });
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'league' });

  await clickControl(page, 'Enter a result');
  await clickControl(page.getByRole('radiogroup', { name: 'First team' }), 'Falcons', 'radio');
  await clickControl(page.getByRole('radiogroup', { name: 'Second team' }), 'Knights', 'radio');
  await fillField(page, "First team's goals", '٣');
  await fillField(page, "Second team's goals", '1');
  await clickControl(page, 'Save');
  await expect(page.getByRole('listitem', { name: '1. Falcons: points 3' })).toBeVisible();

  await clickControl(page, /Falcons 3/);
  await fillField(page, "Second team's goals", '4');
  await clickControl(page, 'Save');
  await expect(page.getByRole('listitem', { name: '1. Knights: points 3' })).toBeVisible();
});
