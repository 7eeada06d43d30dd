import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { CHIME_PATH } from '../../rifqa-mobile/plugins/adhanSound.cjs';
import { listReleaseProblems } from '../../rifqa-mobile/scripts/releaseSettings.js';

const WAV_BYTE_RATE_OFFSET = 28;
const VALID_SETTINGS = {
  ADHAN_SOUND: CHIME_PATH,
  ADHAN_SOUND_CREDIT: 'Sample credit',
  EXPO_PUBLIC_API_URL: 'https://rifqa.example',
};

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'rifqa-sound-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

const describeProblems = (overrides) =>
  listReleaseProblems({ ...VALID_SETTINGS, ...overrides }).join('\n');

function writeSound(content) {
  const soundPath = join(temporaryDirectory, 'sound.wav');
  writeFileSync(soundPath, content);
  return soundPath;
}

test('valid release settings have no problem', () => {
  assert.deepEqual(listReleaseProblems(VALID_SETTINGS), []);
});

for (const name of Object.keys(VALID_SETTINGS)) {
  test(`a release without ${name} says to set it`, () => {
    assert.match(describeProblems({ [name]: undefined }), new RegExp(`^Set ${name} `));
  });
}

test('a server address without TLS is refused', () => {
  assert.match(describeProblems({ EXPO_PUBLIC_API_URL: 'http://rifqa.example' }), /https:/);
});

test('a recording that does not exist is refused', () => {
  assert.match(describeProblems({ ADHAN_SOUND: 'missing.wav' }), /is not a file/);
});

test('a recording that is not a WAV file is refused', () => {
  assert.match(describeProblems({ ADHAN_SOUND: writeSound('ID3') }), /must be a PCM WAV file/);
});

test('a recording of 30 seconds or more is refused', () => {
  const content = readFileSync(CHIME_PATH);
  content.writeUInt32LE(Math.floor(content.length / 31), WAV_BYTE_RATE_OFFSET);
  assert.match(describeProblems({ ADHAN_SOUND: writeSound(content) }), /must be under 30 s/);
});
