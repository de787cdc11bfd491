import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromKg, toKg } from '../weights/units';
import { beatenKinds, raiseBests, recordValues } from './record';

const lift = (weightKg, reps) => ({ weightKg, reps });
const after = (...lifts) => lifts.reduce(raiseBests, {});
const anyLift = fc.record({
  weightKg: fc.integer({ min: 0, max: 800 }).map((halves) => halves / 2),
  reps: fc.integer({ min: 1, max: 20 }),
});

test('a value beats a record when it is more than 0.02 kg above it', () => {
  expect(beatenKinds(after(lift(100, 13)), lift(100.02, 13))).toEqual([]);
  expect(beatenKinds(after(lift(100, 13)), lift(100.03, 13))).toEqual(['max_weight']);
  expect(beatenKinds(after(lift(87.5, 2)), lift(80, 5))).toEqual([]);
});

test('an exercise’s first weighted set is a PR', () => {
  expect(beatenKinds({}, lift(60, 5))).toEqual(['max_weight', 'est_1rm']);
});

test('Epley applies as written, at one rep too, and up to 12 reps', () => {
  expect([1, 12, 13].map((reps) => recordValues(lift(90, reps)).est_1rm)).toEqual([93, 126, undefined]);
});

test('a set at weight 0 has a reps record and no "0 kg" one, and an assisted set has none', () => {
  expect(recordValues(lift(0, 8))).toEqual({ max_reps: 8 });
  expect(recordValues({ ...lift(0, 8), assistKg: 20 })).toEqual({});
});

test('the same lift typed in the other unit never makes a PR', () => {
  fc.assert(
    fc.property(anyLift, ({ weightKg, reps }) => {
      const retyped = toKg(Number(fromKg(weightKg, 'lb').toFixed(2)), 'lb');
      expect(beatenKinds(after(lift(weightKg, reps)), lift(retyped, reps))).toEqual([]);
    }),
  );
});

test('records do not depend on the order in which their entries arrive', () => {
  fc.assert(
    fc.property(fc.array(anyLift), (lifts) => {
      expect(after(...lifts)).toEqual(after(...lifts.toReversed()));
    }),
  );
});
