// Regenerates the committed chime, which plays at prayer times in a build without ADHAN_SOUND.
import { writeFile } from 'node:fs/promises';
import { CHIME_PATH } from '../plugins/adhanSound.cjs';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const DURATION_SECONDS = 2.4;
const ATTACK_SECONDS = 0.01;
const DECAY_PER_SECOND = 3.2;
const TONE_AMPLITUDE = 15_000;
const TONES = [
  { frequencyHz: 587, startSeconds: 0 },
  { frequencyHz: 740, startSeconds: 0.3 },
  { frequencyHz: 880, startSeconds: 0.6 },
];

function computeToneSample({ frequencyHz, startSeconds }, seconds) {
  const elapsed = seconds - startSeconds;
  if (elapsed < 0) return 0;
  const envelope = Math.min(1, elapsed / ATTACK_SECONDS) * Math.exp(-DECAY_PER_SECOND * elapsed);
  return TONE_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * elapsed);
}

function renderSamples() {
  const sampleCount = Math.round(SAMPLE_RATE * DURATION_SECONDS);
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index += 1) {
    const value = TONES.reduce(
      (sum, tone) => sum + computeToneSample(tone, index / SAMPLE_RATE),
      0,
    );
    samples.writeInt16LE(Math.round(value), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

function createWavHeader(dataBytes) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // fmt chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // mono
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

const samples = renderSamples();
await writeFile(CHIME_PATH, Buffer.concat([createWavHeader(samples.length), samples]));
