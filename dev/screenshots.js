// Usage: npm run screenshots -- [--size 360x640] <role>:<path> ...
// Saves each screen of the demo season to screenshots/, in both languages and themes side by side.
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { createSignedInState, getLaunchOptions } from './browser.js';
import { seedDemo } from './demo/index.js';
import { startTemporaryServer } from './localServer.js';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANTS = [
  { locale: 'ar-SA', colorScheme: 'light' },
  { locale: 'ar-SA', colorScheme: 'dark' },
  { locale: 'en-US', colorScheme: 'light' },
  { locale: 'en-US', colorScheme: 'dark' },
];

async function captureScreen(browser, url, contextOptions) {
  const context = await browser.newContext({ ...contextOptions, serviceWorkers: 'block' });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(url, error));
  page.on('console', (message) => message.type() === 'error' && console.error(url, message.text()));
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.locator('[aria-busy="true"]:visible').first().waitFor({ state: 'hidden' });
  const image = await page.screenshot();
  await context.close();
  return image;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { size: { type: 'string', default: '390x844' } },
});
const [width, height] = values.size.split('x').map(Number);
const server = await startTemporaryServer();
const browser = await chromium.launch(getLaunchOptions());

try {
  const demo = await seedDemo(server);
  const people = {
    admin: demo.admin,
    supervisor: demo.supervisors[0],
    student: demo.students[0],
    treasurer: demo.students[1],
    guest: demo.guest,
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const target of positionals) {
    const [role, path] = target.split(':');
    const storageState = people[role] && (await createSignedInState(server.url, people[role]));
    const images = await Promise.all(
      VARIANTS.map((variant) =>
        captureScreen(browser, `${server.url}/app/${path}`, {
          ...variant,
          storageState,
          viewport: { width, height },
        }),
      ),
    );
    const outputPath = `${OUTPUT_DIRECTORY}/${target.replace(/\W+/g, '-')}.png`;
    await sharp(images, { join: { across: images.length, shim: 12, background: 'gray' } }).toFile(
      outputPath,
    );
    console.log(outputPath);
  }
} finally {
  await browser.close();
  await server.stop();
}
