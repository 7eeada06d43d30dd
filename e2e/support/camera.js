// Test cameras. Each shows "images" to the app's real decoder: a QR's text, or a PNG Buffer.
import { mkdir, writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { getLaunchOptions } from '../../dev/browser.js';
import { test as base } from './test.js';

const FRAME = { width: 960, height: 720 };
const FRAMES_PER_SECOND = 5;
const FRAMES_PER_IMAGE = 2 * FRAMES_PER_SECOND;
const NEUTRAL_CHROMA = 128;

function renderPng(image) {
  return typeof image === 'string' ? QRCode.toBuffer(image, { scale: 6 }) : image;
}

async function encodeVideoFrame(image) {
  const lumaPlane = await sharp(await renderPng(image))
    .flatten({ background: 'white' })
    .resize({ ...FRAME, fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from('FRAME\n'), lumaPlane, chromaPlanes]);
}

async function writeVideo(videoPath, images) {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = await Promise.all(images.map(encodeVideoFrame));
  await writeFile(videoPath, [
    header,
    ...frames.flatMap((frame) => Array(FRAMES_PER_IMAGE).fill(frame)),
  ]);
}

export const test = base.extend({
  /**
   * `launchCameraBrowser(...images)` resolves to a Chromium, for `openApp({ browser })`, whose
   * camera is permitted and shows each image for two seconds in a loop.
   */
  launchCameraBrowser: async ({ playwright }, provide, testInfo) => {
    const browsers = [];
    await provide(async (...images) => {
      await mkdir(testInfo.outputDir, { recursive: true });
      const videoPath = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      await writeVideo(videoPath, images);
      const browser = await playwright.chromium.launch(
        getLaunchOptions([
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      );
      browsers.push(browser);
      return browser;
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

/** Runs in the page. */
function replaceCameraWithCanvas() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
  const context = canvas.getContext('2d');
  let bitmap = null;

  function drawFrame() {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (bitmap) context.drawImage(bitmap, 40, 40, 320, 320);
  }

  // A canvas stream emits a frame only when the canvas is drawn.
  setInterval(drawFrame, 200);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  window.showToCamera = async (pngBase64) => {
    const pngBytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
    bitmap = await createImageBitmap(new Blob([pngBytes]));
    drawFrame();
  };
}

/** Reloads `page` with a camera that the test controls. Resolves to `showToCamera(squareImage)`. */
export async function attachCanvasCamera(page) {
  await page.addInitScript(replaceCameraWithCanvas);
  await page.reload();
  return async function showToCamera(image) {
    const pngBase64 = (await renderPng(image)).toString('base64');
    await page.evaluate((content) => window.showToCamera(content), pngBase64);
  };
}

export { expect } from './test.js';
