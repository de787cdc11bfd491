import type { CustomExercise } from '../../exercises/exercise';
import { beatenKinds, type RecordEntry } from '../../records/record';
import { nameFromMuscles } from '../../workouts/naming';
import { MAX_NOTE, MAX_WORKOUT_NAME, type SetEntry, type Workout } from '../../workouts/workout';
import type { FileWorkout } from '../read/exportFile';
import { clip } from '../text';
import { derivedId } from './derivedId';
import { exerciseLookup } from './matchExercises';
import type { ImportPlan } from './planImport';
import { liftOf, openRecordBook } from './recordBook';
import { workoutIds } from './workoutIds';

const SETS_PER_BATCH = 500;

/** Whole workouts with all that they need, so that an import can stop after any batch. */
export interface ImportBatch {
  exercises: CustomExercise[];
  workouts: Workout[];
  entries: RecordEntry[];
}

function setBuilder({ matches, holdings }: ImportPlan, leftOutRows: ReadonlySet<number>) {
  const exerciseOf = exerciseLookup(matches);
  const book = openRecordBook(holdings.entries);
  return (workout: FileWorkout, workoutId: string) => {
    const entries: RecordEntry[] = [];
    book.turnTo(workout.startedAt);
    const sets = workout.sets.map((set, place): SetEntry => {
      const { block, superset, typedIn, label, rpe } = set;
      const id = derivedId(`${workoutId} ${place}`);
      const exercise = exerciseOf(set.exercise);
      const exerciseId = exercise.id;
      const lift = liftOf(set, exercise);
      const completedAt = set.completedAt ?? workout.startedAt;
      const kinds = leftOutRows.has(set.row) ? [] : beatenKinds(book.bestsOf(exerciseId), lift);
      const isPr = kinds.length > 0;
      if (isPr) {
        const { weightKg, reps } = lift;
        book.raise(exerciseId, lift);
        entries.push({
          id: derivedId(id),
          setId: id,
          workoutId,
          exerciseId,
          weightKg,
          reps,
          achievedAt: completedAt,
          kinds,
        });
      }
      const order = place - workout.sets.findIndex((other) => other.block === block);
      const note = clip(set.note, MAX_NOTE);
      return {
        id,
        exerciseId,
        block,
        order,
        superset,
        ...lift,
        typedIn,
        completedAt,
        isPr,
        label,
        rpe,
        note,
      };
    });
    return { sets, entries };
  };
}

const emptyBatch = (): ImportBatch => ({ exercises: [], workouts: [], entries: [] });

/** Builds the plan's workouts, oldest first. A suspected typo sets a record only if its row is confirmed. */
export function* importBatches(
  plan: ImportPlan,
  confirmedRows: readonly number[],
  now: number,
): Generator<ImportBatch> {
  const { holdings, matches, typos } = plan;
  const exerciseOf = exerciseLookup(matches);
  const ids = workoutIds(holdings);
  const buildSets = setBuilder(
    plan,
    new Set(typos.map(({ row }) => row).filter((row) => !confirmedRows.includes(row))),
  );
  const unsaved = new Set(matches.filter(({ isNew }) => isNew).map(({ exercise }) => exercise.id));

  let batch = emptyBatch();
  for (const workout of plan.workouts) {
    const id = ids.take(workout);
    const { sets, entries } = buildSets(workout, id);
    const exercises = workout.sets.map((set) => exerciseOf(set.exercise));
    for (const exercise of exercises.filter((one) => unsaved.delete(one.id))) {
      batch.exercises.push({ ...exercise, historyOnly: true, createdAt: now, deletedAt: null });
    }
    batch.entries.push(...entries);
    batch.workouts.push({
      ...workout,
      id,
      name:
        clip(workout.name, MAX_WORKOUT_NAME) || nameFromMuscles(exercises.map((one) => one.primaryMuscle)),
      note: clip(workout.note, MAX_NOTE),
      state: 'finished',
      splitDayId: null,
      imported: true,
      sets,
    });
    if (batch.workouts.reduce((sum, one) => sum + one.sets.length, 0) >= SETS_PER_BATCH) {
      yield batch;
      batch = emptyBatch();
    }
  }
  if (batch.workouts.length > 0) yield batch;
}
