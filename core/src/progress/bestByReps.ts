import { beatenKinds, beats, type Bests } from '../records/record';
import type { Day } from '../time/day';
import type { ExerciseSession } from '../workouts/workout';

export interface RepBest {
  reps: number;
  weightKg: number;
  workoutId: string;
  day: Day;
}

/**
 * The maximum weight at each rep count, with the first day it was lifted.
 * A set that exceeds `records` is an unconfirmed typo and is skipped.
 */
export function bestByReps(sessions: readonly ExerciseSession[], records: Bests): RepBest[] {
  const bests = new Map<number, RepBest>();
  for (const { workoutId, day, sets } of [...sessions].sort((a, b) => a.startedAt - b.startedAt)) {
    for (const { reps, weightKg } of sets) {
      if (beatenKinds(records, { weightKg, reps }).length > 0) continue;
      if (weightKg > 0 && beats(weightKg, bests.get(reps)?.weightKg)) {
        bests.set(reps, { reps, weightKg, workoutId, day });
      }
    }
  }
  return [...bests.values()].sort((a, b) => a.reps - b.reps);
}
