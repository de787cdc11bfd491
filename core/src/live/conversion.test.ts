import { expect, test } from 'vitest';
import { aSet, aWorkout } from '../../test/builders';
import { aBlock, aDraft, kg, START } from '../../test/liveBuilders';
import { builtInExercise } from '../exercises/catalogue';
import { fromWorkout, toWorkout } from './conversion';
import { rowsOf } from './draft';
import { mergeSets } from './merging';

test('opening a workout for editing changes nothing in it', () => {
  const workout = aWorkout({
    sets: [
      { order: 0, superset: 0, label: 'warmup', note: 'Slow' },
      { order: 1, superset: 0, isPr: true, rpe: 8.5, weightKg: 102.058283, typedIn: 'lb' },
      { order: 0, superset: 0, block: 1, exerciseId: 'assisted-pull-up', weightKg: 0, assistKg: 20 },
      { order: 0, block: 2 },
    ],
  });
  expect(toWorkout(fromWorkout(workout, builtInExercise))).toEqual(workout);
});

test('a weight stays a weight when its exercise has since become assisted', () => {
  const workout = aWorkout();
  const nowAssisted = (id) => ({ ...builtInExercise(id), loadType: 'assisted' });
  expect(toWorkout(fromWorkout(workout, nowAssisted))).toEqual(workout);
});

test('on an assisted exercise the number is stored apart, and the weight is 0', () => {
  const draft = aDraft(aBlock('a', [{ load: kg(20), completedAt: START }], { loadType: 'assisted' }));
  expect(toWorkout(draft).sets).toMatchObject([{ weightKg: 0, assistKg: 20 }]);
});

test('changes from another phone reach logged sets, and leave rows still to do alone', () => {
  const draft = aDraft(aBlock('a', [{ completedAt: START }, { completedAt: START }, 60]));
  const sets = [aSet({ id: 'a1', isPr: true }), aSet({ id: 'new', exerciseId: 'squat', block: 1 })];
  const merged = mergeSets(draft, { workoutId: draft.id, sets, removedSetIds: ['a2', 'a3'] });
  expect(rowsOf(merged)).toMatchObject([{ id: 'a1', isPr: true }, { id: 'a3' }, { id: 'new' }]);
  expect(mergeSets(draft, { workoutId: 'another', sets, removedSetIds: [] })).toBe(draft);
});
