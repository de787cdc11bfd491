import { Button } from '../../../components/ui';
import { usePickExercises } from '../../../hooks/exercises/usePickExercises';
import { useAppDispatch } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { planBlocks } from '../../../store/live/starting';
import { useEditor } from './editorContext';
import { useAdding } from './useAdding';

export function AddExerciseButton({ isFirst }: { isFirst: boolean }) {
  const { send } = useEditor();
  const { add } = useAdding();
  const dispatch = useAppDispatch();
  const pick = usePickExercises();
  async function addExercises() {
    if (!(await send(edits.keypadDismissed()))) return;
    const blocks = await dispatch(planBlocks(await pick()));
    add(blocks.flatMap((block) => block.rows).length, edits.blocksAdded(blocks));
  }
  return (
    <Button label="Add exercise" icon="add" look={isFirst ? 'primary' : 'secondary'} onPress={addExercises} />
  );
}
