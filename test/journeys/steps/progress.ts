import { expect, type Page } from '@playwright/test';
import { aWorkout } from '../../../core/test/builders';
import { wholeWorkout } from '../../support/training';

export const choose = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Taps the chart on view, a share of the way across. */
export async function tapChart(page: Page, share: number) {
  const chart = page.getByRole('slider');
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width * share, y: 40 } });
}

/** Each of Progress's tiles that is named, by how it starts: "Sets: 12" or "Sets: 12. Up 50%". */
export async function expectTotals(page: Page, ...totals: string[]) {
  for (const total of totals) {
    const tile = page.getByRole('radio', { name: `${total.split(':')[0]}:` });
    await expect(tile).toHaveAccessibleName(new RegExp(`^${total}($|\\. )`));
  }
}

/** A finished workout as a change to upload. A lift is its exercise, kilograms, reps and whether it was a PR. */
export function logged(name: string, start: string, ...lifts: [string, number, number, 'PR'?][]) {
  const sets = lifts.map(([exerciseId, weightKg, reps, pr], block) => ({
    exerciseId,
    weightKg,
    reps,
    block,
    isPr: Boolean(pr),
  }));
  return wholeWorkout(aWorkout({ name, startedAt: Date.parse(start), sets }));
}
