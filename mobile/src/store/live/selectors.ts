import type { Editor } from '@rackmates/core/live/editor';
import { currentSpot } from '@rackmates/core/live/order';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectExerciseLookup, selectExerciseSettings, selectPreferences } from '../account/selectors';
import type { RootState } from '../store';

export const selectEditor = (state: RootState) => state.live.editor;

export const selectDraft = (state: RootState) => state.live.editor?.draft ?? null;

export const selectRest = (state: RootState) => state.live.editor?.rest ?? null;

export const selectPast = (state: RootState) => state.live.past;

export const selectEditorSpot = weakMapMemoize(
  (editor: Editor | null) => editor && currentSpot(editor.draft, editor.cursor),
);

export const selectSpot = (state: RootState) => selectEditorSpot(selectEditor(state));

export function selectCurrentExerciseName(state: RootState): string | null {
  const spot = selectSpot(state);
  return spot && selectExerciseLookup(state)(spot.block.exerciseId).name;
}

export const selectRestSeconds = (state: RootState, exerciseId: string): number =>
  selectExerciseSettings(state, exerciseId).restSeconds ?? selectPreferences(state).restSeconds;
