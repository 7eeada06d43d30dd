import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { RefusalError } from 'rifqa-core';
import { fileRefusals, MAX_IMAGE_PIXELS } from 'rifqa-core/Files';
import { encodeJpeg, openImage, readImageHeader } from './jpegEncoder.js';

const ENCODER_PROCESS_URL = new URL('./encoderProcess.js', import.meta.url);
const ENCODER_TIMEOUT_MS = 90_000;
// Covers the photos that the phone app has already resized.
const MAX_IN_PROCESS_PIXELS = 6_000_000;

const runInProcessQueue = pLimit(1);
const runChildProcessQueue = pLimit(1);

/**
 * Decoding a large image can take hundreds of megabytes, and the HEIC decoder also blocks its
 * thread. A child process keeps both out of the server and returns the memory when it exits.
 */
function encodeInChildProcess(request) {
  const child = fork(ENCODER_PROCESS_URL, {
    execArgv: [],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: ENCODER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    child.on('message', ({ jpeg }) => resolve(jpeg));
    child.on('error', reject);
    // A signal means the timeout or the system's out-of-memory killer.
    child.on('exit', (exitCode, signal) => {
      if (signal) resolve(null);
      else reject(new Error(`Image encoder exited with code ${exitCode}`));
    });
    child.send(request);
  }).finally(() => child.kill());
}

/** Returns an upright JPEG without metadata, at most `maxDimension` pixels a side; null if unreadable. */
export async function reencodeImage(buffer, maxDimension) {
  const header = await readImageHeader(buffer);
  if (!header) return null;
  const { pixelCount, isHeic } = header;
  if (pixelCount > MAX_IMAGE_PIXELS) throw new RefusalError(fileRefusals.IMAGE_TOO_LARGE);
  if (isHeic || pixelCount > MAX_IN_PROCESS_PIXELS) {
    return runChildProcessQueue(() => encodeInChildProcess({ buffer, isHeic, maxDimension }));
  }
  return runInProcessQueue(() => encodeJpeg(openImage(buffer), maxDimension));
}
