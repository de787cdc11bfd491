import { randomUUID } from 'node:crypto';
import { findNewRecords } from '@rackmates/core/records/detection';
import { raiseBests, type Bests, type RecordEntry } from '@rackmates/core/records/record';
import { DAY, MINUTE } from '@rackmates/core/time/spans';
import type { Workout } from '@rackmates/core/workouts/workout';
import { aWorkout } from '../../core/test/builders';

const ROUTINES = Object.entries({
  Push: ['bench-press', 'overhead-press', 'incline-dumbbell-press', 'lateral-raise', 'triceps-pushdown'],
  Pull: ['deadlift', 'barbell-row', 'lat-pulldown', 'face-pull', 'dumbbell-curl'],
  Legs: ['squat', 'romanian-deadlift', 'leg-press', 'lying-leg-curl', 'standing-calf-raise'],
});
const SETS_PER_EXERCISE = [0, 1, 2, 3];

function nthWorkout(nth: number, startedAt: number): Workout {
  const [name, exerciseIds] = ROUTINES[nth % ROUTINES.length] ?? ['', []];
  // Gains slow down over the years, as a lifter's do.
  const gainKg = 2.5 * Math.floor(Math.sqrt(nth / 2));
  const sets = exerciseIds.flatMap((exerciseId, block) =>
    SETS_PER_EXERCISE.map((order) => ({
      exerciseId,
      block,
      order,
      reps: 8 - order + (nth % 2),
      weightKg: 50 - 10 * block + gainKg,
      completedAt: startedAt + (11 * block + 2 * order + 1) * MINUTE,
    })),
  );
  return aWorkout({ name, startedAt, sets });
}

/** One workout of 20 sets on each day up to yesterday, oldest first, with the records that they set. */
export function manyWorkouts(
  count: number,
  now = Date.now(),
): { workouts: Workout[]; entries: RecordEntry[] } {
  const workouts = Array.from({ length: count }, (_, nth) => nthWorkout(nth, now - (count - nth) * DAY));
  const bests: Record<string, Bests> = {};
  const entries = workouts.flatMap((workout) => {
    const records = findNewRecords({ ...workout, sets: [] }, workout, { bests, now, newId: randomUUID });
    for (const { entry, beaten } of records) bests[entry.exerciseId] = raiseBests(beaten, entry);
    for (const set of workout.sets) set.isPr = records.some(({ entry }) => entry.setId === set.id);
    return records.map(({ entry }) => entry);
  });
  return { workouts, entries };
}
