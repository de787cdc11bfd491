import { Icon, Tap } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { checkOf } from '../../../store/live/checkOf';
import { edits } from '../../../store/live/editorSlice';
import { radius, themedStyles, TOUCH_TARGET } from '../../../theme';
import { columns } from './columns';
import { useEditor } from './editorContext';
import type { RowStatus } from './editorSelectors';

const INK = { waiting: 'muted', current: 'text', done: 'onLight', record: 'onLight' } as const;

export function CheckButton({ rowId, name, status }: { rowId: string; name: string; status: RowStatus }) {
  const { send } = useEditor();
  const dispatch = useAppDispatch();
  const isChecked = status === 'done' || status === 'record';
  return (
    <Tap
      label={`Check ${name.toLowerCase()}`}
      aria-pressed={isChecked}
      accessibilityState={{ checked: isChecked }}
      style={[styles.button, columns.check, styles[status]]}
      onPress={() => send(isChecked ? edits.rowUnchecked(rowId) : dispatch(checkOf(rowId)))}
    >
      <Icon name="checkmark" size={26} color={INK[status]} />
    </Tap>
  );
}

const styles = themedStyles((palette) => ({
  button: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  waiting: { backgroundColor: palette.field },
  current: { backgroundColor: palette.action },
  done: { backgroundColor: palette.done },
  record: { backgroundColor: palette.record },
}));
