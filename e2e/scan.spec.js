import { requireSuccess } from '../dev/httpClient.js';
import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { attachCanvasCamera, expect, test } from './support/camera.js';

const findCardQr = (page) => page.getByRole('img', { name: 'QR code of my card' });
const findToast = (page, text) => page.getByRole('alert').filter({ hasText: text });
const fetchToken = async (student) => (await requireSuccess(student.api.get('/qr-token'))).token;

async function listMarkedIds(staffMember, activity) {
  const path = `/activities/${activity.id}/attendance`;
  return (await requireSuccess(staffMember.api.get(path))).items.map((mark) => mark.personId);
}

test('acceptance check 2: a student signs in with the card code and My card shows a QR code', async ({
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin');
  const { cardCode } = await requireSuccess(
    admin.api.post('/people', { displayName: 'Omar Alharbi', role: 'student' }),
  );
  const page = await openApp({ viewport: { width: 360, height: 640 } });
  await fillField(page, 'Card code', cardCode);
  await clickControl(page, 'Sign in');

  for (const name of ['My card', 'Bank', 'Store', 'Schedule', 'More']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
  const qrBox = await findCardQr(page).boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  expect(qrBox.y + qrBox.height).toBeLessThan(tabBarBox.y);
});

test('acceptance check 3: the camera reads the QR on the student\'s page, and a second Mark present shows "Already marked"', async ({
  association,
  launchCameraBrowser,
  openApp,
}) => {
  const activity = await association.addActivity();
  const student = await association.addPerson('student', { displayName: 'Omar Alharbi' });
  const supervisor = await association.addPerson('supervisor');
  const studentPage = await openApp({ person: student });
  await expect(findCardQr(studentPage)).toBeVisible();
  const browser = await launchCameraBrowser(await studentPage.screenshot());
  const page = await openApp({ person: supervisor, browser });
  await expect(page.getByRole('dialog')).toContainText('Omar Alharbi');

  await clickDialogButton(page, 'Mark present');
  await expect.poll(() => listMarkedIds(supervisor, activity)).toEqual([student.id]);
  await clickDialogButton(page, 'Mark present');
  await expect(findToast(page, 'Already marked')).toBeVisible();
});

test('acceptance check 9: with the camera denied, Scan explains why and takes a typed code', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { displayName: 'Omar Alharbi' });
  // This context has no camera permission.
  const page = await openApp({ person: await association.addPerson('supervisor') });
  await expect(findText(page, 'Rifqa uses the camera only to read QR codes')).toBeVisible();
  await fillField(page, 'Card number or code', student.cardCode);
  await clickControl(page, 'Find');
  await expect(page.getByRole('dialog')).toContainText('Omar Alharbi');
});

test("a supervisor finds a student by name, grants coins and opens the student's page", async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student', { displayName: 'أحمد الحربي' });
  const page = await openApp({ person: await association.addPerson('supervisor') });
  await clickControl(page, 'Find by name');
  await fillField(page, "Student's name", 'احمد');
  await page.getByRole('button', { name: student.displayName }).click();

  await clickDialogButton(page, 'Grant coins');
  await clickDialogButton(page, 'Grant 10 coins');
  await expect.poll(() => association.getBalance(student.id)).toBe(10);
  await clickDialogButton(page, "Open the student's page");
  await expect(page).toHaveURL(new RegExp(student.id));
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a card that was reissued after the roster was cached is void, and its replacement marks', async ({
  association,
  openApp,
}) => {
  await association.addActivity();
  const admin = await association.addPerson('admin');
  const student = await association.addPerson('student');
  const oldToken = await fetchToken(student);
  const page = await openApp({ person: admin, path: 'scan' });
  const showToCamera = await attachCanvasCamera(page);
  await expect(page.getByRole('button', { name: '0 of 1 present' })).toBeVisible();
  await clickControl(page, 'Gate mode', 'switch');
  await requireSuccess(admin.api.post(`/people/${student.id}/card`));

  await showToCamera(oldToken);
  await expect(findText(page, 'This card was revoked or replaced')).toBeVisible();
  await showToCamera(await fetchToken({ api: await association.openSession(student.id) }));
  await expect(findText(page, 'Present at')).toBeVisible();
});

test('a supervisor marks a student by name on the roll, then corrects the mark', async ({
  association,
  openApp,
}) => {
  const activity = await association.addActivity();
  const student = await association.addPerson('student', { displayName: 'Omar Alharbi' });
  const supervisor = await association.addPerson('supervisor');
  const page = await openApp({ person: supervisor, path: 'more' });
  await clickControl(page, 'Attendance');
  await page.getByRole('button', { name: activity.title }).click();

  await clickControl(page, 'Mark Omar Alharbi present');
  await expect.poll(() => listMarkedIds(supervisor, activity)).toEqual([student.id]);
  await clickControl(page, 'Present: 1', 'tab');
  await page.getByRole('button', { name: 'Omar Alharbi' }).click();
  await clickDialogButton(page, 'Mark absent');
  await clickDialogButton(page, 'Remove the mark');
  await expect(page.getByRole('tab', { name: 'Absent: 1' })).toBeVisible();
  expect(await listMarkedIds(supervisor, activity)).toEqual([]);
});
