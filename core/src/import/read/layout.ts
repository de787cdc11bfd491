import Papa from 'papaparse';
import type { Unit } from '../../weights/units';
import { columnsByName, unitIn, type Columns } from './columns';
import { UnreadableExport, type Source } from './exportFile';
import { columnsByPosition } from './strongOrder';

/** With a space first: after one, a quote no longer opens a cell unless the space is part of the separator. */
const SEPARATORS = [', ', '; ', ',', ';', '\t', '|'];
const OPENING = { characters: 64_000, rows: 60 };

export interface Layout {
  source: Source;
  separator: string;
  /** How many rows stand above the column names. */
  headerAt: number;
  header: string[];
  columns: Columns;
  /** The unit in the weight column's name. */
  unit: Unit | undefined;
}

function findColumns(rows: string[][]): Pick<Layout, 'source' | 'headerAt' | 'columns'> | undefined {
  const named = rows.flatMap((row, headerAt) => {
    const found = columnsByName(row);
    return found ? [{ ...found, headerAt }] : [];
  });
  const complete = named.find(({ missing }) => missing.length === 0);
  if (complete) return complete;
  const [lacking] = named.filter(({ missing }) => missing.length === 1);
  if (lacking) {
    throw new UnreadableExport(
      `This ${lacking.source} export has no ${lacking.missing[0]} column. Export it again.`,
    );
  }
  const placed = columnsByPosition(rows);
  return placed && { source: 'Strong', ...placed };
}

/** The separator is the one under which known columns appear. Counting would be misled by decimal commas. */
export function findLayout(text: string): Layout {
  const opening = text.slice(0, OPENING.characters);
  if (opening.trim() === '') throw new UnreadableExport('This file is empty.');
  for (const separator of SEPARATORS) {
    // A quote directly after the bare separator shows that the trailing space is not part of it.
    if (separator.endsWith(' ') && opening.includes(`${separator.trim()}"`)) continue;
    const rows = Papa.parse<string[]>(opening, {
      delimiter: separator,
      newline: '\n',
      preview: OPENING.rows,
    }).data;
    const found = findColumns(rows);
    if (!found) continue;
    const header = rows[found.headerAt] ?? [];
    return { ...found, separator, header, unit: unitIn(header[found.columns.weight ?? -1] ?? '') };
  }
  throw new UnreadableExport(
    'This is not a CSV export from Strong, Hevy, FitNotes or Rackmates. ' +
      'If it went through a spreadsheet, keep the columns in order and save it as CSV UTF-8.',
  );
}
