import type { Page } from '@playwright/test';
import type { DevServer } from '@rackmates/dev/server/devServer';
import { field, press } from '../fixtures';

export async function askForCode(page: Page, email: string) {
  await press(page, 'Sign in');
  await field(page, 'Email').fill(email);
  await press(page, 'Send code');
  await field(page, 'Code').waitFor();
}

/** From the Sign-in screen, through the mailed code. */
export async function signIn(page: Page, server: DevServer, email: string) {
  await askForCode(page, email);
  await field(page, 'Code').fill(server.inbox.codeFor(email));
}
