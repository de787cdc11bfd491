import { beats } from '../records/record';
import type { Day } from '../time/day';
import type { ExerciseSession } from '../workouts/workout';

export interface RepBest {
  reps: number;
  weightKg: number;
  workoutId: string;
  day: Day;
}

/** The heaviest weight lifted for each exact number of reps, credited to the day it was first lifted. */
export function bestByReps(sessions: readonly ExerciseSession[]): RepBest[] {
  const bests = new Map<number, RepBest>();
  for (const { workoutId, day, sets } of [...sessions].sort((a, b) => a.startedAt - b.startedAt)) {
    for (const { reps, weightKg } of sets) {
      if (weightKg > 0 && beats(weightKg, bests.get(reps)?.weightKg)) {
        bests.set(reps, { reps, weightKg, workoutId, day });
      }
    }
  }
  return [...bests.values()].sort((a, b) => a.reps - b.reps);
}
