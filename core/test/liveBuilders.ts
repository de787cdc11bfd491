import { randomUUID } from 'node:crypto';
import type { Block, Draft, Row } from '../src/live/draft';
import { emptyDraft } from '../src/live/planning';
import { openRow } from '../src/live/rowEdits';

export const START = new Date(2027, 0, 7, 18).getTime();

export const kg = (value: number) => ({ kg: value, typedIn: 'kg' as const });

/** Its rows are named after it: `a1`, `a2`. A number is a row of that many kilograms for 5. */
export const aBlock = (
  id: string,
  rows: (number | Partial<Row>)[],
  overrides: Partial<Block> = {},
): Block => ({
  id,
  exerciseId: 'bench-press',
  loadType: 'weighted',
  muscle: 'chest',
  superset: null,
  rows: rows.map((row, index) =>
    openRow(`${id}${index + 1}`, {
      load: kg(60),
      reps: 5,
      ...(typeof row === 'number' ? { load: kg(row) } : row),
    }),
  ),
  ...overrides,
});

export const aDraft = (...blocks: Block[]): Draft => ({ ...emptyDraft(randomUUID(), START), blocks });
