import { roundKg } from '../weights/units';
import { workoutXp } from '../xp/earning';
import { isCompleted, type SetEntry, type Workout } from './workout';

export interface Tally {
  sets: number;
  reps: number;
  volumeKg: number;
}

export interface ExerciseTally extends Tally {
  exerciseId: string;
}

/** A workout's figures without its sets: all that lists, totals and the heatmap need. */
export interface WorkoutDigest
  extends Tally, Pick<Workout, 'id' | 'name' | 'day' | 'startedAt' | 'splitDayId'> {
  durationMs: number;
  prs: number;
  xp: number;
  /** In the order in which they were trained. */
  exercises: ExerciseTally[];
}

function count(tally: Tally, set: SetEntry) {
  tally.sets += 1;
  tally.reps += set.reps;
  tally.volumeKg = roundKg(tally.volumeKg + set.reps * set.weightKg);
}

export function digestWorkout(workout: Workout): WorkoutDigest {
  const { id, name, day, startedAt, endedAt, splitDayId } = workout;
  const total: Tally = { sets: 0, reps: 0, volumeKg: 0 };
  const byExercise = new Map<string, ExerciseTally>();
  let prs = 0;
  for (const set of workout.sets.filter(isCompleted)) {
    const { exerciseId } = set;
    const tally = byExercise.get(exerciseId) ?? { exerciseId, sets: 0, reps: 0, volumeKg: 0 };
    byExercise.set(exerciseId, tally);
    count(tally, set);
    count(total, set);
    if (set.isPr) prs += 1;
  }
  const earns = workout.state === 'finished' && !workout.imported;
  return {
    id,
    name,
    day,
    startedAt,
    splitDayId,
    durationMs: Math.max(0, (endedAt ?? startedAt) - startedAt),
    ...total,
    prs,
    xp: earns ? workoutXp({ sets: total.sets, prs }).total : 0,
    exercises: [...byExercise.values()],
  };
}
