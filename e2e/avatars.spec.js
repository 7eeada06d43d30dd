import { AVATAR_MODELS } from 'rifqa-core/Avatars';
import { clickControl, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

const hasLoadedSceneCode = (page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('AvatarScene')),
  );

test('the 3D preview loads only with the editor, and a drag turns it', async ({
  association,
  openApp,
}) => {
  const page = await openApp({ person: await association.addPerson('student'), path: 'more' });
  await expect(findText(page, 'Avatar editor')).toBeVisible();
  expect(await hasLoadedSceneCode(page)).toBe(false);

  await clickControl(page, 'Avatar editor');
  await expect(findText(page, 'Drag to turn')).toBeVisible();
  const canvas = page.locator('canvas');
  const frontView = await canvas.screenshot();
  expect(await hasLoadedSceneCode(page)).toBe(true);

  const { x, y } = await canvas.boundingBox();
  await page.mouse.move(x + 50, y + 150);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + 150, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => frontView.equals(await canvas.screenshot())).toBe(false);
});

test('a student saves a character and a colour in a browser without WebGL', async ({
  association,
  openApp,
}) => {
  const student = await association.addPerson('student');
  const page = await openApp({ person: student, path: 'more' });
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await clickControl(page, 'Avatar editor');
  await clickControl(page, 'Camel', 'radio');
  await clickControl(page, 'Purple', 'radio');
  await expect(page.getByRole('img', { name: 'Preview: Camel' })).toBeVisible();
  await clickControl(page, 'Save');
  await expect(page).toHaveURL('/app/more');

  const { avatar } = (await student.api.get('/me')).body;
  expect([avatar.model, avatar.colors[0]]).toEqual([
    'camel',
    AVATAR_MODELS.camel.palettes.outfit.purple,
  ]);
});
