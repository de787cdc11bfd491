import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import type { Exercise, ExerciseSettings } from '@rackmates/core/exercises/exercise';
import type { Me } from '@rackmates/core/users/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

const NOTHING_PINNED: ExerciseSettings = { note: '', restSeconds: null };

/** Stands for an exercise that another phone made and has not sent yet. */
const unknownExercise = (id: string): Exercise => ({
  id,
  name: 'Custom exercise',
  primaryMuscle: 'core',
  secondaryMuscles: [],
  equipment: 'other',
  loadType: 'weighted',
});

export function selectMe({ account: { me } }: RootState): Me {
  if (!me) throw new Error('The store was created without an account');
  return me;
}

export const selectPreferences = (state: RootState) => state.account.preferences;

export const selectExerciseSettings = (state: RootState, exerciseId: string): ExerciseSettings =>
  state.account.exerciseSettings[exerciseId] ?? NOTHING_PINNED;

const selectExercisesById = (state: RootState) => state.account.exercises;

export const selectExerciseLookup = createSelector(
  [selectExercisesById],
  (own) =>
    (id: string): Exercise =>
      own[id] ?? builtInExercise(id) ?? unknownExercise(id),
);

/** Deleted and history-only ones too, oldest first. */
export const selectCustomExercises = createSelector([selectExercisesById], (own) =>
  Object.values(own).sort((one, other) => one.createdAt - other.createdAt),
);

export const selectSplits = createSelector([(state: RootState) => state.account.splits], (splits) =>
  Object.values(splits).filter((split) => split.deletedAt === null),
);
