import { currentSpot } from '@rackmates/core/live/order';
import { createSelector } from '@reduxjs/toolkit';
import { selectExerciseLookup, selectExerciseSettings, selectPreferences } from '../account/selectors';
import type { RootState } from '../store';

export const selectEditor = (state: RootState) => state.live.editor;

export const selectDraft = (state: RootState) => state.live.editor?.draft ?? null;

export const selectRest = (state: RootState) => state.live.editor?.rest ?? null;

export const selectPast = (state: RootState) => state.live.past;

export const selectSpot = createSelector(
  [selectDraft, (state: RootState) => state.live.editor?.cursor ?? null],
  (draft, cursor) => draft && currentSpot(draft, cursor),
);

export function selectCurrentExerciseName(state: RootState): string | null {
  const spot = selectSpot(state);
  return spot && selectExerciseLookup(state)(spot.block.exerciseId).name;
}

export const selectRestSeconds = (state: RootState, exerciseId: string): number =>
  selectExerciseSettings(state, exerciseId).restSeconds ?? selectPreferences(state).restSeconds;
