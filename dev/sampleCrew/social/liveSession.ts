import { randomUUID } from 'node:crypto';
import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import { beatenKinds, raiseBests, type Bests, type RecordEntry } from '@rackmates/core/records/record';
import { workoutEdit } from '@rackmates/core/sync/change';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { dayOf } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import { sendHeartbeat } from '@rackmates/mobile/src/api/crew';
import type { SignedUp } from '../../server/signUp';
import { pushChanges } from '../upload';

const TIME_PER_SET = 3 * MINUTE;
/** In a push, pull, legs rotation, the workout that is due is the third from last. */
const DUE = 2;
/** One set of each session goes for more reps than ever, so that a PR falls while the crew watches. */
const BIG_SET = { position: 2, extraReps: 2 };

const nameOf = ({ exerciseId }: SetEntry) => builtInExercise(exerciseId)?.name ?? exerciseId;

async function planWorkout({ api }: SignedUp, startedAt: number) {
  const { workouts } = await api.call(syncRoutes.history, { query: {} });
  const model = workouts[DUE];
  if (!model) throw new Error('A sample lifter has no training to repeat');
  const workoutId = randomUUID();
  const entries: RecordEntry[] = [];
  const sets = model.sets.map((earlier, position) => {
    const set = {
      ...earlier,
      id: randomUUID(),
      completedAt: startedAt + (position + 1) * TIME_PER_SET,
      isPr: false,
    };
    if (position !== BIG_SET.position) return set;
    const lift = { exerciseId: set.exerciseId, weightKg: set.weightKg, reps: set.reps + BIG_SET.extraReps };
    const history = workouts
      .flatMap((workout) => workout.sets)
      .filter(({ exerciseId }) => exerciseId === lift.exerciseId);
    const kinds = beatenKinds(history.reduce<Bests>(raiseBests, {}), lift);
    const isPr = kinds.length > 0;
    if (isPr)
      entries.push({
        ...lift,
        id: randomUUID(),
        setId: set.id,
        workoutId,
        achievedAt: set.completedAt,
        kinds,
      });
    return { ...set, ...lift, isPr };
  });
  const empty: Workout = {
    ...model,
    id: workoutId,
    day: dayOf(startedAt),
    startedAt,
    endedAt: null,
    state: 'live',
    sets: [],
  };
  return { empty, sets, entries };
}

/** Plays a workout as a phone would. Each call syncs the sets done by then, and tells whether it goes on. */
export async function startSession(lifter: SignedUp, startedAt: number) {
  const { empty, sets, entries } = await planWorkout(lifter, startedAt);
  let synced: Workout | undefined;

  return async (now: number): Promise<boolean> => {
    const done = sets.filter(({ completedAt }) => completedAt <= now);
    const next = sets[done.length];
    if (done.length !== synced?.sets.length) {
      const workout: Workout = { ...empty, sets: done, ...(!next && { state: 'finished', endedAt: now }) };
      const achieved = entries.filter(({ achievedAt }) => achievedAt <= now);
      await pushChanges(lifter, [workoutEdit(workout, achieved, synced)]);
      synced = workout;
    }
    if (!next) return false;
    const pr = done.findLast(({ isPr }) => isPr);
    await sendHeartbeat(lifter.api, {
      workoutId: empty.id,
      elapsedMs: now - startedAt,
      exerciseName: nameOf(next),
      lastPr: pr ? { exerciseName: nameOf(pr), weightKg: pr.weightKg, reps: pr.reps } : null,
    });
    return true;
  };
}
