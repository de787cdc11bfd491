/** Long work awaits this between slices, with how far it is from 0 to 1. It may pause the work, or throw to end it. */
export type Pace = (fraction: number) => Promise<void>;

export const flatOut: Pace = () => Promise.resolve();

/** For one stage of a longer job, which runs from `start` to `end` of the whole. */
export const stageOf =
  (pace: Pace, start: number, end: number): Pace =>
  (fraction) =>
    pace(start + fraction * (end - start));

export async function forEachPaced<Item>(
  items: readonly Item[],
  perSlice: number,
  pace: Pace,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += perSlice) {
    await pace(start / items.length);
    items.slice(start, start + perSlice).forEach((item, offset) => visit(item, start + offset));
  }
}
