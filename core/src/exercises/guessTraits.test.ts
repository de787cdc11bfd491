import { expect, test } from 'vitest';
import { guessTraits } from './guessTraits';

test.each([
  ['Kneeling Leg Curl (Machine)', 'hamstrings', 'machine', 'weighted'],
  ['Tempo DB curls', 'biceps', 'dumbbell', 'weighted'],
  ['Wide Pull Up (Assisted)', 'back', 'other', 'assisted'],
  ['Tiefe Kniebeuge (Langhantel)', 'quads', 'barbell', 'weighted'],
  ['Atlas Stone', undefined, 'other', 'weighted'],
])('%s is offered as %s, %s, %s', (name, primaryMuscle, equipment, loadType) => {
  expect(guessTraits(name)).toEqual({ primaryMuscle, equipment, loadType });
});
