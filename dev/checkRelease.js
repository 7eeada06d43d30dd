// Builds what a release ships, in ignored directories, and exits with 1 when a check fails.
import { checkBundles } from './release/bundleChecks.js';
import { checkManifests } from './release/manifestChecks.js';

const results = Object.entries({ ...(await checkManifests()), ...(await checkBundles()) });
for (const [description, isPassed] of results) {
  console.log(`${isPassed ? 'ok    ' : 'FAILED'} ${description}`);
}
if (results.some(([, isPassed]) => !isPassed)) process.exitCode = 1;
