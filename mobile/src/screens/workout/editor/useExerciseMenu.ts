import { isOpen, type Block, type Draft } from '@rackmates/core/live/draft';
import { BAR_PREFERENCE } from '@rackmates/core/plates/plates';
import { warmUpsFor } from '@rackmates/core/plates/warmUps';
import { useMenu, useToast } from '../../../components/ui';
import { usePickExercises } from '../../../hooks/exercises/usePickExercises';
import { useServices } from '../../../hooks/useServices';
import { selectPreferences } from '../../../store/account/selectors';
import { useAppStore } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { planBlocks } from '../../../store/live/starting';
import type { Exercise } from '@rackmates/core/exercises/exercise';
import { useEditor } from './editorContext';
import { useList } from './listContext';
import { useAdding } from './useAdding';

export function useExerciseMenu(blockId: string, exercise: Exercise) {
  const { getEditor, send } = useEditor();
  const { openSheet } = useList();
  const { add } = useAdding();
  const { newId } = useServices();
  const store = useAppStore();
  const pick = usePickExercises();
  const showMenu = useMenu();
  const toast = useToast();

  function addWarmUps(block: Block) {
    const { unit, ...preferences } = selectPreferences(store.getState());
    const working = block.rows.find((row) => isOpen(row) && row.label !== 'warmup')?.load;
    if (!working) return toast({ message: 'Enter your working weight first.' });
    const bar = exercise.equipment === 'barbell' ? preferences[BAR_PREFERENCE[unit]] : null;
    const warmUps = warmUpsFor(working, unit, bar).map((effort) => ({ ...effort, id: newId() }));
    if (warmUps.length === 0) return toast({ message: 'That weight is light enough to start with.' });
    add(warmUps.length, edits.warmUpsAdded({ blockId, warmUps }));
  }

  async function replace() {
    const [block] = await store.dispatch(planBlocks(await pick({ single: true })));
    if (block) add(block.rows.length, edits.blockReplaced({ blockId, block }));
  }

  async function remove({ id: workoutId, blocks }: Draft, block: Block) {
    const group = blocks.filter(({ superset }) => superset !== null && superset === block.superset);
    const groupIds = group.map(({ id }) => id);
    const undo = edits.blockRestored({ workoutId, block, index: blocks.indexOf(block), groupIds });
    await send(edits.blockRemoved(blockId));
    toast({ message: `${exercise.name} removed`, action: { label: 'Undo', onPress: () => send(undo) } });
  }

  return async function openMenu() {
    const draft = (await send(edits.keypadDismissed())) && getEditor()?.draft;
    const block = draft && draft.blocks.find(({ id }) => id === blockId);
    if (!block) return;
    const { superset, exerciseId } = block;
    const next = draft.blocks[draft.blocks.indexOf(block) + 1];
    const canJoin = next !== undefined && (superset === null || superset !== next.superset);
    const isLive = draft.state === 'live';
    const open = (kind: 'history' | 'note' | 'rest') => () => openSheet({ kind, exerciseId });
    const reorder = () => openSheet({ kind: 'order' });
    const join = () => next && send(edits.supersetJoined([blockId, next.id]));
    const split = () => superset !== null && send(edits.supersetSplit(superset));
    const canWarmUp = isLive && block.loadType === 'weighted' && block.rows.some(isOpen);
    showMenu({
      title: exercise.name,
      items: [
        { label: 'History and records', icon: 'time-outline', onPress: open('history') },
        { label: 'Pinned note', icon: 'pin-outline', onPress: open('note') },
        isLive && { label: 'Rest timer', icon: 'timer-outline', onPress: open('rest') },
        canWarmUp && { label: 'Add warm-up sets', icon: 'flame-outline', onPress: () => addWarmUps(block) },
        canJoin && { label: 'Superset with next', icon: 'link-outline', onPress: join },
        superset !== null && { label: 'Split superset', icon: 'unlink-outline', onPress: split },
        draft.blocks.length > 1 && { label: 'Reorder exercises', icon: 'swap-vertical', onPress: reorder },
        isLive && { label: 'Replace exercise', icon: 'swap-horizontal', onPress: replace },
        {
          label: 'Remove exercise',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(draft, block),
        },
      ],
    });
  };
}
