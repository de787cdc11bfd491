import { predictSet } from '../prediction/predictSet';
import type { Situation } from '../prediction/situation';
import type { Unit } from '../weights/units';
import { loggedSets } from './conversion';
import { isOpen, type Block, type Draft, type Effort } from './draft';
import type { PastSessions } from './planning';
import { nextRow } from './rowEdits';

/** An exercise that is in the workout twice is one session, so its earlier block counts as sets before this one. */
export function situationOf(draft: Draft, block: Block, past: PastSessions, unit: Unit): Situation {
  const soFar = draft.blocks.slice(0, draft.blocks.findIndex(({ id }) => id === block.id) + 1);
  const today = soFar.filter(({ exerciseId }) => exerciseId === block.exerciseId).flatMap(loggedSets);
  return { sessions: past[block.exerciseId] ?? [], today, unit };
}

function guessNext(situation: Situation): Effort | null {
  const predicted = predictSet(situation);
  return predicted && { load: { kg: predicted.kg, typedIn: predicted.typedIn }, reps: predicted.reps };
}

/** The prediction goes by position and knows no labels, so after a skipped row or around a warm-up last time's row is the better guess. */
function rowToGuess({ rows }: Block) {
  const next = rows.findIndex(isOpen);
  const row = rows[next];
  if (row?.filledBy === 'guess' && row.reps === null) return row;
  const isInStep = rows.slice(next).every(isOpen) && rows[next - 1]?.label !== 'warmup';
  return isInStep && row?.filledBy === 'guess' && row.label === null ? row : undefined;
}

/** The prediction for a block's next row, if that row holds only a guess and the prediction is another. */
export function freshGuess(draft: Draft, block: Block, past: PastSessions, unit: Unit) {
  const row = rowToGuess(block);
  if (!row || !(block.exerciseId in past)) return null;
  const guess = guessNext(situationOf(draft, block, past, unit));
  return guess && (guess.load.kg !== row.load?.kg || guess.reps !== row.reps)
    ? { rowId: row.id, ...guess }
    : null;
}

/** The load and reps that a row appended to `block` would be prefilled with. */
export function previewNextRow(draft: Draft, block: Block, past: PastSessions, unit: Unit) {
  const row = nextRow(block, '');
  return freshGuess(draft, { ...block, rows: [...block.rows, row] }, past, unit) ?? row;
}
