import { expect, test } from 'vitest';
import { workoutXp } from './earning';

test('a workout pays 50, plus 1 a set, plus 25 a PR', () => {
  expect(workoutXp({ sets: 16, prs: 2 })).toEqual({ workout: 50, sets: 16, prs: 50, total: 116 });
});

test('a workout with no completed set pays nothing', () => {
  expect(workoutXp({ sets: 0, prs: 0 }).total).toBe(0);
});
