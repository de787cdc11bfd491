import { expect, test } from 'vitest';
import { aSet } from '../../test/builders';
import { dateOf } from '../time/day';
import { bestByReps } from './bestByReps';

const session = (day, ...lifts) => ({
  workoutId: day,
  day,
  startedAt: dateOf(day).getTime(),
  sets: lifts.map(([weightKg, reps]) => aSet({ weightKg, reps })),
});

const RECORDS = { max_weight: 110, est_1rm: 116.666667, max_reps: 12 };

test('each rep count keeps its heaviest weight and the day it was first lifted', () => {
  const sessions = [
    session('2027-01-06', [100, 5], [85, 8], [110, 1]),
    session('2027-01-02', [100, 5], [80, 8]),
  ];
  expect(bestByReps(sessions, RECORDS).map(({ reps, weightKg, day }) => [reps, weightKg, day])).toEqual([
    [1, 110, '2027-01-06'],
    [5, 100, '2027-01-02'],
    [8, 85, '2027-01-06'],
  ]);
});

test('sets with no weight have no best weight', () => {
  expect(bestByReps([session('2027-01-06', [0, 12])], RECORDS)).toEqual([]);
});

test('a set above the current record is skipped as an unconfirmed typo', () => {
  expect(bestByReps([session('2027-01-06', [612, 5], [100, 5])], RECORDS)).toMatchObject([{ weightKg: 100 }]);
});
