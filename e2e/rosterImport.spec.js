import { listPeople } from '../rifqa-api/test/support/people.js';
import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  findText,
} from './support/actions.js';
import { expect, test } from './support/test.js';

async function listStudentNames(admin) {
  return (await listPeople(admin, { role: 'student' })).map((person) => person.displayName);
}

test('an admin imports a file, leaving out the row with a problem', async ({
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin');
  const page = await openApp({ person: admin, path: 'participants' });
  const buffer = Buffer.from('name;team;phone\nAnas;Falcons;551110001\nBadr;Falcons;0551');
  await clickControl(page, 'Import roster');
  await chooseFile(page, 'Choose a file', { name: 'roster.csv', mimeType: 'text/csv', buffer });
  await expect(findText(page, 'Enter a mobile number')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 person' })).toBeDisabled();

  await clickControl(page, 'Include row 3', 'switch');
  await clickControl(page, 'Import 1 person');
  await expect(findText(page, 'The roster is imported')).toBeVisible();
  expect(await listStudentNames(admin)).toEqual(['Anas']);
});

test('an admin pastes cells without headings and matches the name column', async ({
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin');
  const page = await openApp({ person: admin, path: 'roster-import' });
  await clickControl(page, 'Paste cells', 'tab');
  await fillField(page, 'Pasted cells', '1\tAnas\n2\tBadr');
  await clickControl(page, 'Preview');
  await findText(page, 'Columns in use: 0 of 2').click();
  await findText(page, 'Column 2').click();
  await clickControl(page, 'Name', 'radio');
  await clickDialogButton(page, 'Done');
  await clickControl(page, 'Import 2 people');
  await expect(findText(page, 'The roster is imported')).toBeVisible();
  expect(await listStudentNames(admin)).toEqual(['Anas', 'Badr']);
});
