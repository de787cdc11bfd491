import { isCompleted, type SetEntry, type Workout } from '../workouts/workout';
import { beatenKinds, raiseBests, type Bests, type RecordEntry } from './record';

export interface NewRecord {
  entry: RecordEntry;
  /** The exercise's records just before it. */
  beaten: Bests;
}

interface Judge {
  bests: Record<string, Bests | undefined>;
  now: number;
  newId: () => string;
}

const isSameLift = (set: SetEntry, earlier: SetEntry | undefined) =>
  earlier !== undefined &&
  isCompleted(earlier) &&
  earlier.weightKg === set.weightKg &&
  earlier.reps === set.reps;

/** The records set by the sets that were checked or edited between two copies of a workout. */
export function findNewRecords(before: Workout, after: Workout, { bests, now, newId }: Judge): NewRecord[] {
  const earlier = new Map(before.sets.map((set) => [set.id, set]));
  const raised = new Map<string, Bests>();
  return after.sets.flatMap((set) => {
    const { id: setId, exerciseId, weightKg, reps, completedAt } = set;
    if (completedAt === null || isSameLift(set, earlier.get(setId))) return [];
    const beaten = raised.get(exerciseId) ?? bests[exerciseId] ?? {};
    const kinds = beatenKinds(beaten, set);
    if (kinds.length === 0) return [];
    raised.set(exerciseId, raiseBests(beaten, set));
    // A correction to a past workout dates from when the set was lifted.
    const achievedAt = after.state === 'live' ? now : completedAt;
    return {
      beaten,
      entry: { id: newId(), setId, workoutId: after.id, exerciseId, weightKg, reps, achievedAt, kinds },
    };
  });
}
