import { toWorkout } from '@rackmates/core/live/conversion';
import type { Block } from '@rackmates/core/live/draft';
import type { Editor } from '@rackmates/core/live/editor';
import { freshGuess } from '@rackmates/core/live/guessing';
import type { Workout } from '@rackmates/core/workouts/workout';
import { selectPreferences } from '../account/selectors';
import { saveWorkout } from '../history/saveWorkout';
import type { AppThunk } from '../store';
import { editorReducer, edits, type Edit } from './editorSlice';
import { judgeChange, type Verdict } from './judging';
import { selectDraft, selectEditor, selectPast } from './selectors';

/** Puts the prediction in the next row of every block but these. */
export const refreshGuesses =
  (unchanged: Block[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const draft = selectDraft(state);
    for (const block of draft?.blocks.filter((held) => !unchanged.includes(held)) ?? []) {
      const guess = draft && freshGuess(draft, block, selectPast(state), selectPreferences(state).unit);
      if (guess) dispatch(edits.rowGuessed(guess));
    }
  };

/** Omits the set that has keypad focus: its new weight may still be paired with its old reps. */
function toSettledWorkout({ draft, typing }: Editor): Workout {
  const workout = toWorkout(draft);
  return { ...workout, sets: workout.sets.filter(({ id }) => id !== typing?.rowId) };
}

/**
 * The one way that the live workout changes. An edit, its records and its queue item land in the same tick.
 * If the verdict holds a slip nothing has happened, and the caller asks before it sends the edit again.
 */
export const editLive =
  (edit: Edit, { confirmed = false } = {}): AppThunk<Verdict> =>
  (dispatch, getState) => {
    const before = selectEditor(getState());
    const after = editorReducer(before, edit);
    if (!before || !after || (after.draft === before.draft && after.typing?.rowId === before.typing?.rowId)) {
      dispatch(edit);
      return { records: [], slips: [] };
    }
    const { records, slips } = dispatch(judgeChange(toSettledWorkout(before), toSettledWorkout(after)));
    if (slips.length > 0 && !confirmed) return { records: [], slips };

    const entries = records.map(({ entry }) => entry);
    dispatch(edit);
    if (entries.length > 0) dispatch(edits.recordsSet(entries));
    dispatch(refreshGuesses(before.draft.blocks));
    const draft = selectDraft(getState());
    if (draft && draft !== before.draft) void dispatch(saveWorkout({ workout: toWorkout(draft), entries }));
    return { records, slips: [] };
  };
