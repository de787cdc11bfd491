import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { press } from '../fixtures';

export async function chooseFile(page: Page, text: string, name = 'strong.csv') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose file')]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export async function answerWith(page: Page, reading: string | RegExp) {
  await page.getByRole('radio', { name: reading }).click();
  await press(page, 'Continue');
}

export async function readExportedFile(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await download.path());
}

export const exportedText = async (page: Page, button: string) =>
  String(await readExportedFile(page, button));
