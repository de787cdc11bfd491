import type { Columns, Field } from './columns';
import { isNumeric } from './numbers';

const SET: Field[] = ['exercise', 'order', 'weight', 'reps', 'distance', 'seconds'];

/** Strong on iOS translates its column names, but each version of it keeps one order. */
const ORDERS: Field[][] = [
  ['date', 'title', 'duration', ...SET, 'note', 'workoutNote', 'rpe'],
  ['date', 'title', ...SET, 'note', 'workoutNote', 'rpe'],
  ['date', 'title', 'duration', ...SET, 'rpe'],
  ['date', 'title', ...SET, 'note'],
];

/** Weights and reps can look alike, so the word for weight in the reps' place is the only sign of a swap. */
const WEIGHT_WORD = /gewicht|poids|peso|vikt|vekt|vægt|paino|ciężar|ağırlık|вес|重量|무게/i;

const looksLikeDate = (cell: string) => /\d\D+\d+\D+\d|^\s*\d{5}/.test(cell);

const SHAPES: Partial<Record<Field, (cell: string) => boolean>> = {
  exercise: (cell) => /^\s*[^\d\s]/.test(cell),
  order: (cell) => /^\s*(\d\d?([.,]0+)?|\D+)\s*$/.test(cell),
  weight: isNumeric,
  reps: (cell) => isNumeric(cell) && !/[.,]\d?[1-9]\s*$/.test(cell),
  distance: isNumeric,
  seconds: isNumeric,
  // A column pushed in further left would move a zero from Seconds into these.
  note: (cell) => !isNumeric(cell),
  rpe: (cell) => parseFloat(cell) !== 0,
};

/** Finds the columns by position, and only where most rows have the right kind of value in each. */
export function columnsByPosition(rows: string[][]): { headerAt: number; columns: Columns } | undefined {
  const isData = (row: string[]) => row.filter(isNumeric).length >= 3 && looksLikeDate(row[0] ?? '');
  const sample = rows.filter(isData);
  const above = rows.slice(0, Math.max(0, rows.findIndex(isData)));
  const fits = (field: Field, column: number) =>
    sample.filter((row) => SHAPES[field]?.(row[column] ?? '') ?? true).length >= sample.length / 2;
  for (const order of ORDERS) {
    const headerAt = above.findLastIndex((row) => order.every((_, column) => row[column]?.trim()));
    const isSwapped = WEIGHT_WORD.test(above[headerAt]?.[order.indexOf('reps')] ?? '');
    if (headerAt >= 0 && !isSwapped && order.every(fits)) {
      return { headerAt, columns: Object.fromEntries(order.map((field, column) => [field, column])) };
    }
  }
  return undefined;
}
