import type { Day, DayRange } from '../time/day';

/** Binary search for the first index whose day matches `isMatch`, which must also hold for every later index. */
function findFirstIndex(items: readonly { day: Day }[], isMatch: (day: Day) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && isMatch(item.day)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The items whose day is within `range`. `newestFirst` must be sorted by day, descending. */
export const sliceByRange = <Item extends { day: Day }>(
  newestFirst: readonly Item[],
  range: DayRange,
): Item[] =>
  newestFirst.slice(
    findFirstIndex(newestFirst, (day) => day <= range.to),
    findFirstIndex(newestFirst, (day) => day < range.from),
  );
