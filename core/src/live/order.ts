import { groupsOf } from './blockEdits';
import { isOpen, type Block, type Draft, type Place, type Row } from './draft';

/** Where the dock works. With no row, every planned set is done and it offers one more. */
export interface Spot {
  block: Block;
  row: Row | null;
}

function inRounds(group: Block[]): Place[] {
  const places = group.flatMap((block) => {
    const working = block.rows.filter((row) => row.label !== 'warmup');
    return block.rows.map((row) => ({ block, row, round: working.indexOf(row) }));
  });
  return group.length > 1 ? places.sort((a, b) => a.round - b.round) : places;
}

/** Every row in the order of lifting. A superset alternates, after its warm-ups. */
const liftingOrder = (draft: Draft): Place[] => groupsOf(draft.blocks).flatMap(inRounds);

export function lastLogged(draft: Draft): Place | undefined {
  return liftingOrder(draft)
    .filter(({ row }) => !isOpen(row))
    .sort((a, b) => (a.row.completedAt ?? 0) - (b.row.completedAt ?? 0))
    .at(-1);
}

function nextInRound(draft: Draft, block: Block): Block {
  const group = groupsOf(draft.blocks).find((members) => members.includes(block)) ?? [];
  return group[(group.indexOf(block) + 1) % group.length] ?? block;
}

/** The first set still to do from the cursor on, then any that was skipped, then one more. */
export function currentSpot(draft: Draft, cursor: string | null): Spot | null {
  const order = liftingOrder(draft);
  const from = order.findIndex(({ row }) => row.id === cursor);
  const open =
    order.find(({ row }, index) => index >= from && isOpen(row)) ?? order.find(({ row }) => isOpen(row));
  if (open) return { block: open.block, row: open.row };
  const block = (order[from] ?? lastLogged(draft))?.block ?? draft.blocks.at(-1);
  return block ? { block: nextInRound(draft, block), row: null } : null;
}

/** A superset rests after the round, not between its exercises. */
export function isMidRound(draft: Draft, { block, row }: Place): boolean {
  if (block.superset === null || row.label === 'warmup') return false;
  const next = currentSpot(draft, row.id)?.block;
  const position = (id: string) => draft.blocks.findIndex((other) => other.id === id);
  return next?.superset === block.superset && position(next.id) > position(block.id);
}
