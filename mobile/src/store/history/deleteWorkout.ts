import { discardItem, queueChange } from '../queue/thunks';
import { hurryImport } from '../queue/unsentImports';
import type { AppThunk } from '../store';
import { workoutsFiled } from './historySlice';
import { loadAround } from './loading';

/** Deletes a finished workout and its unsent posts. Its records stay. */
export const deleteWorkout =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(loadAround([id]));
    await dispatch(hurryImport(id));
    dispatch(queueChange({ kind: 'deletion', id, entries: [] }));
    dispatch(workoutsFiled({ [id]: null }));
    for (const item of getState().queue) {
      if (item.write.kind === 'post' && item.write.post.workoutId === id) dispatch(discardItem(item.id));
    }
  };
