import Papa from 'papaparse';
import type { Pace } from '../pace';
import { alignCells } from './alignCells';
import type { Field } from './columns';
import { UnreadableExport } from './exportFile';
import type { Layout } from './layout';

const CHARACTERS_PER_SLICE = 64_000;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Null where they cannot be lined up with the column names. */
  cells: string[] | null;
}

export function cellOf({ cells }: Row, { columns }: Layout, field: Field): string {
  const column = columns[field];
  return column === undefined ? '' : (cells?.[column]?.trim() ?? '');
}

/** Hands each row below the column names to `visit`, leaving out empty ones. */
export function readTable(
  text: string,
  layout: Layout,
  pace: Pace,
  visit: (row: Row) => void,
): Promise<void> {
  let number = 0;
  async function takeSlice({ data, errors, meta }: Papa.ParseResult<string[]>) {
    const quoteFaults = new Map(errors.map(({ row, code }) => [row, code]));
    data.forEach((cells, index) => {
      number += 1;
      const fault = quoteFaults.get(index);
      // A stray quote inside one line is harmless. One that runs on has swallowed the rows after it.
      if (fault === 'MissingQuotes' || (fault && cells.some((cell) => /\n.*\d{4}/.test(cell)))) {
        throw new UnreadableExport(
          `Row ${number} has a quotation mark that is never closed. Remove it, or export again.`,
        );
      }
      if (number > layout.headerAt + 1 && cells.some((cell) => cell.trim() !== '')) {
        visit({ number, cells: alignCells(cells, layout) });
      }
    });
    await pace(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: layout.separator,
      newline: '\n',
      chunkSize: CHARACTERS_PER_SLICE,
      chunk: (slice: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        takeSlice(slice).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}
