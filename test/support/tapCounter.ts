import type { Page } from '@playwright/test';

/** Counts the taps that really reach the page from now on. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerup', () => (seen.taps += 1), { capture: true });
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
