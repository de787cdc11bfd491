import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { Switches } from '@rackmates/dev/app/switches';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { saveSession } from '@rackmates/mobile/src/storage/savedSession';
import { phone } from './chromium';
import { presetDevState } from './devControls';

export interface OpenAppOptions extends BrowserContextOptions {
  /** The screen's link. */
  path?: string;
  switches?: Partial<Switches>;
  /** Other stand-ins' state, by name. */
  devState?: Record<string, object>;
  /** Another server than the usual one. */
  apiUrl?: string;
  /** Sets the phone's clock, which then runs on and can be moved through `page.clock`. */
  now?: number;
  beforeLoad?: (context: BrowserContext) => Promise<unknown>;
}

export interface Stage {
  browser: Browser;
  appUrl: string;
  apiUrl: string;
}

/** Opens the app on a new phone: signed in as the lifter, or signed out. */
export async function openApp(stage: Stage, lifter: SignedUp | null, options: OpenAppOptions = {}) {
  const {
    path = '/',
    switches = {},
    devState,
    apiUrl = stage.apiUrl,
    now,
    beforeLoad,
    ...settings
  } = options;
  const context = await stage.browser.newContext({ ...phone, baseURL: stage.appUrl, ...settings });
  const secrets = {};
  if (lifter) await saveSession({ write: (key, value) => (secrets[key] = value) }, lifter);
  await presetDevState(context, { server: { apiUrl }, switches, secrets, ...devState });
  if (now !== undefined) await context.clock.install({ time: now });
  await beforeLoad?.(context);
  const page = await context.newPage();
  await page.goto(path);
  return page;
}
