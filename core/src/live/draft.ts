import type { LoadType, Muscle } from '../exercises/exercise';
import type { RecordEntry } from '../records/record';
import type { Unit } from '../weights/units';
import { nameFromMuscles } from '../workouts/naming';
import type { SetEntry, WorkoutHeader } from '../workouts/workout';

/** The number in a weight field: the load, or the help on an assisted exercise. */
export interface Load {
  kg: number;
  typedIn: Unit;
}

export interface Effort {
  load: Load;
  reps: number;
}

/** A set on screen, done or still to do. */
export interface Row extends Pick<SetEntry, 'id' | 'completedAt' | 'isPr' | 'label' | 'rpe' | 'note'> {
  load: Load | null;
  reps: number | null;
  lastTime: Effort | null;
  /** Who filled it in. The prediction replaces only a guess, and nothing replaces what the lifter chose. */
  filledBy: 'guess' | 'plan' | 'lifter';
}

export interface Block {
  id: string;
  exerciseId: string;
  loadType: LoadType;
  muscle: Muscle;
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
  /** Sets that were logged, then unchecked or removed. A deletion is final, so they travel as unchecked until Finish. */
  withdrawn: SetEntry[];
  /** Kept with the flags that they back, so that one write stores both. */
  entries: RecordEntry[];
}

export interface Place {
  block: Block;
  row: Row;
}

export const isOpen = (row: Row): boolean => row.completedAt === null;

export const rowsOf = (draft: Draft): Row[] => draft.blocks.flatMap((block) => block.rows);

export const nameOf = (draft: Draft): string =>
  draft.name ?? nameFromMuscles(draft.blocks.map((block) => block.muscle));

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
