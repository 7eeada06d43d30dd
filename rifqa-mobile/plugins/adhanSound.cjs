// Reads the ADHAN_SOUND and ADHAN_SOUND_CREDIT build settings.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
// The web build serves this directory, and the phone builds copy their sound from it.
const SOUNDS_DIRECTORY = path.join(__dirname, '../public/sounds');
const CHIME_PATH = path.join(SOUNDS_DIRECTORY, 'chime.wav');
const RECORDING_PREFIX = 'adhan_';
// iOS replaces a longer notification sound with the default one.
const MAX_DURATION_SECONDS = 30;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;

function readChunks(content) {
  const chunks = new Map();
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= content.length) {
    const size = content.readUInt32LE(offset + 4);
    const start = offset + CHUNK_HEADER_BYTES;
    chunks.set(
      content.toString('ascii', offset, offset + 4),
      content.subarray(start, start + size),
    );
    offset = start + size + (size % 2);
  }
  return chunks;
}

/** Returns the duration in seconds, or null when `content` is not a PCM WAV file. */
function readWavDuration(content) {
  if (content.toString('ascii', 8, RIFF_HEADER_BYTES) !== 'WAVE') return null;
  const chunks = readChunks(content);
  const format = chunks.get('fmt ');
  const isPcm = format?.length >= FORMAT_CHUNK_BYTES && format.readUInt16LE(0) === PCM_FORMAT;
  if (!isPcm || !chunks.has('data')) return null;
  const bytesPerSecond = format.readUInt32LE(8);
  return chunks.get('data').length / bytesPerSecond;
}

/**
 * Returns `{ sourcePath, fileName, credit }`, or null when ADHAN_SOUND is unset. Throws when the
 * file cannot be a notification sound. `fileName` holds a hash of the content, because Android
 * needs a new channel for a new sound.
 */
function readAdhanRecording(env = process.env) {
  if (!env.ADHAN_SOUND) return null;
  const sourcePath = path.resolve(REPOSITORY_DIRECTORY, env.ADHAN_SOUND);
  if (!fs.statSync(sourcePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`ADHAN_SOUND is not a file: ${sourcePath}`);
  }
  const content = fs.readFileSync(sourcePath);
  const duration = readWavDuration(content);
  if (!duration) throw new Error(`ADHAN_SOUND must be a PCM WAV file: ${sourcePath}`);
  if (duration >= MAX_DURATION_SECONDS) {
    throw new Error(
      `ADHAN_SOUND lasts ${duration.toFixed(1)} s; it must be under ${MAX_DURATION_SECONDS} s`,
    );
  }
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 8);
  const credit = env.ADHAN_SOUND_CREDIT?.trim() ?? '';
  return { sourcePath, fileName: `${RECORDING_PREFIX}${hash}.wav`, credit };
}

/** Leaves `recording` (or null) as the only staged one, and returns the path of the sound to bundle. */
function stageSound(recording) {
  for (const fileName of fs.readdirSync(SOUNDS_DIRECTORY)) {
    if (fileName.startsWith(RECORDING_PREFIX) && fileName !== recording?.fileName) {
      fs.rmSync(path.join(SOUNDS_DIRECTORY, fileName), { force: true });
    }
  }
  if (!recording) return CHIME_PATH;
  const stagedPath = path.join(SOUNDS_DIRECTORY, recording.fileName);
  // Unlike copyFileSync, this does not carry over a read-only mode that would fail a later build.
  if (!fs.existsSync(stagedPath))
    fs.writeFileSync(stagedPath, fs.readFileSync(recording.sourcePath));
  return stagedPath;
}

module.exports = { CHIME_PATH, readAdhanRecording, stageSound };
