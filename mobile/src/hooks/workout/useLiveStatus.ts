import { toWorkout } from '@rackmates/core/live/conversion';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectExerciseLookup } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentExerciseName, selectDraft } from '../../store/live/selectors';
import type { RootState } from '../../store/store';

function selectStatus(state: RootState) {
  const draft = selectDraft(state);
  return (
    draft && {
      workoutId: draft.id,
      startedAt: draft.startedAt,
      exerciseName: selectCurrentExerciseName(state),
    }
  );
}

const selectLastPr = createSelector([selectDraft, selectExerciseLookup], (draft, exerciseOf) => {
  const prs = draft ? toWorkout(draft).sets.filter((set) => set.isPr) : [];
  const last = prs.sort((a, b) => (a.completedAt ?? 0) - (b.completedAt ?? 0)).at(-1);
  return last
    ? { exerciseName: exerciseOf(last.exerciseId).name, weightKg: last.weightKg, reps: last.reps }
    : null;
});

/** What the crew is told of the live workout. It changes with the exercise or a PR, and not with every set. */
export function useLiveStatus() {
  const status = useAppSelector(selectStatus, shallowEqual);
  const lastPr = useAppSelector(selectLastPr, shallowEqual);
  return useMemo(() => status && { ...status, lastPr }, [status, lastPr]);
}

export const useIsLive = (): boolean => useAppSelector((state) => selectDraft(state) !== null);
