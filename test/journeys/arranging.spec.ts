import { pushChanges, uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { editBetween } from '@rackmates/core/sync/edit';
import { randomUUID } from 'node:crypto';
import { accountOnServer } from '../support/accountOnServer';
import { pastWorkout, straightSets } from '../support/pastWorkout';
import { button, expect, field, press, shown, test } from './fixtures';
import { exerciseCard, finishWorkout, restTimer } from './steps/logging';

async function swipeLeft(from) {
  const { mouse } = from.page();
  await from.hover();
  const { x, y } = await from.boundingBox();
  await mouse.down();
  await mouse.move(x - 180, y + 22, { steps: 6 });
  await mouse.up();
}

test('sets and exercises are removed, restored, labelled, paired, reordered and replaced', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const lifts = {
    'bench-press': straightSets(2, 80, 8),
    'face-pull': straightSets(2, 20, 10),
    dip: straightSets(1, 0, 12),
  };
  await uploadTraining(lifter, [pastWorkout(lifts)]);
  const page = await openApp(lifter);
  const [bench, facePull] = [exerciseCard(page, 'Bench Press'), exerciseCard(page, 'Face Pull')];
  await press(page, 'Repeat Push');

  await swipeLeft(button(bench, 'Check set 2'));
  await expect(shown(page, '0 of 4 sets')).toBeVisible();
  await press(page, 'Undo', 'Bench Press options', 'Superset with next');
  await press(bench, 'Check set 1');
  await expect(shown(page, '1 of 5 sets')).toBeVisible();
  await expect(restTimer(page)).toBeHidden();
  await press(page, 'Log 9 reps');
  await expect(restTimer(page)).toBeVisible();

  await press(page, 'Face Pull options', 'Remove exercise', 'Undo');
  await press(facePull, 'Options for set 1');
  for (const name of ['Failure', 'RPE 10']) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Close', 'Face Pull options', 'Reorder exercises', 'Move Face Pull up', 'Close');
  await press(page, 'Bench Press options', 'Add warm-up sets');
  await expect(button(bench, /weight$/)).toHaveText(['80', '20', '32.5', '47.5', '65', '80']);

  await press(page, 'Dip options', 'Replace exercise');
  await field(page, 'Search exercises').fill('Push Up');
  await press(page, 'Push Up', 'Push Up options', 'Pinned note');
  await field(page, 'Note').fill('Hands on blocks');
  await press(page, 'Close', 'Bench Press history');
  await expect(page.getByRole('dialog').getByText('80 kg × 8')).toHaveCount(2);
  await press(page, 'Close', 'Rename Push');
  await field(page, 'Workout name').fill('Quick one');
  await field(page, 'Workout note').fill('Short on time');
  await press(page, 'Done');
  await finishWorkout(page);

  await expect
    .poll(async () => (await accountOnServer(lifter.api)).workouts.find(({ name }) => name === 'Quick one'))
    .toMatchObject({
      state: 'finished',
      note: 'Short on time',
      sets: [
        { exerciseId: 'face-pull', superset: 0, reps: 9, label: 'failure', rpe: 10 },
        { exerciseId: 'bench-press', superset: 0, reps: 8 },
      ],
    });
  expect((await accountOnServer(lifter.api)).exerciseSettings['push-up'].note).toBe('Hands on blocks');
});

test('repeating a workout offers to restore its deleted exercise, and asks before ending a live one', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  const sled = {
    id: randomUUID(),
    name: 'Sled Row',
    primaryMuscle: 'back',
    secondaryMuscles: [],
    equipment: 'other',
    loadType: 'weighted',
    historyOnly: false,
    createdAt: 1,
    deletedAt: 2,
  };
  await pushChanges(lifter, [{ kind: 'exercise', id: sled.id, ...editBetween(undefined, sled) }]);
  await uploadTraining(lifter, [pastWorkout({ squat: [[100, 5]], [sled.id]: [[40, 10]] })]);
  const page = await openApp(lifter);

  await press(page, 'Repeat Push', 'Leave out');
  await expect(shown(page, '0 of 1 set')).toBeVisible();
  await press(page, 'Minimise workout', /^Push, /, 'Repeat workout', 'Discard it and start', 'Restore');
  await expect(exerciseCard(page, 'Sled Row')).toBeVisible();
  await expect
    .poll(async () => (await accountOnServer(lifter.api)).exercises)
    .toMatchObject([{ deletedAt: null }]);
});
