import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { clickControl, clickDialogButton, findText, savePrintedPdf } from './support/actions.js';
import { expect, test } from './support/test.js';

async function readPrintedPageTexts(page) {
  const pdfPath = test.info().outputPath('certificates.pdf');
  await savePrintedPdf(page, pdfPath);
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(await readFile(pdfPath));
  const pageTexts = [...pdf.pages()].map((pdfPage) => pdfPage.getText());
  pdf.destroy();
  library.destroy();
  return pageTexts;
}

test('a supervisor issues certificates to a team, prints them and withdraws one', async ({
  association,
  openApp,
}) => {
  const team = await association.addTeam({ name: 'Falcons' });
  await association.addPerson('student', { displayName: 'Anas', teamId: team.id });
  await association.addPerson('student', { displayName: 'Badr', teamId: team.id });
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'more' });
  await clickControl(page, 'Certificates');
  await clickControl(page, 'New certificates');
  await clickControl(page, 'Najdi', 'radio');
  await clickControl(page, 'Falcons', 'checkbox');
  await clickControl(page, 'Issue certificates');

  await clickControl(page, 'Print all');
  expect(await readPrintedPageTexts(page)).toEqual([
    expect.stringContaining('Anas'),
    expect.stringContaining('Badr'),
  ]);

  await clickControl(page, 'Badr');
  await clickDialogButton(page, 'Withdraw certificate');
  await clickDialogButton(page, 'Withdraw');
  await expect(findText(page, '1 certificate')).toBeVisible();
});

test("a name that holds a script stays text on the student's own PDF", async ({
  association,
  openApp,
}) => {
  const displayName = '<script>alert(1)</script>';
  const student = await association.addPerson('student', { displayName });
  const admin = await association.addPerson('admin');
  await admin.api.post('/posts', { type: 'certificate', title: 'Well done', personId: student.id });
  const page = await openApp({ person: student, path: 'news' });
  await clickControl(page, 'Share PDF');
  expect(await readPrintedPageTexts(page)).toEqual([expect.stringContaining(displayName)]);
});
