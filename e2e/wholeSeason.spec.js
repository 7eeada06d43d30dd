import { buildSampleJpeg } from '../dev/sampleFiles.js';
import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  findText,
  savePrintedPdf,
} from './support/actions.js';
import { attachCanvasCamera } from './support/camera.js';
import { readPageTexts, readQrTexts } from './support/pdf.js';
import { createSeason, expect, issueCard, signInWithCard, test } from './support/production.js';

const TEAM_NAMES = ['Falcons', 'Knights', 'Stars'];

function buildRosterFile(studentCount) {
  const rows = Array.from(
    { length: studentCount },
    (_item, index) => `طالب ${100 + index},${TEAM_NAMES[index % TEAM_NAMES.length]}`,
  );
  const buffer = Buffer.from(['الاسم,الفريق', ...rows].join('\n'));
  return { name: 'roster.csv', mimeType: 'text/csv', buffer };
}

async function openMenuTile(page, name) {
  await clickControl(page, 'More', 'tab');
  await clickControl(page, name);
}

test('a new association runs a whole season and starts the next', async ({
  adminPage,
  openApp,
}, testInfo) => {
  test.slow();

  await test.step('the admin creates a season and imports 300 students', async () => {
    await createSeason(adminPage, 'Summer');
    await clickControl(adminPage, 'Back');
    await clickControl(adminPage, 'Import your students');
    await chooseFile(adminPage, 'Choose a file', buildRosterFile(300));
    await clickControl(adminPage, 'Import 300 people');
    await expect(findText(adminPage, 'The roster is imported')).toBeVisible();
  });

  const cardsPath = testInfo.outputPath('cards.pdf');
  await test.step('the admin prints their cards, ten to a page', async () => {
    await clickControl(adminPage, 'Print cards or send codes');
    await clickControl(adminPage, 'Print cards');
    await savePrintedPdf(adminPage, cardsPath);
    expect(await readPageTexts(cardsPath)).toHaveLength(30);
    await clickControl(adminPage, 'Back');
  });

  await test.step('a QR from the last printed page scans as a student of the last team', async () => {
    const [qrText] = await readQrTexts(cardsPath, { pageIndex: 29 });
    const showToCamera = await attachCanvasCamera(adminPage);
    await clickControl(adminPage, 'Scan', 'tab');
    await showToCamera(qrText);
    await expect(adminPage.getByRole('dialog')).toContainText(/طالب \d+.*Stars/);
    await adminPage.reload();
  });

  const memberCode = await test.step('the admin sets up a committee with a member', async () => {
    await openMenuTile(adminPage, 'Committees');
    await clickControl(adminPage, 'Add committee');
    await fillField(adminPage, 'Committee name', 'Culture');
    await fillField(adminPage, 'Budget in riyals', '2000');
    await clickControl(adminPage, 'Save');
    await expect(adminPage.getByRole('button', { name: /Culture/ })).toBeVisible();
    await clickControl(adminPage, 'Back');
    await clickControl(adminPage, 'Participants', 'tab');
    return issueCard(adminPage, 'Faisal Alotaibi', ['Culture']);
  });

  const memberPage = await openApp();
  await test.step('the member submits an expense', async () => {
    const buffer = await buildSampleJpeg();
    await signInWithCard(memberPage, memberCode);
    await openMenuTile(memberPage, 'My committee');
    await clickControl(memberPage, 'Add expense');
    await fillField(memberPage, 'Amount in riyals', '120.50');
    await fillField(memberPage, 'Description', 'Paint');
    await chooseFile(memberPage, 'From library', {
      name: 'invoice.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await clickControl(memberPage, 'Submit expense');
    await expect(memberPage.getByRole('button', { name: /Paint/ })).toContainText('Submitted');
  });

  await test.step('the admin approves it', async () => {
    await openMenuTile(adminPage, 'Finance');
    await clickControl(adminPage, /Expenses to decide/);
    await clickControl(adminPage, /Paint/);
    await clickControl(adminPage, 'Approve');
    await clickDialogButton(adminPage, 'Approve');
    await expect(findText(adminPage, 'Decided by')).toBeVisible();
    await adminPage.goto('/app/');
  });

  await test.step('the season report holds the students and the expense', async () => {
    const reportPath = testInfo.outputPath('report.pdf');
    await openMenuTile(adminPage, 'Report & exports');
    await clickControl(adminPage, 'Create the PDF');
    await savePrintedPdf(adminPage, reportPath);
    const reportText = (await readPageTexts(reportPath)).join(' ').replace(/\s+/g, ' ');
    expect(reportText).toContain('301 Students');
    expect(reportText).toContain('SAR 120.50 Outgoings');
    await clickControl(adminPage, 'Back');
  });

  await test.step('the admin closes the season', async () => {
    await openMenuTile(adminPage, 'Seasons');
    await clickControl(adminPage, /Summer/);
    await clickControl(adminPage, 'Close season');
    await clickDialogButton(adminPage, 'Close season');
    await expect(findText(adminPage, /^Closed$/)).toBeVisible();
    await adminPage.goto('/app/');
  });

  await test.step('the next season takes over the people and their teams', async () => {
    await createSeason(adminPage, 'Winter');
    await clickControl(adminPage, 'Bring over from a past season');
    await clickDialogButton(adminPage, 'Bring over');
    await expect(adminPage.getByRole('dialog')).toBeHidden();
    await clickControl(adminPage, 'Back');
    await clickControl(adminPage, 'Participants', 'tab');
    await expect(findText(adminPage, '301 students')).toBeVisible();
    await expect(adminPage.getByRole('button', { name: /طالب 100/ })).toContainText('Falcons');
  });
});
