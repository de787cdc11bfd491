import { raiseBests, recordValues, type Bests, type Lift, type RecordKind } from './record';

const HEAVIEST_FIRST_SET_KG = 300;
const SMALLEST_LEAP = 20;

type Factors = [RecordKind, number][];

const ESTABLISHED: Factors = [
  ['max_weight', 1.5],
  ['est_1rm', 1.25],
  ['max_reps', 2],
];
const RAMPING_UP: Factors = [['max_weight', 3]];

/** Records are permanent, so a leap that looks like a typing slip is asked about first. Gives the kind that leapt. */
export function suspectedSlip(bests: Bests, lift: Lift, hasFinishedWorkout: boolean): RecordKind | null {
  const values = recordValues(lift);
  if (bests.max_weight === undefined && (values.max_weight ?? 0) > HEAVIEST_FIRST_SET_KG) return 'max_weight';
  const leap = (hasFinishedWorkout ? ESTABLISHED : RAMPING_UP).find(([kind, factor]) => {
    const [value, record] = [values[kind], bests[kind]];
    return (
      value !== undefined && record !== undefined && value > factor * record && value - record > SMALLEST_LEAP
    );
  });
  return leap?.[0] ?? null;
}

/** Filters `sets`, in chronological order, for batch judging where no confirmation dialog can be shown. */
export function dropSuspectedSlips<Entry extends Lift & { exerciseId: string }>(
  sets: readonly Entry[],
  bestsByExercise: Record<string, Bests | undefined>,
): Entry[] {
  const runningBests = { ...bestsByExercise };
  const keptSets: Entry[] = [];
  for (const set of sets) {
    const bests = runningBests[set.exerciseId] ?? {};
    if (suspectedSlip(bests, set, set.exerciseId in bestsByExercise)) continue;
    runningBests[set.exerciseId] = raiseBests(bests, set);
    keptSets.push(set);
  }
  return keptSets;
}
