import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { button, field, press, shown, test } from '../journeys/fixtures';
import { giveExercises } from '../journeys/steps/exercises';
import { shoot } from './shoot';

test('the picker and custom exercises', async ({ openApp, newLifter }) => {
  const lifter = await newLifter();
  const page = await openApp(lifter, { path: '/exercises' });
  await shown(page, 'No custom exercises yet').waitFor();
  await shoot(page, 'exercises-custom-empty');

  await uploadTraining(lifter, sampleTraining({ workouts: 9, until: Date.now() }));
  await giveExercises(
    lifter,
    { name: 'Sled Push' },
    { name: 'Half-Kneeling Bottoms-Up Kettlebell Row', primaryMuscle: 'shoulders', equipment: 'kettlebell' },
    { name: 'Bench Press with Chains', primaryMuscle: 'chest', historyOnly: true },
  );
  await page.reload();
  await button(page, 'Sled Push').waitFor();
  await shoot(page, 'exercises-custom');

  await page.goto('/exercises/pick');
  await shown(page, 'Recent').waitFor();
  await shoot(page, 'exercises-picker');
  await field(page, 'Search exercises').fill('benhc');
  await page.getByRole('checkbox', { name: 'Dumbbell Bench Press', exact: true }).click();
  await shoot(page, 'exercises-picker-search');
  await field(page, 'Search exercises').fill('chains');
  await shoot(page, 'exercises-picker-history-only');
  await field(page, 'Search exercises').fill('atlas stone');
  await shoot(page, 'exercises-picker-no-match');
  await press(page, 'Create custom', 'Save exercise');
  await shoot(page, 'exercises-form');
});
