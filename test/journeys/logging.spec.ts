import { HOUR, SECOND } from '@rackmates/core/time/spans';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { accountOnServer } from '../support/accountOnServer';
import { readDevState } from '../support/devControls';
import { pastWorkout, straightSets } from '../support/pastWorkout';
import { button, expect, openTab, press, shown, test } from './fixtures';
import { exerciseCard, finishWorkout, restTimer, startWorkout, typeInto } from './steps/logging';

test('acceptance 2: a first Bench Press set of 5 × 60 kg shows a PR badge and starts the rest at 90 s', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const page = await openApp(lifter);
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await startWorkout(page, 'Bench Press');
  await press(page, 'Set 1 weight', 'Key 6', 'Key 0', 'Next', 'Log 5 reps');
  await expect(exerciseCard(page, 'Bench Press').getByText('PR', { exact: true })).toBeVisible();
  await expect(restTimer(page)).toHaveText('1:30');
  expect(await readDevState(page, 'feedback')).toMatchObject({ haptic: 'record' });

  await press(page, 'Allow', '+15 seconds');
  await expect(restTimer(page)).toHaveText('1:45');
  await expect
    .poll(() => readDevState(page, 'notifications'))
    .toMatchObject({ notices: [{ at: now + 105 * SECOND }] });

  await press(page, 'Minimise workout');
  await openTab(page, 'Profile');
  await expect(restTimer(page)).toContainText('1:45');
  expect(await readDevState(page, 'keepAwake')).toEqual({ held: true });
  await press(page, 'Resume Chest');
  await finishWorkout(page);
  await expect(shown(page, 'First record')).toBeVisible();
  await expect(shown(page, 'Workout 50 · Sets 1 · PRs 25')).toBeVisible();
  await expect.poll(() => readDevState(page, 'notifications')).toMatchObject({ notices: [] });
  expect(await readDevState(page, 'keepAwake')).toEqual({ held: false });
  await expect
    .poll(async () => (await accountOnServer(lifter.api)).workouts)
    .toMatchObject([{ name: 'Chest', state: 'finished', sets: [{ weightKg: 60, reps: 5, isPr: true }] }]);
});

test('the check mark and the PR badge are rendered in the task that handles the tap', async ({
  openApp,
  newLifter,
}) => {
  const page = await openApp(await newLifter());
  await startWorkout(page, 'Bench Press');
  await press(page, 'Set 1 weight', 'Key 6', 'Key 0', 'Set 1 reps', 'Key 5');
  const row = await button(page, 'Check set 1').evaluate(async (checkButton: HTMLElement) => {
    checkButton.click();
    await Promise.resolve();
    return { isChecked: checkButton.ariaPressed, text: checkButton.parentElement.textContent };
  });
  expect(row).toEqual({ isChecked: 'true', text: expect.stringContaining('PR') });
});

test('acceptance 3: editing a 100 kg bench to 80 kg leaves the record at 100 kg', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, [pastWorkout({ 'bench-press': [[100, 5]] })]);
  const page = await openApp(lifter);
  await press(page, /^Push, /, 'Edit workout');
  await typeInto(button(page, 'Set 1 weight'), 800);
  await press(page, 'Save', 'No, fix it', 'Key 8', 'Key 0', 'Save');
  await expect(shown(page, '80 kg × 5')).toBeVisible();
  await expect
    .poll(() => accountOnServer(lifter.api))
    .toMatchObject({ workouts: [{ sets: [{ weightKg: 80, isPr: true }] }], entries: [{ weightKg: 100 }] });

  await press(page, 'Delete workout', 'Delete');
  await expect(shown(page, 'No workouts yet')).toBeVisible();
  await openTab(page, 'Progress');
  await expect(button(page, 'Bench Press record, 100 kg')).toBeVisible();
});

test('a hardware keyboard logs a set, and wrong or unlikely numbers are stopped at the field', async ({
  openApp,
  newLifter,
}) => {
  const page = await openApp(await newLifter(), { switches: { notifications: false } });
  await startWorkout(page, 'Bench Press');
  await press(page, 'Check set 1');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight, or 0 for none');
  await page.keyboard.type('65,5\n101\n');
  await expect(page.getByRole('alert')).toHaveText('Reps must be a whole number, 1–100');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(shown(page, '1 of 1 set · 655 kg')).toBeVisible();

  await expect(restTimer(page)).toBeVisible();
  await expect(shown(page, 'Notifications are off')).toBeVisible();

  await press(page, 'Open keypad');
  await page.keyboard.type('8600\n');
  await expect(page.getByRole('alert')).toHaveText('Weight must be 0–1000 kg');
  await press(page, 'Backspace', 'Check set 2');
  await expect(page.getByRole('dialog')).toContainText('Your best on Bench Press is 65.5 kg');
  await press(page, 'No, fix it');
  await page.keyboard.type('70');
  await expect(button(page, 'Set 2 weight')).toHaveText('70');
  await press(page, 'Finish', 'Finish anyway');
  await expect(shown(page, '1 personal record')).toBeVisible();
});

test('Entry: on a small phone with 31 sets, the row in use and its check button stay in view', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, [pastWorkout({ 'bench-press': straightSets(31, 60, 5) })]);
  const page = await openApp(lifter, { viewport: { width: 320, height: 568 }, now: Date.now() });
  await press(page, 'Repeat Push', 'Set 31 reps', 'Key 4');
  for (const name of ['Set 31 reps', 'Check set 31'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await press(page, 'Done');
  await expect(button(page, 'Check set 1')).toBeInViewport({ ratio: 1 });

  await page.clock.fastForward(5 * HOUR);
  await expect(shown(page, 'Push was left running')).toBeVisible();
  await expect(button(page, 'Start workout')).toBeVisible();
});
