import { findRow } from '@rackmates/core/live/draft';
import { selectPreferences } from '../account/selectors';
import type { AppThunk } from '../store';
import { edits, type Edit } from './editorSlice';
import { selectDraft, selectRestSeconds } from './selectors';

/** The edit that logs a row now and starts its exercise's rest. */
export const checkOf =
  (rowId: string, reps?: number): AppThunk<Edit> =>
  (_dispatch, getState, { services }) => {
    const state = getState();
    const draft = selectDraft(state);
    const block = draft && findRow(draft, rowId)?.block;
    const restSeconds = block ? selectRestSeconds(state, block.exerciseId) : 0;
    return edits.rowChecked({
      rowId,
      reps,
      restSeconds,
      at: services.now(),
      unit: selectPreferences(state).unit,
    });
  };
