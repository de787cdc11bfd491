import type { Page } from '@playwright/test';

export const segment = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const choose = (page: Page, name: string) => segment(page, name).click();

/** Taps the chart on view, a share of the way across. */
export async function tapChart(page: Page, share: number) {
  const chart = page.getByRole('slider');
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width * share, y: 40 } });
}
