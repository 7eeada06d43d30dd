import { expect, test } from './support/test.js';

for (const [description, getPath] of [
  ['the web build', () => '/app/bank'],
  ['the public page', (association) => `/site/${association.slug}`],
]) {
  test(`${description} has security headers`, async ({ association, request, server }) => {
    const headers = (await request.get(server.url + getPath(association))).headers();
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
    });
    expect(headers['content-security-policy']).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'/);
  });

  test(`${description} runs no injected script`, async ({ association, page, server }) => {
    await page.goto(server.url + getPath(association));
    const hasRun = await page.evaluate(() => {
      document.body.append(
        Object.assign(document.createElement('script'), { textContent: 'window.hasRun = true' }),
      );
      return 'hasRun' in window;
    });
    expect(hasRun).toBe(false);
  });
}
