import fc from 'fast-check';
import { expect, test } from 'vitest';
import { kg } from '../../test/liveBuilders';
import { DEFAULT_PREFERENCES } from '../users/preferences';
import { loadBar, PLATE_SIZES } from './plates';
import { warmUpsFor } from './warmUps';

const { kgBar, lbBar } = DEFAULT_PREFERENCES;
const sum = (plates) => plates.reduce((total, plate) => total + plate, 0);

test('each side is loaded heaviest plate first', () => {
  expect(loadBar(82.5, kgBar)).toEqual({ plates: [25, 5, 1.25], total: 82.5 });
  expect(loadBar(225, lbBar)).toEqual({ plates: [45, 45], total: 225 });
});

test('a weight that the plates cannot make gives the nearest, and the lighter of two', () => {
  expect(loadBar(48.75, kgBar)).toEqual({ plates: [10, 2.5, 1.25], total: 47.5 });
  expect(loadBar(15, kgBar)).toEqual({ plates: [], total: 20 });
});

test('any weight that the lifter’s own plates can make is found', () => {
  const racks = fc.subarray(PLATE_SIZES.kg, { minLength: 1 });
  const loaded = racks.chain((plates) => fc.tuple(fc.constant(plates), fc.array(fc.constantFrom(...plates))));
  fc.assert(
    fc.property(loaded, ([plates, side]) => {
      expect(sum(loadBar(20 + 2 * sum(side), { bar: 20, plates }).plates)).toBe(sum(side));
    }),
  );
});

test('warm-ups climb from the empty bar in weights that can be loaded, and stay under the working weight', () => {
  const weights = (working, bar) => warmUpsFor(kg(working), 'kg', bar).map((set) => set.load.kg);
  expect(weights(102.5, kgBar)).toEqual([20, 40, 62.5, 82.5]);
  expect(weights(30, kgBar)).toEqual([20, 25]);
  expect(weights(20, kgBar)).toEqual([]);
  expect(weights(32, null)).toEqual([12.5, 20, 25]);
});
