import { isOpen, type Block, type Draft } from './draft';

/** The blocks in runs: a superset's members together, and any other block by itself. */
export function groupsOf(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && block.superset !== null && group[0]?.superset === block.superset) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** A superset is two or more neighbours, so every change of order numbers them afresh. */
function withBlocks(draft: Draft, blocks: Block[]): Draft {
  const groups = groupsOf(blocks);
  const supersets = groups.filter((group) => group.length > 1);
  const renumbered = groups.flatMap((group) => {
    const superset = group.length > 1 ? supersets.indexOf(group) : null;
    return group.map((block) => (block.superset === superset ? block : { ...block, superset }));
  });
  return { ...draft, blocks: renumbered };
}

const indexOf = (draft: Draft, blockId: string) => draft.blocks.findIndex(({ id }) => id === blockId);

export const insertBlocks = (draft: Draft, index: number, blocks: Block[]): Draft =>
  withBlocks(draft, [...draft.blocks.slice(0, index), ...blocks, ...draft.blocks.slice(index)]);

export function removeBlock(draft: Draft, blockId: string): Draft {
  const others = draft.blocks.filter(({ id }) => id !== blockId);
  return withBlocks(draft, others);
}

/** Sets already logged stay with the exercise that they were done on. */
export function replaceBlock(draft: Draft, blockId: string, replacement: Block): Draft {
  const blocks = draft.blocks.flatMap((block) => {
    if (block.id !== blockId) return block;
    const logged = block.rows.filter((row) => !isOpen(row));
    const successor = { ...replacement, superset: block.superset };
    return logged.length > 0 ? [{ ...block, rows: logged }, successor] : successor;
  });
  return withBlocks(draft, blocks);
}

function swapped<Item>(items: Item[], from: number, by: number): Item[] {
  const [moving, other] = [items[from], items[from + by]];
  if (!moving || !other) return items;
  return items.map((item) => (item === moving ? other : item === other ? moving : item));
}

/** A block moves inside its superset. At the edge the whole superset moves, so that none is split. */
export function moveBlock(draft: Draft, blockId: string, by: -1 | 1): Draft {
  const from = indexOf(draft, blockId);
  const superset = draft.blocks[from]?.superset ?? null;
  if (superset !== null && draft.blocks[from + by]?.superset === superset) {
    return withBlocks(draft, swapped(draft.blocks, from, by));
  }
  const groups = groupsOf(draft.blocks);
  const group = groups.findIndex((members) => members.some(({ id }) => id === blockId));
  return withBlocks(draft, swapped(groups, group, by).flat());
}

/** Makes one superset of these neighbours and whatever they are already paired with. */
export function joinBlocks(draft: Draft, blockIds: string[]): Draft {
  const unused = Math.max(-1, ...draft.blocks.map((block) => block.superset ?? -1)) + 1;
  const blocks = groupsOf(draft.blocks).flatMap((group) =>
    group.some(({ id }) => blockIds.includes(id))
      ? group.map((block) => ({ ...block, superset: unused }))
      : group,
  );
  return withBlocks(draft, blocks);
}

interface Removal {
  workoutId: string;
  block: Block;
  index: number;
  /** The superset that it was in. */
  groupIds: string[];
}

/** Undo can outlast its workout, and must not put the sets into the next one. */
export function restoreBlock(draft: Draft, { workoutId, block, index, groupIds }: Removal): Draft {
  if (workoutId !== draft.id) return draft;
  return joinBlocks(insertBlocks(draft, index, [{ ...block, superset: null }]), groupIds);
}

export function splitSuperset(draft: Draft, superset: number): Draft {
  const blocks = draft.blocks.map((block) =>
    block.superset === superset ? { ...block, superset: null } : block,
  );
  return withBlocks(draft, blocks);
}

/** Finish keeps the completed sets only. */
export function dropOpenRows(draft: Draft): Draft {
  const blocks = draft.blocks
    .map((block) => ({ ...block, rows: block.rows.filter((row) => !isOpen(row)) }))
    .filter((block) => block.rows.length > 0);
  return withBlocks(draft, blocks);
}
