import { unitIn } from './columns';
import type { Layout } from './layout';
import { isNumeric } from './numbers';

const joinCells = (cells: string[], at: number, extra: number) => [
  ...cells.slice(0, at),
  cells.slice(at, at + extra + 1).join(','),
  ...cells.slice(at + extra + 1),
];

const MOST_COMMAS_IN_A_NAME = 8;

/**
 * FitNotes leaves commas in names and comments unquoted. A spreadsheet then pads every row to the widest,
 * so the length of a row does not say how far its cells slid: the weight and reps falling into place does.
 */
function rejoinBareCommas(cells: string[], { header, columns }: Layout): string[] {
  const { exercise = 0, weight = 0, reps = 0, unit, note } = columns;
  const lastColumn = header.findLastIndex((name) => name.trim() !== '');
  const spare = cells.length - 1 - lastColumn;
  if (spare <= 0) return cells;
  for (let slid = 0; slid <= Math.min(spare, MOST_COMMAS_IN_A_NAME); slid += 1) {
    const row = joinCells(cells, exercise, slid);
    const holds = (column: number | undefined, fits: (cell: string) => unknown) => {
      const cell = row[column ?? -1]?.trim();
      return !cell || fits(cell);
    };
    if (holds(weight, isNumeric) && holds(reps, isNumeric) && holds(unit, unitIn)) {
      const hasComment = note === lastColumn && row[note];
      return hasComment ? [...row.slice(0, note), row.slice(note).filter(Boolean).join(',')] : row;
    }
  }
  return cells;
}

/** Null for a row that is too long, or cut off at or before its figures: reading it would put them in the wrong place. */
export function alignCells(parsed: string[], layout: Layout): string[] | null {
  const cells = layout.source === 'FitNotes' ? rejoinBareCommas(parsed, layout) : parsed;
  if (cells.length === layout.header.length) return cells;
  const { weight = 0, reps = 0 } = layout.columns;
  return cells.length < layout.header.length && cells.length > Math.max(weight, reps) + 1 ? cells : null;
}
