import type { RecordEntry } from '@rackmates/core/records/record';
import type { Workout } from '@rackmates/core/workouts/workout';
import { StorageError } from '../../storage/StorageError';
import { importsAdded } from '../queue/importsSlice';
import { loadRecordEntries } from '../records/loadRecordEntries';
import { entriesReceived } from '../records/recordsSlice';
import type { AppThunk } from '../store';
import { workoutsFiled } from './historySlice';
import { loadAround } from './loading';

/** Adds new, finished workouts and their record entries in one commit. They upload behind all else. */
export const importWorkouts =
  ({ workouts, entries }: { workouts: Workout[]; entries: RecordEntry[] }): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { saved }) => {
    const days = workouts.map((workout) => workout.day);
    await Promise.all([dispatch(loadAround([], days)), dispatch(loadRecordEntries())]);
    dispatch(workoutsFiled(Object.fromEntries(workouts.map((workout) => [workout.id, workout]))));
    dispatch(entriesReceived(entries));
    dispatch(importsAdded(workouts.map((workout) => workout.id)));
    if (!(await saved())) throw new StorageError('unwritable');
  };
