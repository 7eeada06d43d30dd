import { normalizeCode } from 'rifqa-core';
import { requireSuccess } from '../dev/httpClient.js';
import { clickControl, clickDialogButton, findText, savePrintedPdf } from './support/actions.js';
import { readPageTexts, readQrTexts } from './support/pdf.js';
import { expect, test } from './support/test.js';

test('every QR on a printed page scans as its student', async ({
  association,
  openApp,
}, testInfo) => {
  const admin = await association.addPerson('admin');
  const names = Array.from({ length: 11 }, (_item, index) => `طالب ${index + 10}`);
  for (const displayName of names) await association.addPerson('student', { displayName });
  const page = await openApp({ person: admin, path: 'printed-cards' });
  const pdfPath = testInfo.outputPath('cards.pdf');
  await clickControl(page, 'Print cards');
  await savePrintedPdf(page, pdfPath);

  const tokens = await readQrTexts(pdfPath);
  const scans = await Promise.all(
    tokens.map((token) => requireSuccess(admin.api.post('/scans', { token }))),
  );
  expect(scans.map((scan) => scan.person.displayName).toSorted()).toEqual(names.slice(0, 10));
  expect(await readPageTexts(pdfPath)).toHaveLength(2);
});

test("a chosen student's slip holds their code alone, and their name as text", async ({
  association,
  openApp,
}, testInfo) => {
  const student = await association.addPerson('student', { displayName: '<script>Anas' });
  const classmate = await association.addPerson('student');
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'printed-cards',
  });
  const pdfPath = testInfo.outputPath('slips.pdf');
  await clickControl(page, 'Choose people', 'radio');
  await clickControl(page, student.displayName, 'checkbox');
  await clickDialogButton(page, 'Done (1)');
  await clickControl(page, 'Print slips');
  await savePrintedPdf(page, pdfPath);

  const [text] = await readPageTexts(pdfPath);
  expect(text).toContain(student.displayName);
  expect(normalizeCode(text)).toContain(student.cardCode);
  expect(normalizeCode(text)).not.toContain(classmate.cardCode);
});

test('mailing the codes shows progress until all are sent', async ({
  server,
  association,
  openApp,
}) => {
  await association.addPerson('student', { email: 'home@example.com' });
  await association.addPerson('student');
  const page = await openApp({
    person: await association.addPerson('admin'),
    path: 'printed-cards',
  });
  await expect(findText(page, 'No email: 1')).toBeVisible();
  await clickControl(page, 'Send codes');
  await clickDialogButton(page, 'Send codes');
  await expect(findText(page, 'Sending: 1')).toBeVisible();
  await server.jobQueue.runDueJobs();
  await expect(findText(page, 'Sent: 1 of 1')).toBeVisible();
});
