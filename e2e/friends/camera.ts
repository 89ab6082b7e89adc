import { writeFileSync } from 'node:fs';
import { chromium, type Browser } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { launchOptions } from '../support/browser';
import { test as base } from '../support/phones';

const NO_COLOUR = 128;
// jsQR can take small text for a corner of the QR at one offset and not at the next.
const HAND_SHAKE = [0, 3, 6];

/** The picture as a hand-held camera sees it: a few pixels further on in each frame. */
function framesOf(picture: Buffer): PNG[] {
  const source = PNG.sync.read(picture);
  const [width, height] = [source.width & ~1, (source.height - Math.max(...HAND_SHAKE)) & ~1];
  return HAND_SHAKE.map((top) => {
    const frame = new PNG({ width, height });
    PNG.bitblt(source, frame, 0, top, width, height);
    return frame;
  });
}

/** In grey, and in the video format that Chromium accepts as a camera. */
function asVideo(picture: Buffer): Buffer {
  return Buffer.concat(
    framesOf(picture).flatMap(({ data, width, height }, index) => {
      const header = index === 0 ? `YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\n` : '';
      const planes = Buffer.alloc(width * height * 1.5, NO_COLOUR);
      for (let pixel = 0; pixel < width * height; pixel++)
        planes[pixel] = data.readUInt8(pixel * 4 + 1);
      return [Buffer.from(`${header}FRAME\n`), planes];
    }),
  );
}

/** Reads only dark on light, and measures the white margin to the QR's left. */
export function findQr(picture: Buffer) {
  for (const { data, width, height } of framesOf(picture)) {
    const qr = jsQR(new Uint8ClampedArray(data), width, height, {
      inversionAttempts: 'dontInvert',
    });
    if (!qr) continue;
    const { topLeftCorner: corner, topRightCorner } = qr.location;
    const moduleSize = (topRightCorner.x - corner.x) / (17 + 4 * qr.version);
    const row = Math.round(corner.y + moduleSize) * width;
    let edge = Math.floor(corner.x - moduleSize);
    while (edge > 0 && data[(row + edge - 1) * 4 + 1] === 255) edge--;
    return { text: qr.data, marginInModules: (corner.x - edge) / moduleSize };
  }
  return undefined;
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
