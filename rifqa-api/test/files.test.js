// The HEIC fixtures show drawSampleImage's pattern and were encoded with libheif.
// rotated.heic has an irot property of 90 degrees clockwise, as a portrait phone photo does.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileRefusals } from 'rifqa-core/Files';
import sharp from 'sharp';
import { buildSampleJpeg, buildSamplePdf, drawSampleImage } from '../../dev/sampleFiles.js';
import { prepareDocument, prepareImage } from '../src/features/Files/files.service.js';

const toUpload = (buffer, originalname = 'photo.jpg') => ({ buffer, originalname });
const readFixture = (fileName) => readFile(new URL(`fixtures/${fileName}`, import.meta.url));

async function readSize({ content }) {
  const { width, height } = await sharp(content).metadata();
  return [width, height];
}

/** Returns the top right pixel's RGB channels, each rounded to 0 or 1. */
async function readTopRightColor({ content }) {
  const pixels = await sharp(content).flop().raw().toBuffer();
  return [...pixels.subarray(0, 3)].map((channel) => Math.round(channel / 255));
}

test('EXIF data, GPS included, is removed', async () => {
  const exif = { IFD0: { Make: 'Camera' }, IFD3: { GPSLatitude: '24/1 41/1 0/1' } };
  const photo = await drawSampleImage().withExif(exif).jpeg().toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);
  const { content } = await prepareImage(toUpload(photo));
  assert.equal((await sharp(content).metadata()).exif, undefined);
});

test('EXIF orientation is applied to the pixels', async () => {
  const photo = await drawSampleImage(128, 64).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const file = await prepareImage(toUpload(photo));
  assert.deepEqual(await readSize(file), [64, 128]);
  assert.deepEqual(await readTopRightColor(file), [1, 0, 0]);
});

test('a 12-megapixel JPEG is scaled down', async () => {
  const file = await prepareImage(toUpload(await buildSampleJpeg(4032, 3024)));
  assert.deepEqual(await readSize(file), [2400, 1800]);
});

test('a 12-megapixel HEIC becomes a JPEG without its EXIF data', async () => {
  const photo = await readFixture('12-megapixels.heic');
  assert.ok(photo.includes('FixtureCamera'));
  const file = await prepareImage(toUpload(photo, 'IMG_0001.HEIC'));
  const { format, width, exif } = await sharp(file.content).metadata();
  assert.deepEqual([file.fileName, format, width, exif], ['IMG_0001.jpg', 'jpeg', 2400, undefined]);
});

test('a rotated HEIC is stored upright', async () => {
  const file = await prepareImage(toUpload(await readFixture('rotated.heic')));
  assert.deepEqual(await readSize(file), [64, 128]);
  assert.deepEqual(await readTopRightColor(file), [1, 0, 0]);
});

test('transparent pixels become white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: '#00000000' };
  const file = await prepareImage(toUpload(await sharp({ create }).png().toBuffer()));
  assert.deepEqual(await readTopRightColor(file), [1, 1, 1]);
});

test('the content decides the type, not the file name', async () => {
  const webp = await drawSampleImage().webp().toBuffer();
  const image = await prepareDocument(toUpload(webp, 'scan.pdf'));
  const pdf = await prepareDocument(toUpload(buildSamplePdf(), 'minutes.html'));
  assert.deepEqual([image.fileName, image.contentType], ['scan.jpg', 'image/jpeg']);
  assert.deepEqual([pdf.fileName, pdf.contentType], ['minutes.pdf', 'application/pdf']);
});

test('a file name loses its directories and control characters', async () => {
  const file = await prepareDocument(toUpload(buildSamplePdf(), '../../محضر\r\n\0.pdf'));
  assert.equal(file.fileName, 'محضر.pdf');
});

test("a phone's percent-encoded file name is decoded", async () => {
  const file = await prepareDocument(toUpload(buildSamplePdf(), encodeURIComponent('محضر 1.pdf')));
  assert.equal(file.fileName, 'محضر 1.pdf');
});

test('a file name keeps a literal percent sign', async () => {
  const file = await prepareDocument(toUpload(buildSamplePdf(), 'ضريبة 15%.pdf'));
  assert.equal(file.fileName, 'ضريبة 15%.pdf');
});

test('an image above 60 megapixels is refused from its header', async () => {
  const photo = await buildSampleJpeg();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(7746, frameHeaderOffset + 5);
  photo.writeUInt16BE(7746, frameHeaderOffset + 7);
  await assert.rejects(prepareImage(toUpload(photo)), fileRefusals.IMAGE_TOO_LARGE);
});

const UNREADABLE_FILES = {
  'an empty file': Buffer.alloc(0),
  'an HTML file': Buffer.from('<script>alert(1)</script>'),
  'an SVG file': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  'a truncated JPEG': (await buildSampleJpeg(1600, 1200)).subarray(0, 2000),
  'a truncated 12-megapixel JPEG': (await buildSampleJpeg(4032, 3024)).subarray(0, 2000),
  'a truncated HEIC': (await readFixture('12-megapixels.heic')).subarray(0, 900),
  'a PDF': buildSamplePdf(),
};

for (const [description, buffer] of Object.entries(UNREADABLE_FILES)) {
  test(`${description} named photo.jpg is refused as an image`, async () => {
    await assert.rejects(prepareImage(toUpload(buffer)), fileRefusals.NOT_AN_IMAGE);
  });
}

test('an HTML file named minutes.pdf is refused as a document', async () => {
  const upload = toUpload(UNREADABLE_FILES['an HTML file'], 'minutes.pdf');
  await assert.rejects(prepareDocument(upload), fileRefusals.NOT_A_DOCUMENT);
});

test("parallel 12-megapixel HEIC uploads are not decoded in the server's memory", async () => {
  const decodedPhotoKilobytes = (4032 * 3024 * 4) / 1024;
  const upload = toUpload(await readFixture('12-megapixels.heic'));
  const peakKilobytesBefore = process.resourceUsage().maxRSS;
  await Promise.all([prepareImage(upload), prepareImage(upload), prepareImage(upload)]);
  assert.ok(process.resourceUsage().maxRSS - peakKilobytesBefore < decodedPhotoKilobytes);
});
