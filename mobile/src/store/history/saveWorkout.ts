import type { RecordEntry } from '@rackmates/core/records/record';
import { changeSize, workoutEdit } from '@rackmates/core/sync/change';
import { mergeWorkout, workoutOf } from '@rackmates/core/sync/mergeWorkout';
import type { Workout } from '@rackmates/core/workouts/workout';
import { hurryImport } from '../queue/unsentImports';
import { queueChange } from '../queue/thunks';
import { recordsSet } from '../records/recordsSlice';
import type { AppThunk, RootState } from '../store';
import { openWorkoutSaved, workoutsFiled } from './historySlice';
import { loadAround } from './loading';
import { findWorkout } from './selectors';

interface WorkoutSave {
  workout: Workout;
  /** The records that this save sets. */
  entries?: RecordEntry[];
  /** The copy that an edit began from, so that what another phone has changed since is not undone. */
  base?: Workout;
}

/** `saveWorkout` for a workout that is open, or whose chunks are loaded. */
export const saveLoadedWorkout =
  ({ workout, entries = [], base }: WorkoutSave): AppThunk =>
  (dispatch, getState) => {
    const { open } = getState().history;
    const isOpen = workout.state === 'live' || workout.id in open;
    const held = isOpen ? open[workout.id] : (findWorkout(getState().history, workout.id) ?? undefined);
    const before = base ?? held;
    // A new workout edits no field, so that it cannot undo another phone's edit even if it is sent late.
    const change = workoutEdit(workout, entries, before ?? { ...workout, sets: [] });
    if (before && changeSize(change) === 0) return;
    dispatch(queueChange(change));
    if (entries.length > 0) dispatch(recordsSet(entries));
    const saved = base
      ? workoutOf(mergeWorkout(held ? { ...held, provisional: false } : 'deleted', change))
      : workout;
    dispatch(isOpen && saved ? openWorkoutSaved(saved) : workoutsFiled({ [workout.id]: saved }));
  };

const selectEnded = ({ history }: RootState) =>
  Object.values(history.open).filter((workout) => workout.state !== 'live');

/** Moves ended workouts into history. While a chunk cannot be read they stay open, stored, for the next try. */
export const fileEndedWorkouts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await Promise.allSettled(
    selectEnded(getState()).map(async ({ id, day }) => {
      await dispatch(loadAround([], [day]));
      const workout = getState().history.open[id];
      if (workout) dispatch(workoutsFiled({ [id]: workout }));
    }),
  );
};

/**
 * Stores a workout in any state and queues what changed. A live workout, and its ending, are taken at once
 * and read no history. The promise resolves when a finished workout shows in history.
 */
export const saveWorkout =
  (save: WorkoutSave): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id, day, state } = save.workout;
    if (state !== 'live' && !getState().history.open[id]) {
      await dispatch(loadAround([id], [day]));
      await dispatch(hurryImport(id));
    }
    dispatch(saveLoadedWorkout(save));
    if (state !== 'live') await dispatch(fileEndedWorkouts());
  };
