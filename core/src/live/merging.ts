import { isCompleted, type SetEntry } from '../workouts/workout';
import { insertBlocks } from './blockEdits';
import { toRow } from './conversion';
import { findRow, isOpen, patchRow, rowsOf, type Block, type Draft } from './draft';
import { insertRows, removeRow } from './rowEdits';

export interface SyncedSets {
  workoutId: string;
  sets: SetEntry[];
  removedSetIds: string[];
}

const blockAround = (set: SetEntry): Block => ({
  id: set.id,
  exerciseId: set.exerciseId,
  loadType: set.assistKg === null ? 'weighted' : 'assisted',
  muscle: null,
  superset: null,
  rows: [toRow(set)],
});

function mergeSet(draft: Draft, set: SetEntry): Draft {
  const held = findRow(draft, set.id)?.row;
  if (held) return patchRow(draft, set.id, { ...toRow(set), lastTime: held.lastTime });
  const block = draft.blocks.findLast(({ exerciseId }) => exerciseId === set.exerciseId);
  return block
    ? insertRows(draft, block.id, set.order, [toRow(set)])
    : insertBlocks(draft, draft.blocks.length, [blockAround(set)]);
}

/** Takes in changes made outside this screen. A row still to do exists only here, so nothing else can remove it. */
export function mergeSets(draft: Draft, { workoutId, sets, removedSetIds }: SyncedSets): Draft {
  if (workoutId !== draft.id) return draft;
  const removed = rowsOf(draft).filter((row) => !isOpen(row) && removedSetIds.includes(row.id));
  const kept = removed.reduce((next, row) => removeRow(next, row.id), draft);
  return sets.filter(isCompleted).reduce(mergeSet, kept);
}
