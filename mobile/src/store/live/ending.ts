import { toWorkout } from '@rackmates/core/live/conversion';
import type { Draft } from '@rackmates/core/live/draft';
import { discardDraft, finishDraft } from '@rackmates/core/live/finishing';
import { isForgotten } from '@rackmates/core/workouts/forgotten';
import type { Workout } from '@rackmates/core/workouts/workout';
import { saveWorkout } from '../history/saveWorkout';
import type { AppThunk } from '../store';
import { edits } from './editorSlice';
import { selectDraft } from './selectors';

/** Gives null when nothing is live, as on the second tap of a double tap. */
const endLive =
  (end: (draft: Draft, now: number) => Draft): AppThunk<Workout | null> =>
  (dispatch, getState, { services }) => {
    const draft = selectDraft(getState());
    if (!draft) return null;
    const workout = toWorkout(end(draft, services.now()));
    dispatch(edits.closed());
    void dispatch(saveWorkout({ workout }));
    return workout;
  };

export const finishLive = () => endLive(finishDraft);

export const discardLive = () => endLive(discardDraft);

export const autoFinish =
  (): AppThunk<Workout | null> =>
  (dispatch, getState, { services }) => {
    const draft = selectDraft(getState());
    return draft && isForgotten(draft, services.now()) ? dispatch(finishLive()) : null;
  };
