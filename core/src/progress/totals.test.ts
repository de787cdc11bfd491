import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { dateOf, shiftDay } from '../time/day';
import { digestWorkout } from '../workouts/digest';
import { barsOf } from './bars';
import { totalsByExercise } from './breakdown';
import { sliceByRange } from './sliceByRange';
import { METRICS, totalsOf } from './totals';

const day = fc.integer({ min: 0, max: 1500 }).map((offset) => shiftDay('2023-01-01', offset));
const lift = fc.record({
  exerciseId: fc.constantFrom('squat', 'bench-press', 'pull-up'),
  reps: fc.integer({ min: 1, max: 100 }),
  weightKg: fc.integer({ min: 0, max: 1e9 }).map((micro) => micro / 1e6),
  isPr: fc.boolean(),
});
const history = fc.array(
  fc
    .tuple(day, fc.array(lift, { minLength: 1, maxLength: 5 }))
    .map(([on, sets]) => aWorkout({ startedAt: dateOf(on).getTime(), sets })),
  { maxLength: 30, size: 'max' },
);
const range = fc.tuple(day, day).map((ends) => ({ from: [...ends].sort()[0], to: [...ends].sort()[1] }));
const edit = fc.record({
  workout: fc.nat(29),
  set: fc.nat(4),
  change: fc.oneof(lift, fc.constantFrom({ completedAt: null }, 'delete set', 'delete workout')),
});

function applyEdit(workouts, { workout, set, change }) {
  const target = workouts[workout];
  if (!target?.sets[set]) return workouts;
  if (change === 'delete workout') return workouts.toSpliced(workout, 1);
  const replacement = change === 'delete set' ? [] : [{ ...target.sets[set], ...change }];
  return workouts.with(workout, { ...target, sets: target.sets.toSpliced(set, 1, ...replacement) });
}

const sum = (values) => values.reduce((a, b) => a + b, 0);
const digestNewestFirst = (workouts) => workouts.map(digestWorkout).sort((a, b) => b.startedAt - a.startedAt);
const totalsIn = (workouts, span) => totalsOf(sliceByRange(digestNewestFirst(workouts), span));

function expectToAddUp(parts, whole, metrics = METRICS) {
  for (const metric of metrics) expect(sum(parts.map((part) => part[metric]))).toBeCloseTo(whole[metric], 4);
}

test('an empty period is all zeros', () => {
  expect(totalsOf([])).toEqual({ workouts: 0, sets: 0, reps: 0, volumeKg: 0, durationMs: 0, prs: 0 });
});

test('totals equal a plain recount after any edits and deletions', () => {
  fc.assert(
    fc.property(history, fc.array(edit, { maxLength: 40, size: 'max' }), range, (logged, edits, span) => {
      const workouts = edits.reduce(applyEdit, logged);
      const counted = workouts.filter((workout) => span.from <= workout.day && workout.day <= span.to);
      const sets = counted.flatMap((workout) => workout.sets).filter((set) => set.completedAt !== null);
      expectToAddUp([totalsIn(workouts, span)], {
        workouts: counted.length,
        sets: sets.length,
        reps: sum(sets.map((set) => set.reps)),
        volumeKg: sum(sets.map((set) => set.reps * set.weightKg)),
        durationMs: sum(counted.map((workout) => workout.endedAt - workout.startedAt)),
        prs: sets.filter((set) => set.isPr).length,
      });
    }),
  );
});

test('adjacent ranges add up', () => {
  fc.assert(
    fc.property(history, fc.tuple(day, day, day), (workouts, days) => {
      const [from, cut, to] = days.toSorted();
      const halves = [
        totalsIn(workouts, { from, to: cut }),
        totalsIn(workouts, { from: shiftDay(cut, 1), to }),
      ];
      expectToAddUp(halves, totalsIn(workouts, { from, to }));
    }),
  );
});

test('a period’s bars, and its exercises, add up to its totals', () => {
  fc.assert(
    fc.property(history, range, (workouts, span) => {
      const digests = digestNewestFirst(workouts);
      const whole = totalsIn(workouts, span);
      expectToAddUp(
        barsOf(digests, span).map((bar) => bar.totals),
        whole,
      );
      expectToAddUp(totalsByExercise(sliceByRange(digests, span)), whole, ['sets', 'reps', 'volumeKg']);
    }),
  );
});
