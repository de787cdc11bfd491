import { MUSCLES, type Muscle } from '../exercises/exercise';
import { roundKg } from '../weights/units';
import type { ExerciseTally, Tally, WorkoutDigest } from '../workouts/digest';

const HEAT_BUCKETS = 5;

export interface MuscleTally extends Tally {
  muscle: Muscle;
  /** From 1 to 5, and 0 for a muscle with no sets. */
  heat: number;
}

/** An exercise's primary muscle. */
export type MuscleOf = (exerciseId: string) => Muscle;

function addTo(sum: Tally, part: Tally) {
  sum.sets += part.sets;
  sum.reps += part.reps;
  sum.volumeKg += part.volumeKg;
}

const rankTallies = <Sum extends Tally>(sums: Sum[]): Sum[] =>
  sums
    .map((sum) => ({ ...sum, volumeKg: roundKg(sum.volumeKg) }))
    .sort((a, b) => b.sets - a.sets || b.volumeKg - a.volumeKg);

export function totalsByExercise(digests: readonly WorkoutDigest[]): ExerciseTally[] {
  const sums = new Map<string, ExerciseTally>();
  for (const { exercises } of digests) {
    for (const part of exercises) {
      const sum = sums.get(part.exerciseId);
      if (sum) addTo(sum, part);
      else sums.set(part.exerciseId, { ...part });
    }
  }
  return rankTallies([...sums.values()]);
}

/** All eleven muscles, ranked. A set counts for its exercise's primary muscle alone. */
export function totalsByMuscle(exercises: readonly ExerciseTally[], muscleOf: MuscleOf): MuscleTally[] {
  const sums = MUSCLES.map((muscle) => ({ muscle, sets: 0, reps: 0, volumeKg: 0 }));
  for (const part of exercises) {
    const primary = muscleOf(part.exerciseId);
    const sum = sums.find(({ muscle }) => muscle === primary);
    if (sum) addTo(sum, part);
  }
  const mostSets = Math.max(1, ...sums.map(({ sets }) => sets));
  return rankTallies(sums.map((sum) => ({ ...sum, heat: Math.ceil((HEAT_BUCKETS * sum.sets) / mostSets) })));
}

export const lastTrained = (
  newestFirst: readonly WorkoutDigest[],
  muscle: Muscle,
  muscleOf: MuscleOf,
): WorkoutDigest | undefined =>
  newestFirst.find(({ exercises }) => exercises.some(({ exerciseId }) => muscleOf(exerciseId) === muscle));
