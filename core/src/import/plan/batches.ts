import type { CustomExercise } from '../../exercises/exercise';
import { beatenKinds, type RecordEntry } from '../../records/record';
import { nameFromMuscles } from '../../workouts/naming';
import { MAX_NOTE, MAX_WORKOUT_NAME, type SetEntry, type Workout } from '../../workouts/workout';
import type { FileWorkout } from '../read/exportFile';
import { clip } from '../text';
import { derivedId } from './derivedId';
import type { Holdings } from './holdings';
import { exerciseLookup, isUnmatched } from './matchExercises';
import { startMinute } from './newWorkouts';
import type { ImportPlan } from './planImport';
import { liftOf, openRecordBook } from './recordBook';

const SETS_PER_BATCH = 500;

/** Whole workouts with all that they need, so that an import can stop after any batch. */
export interface ImportBatch {
  exercises: CustomExercise[];
  workouts: Workout[];
  entries: RecordEntry[];
}

/** A deleted id can never be used again, so a workout that is imported after its deletion takes the next one. */
function workoutIds({ idSeed, workouts, deletedWorkoutIds }: Holdings) {
  const used = new Set([...deletedWorkoutIds, ...workouts.map(({ id }) => id)]);
  return (workout: FileWorkout) => {
    for (let turn = 0; ; turn += 1) {
      const id = derivedId(`${idSeed} workout ${startMinute(workout)} ${turn}`);
      if (used.has(id)) continue;
      used.add(id);
      return id;
    }
  };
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
  const idFor = workoutIds(holdings);
  const buildSets = setBuilder(
    plan,
    new Set(typos.map(({ row }) => row).filter((row) => !confirmedRows.includes(row))),
  );
  const unsaved = new Set(matches.filter(isUnmatched).map(({ exercise }) => exercise.id));
  for (const { id } of holdings.exercises) unsaved.delete(id);

  let batch = emptyBatch();
  for (const workout of plan.workouts) {
    const id = idFor(workout);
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
