import type { Page } from '@playwright/test';
import { press } from '../fixtures';

/** Presses a button that opens a picker, hands it the file, and tells which picker that was. */
export async function pickPhoto(page: Page, opener: string, buffer: Buffer) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), press(page, opener)]);
  const source = (await picker.element().getAttribute('capture')) ? 'camera' : 'library';
  await picker.setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer });
  return source;
}

const SWIPE_STEPS = 10;

/** Moves one or more fingers together, each as `[fromX, fromY, toX, toY]`. */
export async function swipe(page: Page, fingers: number[][]) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEPS; step++) {
    const along = (from: number, to: number) => from + ((to - from) * step) / SWIPE_STEPS;
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({ id, x: along(x, toX), y: along(y, toY) }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
