import { forgottenEnding, isForgotten } from '../workouts/forgotten';
import { dropOpenRows } from './blockEdits';
import { isOpen, rowsOf, type Draft } from './draft';

export const hasLoggedSet = (draft: Draft): boolean => !rowsOf(draft).every(isOpen);

/** Finish drops unchecked rows, and asks first only about these. */
export const countTypedOpenRows = (draft: Draft): number =>
  rowsOf(draft).filter((row) => isOpen(row) && row.filledBy === 'lifter').length;

export function finishDraft(draft: Draft, now: number): Draft {
  const kept = dropOpenRows(draft);
  const { state, endedAt } = isForgotten(draft, now)
    ? forgottenEnding(rowsOf(kept))
    : { state: 'finished' as const, endedAt: now };
  // A clock that was set back must not end a workout before it began.
  return { ...kept, state, endedAt: endedAt === null ? null : Math.max(endedAt, draft.startedAt) };
}

export const discardDraft = (draft: Draft): Draft => ({ ...dropOpenRows(draft), state: 'discarded' });
