import type { Editor } from '@rackmates/core/live/editor';
import { requiredContext } from '../../../hooks/requiredContext';
import type { Edit } from '../../../store/live/editorSlice';

/** How the rows and the keypad reach their workout, live or past. It never changes, so it redraws nothing. */
export interface EditorControls {
  current: () => Editor | null;
  /** Takes effect at once unless the lifter is asked first, and gives false if they back out. */
  send: (edit: Edit) => Promise<boolean>;
}

export const [EditorContext, useEditor] = requiredContext<EditorControls>('The workout editor');
