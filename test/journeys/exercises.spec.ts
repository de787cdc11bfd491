import { pullPage } from '../support/training';
import { button, expect, field, press, shown, test } from './fixtures';
import { giveExercises } from './steps/exercises';

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const THREE = [{ name: 'Sled Push' }, { name: 'Tyre Flip' }, { name: 'Yoke Walk' }];

test('the picker finds by alias, typo and chip, and adds several with a new custom one', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const page = await openApp(lifter);
  await press(page, 'Start workout', 'Add exercise');

  await box(page, 'Calves').click();
  await box(page, 'Smith machine').click();
  await expect(box(page, 'Standing Calf Raise')).toBeHidden();
  await box(page, 'Smith Machine Calf Raise').click();

  await field(page, 'Search exercises').fill('rdl');
  await press(page, 'Clear filters');
  await box(page, 'Romanian Deadlift').click();
  await field(page, 'Search exercises').fill('benhc');
  await box(page, 'Bench Press').click();

  await field(page, 'Search exercises').fill('viking cable curl');
  await press(page, 'Create custom');
  await expect(field(page, 'Name')).toHaveValue('Viking Cable Curl');
  await press(page, 'Save exercise', 'Add 4 exercises');

  for (const name of ['Smith Machine Calf Raise', 'Romanian Deadlift', 'Bench Press', 'Viking Cable Curl']) {
    await expect(shown(page, name).first()).toBeVisible();
  }
  await expect
    .poll(async () => (await pullPage(lifter.api)).exercises)
    .toMatchObject([{ name: 'Viking Cable Curl', primaryMuscle: 'biceps', equipment: 'cable' }]);
});

test('acceptance 12: a free lifter’s fourth custom exercise shows the paywall', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await giveExercises(lifter, ...THREE);
  const page = await openApp(lifter, { path: '/exercises' });
  await expect(shown(page, '0 of 3 slots left')).toBeVisible();

  await press(page, 'Create custom');
  await expect(shown(page, 'Create every exercise you need')).toBeVisible();

  await press(page, /^Subscribe for/);
  await field(page, 'Name').fill('sled push');
  await press(page, 'Save exercise');
  await expect(page.getByRole('alert')).toHaveText([/already an exercise/, /Choose the muscle/]);
  await field(page, 'Name').fill('Atlas Stone');
  await box(page, 'Back').click();
  await button(page, 'Save exercise').dblclick();
  await expect
    .poll(async () => (await pullPage(lifter.api)).exercises.map(({ historyOnly }) => historyOnly))
    .toEqual([false, false, false, false]);
});

test('deleting a custom exercise frees its slot, and restoring one takes a slot', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await giveExercises(lifter, ...THREE, { name: 'Imported Row', historyOnly: true });
  const page = await openApp(lifter, { path: '/exercises' });

  await press(page, 'Imported Row', 'Add to the picker');
  await expect(shown(page, 'Create every exercise you need')).toBeVisible();
  await press(page, 'Close', 'Tyre Flip', 'Delete exercise', 'Delete');
  await expect(shown(page, '1 of 3 slots left')).toBeVisible();
  await press(page, 'Imported Row', 'Add to the picker');
  await expect(shown(page, '0 of 3 slots left')).toBeVisible();

  await press(page, 'Imported Row', 'Edit exercise');
  await field(page, 'Name').fill('Blue Row');
  await press(page, 'Save exercise');
  await expect(button(page, 'Blue Row')).toBeVisible();
  await expect
    .poll(async () =>
      (await pullPage(lifter.api)).exercises
        .filter((one) => !one.historyOnly && !one.deletedAt)
        .map(({ name }) => name)
        .sort(),
    )
    .toEqual(['Blue Row', 'Sled Push', 'Yoke Walk']);
});
