import { rowsOf } from '@rackmates/core/live/draft';
import { lastTimeAt } from '@rackmates/core/live/planning';
import { MAX_SETS_PER_WORKOUT } from '@rackmates/core/workouts/workout';
import { useMemo } from 'react';
import { useToast } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../store/hooks';
import { edits, type Edit } from '../../../store/live/editorSlice';
import { selectPast } from '../../../store/live/selectors';
import { useEditor } from './editorContext';

export function useAdding() {
  const { getEditor, send } = useEditor();
  const store = useAppStore();
  const { newId } = useServices();
  const toast = useToast();
  return useMemo(() => {
    /** Sends an edit that adds this many rows, if the workout has room for them. */
    function add(rows: number, edit: Edit) {
      const draft = getEditor()?.draft;
      if (draft && rowsOf(draft).length + rows <= MAX_SETS_PER_WORKOUT) return void send(edit);
      toast({ kind: 'error', message: `A workout holds up to ${MAX_SETS_PER_WORKOUT} sets.` });
    }

    function addSet(blockId: string): string {
      const block = getEditor()?.draft.blocks.find(({ id }) => id === blockId);
      const latest = block && selectPast(store.getState())[block.exerciseId]?.[0];
      const lastTime = block ? lastTimeAt(block.rows, block.rows.length, latest) : null;
      const rowId = newId();
      add(1, edits.rowAdded({ blockId, rowId, lastTime }));
      return rowId;
    }

    return { add, addSet };
  }, [getEditor, send, store, newId, toast]);
}
