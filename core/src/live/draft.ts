import type { LoadType, Muscle } from '../exercises/exercise';
import type { Load } from '../prediction/situation';
import { nameFromMuscles } from '../workouts/naming';
import type { SetEntry, WorkoutHeader } from '../workouts/workout';

export interface Effort {
  load: Load;
  reps: number;
}

/** A set on screen, done or still to do. */
export interface Row extends Pick<SetEntry, 'id' | 'completedAt' | 'isPr' | 'label' | 'rpe' | 'note'> {
  load: Load | null;
  reps: number | null;
  /** The reps that the lifter last put here. A gold key logs its set only once it is these. */
  chosenReps?: number | null;
  lastTime: Effort | null;
  /** Who filled it in. The prediction replaces only a guess, and nothing replaces what the lifter chose. */
  filledBy: 'guess' | 'plan' | 'lifter';
}

export interface Block {
  id: string;
  exerciseId: string;
  loadType: LoadType;
  /** For the workout's name. Null on a block that arrived from another phone. */
  muscle: Muscle | null;
  /** Neighbours that share a number are one superset. */
  superset: number | null;
  rows: Row[];
}

/** A workout while it is logged or edited. */
export interface Draft extends Omit<WorkoutHeader, 'name'> {
  id: string;
  /** Null while it names itself. */
  name: string | null;
  blocks: Block[];
}

export interface Place {
  block: Block;
  row: Row;
}

export const isOpen = (row: Row): boolean => row.completedAt === null;

export const rowsOf = (draft: Draft): Row[] => draft.blocks.flatMap((block) => block.rows);

export const nameOf = (draft: Draft): string =>
  draft.name ?? nameFromMuscles(draft.blocks.flatMap((block) => block.muscle ?? []));

export function findRow(draft: Draft, rowId: string): Place | undefined {
  for (const block of draft.blocks) {
    const row = block.rows.find(({ id }) => id === rowId);
    if (row) return { block, row };
  }
  return undefined;
}

/** Whatever an edit leaves alone keeps its identity, which is what lets the screen redraw only one row. */
export const editBlock = (draft: Draft, blockId: string, edit: (block: Block) => Block): Draft => ({
  ...draft,
  blocks: draft.blocks.map((block) => (block.id === blockId ? edit(block) : block)),
});

export function patchRow(draft: Draft, rowId: string, patch: Partial<Row>): Draft {
  const place = findRow(draft, rowId);
  if (!place) return draft;
  return editBlock(draft, place.block.id, (block) => ({
    ...block,
    rows: block.rows.map((row) => (row.id === rowId ? { ...row, ...patch } : row)),
  }));
}

/** Warm-ups are counted apart, so that the first working set is set 1. */
export function rowNumber(rows: readonly Pick<Row, 'label'>[], index: number): number {
  const isWarmUp = rows[index]?.label === 'warmup';
  return rows.slice(0, index).filter((row) => (row.label === 'warmup') === isWarmUp).length + 1;
}
