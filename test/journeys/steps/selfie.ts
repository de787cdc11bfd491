import type { Page } from '@playwright/test';
import { press } from '../fixtures';

/** Presses a button that opens a picker, hands it the file, and tells which picker that was. */
export async function pickPhoto(page: Page, opener: string, buffer: Buffer) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), press(page, opener)]);
  const source = (await picker.element().getAttribute('capture')) ? 'camera' : 'library';
  await picker.setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer });
  return source;
}
