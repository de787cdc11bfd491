import { expect, test } from 'vitest';
import { nameFromMuscles } from './naming';

test.each([
  ['Workout', []],
  ['Chest', ['chest', 'chest']],
  ['Push', ['chest', 'shoulders', 'triceps', 'core']],
  ['Pull', ['back', 'shoulders', 'biceps']],
  ['Arms', ['biceps', 'triceps']],
  ['Legs', ['quads', 'hamstrings', 'calves']],
  ['Core', ['core']],
  ['Upper body', ['chest', 'back', 'biceps']],
  ['Full body', ['quads', 'chest', 'back']],
])('a workout names itself %s from %j', (name, muscles) => {
  expect(nameFromMuscles(muscles)).toBe(name);
});
