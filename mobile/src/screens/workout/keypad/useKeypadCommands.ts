import { isOpen, rowsOf, type Row } from '@rackmates/core/live/draft';
import type { Typing } from '@rackmates/core/live/typing';
import { useAppDispatch } from '../../../store/hooks';
import { checkOf } from '../../../store/live/checkOf';
import { edits } from '../../../store/live/editorSlice';
import { useEditor } from '../editor/editorContext';

export function useKeypadCommands(row: Row, { field, unit }: Typing, hasRepKeys: boolean) {
  const { getEditor, send } = useEditor();
  const dispatch = useAppDispatch();
  const toReps = () => send(edits.fieldOpened({ rowId: row.id, field: 'reps', unit }));

  function next() {
    if (field === 'load') return hasRepKeys && isOpen(row) ? send(edits.typingDone()) : toReps();
    const draft = getEditor()?.draft;
    const rows = draft ? rowsOf(draft) : [];
    const following = rows[rows.findIndex(({ id }) => id === row.id) + 1];
    return send(
      following ? edits.fieldOpened({ rowId: following.id, field: 'load', unit }) : edits.typingDone(),
    );
  }

  const done = () => send(field === 'reps' && isOpen(row) ? dispatch(checkOf(row.id)) : edits.typingDone());

  return { next, done, enter: field === 'load' ? toReps : done };
}
