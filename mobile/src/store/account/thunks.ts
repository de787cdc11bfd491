import type { CustomExercise, ExerciseSettings } from '@rackmates/core/exercises/exercise';
import type { Split } from '@rackmates/core/splits/split';
import { changeSize, type SetupChange } from '@rackmates/core/sync/change';
import { editBetween } from '@rackmates/core/sync/edit';
import type { Preferences } from '@rackmates/core/users/preferences';
import { queueChange } from '../queue/thunks';
import type { AppThunk, RootState } from '../store';
import { setupChanged } from './accountSlice';
import { selectExerciseSettings, selectPreferences } from './selectors';

const changeSetup =
  (describe: (state: RootState) => SetupChange): AppThunk =>
  (dispatch, getState) => {
    const change = describe(getState());
    if (changeSize(change) === 0) return;
    dispatch(setupChanged(change));
    dispatch(queueChange(change));
  };

const patched = <Value extends object>(held: Value, patch: Partial<Value>) =>
  editBetween(held, { ...held, ...patch });

/** Creates, edits, deletes (with `deletedAt`) or restores an exercise. */
export const saveCustomExercise = (exercise: CustomExercise) =>
  changeSetup(({ account }) => ({
    kind: 'exercise',
    id: exercise.id,
    ...editBetween(account.exercises[exercise.id], exercise),
  }));

/** Creates, edits or deletes (with `deletedAt`) a split. */
export const saveSplit = (split: Split) =>
  changeSetup(({ account }) => ({
    kind: 'split',
    id: split.id,
    ...editBetween(account.splits[split.id], split),
  }));

export const changeExerciseSettings = (exerciseId: string, patch: Partial<ExerciseSettings>) =>
  changeSetup((state) => ({
    kind: 'exerciseSettings',
    id: exerciseId,
    ...patched(selectExerciseSettings(state, exerciseId), patch),
  }));

export const changePreferences = (patch: Partial<Preferences>) =>
  changeSetup((state) => ({ kind: 'preferences', ...patched(selectPreferences(state), patch) }));
