import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../../rifqa-mobile/scripts/runExpo.js';
import { DEMO_ADMIN, DEMO_CARD_CODES } from '../demo/logins.js';

const REPOSITORY_DIRECTORY = resolve(MOBILE_DIRECTORY, '..');
const SERVER_URL = 'https://rifqa.example';
const DEMO_LOGINS = [...Object.values(DEMO_ADMIN), ...Object.values(DEMO_CARD_CODES)];
const TOOLING_PATH_PATTERN = /(^|\/)(dev|test|e2e|bench)\//;

/** Exports `platform` and returns its JavaScript and the paths of the project's modules in it. */
async function exportBundle(platform, env) {
  const outputDirectory = join(MOBILE_DIRECTORY, 'dist-native', platform);
  // Hermes bytecode cannot be searched as text.
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  await runExpo(['export', '--platform', platform, ...options], { env });

  const readFiles = (extension) =>
    readdirSync(outputDirectory, { recursive: true })
      .filter((path) => path.endsWith(extension))
      .map((path) => readFileSync(join(outputDirectory, path), 'utf8'));
  return {
    code: readFiles('.js').join('\n'),
    modulePaths: readFiles('.js.map')
      .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
      .filter((path) => !path.includes('node_modules'))
      .map((path) => path.replace(REPOSITORY_DIRECTORY, '')),
  };
}

function checkContents(platform, { code, modulePaths }) {
  const notifierPath = `/rifqa-mobile/dev/localNotifier${platform === 'web' ? '.web' : ''}.js`;
  const toolingPaths = modulePaths.filter((path) => TOOLING_PATH_PATTERN.test(path)).join(', ');
  return {
    [`${platform} bundle: no demo login`]: !DEMO_LOGINS.some((login) => code.includes(login)),
    [`${platform} bundle: only the local Notifier from dev/ and test/ (found ${toolingPaths})`]:
      toolingPaths === notifierPath,
  };
}

/** Returns `{ [description]: isPassed }`. */
export async function checkBundles() {
  const results = checkContents('web', await exportBundle('web'));
  for (const platform of ['ios', 'android']) {
    const bundle = await exportBundle(platform, { EXPO_PUBLIC_API_URL: SERVER_URL });
    Object.assign(results, checkContents(platform, bundle), {
      [`${platform} bundle: holds EXPO_PUBLIC_API_URL`]: bundle.code.includes(SERVER_URL),
    });
  }
  return results;
}
