import type { Locator, Page } from '@playwright/test';
import { button, expect, field, press } from '../fixtures';

export const exerciseCard = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const restTimer = (page: Page) => page.getByRole('timer', { name: 'Rest' });

export async function addExercises(page: Page, ...names: string[]) {
  await press(page, 'Add exercise');
  for (const name of names) {
    await field(page, 'Search exercises').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await press(page, /^Add \d/);
}

/** From Log. */
export async function startWorkout(page: Page, ...exercises: string[]) {
  await press(page, 'Start workout');
  await addExercises(page, ...exercises);
}

export async function typeInto(setField: Locator, value: number | string) {
  await setField.click();
  await press(setField.page(), ...[...String(value)].map((key) => `Key ${key}`));
}

/** Types a set into a row that is already there, and checks it. */
export async function logSet(page: Page, { exercise = 'Bench Press', set = 1, weight = 60, reps = 5 } = {}) {
  const card = exerciseCard(page, exercise);
  await typeInto(button(card, `Set ${set} weight`), weight);
  await typeInto(button(card, `Set ${set} reps`), reps);
  await press(card, `Check set ${set}`);
  await expect(button(card, `Check set ${set}`)).toHaveAttribute('aria-pressed', 'true');
}

/** Ends on Summary, whose "Done" leads back to Log. */
export async function finishWorkout(page: Page) {
  await press(page, 'Finish');
  await page.getByRole('heading', { name: /, done$/ }).waitFor();
}
