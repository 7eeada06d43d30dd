import { DAY_MS } from 'rifqa-core';
import { requireSuccess } from '../dev/httpClient.js';
import { signPrintedToken } from '../rifqa-api/src/features/Card/qrToken.js';
import { clickControl, findText } from './support/actions.js';
import { attachCanvasCamera, expect, test } from './support/camera.js';

const CARD_COUNT = 120;

function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}

function waitForCachedQuery(page, path) {
  return expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(path);
}

function printCard(server, association, student) {
  const { id: personId, cardNumber } = student;
  return signPrintedToken(server.keys, { personId, cardNumber, seasonId: association.season.id });
}

test('120 cards scanned offline, then a reload, then reconnecting, give exactly 120 attendance rows', async ({
  server,
  association,
  openApp,
}) => {
  test.slow();
  const activity = await association.addActivity();
  const students = await Promise.all(
    Array.from({ length: CARD_COUNT }, () =>
      association.addPerson('student', { isSignedIn: false }),
    ),
  );
  const supervisor = await association.addPerson('supervisor');
  const page = await openApp({ person: supervisor, serviceWorkers: 'allow' });
  const showToCamera = await attachCanvasCamera(page);
  const findRunningCount = (count) =>
    page.getByLabel(`${count} of ${CARD_COUNT} present. Open the roll`, { exact: true });
  await waitForServiceWorker(page);
  await waitForCachedQuery(page, '/scans/key');
  await expect(findRunningCount(0)).toBeVisible();
  await clickControl(page, 'Gate mode', 'switch');
  await page.context().setOffline(true);

  for (const [index, student] of students.entries()) {
    await showToCamera(printCard(server, association, student));
    await expect.poll(() => findRunningCount(index + 1).count(), { intervals: [50] }).toBe(1);
  }
  await page.reload();
  await expect(findText(page, '120 scans waiting to be sent')).toBeVisible();
  await page.context().setOffline(false);
  await expect(findText(page, 'waiting to be sent')).toBeHidden({ timeout: 60_000 });

  const rows = await server.database.queryRows(
    'SELECT person_id FROM attendance WHERE activity_id = $1 ORDER BY at',
    [activity.id],
  );
  expect(rows.map((row) => row.personId)).toEqual(students.map((student) => student.id));
});

test('the web build opens offline days later, with the QR and a Bank that was never opened', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { balance: 731 });
  const page = await openApp({ person: student, serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await waitForCachedQuery(page, '/qr-token');
  await waitForCachedQuery(page, '/me/wallet');
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of my card' })).toBeVisible();
  await clickControl(page, 'Bank', 'tab');
  await expect(findText(page, '731')).toBeVisible();
});

test('an offline headcount names who came on the trip and is not back on the bus', async ({
  server,
  association,
  openApp,
}) => {
  const trip = await association.addActivity({ type: 'trip' });
  const supervisor = await association.addPerson('supervisor');
  const [omar, saad, ziyad] = await Promise.all(
    ['Omar', 'Saad', 'Ziyad', 'Badr'].map((displayName) =>
      association.addPerson('student', { displayName }),
    ),
  );
  for (const { id: personId } of [omar, saad, ziyad]) {
    await requireSuccess(supervisor.api.post('/attendance', { activityId: trip.id, personId }));
  }
  const path = `roll/${trip.id}`;
  const page = await openApp({ person: supervisor, path, serviceWorkers: 'allow' });
  await expect(page.getByRole('tab', { name: 'Present: 3' })).toBeVisible();
  await waitForServiceWorker(page);
  await waitForCachedQuery(page, '/scans/key');
  await page.context().setOffline(true);
  // This reloads the page, so the decoder too must come from the service worker.
  const showToCamera = await attachCanvasCamera(page);

  await clickControl(page, 'Bus headcount');
  await clickControl(page, 'Saad is on the bus');
  await clickControl(page, 'Scan cards');
  await showToCamera(printCard(server, association, omar));
  await expect(page.getByRole('tab', { name: 'Not back yet: 1' })).toBeVisible();
  await expect(findText(page, 'Ziyad')).toBeVisible();
});
