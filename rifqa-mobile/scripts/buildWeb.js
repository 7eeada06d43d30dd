// Exports the web build, then adds the service worker that opens it offline.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { MOBILE_DIRECTORY, runExpo } from './runExpo.js';

const OUTPUT_DIRECTORY = join(MOBILE_DIRECTORY, 'dist');
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;
// The content security policy forbids inline scripts.
const REGISTRATION_TAG = '<script src="/registerServiceWorker.js" defer></script>';

async function addRegistrationScript() {
  const pagePath = join(OUTPUT_DIRECTORY, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</body>', `${REGISTRATION_TAG}</body>`));
}

/** The worker has no runtime caching, so API calls always go to the network. */
async function generateServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(OUTPUT_DIRECTORY, 'serviceWorker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which skips the fonts and the QR decoder under a node_modules path.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/app(\/|\?|$)/],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    // An open page keeps its own version, whose lazily loaded files it may still need.
    skipWaiting: false,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
}

await runExpo(['export', '--platform', 'web']);
await addRegistrationScript();
await generateServiceWorker();
