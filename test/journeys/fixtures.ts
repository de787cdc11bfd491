import { test as base, expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import { signUp, type NewLifter, type SignedUp } from '@rackmates/dev/server/signUp';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { startTestServer, type TestServer } from '../support/testServer';
import { serveWebApp } from '../support/webApp';

export { expect };

// Chromium itself logs each refused or unreachable request, which tests cause on purpose.
const FROM_THE_NETWORK = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** The real server, on a database and a clock of this test's own. */
  server: TestServer;
  newLifter: (lifter?: NewLifter) => Promise<SignedUp>;
  /** A console error on any phone opened this way fails the test. */
  openApp: (lifter: SignedUp | null, options?: OpenAppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const app = await serveWebApp();
      await provide(app.url);
      app.close();
    },
    { scope: 'worker' },
  ],
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  newLifter: ({ server }, provide) => provide((lifter) => signUp(server, lifter)),
  async openApp({ browser, appUrl, server }, provide) {
    const phones: BrowserContext[] = [];
    const errors: string[] = [];
    await provide((lifter, options) =>
      openApp({ browser, appUrl, apiUrl: server.url }, lifter, {
        ...options,
        async beforeLoad(context) {
          phones.push(context);
          context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
          context.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
          await options?.beforeLoad?.(context);
        },
      }),
    );
    await Promise.all(phones.map((context) => context.close()));
    expect(
      errors.filter((text) => !FROM_THE_NETWORK.test(text)),
      'console errors',
    ).toEqual([]);
  },
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const openTab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();

/** Presses the named buttons in turn. */
export async function press(within: Page | Locator, ...names: (string | RegExp)[]) {
  for (const name of names) await button(within, name).click();
}
