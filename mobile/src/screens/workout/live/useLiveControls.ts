import { findRow, isOpen } from '@rackmates/core/live/draft';
import type { Editor } from '@rackmates/core/live/editor';
import { gainOf, type Gain } from '@rackmates/core/records/gains';
import { isAnyOf } from '@reduxjs/toolkit';
import { startTransition, useMemo } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { HapticCue } from '../../../services/haptics/haptics';
import { useAppStore } from '../../../store/hooks';
import { editLive } from '../../../store/live/editLive';
import { edits, type Edit } from '../../../store/live/editorSlice';
import { selectEditor } from '../../../store/live/selectors';
import type { EditorControls } from '../editor/editorContext';
import { useSlipQuestion } from '../editor/useSlipQuestion';

const isKeyTap = isAnyOf(edits.keyPressed, edits.erased, edits.nudged, edits.rowFilled, edits.rowUnchecked);

function cueAfter(edit: Edit, editor: Editor | null): HapticCue | null {
  if (editor?.typing?.refused) return 'refusal';
  const checked = editor && edits.rowChecked.match(edit) && findRow(editor.draft, edit.payload.rowId);
  if (checked && !isOpen(checked.row)) return 'set';
  return isKeyTap(edit) ? 'key' : null;
}

/** Nothing is awaited unless there is a question, so the badge and the haptic come in the frame of the tap. */
export function useLiveControls(onRecord: (gain: Gain) => void): EditorControls {
  const store = useAppStore();
  const { haptics } = useServices();
  const askAbout = useSlipQuestion();
  return useMemo(() => {
    const getEditor = () => selectEditor(store.getState());
    const checkListeners = new Map<string, () => void>();

    async function send(edit: Edit, confirmed = false): Promise<boolean> {
      const { records, slips } = store.dispatch(editLive(edit, { confirmed }));
      const [record, slip] = [records[0], slips[0]];
      if (slip) {
        const fix = await askAbout(slip);
        if (!fix) return send(edit, true);
        store.dispatch(fix);
        return false;
      }
      const cue = record ? 'record' : cueAfter(edit, getEditor());
      if (cue) haptics.play(cue);
      if (edits.rowChecked.match(edit)) checkListeners.get(edit.payload.rowId)?.();
      if (record) startTransition(() => onRecord(gainOf(record.entry, record.beaten)));
      return true;
    }

    return { getEditor, send, checkListeners };
  }, [store, haptics, askAbout, onRecord]);
}
