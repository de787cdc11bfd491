import { expect, test } from 'vitest';
import { raiseBests } from './record';
import { suspectedSlip } from './slips';

const lift = ([weightKg, reps]) => ({ weightKg, reps });
const slip = (best, next, hasFinishedWorkout = true) =>
  suspectedSlip(best ? raiseBests({}, lift(best)) : {}, lift(next), hasFinishedWorkout);

test('a weight over 1.5 × the record and more than 20 kg above it is asked about', () => {
  expect([slip([90, 13], [135, 13]), slip([90, 13], [136, 13])]).toEqual([null, 'max_weight']);
  expect([slip([10, 13], [30, 13]), slip([10, 13], [31, 13])]).toEqual([null, 'max_weight']);
});

test('with no record, a weight over 300 kg is asked about', () => {
  expect([slip(null, [300, 1], false), slip(null, [301, 1], false)]).toEqual([null, 'max_weight']);
});

test('an estimated 1RM over 1.25 × the record and more than 20 kg above it is asked about', () => {
  expect([slip([100, 1], [100, 8]), slip([100, 1], [100, 11])]).toEqual([null, 'est_1rm']);
  expect(slip([40, 1], [40, 12])).toBeNull();
});

test('reps at weight 0 over 2 × the record and more than 20 above it are asked about', () => {
  expect([slip([0, 8], [0, 28]), slip([0, 8], [0, 88]), slip([0, 30], [0, 60])]).toEqual([
    null,
    'max_reps',
    null,
  ]);
});

test('while an exercise has no finished workout, only the weight is checked, at 3 ×', () => {
  expect([slip([20, 1], [60, 12], false), slip([20, 1], [61, 1], false)]).toEqual([null, 'max_weight']);
  expect(slip([0, 8], [0, 88], false)).toBeNull();
});
