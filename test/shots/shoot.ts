import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { accessibilityFaults } from '../support/accessibility';

const FOLDER = join(import.meta.dirname, '../../shots');
const SIZES = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1100 },
  phone: { width: 390, height: 844 },
};
const GAP = 16;
const LAYOUT_MS = 350;

/**
 * Writes the screen at three sizes to `shots/<size>/<name>.png`, and all three side by side to
 * `shots/<name>.png`. Fails the test, without stopping it, on an accessibility fault at the smallest size.
 */
export async function shoot(page: Page, name: string) {
  const pictures = [];
  let left = 0;
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    await pause(LAYOUT_MS);
    pictures.push({
      input: await page.screenshot({ path: join(FOLDER, size, `${name}.png`) }),
      left,
      top: 0,
    });
    left += viewport.width + GAP;
    if (size === 'small') expect.soft(await accessibilityFaults(page), name).toEqual([]);
  }
  await sharp({
    create: { width: left - GAP, height: SIZES.tablet.height, channels: 3, background: 'black' },
  })
    .composite(pictures)
    .toFile(join(FOLDER, `${name}.png`));
}
