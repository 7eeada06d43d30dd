import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { DEV_APP_SECRET } from './localServer.js';

const API_ENTRY_PATH = join(import.meta.dirname, '../rifqa-api/index.js');

/**
 * Runs the production entry point on loopback, and returns `{ url, logEntries, stop }`.
 * `stop(signal)` resolves to `{ exitCode, peakMemoryMb }`.
 */
export async function startServerProcess({
  databaseUrl,
  env,
  nodeArgs = [],
  entryPath = API_ENTRY_PATH,
}) {
  const args = [...nodeArgs, '--import', import.meta.resolve('./reportPeakMemory.js'), entryPath];
  const child = spawn(process.execPath, args, {
    // Outside the project, so that a developer's .env supplies no setting.
    cwd: tmpdir(),
    env: {
      DATABASE_URL: databaseUrl,
      APP_SECRET: DEV_APP_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closePromise = once(child, 'close');
  const logEntries = [];
  const url = await new Promise((resolve, reject) => {
    closePromise.then(([exitCode]) =>
      reject(new Error(`${entryPath} exited with code ${exitCode}`)),
    );
    createInterface({ input: child.stdout }).on('line', (line) => {
      logEntries.push(JSON.parse(line));
      if (logEntries.at(-1).msg === 'Listening') resolve(logEntries.at(-1).url);
    });
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closePromise;
    return { exitCode, peakMemoryMb: logEntries.find((entry) => entry.peakMemoryMb)?.peakMemoryMb };
  }

  return { url, logEntries, stop };
}
