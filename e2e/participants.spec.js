import { readFile } from 'node:fs/promises';
import { formatCode, normalizeCode } from 'rifqa-core';
import { getSignInStatus } from '../rifqa-api/test/support/people.js';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test('an admin adds a student, mails the code and revokes the card', async ({
  server,
  association,
  openApp,
}) => {
  await association.addTeam({ name: 'Falcons' });
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'participants',
  });
  await clickControl(page, 'Add person');
  await fillField(page, 'Name', 'Anas Alharbi');
  await clickControl(page, 'Falcons', 'radio');
  await fillField(page, 'Email', 'home@example.com');
  await clickControl(page, 'Save');
  const cardCode = normalizeCode(await page.getByTestId('card-code').textContent());
  expect(await getSignInStatus(server, cardCode)).toBe(200);

  await clickDialogButton(page, 'Done');
  await clickControl(page, 'Email code');
  await expect(findText(page, 'Email: Sending')).toBeVisible();
  await server.jobQueue.runDueJobs();
  await expect(findText(page, 'Email: Sent')).toBeVisible();
  expect(server.mailer.messages.at(-1).text).toContain(cardCode);

  await clickControl(page, 'Revoke card');
  await clickDialogButton(page, 'Revoke card');
  await expect(findText(page, 'This card is revoked')).toBeVisible();
  expect(await getSignInStatus(server, cardCode)).toBe(401);
});

test('an admin finds a student, moves them to a team and reads their code', async ({
  association,
  openApp,
}) => {
  await association.addTeam({ name: 'Falcons' });
  const student = await association.addPerson('student', { displayName: 'أنس الحربي' });
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'participants',
  });
  await fillField(page, 'Search by name or card number', 'انس');
  await findText(page, student.displayName).click();
  await clickControl(page, 'Edit details');
  await clickControl(page, 'Falcons', 'radio');
  await clickControl(page, 'Save');
  await clickControl(page, 'Show the code');
  await expect(findText(page, formatCode(student.cardCode))).toBeVisible();
  await expect(findText(page, 'Falcons')).toBeVisible();
});

test("an admin exports a student's data and erases them", async ({ association, openApp }) => {
  const student = await association.addPerson('student', { displayName: 'Anas Alharbi' });
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'participants',
  });
  await findText(page, student.displayName).click();
  await findText(page, 'Export or erase data').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControl(page, 'Export data'),
  ]);
  expect(JSON.parse(await readFile(await download.path())).person.id).toBe(student.id);

  await clickControl(page, 'I understand that this cannot be undone', 'switch');
  await clickControl(page, 'Erase for good');
  await clickDialogButton(page, 'Erase for good');
  await expect(page).toHaveURL('/app/participants');
  await expect(page.getByText(student.displayName)).toHaveCount(0);
});
