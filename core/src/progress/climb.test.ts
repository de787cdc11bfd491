import fc from 'fast-check';
import { expect, test } from 'vitest';
import { climbOf, countPrs, historiesOf, latestRecords, openSteps, plottedSteps } from './climb';

const entry = (achievedAt, weightKg, reps, exerciseId = 'bench-press') => ({
  achievedAt,
  weightKg,
  reps,
  exerciseId,
});
const valuesOf = (steps) => steps.map(({ value }) => value);

test('the climb is the running maximum by date, with each step’s gain', () => {
  const steps = climbOf(
    [entry(4, 102.5, 1), entry(1, 90, 5), entry(2, 100, 3), entry(3, 95, 5)],
    'max_weight',
  );
  expect(steps.map(({ value, gain }) => [value, gain])).toEqual([
    [90, null],
    [100, 10],
    [102.5, 2.5],
  ]);
});

test('a tie is no step', () => {
  expect(climbOf([entry(1, 87.5, 2), entry(2, 80, 5)], 'est_1rm')).toHaveLength(1);
});

test('a climb only rises, in whatever order its entries arrived', () => {
  const entries = fc.array(fc.tuple(fc.nat(20), fc.nat(200), fc.integer({ min: 1, max: 15 })));
  fc.assert(
    fc.property(entries, (lifts) => {
      const arrived = lifts.map((lift) => entry(...lift));
      const values = valuesOf(climbOf(arrived, 'est_1rm'));
      expect(values).toEqual([...new Set(values)].sort((a, b) => a - b));
      expect(valuesOf(climbOf(arrived.toReversed(), 'est_1rm'))).toEqual(values);
    }),
  );
});

test('a bodyweight exercise climbs in reps, and has no 0 kg record', () => {
  const histories = historiesOf([entry(1, 0, 8), entry(2, 0, 12)]);
  expect(histories.map(({ kind, steps }) => [kind, valuesOf(steps)])).toEqual([['max_reps', [8, 12]]]);
});

test('the list of records is most recent first, each with the kind that it raised last', () => {
  const entries = [entry(1, 100, 5), entry(2, 140, 5, 'squat'), entry(3, 100, 6)];
  expect(latestRecords(entries).map(({ exerciseId, kind }) => [exerciseId, kind])).toEqual([
    ['bench-press', 'est_1rm'],
    ['squat', 'max_weight'],
  ]);
});

test('the free window hides older steps, but never the current record', () => {
  const [march, june] = [new Date(2026, 2, 1).getTime(), new Date(2026, 5, 1).getTime()];
  const [heaviest] = historiesOf([entry(march, 80, 5), entry(june, 90, 5)]);
  expect(valuesOf(openSteps(heaviest, null))).toEqual([80, 90]);
  expect(valuesOf(openSteps(heaviest, '2026-10-09'))).toEqual([90]);
});

test('a chart shows every step of the first day, and from the second day on each day’s best', () => {
  const at = (day, minute) => new Date(2027, 0, day, 18, minute).getTime();
  const steps = climbOf(
    [entry(at(4, 0), 40, 5), entry(at(4, 5), 80, 5), entry(at(7, 0), 85, 5)],
    'max_weight',
  );
  expect(valuesOf(plottedSteps(steps.slice(0, 2)))).toEqual([40, 80]);
  expect(valuesOf(plottedSteps(steps))).toEqual([80, 85]);
});

test('a set that was edited upwards is still one in the PR count', () => {
  expect(countPrs([{ setId: 'a' }, { setId: 'a' }, { setId: 'b' }])).toBe(2);
});
