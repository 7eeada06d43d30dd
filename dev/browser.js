import which from 'which';
import { SetupError } from '../rifqa-api/src/config/settings.js';
import { requireSuccess } from './httpClient.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features switch, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Browser UI renderers, which cost more CPU per context than the app does.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Background requests to other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
  // Behaviour that interferes with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Returns Playwright launch options for the Chromium at CHROMIUM_PATH or on PATH. */
export function getLaunchOptions(extraArgs = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  // SwiftShader provides WebGL on a machine without a GPU.
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--enable-unsafe-swiftshader',
      `--disable-features=${DISABLED_FEATURES}`,
      ...extraArgs,
    ],
  };
}

/** Returns the Playwright `storageState` of a browser in which the fixture `person` is signed in. */
export async function createSignedInState(origin, person) {
  const profile = await requireSuccess(person.api.get('/me'));
  const accounts = {
    state: { accounts: { [person.id]: profile }, activeAccountId: person.id },
    version: 1,
  };
  const localStorage = [
    { name: 'rifqa.accounts', value: JSON.stringify(accounts) },
    { name: 'rifqa.installId', value: person.api.installId },
    {
      name: `rifqa.tokens.${person.id}`,
      value: JSON.stringify({ token: person.api.getToken(), refreshToken: 'none' }),
    },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
