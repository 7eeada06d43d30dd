import { clickControl, savePrintedPdf } from './support/actions.js';
import { expect, test } from './support/test.js';

test('an English phone prints the Arabic report, with markup in a name kept as text', async ({
  association,
  openApp,
}, testInfo) => {
  await association.addTeam({ name: '<script>Falcons', points: 12 });
  const page = await openApp({ person: await association.addPerson('admin'), path: 'reports' });
  await clickControl(page, 'العربية', 'radio');
  await clickControl(page, 'Create the PDF');
  const html = await savePrintedPdf(page, testInfo.outputPath('report.pdf'));
  expect(html).toContain('تقرير الموسم');
  expect(html).toContain('&lt;script&gt;Falcons');
});

test('an export downloads as a named workbook', async ({ association, openApp }) => {
  const page = await openApp({ person: await association.addPerson('admin'), path: 'reports' });
  const downloadPromise = page.waitForEvent('download');
  await clickControl(page, 'Export Participants');
  expect((await downloadPromise).suggestedFilename()).toBe('Participants.xlsx');
});

test("the English report carries the association's English name", async ({
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin');
  await admin.api.patch('/association', { englishName: 'Hope Youth Society' });
  const page = await openApp({ person: admin, path: 'reports' });
  await clickControl(page, 'Create the PDF');
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /Hope Youth Society/);
});
