import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { findNewRecords } from './detection';
import { gainsOf } from './gains';

const nothing = aWorkout({ sets: [] });
const entriesBetween = (before, after, bests = {}, now = 0) =>
  findNewRecords(before, after, { bests, now, newId: randomUUID }).map((record) => record.entry);
const reweighed = (workout, weightKg) => ({ ...workout, sets: [{ ...workout.sets[0], weightKg }] });

test('sets that arrive together are judged in order, each against those before it', () => {
  const workout = aWorkout({ sets: [{ weightKg: 60 }, { weightKg: 60 }, { weightKg: 60, reps: 6 }] });
  expect(entriesBetween(nothing, workout).map((entry) => entry.kinds)).toEqual([
    ['max_weight', 'est_1rm'],
    ['est_1rm'],
  ]);
});

test('a set that did not change is not judged again', () => {
  const workout = aWorkout();
  expect(entriesBetween(workout, { ...workout, name: 'Renamed' })).toEqual([]);
});

test('editing a past set to beat a record raises it, as of when the set was lifted', () => {
  const workout = aWorkout();
  const entries = entriesBetween(workout, reweighed(workout, 70), {
    'bench-press': { max_weight: 60, est_1rm: 90 },
  });
  expect(entries).toMatchObject([{ weightKg: 70, kinds: ['max_weight'], achievedAt: workout.startedAt }]);
});

test('a PR’s gain is over the record before it, however often the set was edited upwards', () => {
  const [old] = entriesBetween(nothing, aWorkout({ state: 'live' }), {}, 1);
  const today = aWorkout({ state: 'live', sets: [{ weightKg: 62.5 }] });
  const entries = [
    ...entriesBetween(today, reweighed(today, 65), {}, 3),
    old,
    ...entriesBetween(nothing, today, {}, 2),
  ];
  expect(gainsOf([old.setId, today.sets[0].id], entries)).toMatchObject([
    { kind: 'max_weight', value: 60, rise: null },
    { kind: 'max_weight', value: 65, rise: 5 },
  ]);
});
