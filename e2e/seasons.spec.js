import { getDayInZone, getTimeInZone, prayerTimesOn } from 'rifqa-core';
import { createAssociation } from '../dev/fixtures.js';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

const JEDDAH = { lat: 21.49, lng: 39.186, timezone: 'Asia/Riyadh' };

async function openSeasonForm(server, openApp) {
  const association = await createAssociation(server, { season: null });
  const admin = await association.addPerson('admin');
  const page = await openApp({ person: admin, path: 'seasons' });
  await clickControl(page, 'New season');
  await fillField(page, 'Season name', 'Summer');
  return { admin, page };
}

test("acceptance check 1: a new season is active and shows its city's prayer times", async ({
  server,
  openApp,
}) => {
  const { page } = await openSeasonForm(server, openApp);
  await fillField(page, 'City', 'جد');
  await clickControl(page, 'Jeddah', 'radio');
  await clickControl(page, 'Save');

  const { fajr } = prayerTimesOn(JEDDAH, getDayInZone(Date.now(), JEDDAH.timezone));
  await expect(findText(page, /^Active$/)).toBeVisible();
  await expect(findText(page, `${getTimeInZone(fajr, JEDDAH.timezone).slice(1)} AM`)).toBeVisible();
});

test('an unlisted place takes coordinates', async ({ server, openApp }) => {
  const { admin, page } = await openSeasonForm(server, openApp);
  await fillField(page, 'City', 'Desert camp');
  await fillField(page, 'Latitude', '٢٥٫٥');
  await fillField(page, 'Longitude', '46.25');
  await clickControl(page, 'Save');
  await expect(findText(page, /^Active$/)).toBeVisible();
  expect((await admin.api.get('/season')).body).toMatchObject({
    city: 'Desert camp',
    lat: 25.5,
    lng: 46.25,
  });
});

test('an admin browses a past season and returns to the current one', async ({
  server,
  openApp,
}) => {
  const association = await createAssociation(server, {
    season: { name: 'Last year', status: 'closed' },
  });
  await association.addTeam({ name: 'Old Falcons' });
  await association.addSeason();
  const page = await openApp({ person: await association.addPerson('admin'), path: 'seasons' });
  await clickControl(page, /Last year/);
  await clickControl(page, 'Browse this season');
  await clickControl(page, 'More', 'tab');
  await clickControl(page, 'Teams');
  await expect(findText(page, 'Old Falcons')).toBeVisible();

  await clickControl(page, 'Current season');
  await clickControl(page, 'More', 'tab');
  await clickControl(page, 'Teams');
  await expect(findText(page, 'No teams yet')).toBeVisible();
});

test('between seasons, Overview leads to the draft that waits to start', async ({
  server,
  openApp,
}) => {
  const association = await createAssociation(server, { season: { status: 'closed' } });
  await association.addSeason({ name: 'Summer', status: 'draft' });
  const page = await openApp({ person: await association.addPerson('admin') });
  await clickControl(page, 'Open Summer');
  await clickControl(page, 'Start season');
  await clickDialogButton(page, 'Start season');
  await expect(findText(page, /^Active$/)).toBeVisible();
});
