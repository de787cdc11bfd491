import { UnreadableExport } from './exportFile';

type DecimalMark = '.' | ',';

/** As the apps write a number, which is nearly every cell and needs no more work. */
const PLAIN = /^\d+(\.(\d\d?|\d{4,}))?$/;
/** 1.234 and 1,234 are each a little over one in some countries, and over a thousand in others. */
const EITHER_WAY = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const WRITTEN_WITH: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** The Arabic, Persian, Devanagari, Bengali and Thai zeros. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export const westernDigits = (text: string): string =>
  text.normalize('NFKC').replace(/[\u0660-\u0e59]/g, (letter) => {
    const digit = ZEROS.map((zero) => letter.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
    return String(digit ?? letter);
  });

const bare = (cell: string) =>
  westernDigits(cell)
    .replace(/(\d)[ '’](?=\d{3}\b)/g, '$1')
    .replace(/(kg|lb)s?\s*$/i, '')
    .trim();

const markOf = (digits: string) => (['.', ','] as const).find((mark) => WRITTEN_WITH[mark].test(digits));

export const isNumeric = (cell: string): boolean => PLAIN.test(cell) || markOf(bare(cell)) !== undefined;

/** The decimal mark that the cells show beyond doubt, if they agree on one. */
function shownMark(cells: Iterable<string>): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const digits of Array.from(cells, bare)) {
    const mark = markOf(digits);
    if (mark && digits.includes(mark) && !EITHER_WAY.test(digits)) marks.add(mark);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** An empty cell is 0, and one that is no number is NaN. */
export type NumberReader = (cell: string, row: number) => number;

export function createNumberReader(cells: Iterable<string>, separator: string): NumberReader {
  const fileMark = shownMark(cells);
  function settle(digits: string, row: number): DecimalMark {
    if (fileMark) return fileMark;
    if (separator.startsWith(',') && digits.includes('.')) return '.';
    throw new UnreadableExport(
      `“${digits}” in row ${row} is ambiguous: its mark could stand for decimals or for thousands. ` +
        'Save the numbers with two decimals and no thousands separator.',
    );
  }
  return (cell, row) => {
    if (cell === '' || PLAIN.test(cell)) return Number(cell);
    const digits = bare(cell);
    const mark = EITHER_WAY.test(digits) ? settle(digits, row) : markOf(digits);
    return mark ? Number(digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.')) : NaN;
  };
}
