import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { digestWorkout } from './digest';

test('volume is reps × weight over completed sets, whatever their label', () => {
  const sets = [{ weightKg: 65.5 }, { weightKg: 40, reps: 10, label: 'warmup' }, { completedAt: null }];
  expect(digestWorkout(aWorkout({ sets }))).toMatchObject({ sets: 2, reps: 15, volumeKg: 727.5 });
});

test('an exercise done in two blocks is tallied once', () => {
  const sets = [{}, { exerciseId: 'squat', block: 1 }, { block: 2 }];
  expect(digestWorkout(aWorkout({ sets })).exercises).toEqual([
    { exerciseId: 'bench-press', sets: 2, reps: 10, volumeKg: 600 },
    { exerciseId: 'squat', sets: 1, reps: 5, volumeKg: 300 },
  ]);
});

test('only a finished workout that was logged here earns XP', () => {
  const sets = [{ isPr: true }, {}, { isPr: true, completedAt: null }];
  const xp = (overrides) => digestWorkout(aWorkout({ sets, ...overrides })).xp;
  expect([{}, { state: 'live' }, { state: 'discarded' }, { imported: true }].map(xp)).toEqual([77, 0, 0, 0]);
});
