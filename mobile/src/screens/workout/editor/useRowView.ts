import { useEffect, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import { useEditor, useEditorSelector } from './editorContext';
import { selectRowViews, type RowView } from './editorSelectors';

/** The store notifies of a check one task late, so the checked row also re-renders from its own listener. */
export function useRowView(rowId: string): RowView | undefined {
  const { checkListeners } = useEditor();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    checkListeners?.set(rowId, forceRender);
    return () => void checkListeners?.delete(rowId);
  }, [checkListeners, rowId]);
  return useEditorSelector((editor) => selectRowViews(editor).get(rowId), shallowEqual);
}
