import { HOUR, MINUTE, SECOND } from '../../time/spans';
import { westernDigits } from './numbers';

const LONGEST_DURATION = 40;
/** With nothing else to go by, "1 x" is an hour of training and "45 x" is minutes. */
const MOST_LIKELY_HOURS = 3;

const partsOf = (cell: string) =>
  Array.from(
    westernDigits(cell.slice(0, LONGEST_DURATION)).matchAll(/(\d+) ?([^\d\s.,:]+)/g),
    ([, count, word = '']) => ({
      count: Number(count),
      word: word.toLowerCase(),
    }),
  );

/**
 * Reads durations in any language by learning the words from the file itself: in "1小时2分钟" or "1 sa 5 dk"
 * the first is hours and the second minutes. Gives 0 for a cell that holds none.
 */
export function createDurationReader(cells: Iterable<string>): (cell: string) => number {
  const spans = new Map(Object.entries({ h: HOUR, m: MINUTE, min: MINUTE, s: SECOND }));
  let hasLearned = false;
  for (const [larger, smaller] of Array.from(cells, partsOf)) {
    if (!larger || !smaller || spans.get(larger.word) === MINUTE) continue;
    const countsDays = spans.get(smaller.word) === HOUR;
    spans.set(larger.word, countsDays ? 24 * HOUR : HOUR).set(smaller.word, countsDays ? HOUR : MINUTE);
    hasLearned = true;
  }
  const unknownSpan = (count: number) => (hasLearned ? SECOND : count <= MOST_LIKELY_HOURS ? HOUR : MINUTE);

  return (cell) => {
    if (/^\d[\d\s.,]*$/.test(cell)) return parseInt(cell.replace(/\D(?=\d{3}\b)/g, ''), 10) * SECOND;
    const clock = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(cell);
    if (clock) return Number(clock[1]) * HOUR + Number(clock[2]) * MINUTE + Number(clock[3] ?? 0) * SECOND;
    return partsOf(cell).reduce(
      (sum, { count, word }) => sum + count * (spans.get(word) ?? unknownSpan(count)),
      0,
    );
  };
}
