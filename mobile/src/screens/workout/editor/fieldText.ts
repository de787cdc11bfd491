import { isOpen, type Row } from '@rackmates/core/live/draft';
import { maxLoad, problemOf, type Field, type Typing } from '@rackmates/core/live/typing';
import type { Unit } from '@rackmates/core/weights/units';
import { MAX_REPS, MIN_REPS } from '@rackmates/core/workouts/workout';
import { decimalMark, formatLoad } from '../../../format/sets';
import type { FieldLook } from './SetField';

/** An empty field is no fault until the lifter tries to go on. */
export function problemText(typing: Typing, row: Row): string | undefined {
  const problem = problemOf(typing, row);
  if (problem === null || (problem === 'missing' && !typing.refused)) return undefined;
  const { field, unit } = typing;
  if (problem === 'missing') return field === 'load' ? 'Enter a weight, or 0 for none' : 'Enter your reps';
  return field === 'load'
    ? `Weight must be 0–${maxLoad(unit)} ${unit}`
    : `Reps must be a whole number, ${MIN_REPS}–${MAX_REPS}`;
}

export function fieldView(row: Row, field: Field, unit: Unit, typing: Typing | null, isLive: boolean) {
  const held = field === 'reps' ? String(row.reps ?? '') : row.load ? formatLoad(row.load, unit) : '';
  const show = (text: string, look: FieldLook) => ({ rowId: row.id, field, unit, text, look });
  if (typing?.field !== field) return show(held, isLive && !isOpen(row) ? 'logged' : 'open');
  const text = typing.text?.replace('.', decimalMark()) ?? held;
  if (problemText(typing, row)) return show(text, 'wrong');
  return show(text, typing.text === null ? 'selected' : 'typing');
}
