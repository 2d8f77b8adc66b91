import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drawPortrait } from '../../apps/server/src/entry/demo/portrait';

/** Each take has its own shade, since the server refuses bytes that it has seen. */
function emptyRoom(take: number) {
  const background = { r: take, g: take, b: take };
  return sharp({ create: { width: 480, height: 640, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A drawn person in front of the browser's camera. Chromium's own fake camera shows no face. */
export async function seatBeforeCamera(page: Page) {
  await page.addInitScript(() => {
    const scene = document.createElement('canvas');
    Object.assign(scene, { width: 480, height: 640 });
    const pen = scene.getContext('2d');
    // A canvas sends a frame only when it is drawn on.
    setInterval(() => pen.drawImage(scene, 0, 0), 50);
    navigator.mediaDevices.getUserMedia = async () => scene.captureStream();
    window.showToCamera = async bytes => {
      const jpeg = new Blob([new Uint8Array(bytes)]);
      pen.drawImage(await createImageBitmap(jpeg), 0, 0);
      const video = document.querySelector('video');
      for (let frames = 0; frames < 3; frames++) {
        await new Promise(shown => video.requestVideoFrameCallback(shown));
      }
    };
  });
  let take = 100;
  /** `turn` is the person's own side, which a camera facing them sees on the other. */
  return async ({ person = 1, turn = undefined, away = false } = {}) => {
    const seen = turn && (turn === 'left' ? 'right' : 'left');
    const jpeg = await (away
      ? emptyRoom(++take)
      : drawPortrait({ person, take: ++take, turn: seen }));
    await page.locator('video').waitFor();
    await page.evaluate(bytes => window.showToCamera(bytes), [...jpeg]);
  };
}
