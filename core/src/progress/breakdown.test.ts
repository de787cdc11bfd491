import { expect, test } from 'vitest';
import { aDigest } from '../../test/digests';
import { lastTrained, totalsByExercise, totalsByMuscle } from './breakdown';

const PRIMARY = {
  'bench-press': 'chest',
  'chest-fly': 'chest',
  squat: 'quads',
  'pull-up': 'back',
  dip: 'triceps',
};
const muscleOf = (exerciseId) => PRIMARY[exerciseId];
const setsOf = (counts) =>
  Object.entries(counts).flatMap(([exerciseId, length]) => Array.from({ length }, () => ({ exerciseId })));

test('exercises are summed across workouts, the most trained first', () => {
  const digests = [
    aDigest('2027-01-05', { sets: setsOf({ dip: 2, squat: 2 }) }),
    aDigest('2027-01-04', { sets: setsOf({ squat: 1 }) }),
  ];
  expect(totalsByExercise(digests)).toEqual([
    { exerciseId: 'squat', sets: 3, reps: 15, volumeKg: 900 },
    { exerciseId: 'dip', sets: 2, reps: 10, volumeKg: 600 },
  ]);
});

test('a muscle’s bucket is ceil(5 × its sets / the most sets), and no sets is unshaded', () => {
  const sets = setsOf({ 'bench-press': 12, 'chest-fly': 8, squat: 13, 'pull-up': 12, dip: 1 });
  const muscles = totalsByMuscle(aDigest('2027-01-04', { sets }).exercises, muscleOf);
  expect(muscles.slice(0, 4).map(({ muscle }) => muscle)).toEqual(['chest', 'quads', 'back', 'triceps']);
  expect(muscles.map(({ heat }) => heat)).toEqual([5, 4, 3, 1, 0, 0, 0, 0, 0, 0, 0]);
});

test('an empty period lists all eleven muscles, unshaded', () => {
  expect(totalsByMuscle([], muscleOf).map(({ heat }) => heat)).toEqual(Array(11).fill(0));
});

test('a muscle was last trained in the newest workout with a set for it', () => {
  const digests = [
    aDigest('2027-01-06', { sets: setsOf({ squat: 1 }) }),
    aDigest('2027-01-05', { sets: setsOf({ 'chest-fly': 1 }) }),
    aDigest('2027-01-04', { sets: setsOf({ 'bench-press': 1 }) }),
  ];
  expect(lastTrained(digests, 'chest', muscleOf).day).toBe('2027-01-05');
  expect(lastTrained(digests, 'calves', muscleOf)).toBeUndefined();
});
