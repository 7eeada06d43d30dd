import { clickControl, clickDialogButton, fillField, findText } from './support/actions.js';
import { expect, test } from './support/test.js';

test('a supervisor publishes, edits and withdraws an honour', async ({ association, openApp }) => {
  await association.addPerson('student', { displayName: 'Faisal' });
  const page = await openApp({ person: await association.addPerson('supervisor'), path: 'more' });
  await clickControl(page, 'News & honours');
  await clickControl(page, 'Write a post');
  await clickControl(page, 'Honour', 'radio');
  await fillField(page, 'Title', 'Star of the day');
  await fillField(page, 'Text', 'Tidied the library');
  await clickControl(page, 'Heading');
  await clickControl(page, 'Preview', 'tab');
  await expect(page.getByRole('heading', { name: 'Tidied the library' })).toBeVisible();
  await clickControl(page, 'Link a student');
  await findText(page, 'Faisal').click();
  await clickControl(page, 'Publish');
  await expect(page.getByRole('article')).toContainText('Faisal');

  await clickControl(page, 'Edit Star of the day');
  await fillField(page, 'Title', 'Star of the week');
  await clickControl(page, 'Save');

  await clickControl(page, 'Edit Star of the week');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Star of the week');
  await clickControl(page, 'Withdraw post');
  await clickDialogButton(page, 'Withdraw');
  await expect(findText(page, 'No news yet')).toBeVisible();
});

test('a post runs no HTML, loads no image and aligns each paragraph by its script', async ({
  server,
  association,
  openApp,
}) => {
  const admin = await association.addPerson('admin');
  const paragraphs = [
    '<script>alert(1)</script>',
    `![Camp map](${server.url}/favicon.png)`,
    '[Run](javascript:alert(1)) [Call us](tel:+966500000000)',
    'مرحبًا بكم',
  ];
  await admin.api.post('/posts', { type: 'news', title: 'Camp', bodyMd: paragraphs.join('\n\n') });
  const page = await openApp({ person: await association.addPerson('guest'), path: 'news' });
  const post = page.getByRole('article');
  await expect(post.getByText('<script>alert(1)</script>')).toHaveCSS('text-align', 'left');
  await expect(post.getByText('مرحبًا بكم')).toHaveCSS('text-align', 'right');
  await expect(post.getByText('Camp map', { exact: true })).toBeVisible();
  await expect(post.locator('img')).toHaveCount(0);
  await expect(post.getByRole('link')).toHaveText(['Call us']);
});
