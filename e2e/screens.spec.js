// Opens every tab and More tile of each role on the demo season, on the smallest supported phone.
// The openApp fixture fails on a console error, which a missing translation also is.
import AxeBuilder from '@axe-core/playwright';
import { seedDemo } from '../dev/demo/index.js';
import { expect, test } from './support/test.js';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const VARIANTS = {
  'Arabic, light': { locale: 'ar-SA', colorScheme: 'light' },
  'English, dark': { locale: 'en-US', colorScheme: 'dark' },
};
const CASES = [
  ['a guest', 'English, dark', (demo) => demo.guest],
  ['a student', 'Arabic, light', (demo) => demo.students[0]],
  ['a treasurer', 'English, dark', (demo) => demo.students[1]],
  ['a held phone', 'Arabic, light', (demo) => openHeldSession(demo, demo.students[2])],
  ['a supervisor', 'English, dark', (demo) => demo.supervisors[0]],
  ['an admin', 'Arabic, light', (demo) => demo.admin],
];

async function openHeldSession({ association }, person) {
  return { ...person, api: await association.openSession(person.id, { isHeld: true }) };
}

/** Runs in the page. Lists text and controls that cross a side of the viewport and cannot scroll. */
function listOverflowingElements() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  const isOverflowing = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return Math.round(left) < 0 || Math.round(right) > innerWidth;
  };
  return [...document.querySelectorAll('[dir="auto"], [role], button, input, textarea')]
    .filter((element) => isOverflowing(element) && !isInHorizontalScroller(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis, which only iframes need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Zoom is disabled on purpose: text follows the system size instead.
    .disableRules(['meta-viewport'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function checkScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  const { pathname } = new URL(page.url());
  await expect(
    page.getByText(/^(This did not load|تعذّر التحميل|Something went wrong|حدث خطأ)$/),
    pathname,
  ).toHaveCount(0);
  expect.soft(await page.evaluate(listOverflowingElements), `Overflow on ${pathname}`).toEqual([]);
  expect.soft(await listSeriousViolations(page), `axe on ${pathname}`).toEqual([]);
}

async function checkMenuTiles(page) {
  const tiles = await page.getByTestId('menu-tile').all();
  expect(tiles).not.toHaveLength(0);
  for (const tile of tiles) {
    await tile.click();
    await expect(tile).toBeHidden();
    await checkScreen(page);
    await page.getByRole('button', { name: /^(Back|رجوع)$/ }).click();
  }
}

// One worker runs the whole file, so that the demo is seeded once.
test.describe.configure({ mode: 'default' });

let demo;
test.beforeAll(async ({ server }) => {
  demo = await seedDemo(server);
});

for (const [description, variantName, getPerson] of CASES) {
  test(`every screen of ${description} opens, fits and is accessible (${variantName})`, async ({
    openApp,
  }) => {
    test.slow();
    const person = await getPerson(demo);
    const page = await openApp({ person, viewport: SMALL_VIEWPORT, ...VARIANTS[variantName] });
    const tabs = page.getByTestId('tab-bar').getByRole('tab');
    await expect(tabs.first()).toBeVisible();
    for (const tab of await tabs.all()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await checkScreen(page);
    }
    if (person.role !== 'guest') await checkMenuTiles(page);
  });
}
