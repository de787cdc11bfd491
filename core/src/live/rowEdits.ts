import type { Load } from '../prediction/situation';
import type { RecordEntry } from '../records/record';
import { editBlock, findRow, isOpen, patchRow } from './draft';
import type { Block, Draft, Effort, Row } from './draft';

export const openRow = (id: string, filled: Partial<Row> = {}): Row => ({
  id,
  load: null,
  reps: null,
  lastTime: null,
  filledBy: 'guess',
  completedAt: null,
  isPr: false,
  label: null,
  rpe: null,
  note: '',
  ...filled,
});

/** One more set like the block's last. */
export function nextRow(block: Block, id: string): Row {
  const last = block.rows.at(-1);
  return openRow(id, { load: last?.load ?? null, reps: last?.reps ?? null });
}

/** A new weight carries to the untouched rows below that held the same weight. */
function carryLoad(draft: Draft, rowId: string, load: Load): Draft {
  const place = findRow(draft, rowId);
  if (!place || load.kg === place.row.load?.kg) return draft;
  const from = place.block.rows.indexOf(place.row);
  const follows = (row: Row, index: number) =>
    index > from && isOpen(row) && row.filledBy !== 'lifter' && row.load?.kg === place.row.load?.kg;
  return editBlock(draft, place.block.id, (block) => ({
    ...block,
    rows: block.rows.map((row, index) => (follows(row, index) ? { ...row, load } : row)),
  }));
}

export function fillRow(draft: Draft, rowId: string, filled: Partial<Pick<Row, 'load' | 'reps'>>): Draft {
  const carried = filled.load ? carryLoad(draft, rowId, filled.load) : draft;
  const chosen = filled.reps === undefined ? {} : { chosenReps: filled.reps };
  return patchRow(carried, rowId, { ...filled, ...chosen, filledBy: 'lifter' });
}

export const guessRow = (draft: Draft, rowId: string, guess: Effort): Draft =>
  patchRow(carryLoad(draft, rowId, guess.load), rowId, guess);

export const insertRows = (draft: Draft, blockId: string, index: number, rows: Row[]): Draft =>
  editBlock(draft, blockId, (block) => ({
    ...block,
    rows: [...block.rows.slice(0, index), ...rows, ...block.rows.slice(index)],
  }));

/** Rows that have moved to another position keep their numbers, which a guess by position would replace. */
const asPlanned = (row: Row): Row =>
  row.filledBy === 'guess' && row.reps !== null ? { ...row, filledBy: 'plan' } : row;

export function removeRow(draft: Draft, rowId: string): Draft {
  const place = findRow(draft, rowId);
  if (!place) return draft;
  const index = place.block.rows.indexOf(place.row);
  return editBlock(draft, place.block.id, (block) => ({
    ...block,
    rows: [...block.rows.slice(0, index), ...block.rows.slice(index + 1).map(asPlanned)],
  }));
}

/** Warm-ups go before the first set still to do. */
export function addWarmUps(draft: Draft, blockId: string, warmUps: (Effort & { id: string })[]): Draft {
  const added = warmUps.map(({ id, ...effort }) =>
    openRow(id, { ...effort, label: 'warmup', filledBy: 'plan' }),
  );
  return editBlock(draft, blockId, (block) => {
    const kept = block.rows
      .filter((row) => !(isOpen(row) && row.label === 'warmup' && row.filledBy !== 'lifter'))
      .map(asPlanned);
    const index = Math.max(0, kept.findIndex(isOpen));
    return { ...block, rows: [...kept.slice(0, index), ...added, ...kept.slice(index)] };
  });
}

export const flagRecords = (draft: Draft, entries: RecordEntry[]): Draft =>
  entries.reduce((flagged, entry) => patchRow(flagged, entry.setId, { isPr: true }), draft);
