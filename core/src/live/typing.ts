import { shownLoad } from '../prediction/situation';
import { PLATE_STEP } from '../prediction/gymWeights';
import { fromKg, parseDecimal, toKg, type Unit } from '../weights/units';
import { MAX_REPS, MAX_WEIGHT_KG, MIN_REPS } from '../workouts/workout';
import { findRow, isOpen, type Draft, type Row } from './draft';
import { fillRow } from './rowEdits';

export type Field = 'load' | 'reps';

/** A field that is open on the keypad. Its row changes only when the lifter moves on. */
export interface Typing {
  rowId: string;
  field: Field;
  unit: Unit;
  /** Null until the first key, which replaces the value. */
  text: string | null;
  /** The lifter tried to go on while the field was empty or wrong. */
  refused: boolean;
}

export type Problem = 'missing' | 'outOfRange';

/** Wider than any value that can stand, so that 8.5 reps gets its message and never turns into 85. */
const NUMBER_SO_FAR = /^-?\d{0,5}(\.\d{0,2})?$/;

export const maxLoad = (unit: Unit): number => Math.floor(fromKg(MAX_WEIGHT_KG, unit));

export const stepOf = ({ field, unit }: Pick<Typing, 'field' | 'unit'>): number =>
  field === 'load' ? PLATE_STEP[unit] : 1;

/** Text that no number could start with is ignored, as a key that is not on the keypad would be. */
export function retype(typing: Typing, typed: string): Typing {
  const text = typed
    .replace(',', '.')
    .replace(/^0+(?=\d)/, '')
    .replace(/^\./, '0.');
  return NUMBER_SO_FAR.test(text) ? { ...typing, text, refused: false } : typing;
}

export const pressKey = (typing: Typing, key: string): Typing => retype(typing, (typing.text ?? '') + key);

function valueText(typing: Typing, { load, reps }: Row): string {
  const held = typing.field === 'reps' ? reps : load && shownLoad(load, typing.unit);
  return typing.text ?? String(held ?? '');
}

/** A value that nothing was typed over is selected, so it goes whole. */
export const erase = (typing: Typing): Typing => retype(typing, typing.text?.slice(0, -1) ?? '');

export function nudge(typing: Typing, row: Row, direction: -1 | 1): Typing {
  const value = (parseDecimal(valueText(typing, row)) ?? 0) + direction * stepOf(typing);
  const [min, max] = typing.field === 'load' ? [0, maxLoad(typing.unit)] : [MIN_REPS, MAX_REPS];
  return retype(typing, String(Math.round(Math.min(max, Math.max(min, value)) * 100) / 100));
}

export function problemOf(typing: Typing, row: Row): Problem | null {
  if (typing.text === null) return row[typing.field] === null ? 'missing' : null;
  const value = parseDecimal(typing.text);
  if (value === null) return typing.text === '' ? 'missing' : 'outOfRange';
  const fits =
    typing.field === 'load'
      ? toKg(value, typing.unit) <= MAX_WEIGHT_KG
      : Number.isInteger(value) && value >= MIN_REPS && value <= MAX_REPS;
  return fits ? null : 'outOfRange';
}

/** The draft with what was typed, or null if that cannot stand. Only a set still to do may be left empty. */
export function applyTyping(draft: Draft, typing: Typing | null): Draft | null {
  const row = typing && findRow(draft, typing.rowId)?.row;
  if (!row || typing.text === null) return draft;
  const problem = problemOf(typing, row);
  if (problem === 'outOfRange' || (problem === 'missing' && !isOpen(row))) return null;
  const value = parseDecimal(typing.text);
  if (typing.field === 'reps') return fillRow(draft, row.id, { reps: value });
  const load = value === null ? null : { kg: toKg(value, typing.unit), typedIn: typing.unit };
  return fillRow(draft, row.id, { load });
}
