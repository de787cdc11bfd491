import { findNewRecords } from '@rackmates/core/records/detection';
import { DAY } from '@rackmates/core/time/spans';
import type { Workout } from '@rackmates/core/workouts/workout';
import type { LoggedWorkout } from '@rackmates/dev/sampleCrew/training';
import { randomUUID } from 'node:crypto';
import { aWorkout } from '../../core/test/builders';

export type Lifts = Record<string, (readonly [weightKg: number, reps: number])[]>;

export const straightSets = (sets: number, weightKg: number, reps: number) =>
  Array.from({ length: sets }, () => [weightKg, reps] as const);

/** Yesterday's workout, with the record entries that it would have set as a lifter's first. */
export function pastWorkout(lifts: Lifts, overrides: Partial<Workout> = {}): LoggedWorkout {
  const sets = Object.entries(lifts).flatMap(([exerciseId, done], block) =>
    done.map(([weightKg, reps], order) => ({ exerciseId, block, order, weightKg, reps })),
  );
  const workout = aWorkout({ startedAt: Date.now() - DAY, ...overrides, sets });
  const records = findNewRecords({ ...workout, sets: [] }, workout, { bests: {}, now: 0, newId: randomUUID });
  const entries = records.map(({ entry }) => entry);
  for (const set of workout.sets) set.isPr = entries.some(({ setId }) => setId === set.id);
  return { workout, entries };
}
