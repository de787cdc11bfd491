import type { Muscle } from '../exercises/exercise';

const PUSH: Muscle[] = ['chest', 'shoulders', 'triceps'];
const PULL: Muscle[] = ['back', 'biceps', 'forearms'];

/** Narrowest first. Shoulders fit a pull day too, for its rear-delt work. */
const NAMES: [name: string, covers: Muscle[]][] = [
  ['Chest', ['chest']],
  ['Back', ['back']],
  ['Shoulders', ['shoulders']],
  ['Arms', ['biceps', 'triceps', 'forearms']],
  ['Legs', ['quads', 'hamstrings', 'glutes', 'calves']],
  ['Push', PUSH],
  ['Shoulders and arms', ['shoulders', 'biceps', 'triceps', 'forearms']],
  ['Pull', [...PULL, 'shoulders']],
  ['Chest and back', ['chest', 'back']],
  ['Upper body', [...PUSH, ...PULL]],
];

/** What lifters would call a workout with these primary muscles. Core work goes with any day. */
export function nameFromMuscles(muscles: Muscle[]): string {
  if (muscles.length === 0) return 'Workout';
  const main = muscles.filter((muscle) => muscle !== 'core');
  if (main.length === 0) return 'Core';
  return NAMES.find(([, covers]) => main.every((muscle) => covers.includes(muscle)))?.[0] ?? 'Full body';
}
