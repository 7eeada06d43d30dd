// Checks the release settings, then generates the ios/ and android/ projects.
import { join } from 'node:path';
import dotenv from 'dotenv';
import { listReleaseProblems } from './releaseSettings.js';
import { MOBILE_DIRECTORY, runExpo } from './runExpo.js';

// Expo reads the same file again when Xcode and Gradle bundle the app.
dotenv.config({ path: join(MOBILE_DIRECTORY, '.env'), quiet: true });

const problems = listReleaseProblems(process.env);
if (problems.length > 0) {
  console.error('Cannot prepare a phone release. In rifqa-mobile/.env:');
  for (const problem of problems) console.error(`- ${problem}`);
  console.error('See docs/phone-release.md.');
  process.exit(1);
}

await runExpo(['prebuild', '--no-install']);
