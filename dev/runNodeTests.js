// Node 20 treats every file under a `test` directory as a test, support modules included.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const MAX_CONCURRENCY = 4;

const directory = process.argv[2];
const testPaths = readdirSync(directory, { recursive: true })
  .filter((fileName) => fileName.endsWith('.test.js'))
  .map((fileName) => join(directory, fileName));
const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY);
const args = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...testPaths];

process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
