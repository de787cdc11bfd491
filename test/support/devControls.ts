import type { Switches } from '@rackmates/dev/app/switches';
import type { BrowserContext, Page } from '@playwright/test';

/** Sets stand-ins' state before the app first loads. What the app changes later outlives a reload. */
export const presetDevState = (context: BrowserContext, states: Record<string, object>) =>
  context.addInitScript((presets) => {
    if (!location.protocol.startsWith('http')) return;
    for (const [name, state] of Object.entries(presets))
      localStorage[`rackmates-dev/${name}`] ??= JSON.stringify(state);
  }, states);

/** A stand-in's state, by the name it gave to `createDevState`. */
export const readDevState = (page: Page, name: string) =>
  page.evaluate((key) => globalThis.rackmatesDev[key].get(), name);

export const changeDevState = (page: Page, name: string, patch: object) =>
  page.evaluate(([key, change]) => globalThis.rackmatesDev[key].change(change), [name, patch] as const);

export const flip = (page: Page, switches: Partial<Switches>) => changeDevState(page, 'switches', switches);
