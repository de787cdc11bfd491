import type { Equipment, Exercise, Muscle } from './exercise';
import { STAPLE_IDS } from './staples';

const RECENT = 8;
const MOST_USED = 8;

export interface PickerFilter {
  muscle: Muscle | null;
  equipment: Equipment | null;
}

export interface PickerSection {
  title: string;
  exercises: Exercise[];
}

type UsageOf = (id: string) => { workouts: number; lastAt: number } | undefined;

export const passesFilter = (exercise: Exercise, { muscle, equipment }: PickerFilter): boolean =>
  (muscle === null || exercise.primaryMuscle === muscle) &&
  (equipment === null || exercise.equipment === equipment);

/** Hermes hands every `localeCompare` to the platform, which is too slow for hundreds of names. */
export const byName = (one: Exercise, other: Exercise): number =>
  one.name.toLowerCase() < other.name.toLowerCase() ? -1 : 1;

/** The picker before anything is typed. Each exercise is listed once, in the first section that wants it. */
export function browseSections(exercises: readonly Exercise[], usageOf: UsageOf): PickerSection[] {
  const left = new Set(exercises);
  function take(count: number, score: (id: string) => number | undefined) {
    const scoreOf = ({ id }: Exercise) => score(id) ?? 0;
    const best = [...left]
      .filter((exercise) => scoreOf(exercise) > 0)
      .sort((one, other) => scoreOf(other) - scoreOf(one))
      .slice(0, count);
    for (const exercise of best) left.delete(exercise);
    return best;
  }
  const staples = [...STAPLE_IDS].reverse();
  return [
    { title: 'Recent', exercises: take(RECENT, (id) => usageOf(id)?.lastAt) },
    { title: 'Most used', exercises: take(MOST_USED, (id) => usageOf(id)?.workouts) },
    { title: 'Popular', exercises: take(staples.length, (id) => staples.indexOf(id) + 1) },
    { title: 'A to Z', exercises: [...left].sort(byName) },
  ];
}
