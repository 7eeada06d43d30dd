import { createAssociation } from '../dev/fixtures.js';
import { requireSuccess } from '../dev/httpClient.js';
import { clickControl, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

async function closeSeason(association) {
  const admin = await association.addPerson('admin');
  await requireSuccess(admin.api.post(`/seasons/${association.season.id}/close`));
}

test('a screen that needs a season offers an admin to create the first one', async ({
  server,
  openApp,
}) => {
  const association = await createAssociation(server, { season: null });
  const page = await openApp({ person: await association.addPerson('admin'), path: 'league' });
  await clickControl(page, 'Create a season');
  await expect(page).toHaveURL('/app/seasons/edit');
});

test('a closed season replaces the counter', async ({ association, openApp }) => {
  const supervisor = await association.addPerson('supervisor');
  await closeSeason(association);
  const page = await openApp({ person: supervisor, path: 'counter' });
  await expect(findText(page, 'nothing can be changed')).toBeVisible();
});

test("a closed season's store item is readable but not for sale", async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { balance: 100 });
  const item = await association.addStoreItem({ name: 'Notebook' });
  await closeSeason(association);
  const page = await openApp({ person: student, path: `store/items/${item.id}` });
  await expect(page.getByRole('heading', { name: 'Notebook' })).toBeVisible();
  await expect(findText(page, 'This season has ended')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy' })).toHaveCount(0);
});

test('More omits the counter while an admin reads a past season', async ({
  association,
  openApp,
}) => {
  const pastSeasonId = association.season.id;
  await closeSeason(association);
  await association.addSeason();
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: `season/${pastSeasonId}`,
  });
  await clickControl(page, 'Browse this season');
  await expect(page.getByRole('button', { name: 'Current season' }).first()).toBeVisible();
  await clickControl(page, 'More', 'tab');
  await expect(page.getByRole('button', { name: 'League' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Counter' })).toHaveCount(0);
});
