import type { Exercise } from '../../exercises/exercise';
import { raiseBests, type Bests, type Lift, type RecordEntry, type RecordKind } from '../../records/record';
import { suspectedSlip } from '../../records/slips';
import type { Day } from '../../time/day';
import { forEachPaced, stageOf, type Pace } from '../pace';
import type { FileWorkout } from '../read/exportFile';
import { exerciseLookup, type NameMatch } from './matchExercises';
import { liftOf, openRecordBook } from './recordBook';

const WORKOUTS_PER_SLICE = 20;
/** A leap is real, such as a change of machine, when two of the next five sessions come near it. */
const BORNE_OUT = { by: 2, ofNext: 5 };

export interface Typo {
  row: number;
  day: Day;
  exercise: Exercise;
  lift: Lift;
  /** The records that it leapt over. */
  bests: Bests;
}

function isBorneOut(lift: Lift, kind: RecordKind, laterSessions: Bests[]) {
  const near = laterSessions.filter(
    (bests) => bests[kind] !== undefined && !suspectedSlip(bests, lift, true),
  );
  return near.length >= BORNE_OUT.by;
}

/** An exercise's first set has no record to compare with, so it is compared with the following sessions. */
function exceedsLaterSessions(lift: Lift, laterSessions: Bests[]) {
  return (
    laterSessions.length >= BORNE_OUT.by &&
    laterSessions.every((bests) => suspectedSlip(bests, lift, false) !== null)
  );
}

/** The sets that the app would have asked about, had they been logged here. Oldest first. */
export async function findTypos(
  workouts: readonly FileWorkout[],
  matches: readonly NameMatch[],
  heldEntries: readonly RecordEntry[],
  pace: Pace,
): Promise<Typo[]> {
  const exerciseOf = exerciseLookup(matches);
  const sessions = new Map<string, Map<FileWorkout, Bests>>();
  await forEachPaced(workouts, WORKOUTS_PER_SLICE, stageOf(pace, 0, 0.5), (workout) => {
    for (const set of workout.sets) {
      const exercise = exerciseOf(set.exercise);
      const own = sessions.get(exercise.id) ?? new Map<FileWorkout, Bests>();
      sessions.set(exercise.id, own.set(workout, raiseBests(own.get(workout) ?? {}, liftOf(set, exercise))));
    }
  });
  function sessionsAfter({ startedAt }: FileWorkout, exerciseId: string) {
    const later = [...(sessions.get(exerciseId) ?? [])].filter(([workout]) => workout.startedAt > startedAt);
    return later.slice(0, BORNE_OUT.ofNext).map(([, bests]) => bests);
  }

  const book = openRecordBook(heldEntries);
  const firstTrainedIn = new Map<string, FileWorkout>();
  const typos: Typo[] = [];
  await forEachPaced(workouts, WORKOUTS_PER_SLICE, stageOf(pace, 0.5, 1), (workout) => {
    book.turnTo(workout.startedAt);
    for (const set of workout.sets) {
      const exercise = exerciseOf(set.exercise);
      const lift = liftOf(set, exercise);
      const bests = book.bestsOf(exercise.id);
      const isFirstSet = Object.keys(bests).length === 0;
      if (isFirstSet) firstTrainedIn.set(exercise.id, workout);
      const leap = suspectedSlip(bests, lift, firstTrainedIn.get(exercise.id) !== workout);
      const isTypo = leap
        ? !isBorneOut(lift, leap, sessionsAfter(workout, exercise.id))
        : isFirstSet && lift.weightKg > 0 && exceedsLaterSessions(lift, sessionsAfter(workout, exercise.id));
      if (isTypo) {
        typos.push({ row: set.row, day: workout.day, exercise, lift, bests });
      } else {
        book.raise(exercise.id, lift);
      }
    }
  });
  return typos;
}
