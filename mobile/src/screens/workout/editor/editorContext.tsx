import type { Editor } from '@rackmates/core/live/editor';
import type { Store } from '@reduxjs/toolkit';
import { createContext, useMemo, type ReactNode } from 'react';
import { createSelectorHook, Provider, type ReactReduxContextValue } from 'react-redux';
import { requiredContext } from '../../../hooks/requiredContext';
import type { Edit } from '../../../store/live/editorSlice';

/** How the rows and the keypad reach their workout, live or past. It never changes, so it redraws nothing. */
export interface EditorControls {
  getEditor: () => Editor | null;
  /** Takes effect at once unless the lifter is asked first, and gives false if they back out. */
  send: (edit: Edit) => Promise<boolean>;
  /** Callbacks by row id. `send` calls one as soon as its row is checked, before the store notifies. */
  checkListeners?: Map<string, () => void>;
}

const [ControlsContext, useEditor] = requiredContext<EditorControls>('The workout editor');
const StoreContext = createContext<ReactReduxContextValue | null>(null);

export { useEditor };

/** Subscribes to a slice of the editor state, so checking a set re-renders no list, card or header. */
export const useEditorSelector = createSelectorHook(StoreContext).withTypes<Editor | null>();

interface EditorProviderProps {
  /** The store to subscribe to. `controls.getEditor` extracts the editor from its state. */
  store: Store;
  controls: EditorControls;
  children: ReactNode;
}

export function EditorProvider({ store, controls, children }: EditorProviderProps) {
  const editorStore = useMemo(() => ({ ...store, getState: controls.getEditor }), [store, controls]);
  return (
    <Provider store={editorStore} context={StoreContext}>
      <ControlsContext value={controls}>{children}</ControlsContext>
    </Provider>
  );
}
