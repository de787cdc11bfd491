import type { CustomExercise } from '../../exercises/exercise';
import type { RecordEntry } from '../../records/record';
import type { Workout } from '../../workouts/workout';

/** What the account holds before an import. */
export interface Holdings {
  /** The same on each of the lifter's phones, and different for every account. */
  idSeed: string;
  workouts: readonly Workout[];
  deletedWorkoutIds: readonly string[];
  exercises: readonly CustomExercise[];
  entries: readonly RecordEntry[];
}
