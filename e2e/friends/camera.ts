import { writeFileSync } from 'node:fs';
import { chromium, type Browser } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { launchOptions } from '../support/browser';
import { test as base } from '../support/phones';

const NO_COLOUR = 128;

/** A picture as one grey frame of the video format that Chromium accepts as a camera. */
function asVideo(picture: Buffer): Buffer {
  const png = PNG.sync.read(picture);
  const [width, height] = [png.width & ~1, png.height & ~1];
  const frame = Buffer.alloc(width * height * 1.5, NO_COLOUR);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      frame[y * width + x] = png.data.readUInt8((y * png.width + x) * 4 + 1);
  }
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    frame,
  ]);
}

export function findQr(picture: Buffer) {
  const { data, width, height } = PNG.sync.read(picture);
  const qr = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  if (!qr) return undefined;
  const { topLeftCorner: corner, topRightCorner } = qr.location;
  const moduleSize = (topRightCorner.x - corner.x) / (17 + 4 * qr.version);
  const isWhite = (x: number) =>
    data[(Math.round(corner.y + moduleSize) * width + x) * 4 + 1] === 255;
  let edge = Math.floor(corner.x - moduleSize);
  while (edge > 0 && isWhite(edge - 1)) edge--;
  return { text: qr.data, marginInModules: (corner.x - edge) / moduleSize };
}

interface Camera {
  /** Options for a phone that has this camera. */
  device: { browser: Browser; permissions: string[] };
  /** What the camera sees from the next time that it is opened. */
  pointAt(picture: Buffer): void;
}

export const test = base.extend<{ camera: Camera }>({
  async camera({}, use) {
    const file = test.info().outputPath('camera.y4m');
    const browser = await chromium.launch(
      launchOptions(
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${file}`,
      ),
    );
    await use({
      device: { browser, permissions: ['camera'] },
      pointAt: (picture) => writeFileSync(file, asVideo(picture)),
    });
    await browser.close();
  },
});
