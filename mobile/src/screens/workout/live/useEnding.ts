import { isOpen, rowsOf } from '@rackmates/core/live/draft';
import { countTypedOpenRows, hasLoggedSet } from '@rackmates/core/live/finishing';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDialog } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { useAppDispatch } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { discardLive, finishLive } from '../../../store/live/ending';
import { useEditor } from '../editor/editorContext';

const DISCARD = { confirmLabel: 'Discard', cancelLabel: 'Keep going', destructive: true };

export function useEnding() {
  const { getEditor, send } = useEditor();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();

  async function discard() {
    const draft = getEditor()?.draft;
    const logged = draft ? rowsOf(draft).filter((row) => !isOpen(row)) : [];
    const records = logged.some((row) => row.isPr) ? ' Records you set will stay.' : '';
    const message =
      logged.length > 0
        ? `${formatCount(logged.length, 'checked set')} will be deleted.${records}`
        : 'No sets are checked, so there is nothing to save.';
    if (await confirm({ title: 'Discard this workout?', message, ...DISCARD })) dispatch(discardLive());
  }

  const mayDrop = (typed: number) =>
    confirm({
      title: `Leave out ${formatCount(typed, 'unchecked set')}?`,
      message: `You filled ${typed === 1 ? 'it' : 'them'} in, but only checked sets are saved.`,
      confirmLabel: 'Finish anyway',
      cancelLabel: 'Keep going',
    });

  async function finish() {
    const editor = (await send(edits.typingDone())) && getEditor();
    if (!editor || editor.typing) return;
    if (!hasLoggedSet(editor.draft)) return discard();
    const typed = countTypedOpenRows(editor.draft);
    if (typed > 0 && !(await mayDrop(typed))) return;
    const workout = dispatch(finishLive());
    if (workout) navigation.dispatch(StackActions.replace('Summary', { workoutId: workout.id }));
  }

  return { finish, discard };
}
