import { test as base, expect } from '@playwright/test';
import { createSignedInState, PHONE_VIEWPORT } from '../../dev/browser.js';
import { createAssociation } from '../../dev/fixtures.js';
import { startTemporaryServer } from '../../dev/localServer.js';

// Chromium itself logs every 4xx refusal and every request made while offline.
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (the server responded with a status of 4|net::ERR_)/;

/** Appends console errors, uncaught exceptions and requests to other hosts to `problems`. */
function watchContext(context, origin, problems) {
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      problems.push(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin)
      problems.push(`Request to another host: ${url}`);
  });
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
    async ({}, provide) => {
      const server = await startTemporaryServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new association with an active season. */
  association: async ({ server }, provide) => {
    server.clock.reset();
    await provide(await createAssociation(server));
  },

  /**
   * `openApp({ person?, path?, browser?, ...contextOptions })` opens /app/<path> on a new phone-sized
   * installation, signed in as the fixture `person`, and returns its page.
   */
  openApp: async ({ browser: defaultBrowser, server }, provide) => {
    const contexts = [];
    const problems = [];
    await provide(
      async ({ person, path = '', browser = defaultBrowser, ...contextOptions } = {}) => {
        const context = await browser.newContext({
          baseURL: server.url,
          viewport: PHONE_VIEWPORT,
          locale: 'en-US',
          reducedMotion: 'reduce',
          serviceWorkers: 'block',
          storageState: person && (await createSignedInState(server.url, person)),
          ...contextOptions,
        });
        contexts.push(context);
        watchContext(context, server.url, problems);
        const page = await context.newPage();
        await page.goto(`/app/${path}`);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
