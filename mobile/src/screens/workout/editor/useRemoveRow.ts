import { findRow } from '@rackmates/core/live/draft';
import { useCallback } from 'react';
import { useToast } from '../../../components/ui';
import { spotName } from '../../../format/sets';
import { edits } from '../../../store/live/editorSlice';
import { useEditor } from './editorContext';

export function useRemoveRow(rowId: string): () => void {
  const { getEditor, send } = useEditor();
  const toast = useToast();
  return useCallback(() => {
    async function remove() {
      const draft = (await send(edits.keypadDismissed())) && getEditor()?.draft;
      const place = draft && findRow(draft, rowId);
      if (!place) return;
      const { block, row } = place;
      const undo = edits.rowRestored({ blockId: block.id, index: block.rows.indexOf(row), row });
      await send(edits.rowRemoved(rowId));
      toast({ message: `${spotName(place)} removed`, action: { label: 'Undo', onPress: () => send(undo) } });
    }
    void remove();
  }, [rowId, getEditor, send, toast]);
}
