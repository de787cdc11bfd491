import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin, shiftDay } from '../time/day';
import { sliceByRange } from './sliceByRange';

const day = fc.integer({ min: 0, max: 20 }).map((offset) => shiftDay('2026-12-20', offset));

test('the slice equals a filter by the range, with both ends included', () => {
  fc.assert(
    fc.property(fc.array(day), day, day, (days, from, to) => {
      const newestFirst = days
        .toSorted()
        .toReversed()
        .map((itemDay) => ({ day: itemDay }));
      const expected = newestFirst.filter((item) => isWithin(item.day, { from, to }));
      expect(sliceByRange(newestFirst, { from, to })).toEqual(expected);
    }),
  );
});
