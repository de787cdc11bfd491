import type { CustomExercise, ExerciseSettings } from '../exercises/exercise';
import type { RecordEntry } from '../records/record';
import type { Split } from '../splits/split';
import type { Preferences } from '../users/preferences';
import type { SetEntry, Workout, WorkoutHeader } from '../workouts/workout';
import { editBetween, type Edit } from './edit';

export interface WorkoutEdit extends Edit<WorkoutHeader> {
  kind: 'workout';
  id: string;
  /** New sets, and removed ones that the lifter brought back. */
  addedSets: SetEntry[];
  /** Ignored where the set is gone, so that a stale copy cannot undo its removal. */
  editedSets: SetEntry[];
  removedSetIds: string[];
  entries: RecordEntry[];
}

/** Creates a workout that the receiver does not know, and leaves one that it knows alone. */
export interface WorkoutImport {
  kind: 'import';
  id: string;
  value: WorkoutHeader;
  addedSets: SetEntry[];
  entries: RecordEntry[];
}

interface WorkoutDeletion {
  kind: 'deletion';
  id: string;
  /** Records that the workout set and that were still unsent. They outlive it. */
  entries: RecordEntry[];
}

export type WorkoutChange = WorkoutEdit | WorkoutImport | WorkoutDeletion;

export type SetupChange =
  | ({ kind: 'exercise'; id: string } & Edit<CustomExercise>)
  | ({ kind: 'exerciseSettings'; id: string } & Edit<ExerciseSettings>)
  | ({ kind: 'split'; id: string } & Edit<Split>)
  | ({ kind: 'preferences' } & Edit<Preferences>);

/** One write that a device hands to the server. `id` names the thing that it changes. */
export type Change = WorkoutChange | SetupChange;

export const isWorkoutChange = (change: { kind: string }): change is WorkoutChange =>
  change.kind === 'workout' || change.kind === 'import' || change.kind === 'deletion';

export function headerOf(workout: WorkoutHeader): WorkoutHeader {
  const { name, note, day, startedAt, endedAt, state, splitDayId, imported } = workout;
  return { name, note, day, startedAt, endedAt, state, splitDayId, imported };
}

/** What turns `before` into `workout`. Without `before`, the whole workout. */
export function workoutEdit(workout: Workout, entries: RecordEntry[] = [], before?: Workout): WorkoutEdit {
  const earlier = new Map(before?.sets.map((set) => [set.id, set]));
  const keptIds = new Set(workout.sets.map((set) => set.id));
  return {
    kind: 'workout',
    id: workout.id,
    ...editBetween(before && headerOf(before), headerOf(workout)),
    addedSets: workout.sets.filter((set) => !earlier.has(set.id)),
    editedSets: workout.sets.filter((set) => {
      const previous = earlier.get(set.id);
      return previous && previous !== set && editBetween(previous, set).edited.length > 0;
    }),
    removedSetIds: [...earlier.keys()].filter((id) => !keptIds.has(id)),
    entries,
  };
}

export const workoutImport = (workout: Workout, entries: RecordEntry[]): WorkoutImport => ({
  kind: 'import',
  id: workout.id,
  value: headerOf(workout),
  addedSets: workout.sets,
  entries,
});

/** How many fields, sets and record entries a change carries. One that carries none need not be sent. */
export function changeSize(change: Change): number {
  switch (change.kind) {
    case 'workout': {
      const { edited, addedSets, editedSets, removedSetIds, entries } = change;
      return edited.length + addedSets.length + editedSets.length + removedSetIds.length + entries.length;
    }
    case 'import':
      return 1 + change.addedSets.length + change.entries.length;
    case 'deletion':
      return 1 + change.entries.length;
    default:
      return change.edited.length;
  }
}
