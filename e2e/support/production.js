// Runs a flow on what an operator installs: the documented commands, with no fixture or stand-in.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { normalizeCode } from 'rifqa-core';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { clickControl, clickDialogButton, fillField, findText } from './actions.js';
import { test as base, expect } from './camera.js';

const ADMIN_PASSWORD = 'date palm lantern';

function runNpmScript(args, settings, input = '') {
  const execution = promisify(execFile)('npm', ['run', '--silent', ...args], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...settings },
  });
  execution.child.stdin.end(input);
  return execution;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
    async ({}, provide) => {
      const database = await createTemporaryDatabase({ isEmpty: true });
      const settings = { DATABASE_URL: database.url, APP_SECRET: randomBytes(32).toString('hex') };
      await runNpmScript(['migrate'], settings);
      const { url, stop } = await startServerProcess({ databaseUrl: database.url, env: settings });
      await provide({ url, settings });
      await stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** The page of a newly enrolled association's admin, signed in with email and password. */
  adminPage: async ({ server, openApp }, provide) => {
    const slug = `youth-${randomBytes(4).toString('hex')}`;
    const email = `director@${slug}.example`;
    const flags = ['--name', 'Youth Club', '--slug', slug, '--email', email, '--password-stdin'];
    await runNpmScript(['enrol', '--', ...flags], server.settings, ADMIN_PASSWORD);
    const page = await openApp();
    await clickControl(page, 'Staff', 'tab');
    await fillField(page, 'Email', email);
    await fillField(page, 'Password', ADMIN_PASSWORD);
    await clickControl(page, 'Sign in');
    await provide(page);
  },
});

/** Starts on Overview, while no season is active, and ends on the new season's screen. */
export async function createSeason(adminPage, name) {
  await clickControl(adminPage, 'New season');
  await fillField(adminPage, 'Season name', name);
  await clickControl(adminPage, 'Riyadh', 'radio');
  await clickControl(adminPage, 'Save');
  await expect(findText(adminPage, /^Active$/)).toBeVisible();
}

/** Starts and ends on Participants. `choices` are the form's options to select. Returns the code. */
export async function issueCard(adminPage, displayName, choices) {
  await clickControl(adminPage, 'Add person');
  await fillField(adminPage, 'Name', displayName);
  for (const choice of choices) await clickControl(adminPage, choice, 'radio');
  await clickControl(adminPage, 'Save');
  const cardCode = normalizeCode(await adminPage.getByTestId('card-code').textContent());
  await clickDialogButton(adminPage, 'Done');
  await expect(adminPage.getByRole('button', { name: 'Show the code' })).toBeVisible();
  await clickControl(adminPage, 'Back');
  return cardCode;
}

export async function signInWithCard(page, cardCode) {
  await fillField(page, 'Card code', cardCode);
  await clickControl(page, 'Sign in');
}

export { expect };
