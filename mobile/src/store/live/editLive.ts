import { toWorkout } from '@rackmates/core/live/conversion';
import type { Block } from '@rackmates/core/live/draft';
import { freshGuess } from '@rackmates/core/live/guessing';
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

/**
 * The one way that the live workout changes. An edit, its records and its queue item land in the same tick.
 * If the verdict holds a slip nothing has happened, and the caller asks before it sends the edit again.
 */
export const editLive =
  (edit: Edit, { confirmed = false } = {}): AppThunk<Verdict> =>
  (dispatch, getState) => {
    const editor = selectEditor(getState());
    const [before, after] = [editor?.draft, editorReducer(editor, edit)?.draft];
    if (!before || !after || after === before) {
      dispatch(edit);
      return { records: [], slips: [] };
    }
    const { records, slips } = dispatch(judgeChange(toWorkout(before), toWorkout(after)));
    if (slips.length > 0 && !confirmed) return { records: [], slips };

    const entries = records.map(({ entry }) => entry);
    dispatch(edit);
    if (entries.length > 0) dispatch(edits.recordsSet(entries));
    dispatch(refreshGuesses(before.blocks));
    void dispatch(saveWorkout({ workout: toWorkout(selectDraft(getState()) ?? after), entries }));
    return { records, slips: [] };
  };
