import { DAY, MINUTE } from '@rackmates/core/time/spans';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { button, field, press, shown, test } from '../journeys/fixtures';
import { addExercises, exerciseCard, finishWorkout, logSet, typeInto } from '../journeys/steps/logging';
import { flip } from '../support/devControls';
import { pastWorkout } from '../support/pastWorkout';
import { shoot } from './shoot';

const ALLOWED = { notifications: { asked: true } };

test('a repeated workout', async ({ server, openApp, newLifter }) => {
  // Starts at noon, so that the 52 minutes of the workout never cross midnight.
  const now = new Date().setUTCHours(12, 0, 0, 0);
  server.clock.set(now);
  const lifter = await newLifter();
  await uploadTraining(lifter, sampleTraining({ workouts: 90, until: now }));
  const page = await openApp(lifter, { now, devState: ALLOWED });
  const bench = exerciseCard(page, 'Bench Press');
  await press(page, 'Start next: Push');
  await shoot(page, 'workout-start');

  await press(bench, 'Check warm-up 1', 'Check set 1');
  await page.clock.fastForward(12 * MINUTE);
  await press(page, 'Log 11 reps');
  await shoot(page, 'workout-gold-key-rest-over');
  await press(page, 'Log 11 reps');
  await shoot(page, 'workout-record');
  await page.clock.fastForward(16_000);
  await press(page, 'Fold dock');
  await shoot(page, 'workout-dock-folded');
  await press(page, 'Show dock');

  await typeInto(button(exerciseCard(page, 'Overhead Press'), 'Set 1 weight'), 48.75);
  await shoot(page, 'workout-keypad');
  await press(exerciseCard(page, 'Overhead Press'), 'Check set 1', 'Overhead Press options');
  await shoot(page, 'workout-exercise-menu');
  await press(page, 'Superset with next', 'Overhead Press options', 'Reorder exercises');
  await shoot(page, 'workout-reorder');
  await press(page, 'Close', 'Bench Press history');
  await shoot(page, 'workout-history');
  await press(page, 'Close');
  await press(bench, 'Options for set 2');
  await page.getByRole('checkbox', { name: 'RPE 9.5' }).click();
  await shoot(page, 'workout-set-sheet');
  await press(page, 'Close', 'Minimise workout');
  await shoot(page, 'workout-minimised');

  await page.clock.fastForward(40 * MINUTE);
  await press(page, 'Resume Push');
  await finishWorkout(page);
  await shoot(page, 'workout-summary');
  await press(page, 'Done', /^Push, Today/);
  await shoot(page, 'workout-detail');
  await press(page, 'Edit workout');
  await typeInto(button(bench, 'Set 1 reps'), 101);
  await shoot(page, 'workout-detail-editing');
});

test('a first workout, offline and in pounds', async ({ openApp, newLifter }) => {
  const lifter = await newLifter({ unit: 'lb' });
  const old = pastWorkout(
    { squat: Array.from({ length: 11 }, (_, set) => [60 + set, 5]) },
    { startedAt: Date.now() - 200 * DAY },
  );
  await uploadTraining(lifter, [old]);
  const page = await openApp(lifter, { path: `/workouts/${old.workout.id}` });
  await shown(page, 'Older than 90 days').waitFor();
  await shoot(page, 'workout-detail-locked');
  await flip(page, { network: false });
  await press(page, 'Back', 'Start workout');
  await shoot(page, 'workout-empty');

  await addExercises(page, 'Deadlift', 'Assisted Pull Up', 'Pull Up');
  await shoot(page, 'workout-no-history');
  await press(page, /^Rename/);
  await field(page, 'Workout name').fill('Thursday heavy pulls before the big meet');
  await field(page, 'Workout note').fill('Slept badly, but the bar moved well.');
  await shoot(page, 'workout-name-and-note');
  await press(page, 'Done', 'Deadlift options', 'Pinned note');
  await field(page, 'Note').fill('Belt on the fourth hole, mixed grip from 405');
  await press(page, 'Done', 'Deadlift options', 'Rest timer');
  await shoot(page, 'workout-rest-sheet');
  await press(page, 'Close');

  await logSet(page, { exercise: 'Deadlift', weight: 315, reps: 5 });
  await shoot(page, 'workout-first-record');
  await typeInto(button(exerciseCard(page, 'Deadlift'), 'Set 2 weight'), 1122.75);
  await shoot(page, 'workout-large-numbers');
  await press(exerciseCard(page, 'Deadlift'), 'Check set 2');
  await shoot(page, 'workout-slip-question');
  await press(page, 'Yes, count it');
  await finishWorkout(page);
  await shoot(page, 'workout-summary-level-up');

  await page.goto('/settings/bar-and-plates');
  await shown(page, 'Plates in your gym').waitFor();
  await shoot(page, 'workout-bar-and-plates');
  await page.goto('/workouts/deleted');
  await shown(page, 'This workout is gone').waitFor();
  await shoot(page, 'workout-detail-gone');
});
