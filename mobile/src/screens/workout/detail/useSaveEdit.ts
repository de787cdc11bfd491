import { dropOpenRows } from '@rackmates/core/live/blockEdits';
import { toWorkout } from '@rackmates/core/live/conversion';
import { rowsOf } from '@rackmates/core/live/draft';
import { emptyField } from '@rackmates/core/live/editor';
import type { Workout } from '@rackmates/core/workouts/workout';
import { useToast } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import { saveWorkout } from '../../../store/history/saveWorkout';
import { useAppDispatch } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { judgeChange } from '../../../store/live/judging';
import type { EditorControls } from '../editor/editorContext';
import { useSlipQuestion } from '../editor/useSlipQuestion';

interface Outcomes {
  onSaved: () => void;
  /** Every set was removed. */
  onEmptied: () => unknown;
}

export function useSaveEdit(
  base: Workout,
  { getEditor, send }: EditorControls,
  { onSaved, onEmptied }: Outcomes,
) {
  const dispatch = useAppDispatch();
  const unit = useUnit();
  const askAbout = useSlipQuestion();
  const toast = useToast();
  return async function save() {
    const editor = (await send(edits.typingDone())) && getEditor();
    if (!editor || editor.typing) return;
    for (const row of rowsOf(editor.draft)) {
      const field = emptyField(row);
      if (field) return send(edits.fieldReopened({ rowId: row.id, field, unit }));
    }
    const workout = toWorkout(dropOpenRows(editor.draft));
    if (workout.sets.length === 0) return onEmptied();
    const { records, slips } = dispatch(judgeChange(base, workout));
    for (const slip of slips) {
      const fix = await askAbout(slip);
      if (fix) return send(fix);
    }
    const saving = dispatch(saveWorkout({ workout, base, entries: records.map(({ entry }) => entry) }));
    return saving.then(onSaved, ({ message }: Error) => toast({ kind: 'error', message }));
  };
}
