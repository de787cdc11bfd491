import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryWeight, parseDecimal, shownWeight, toKg, UNITS } from './units';

test('pounds are stored as kilograms to six decimals', () => {
  expect(toKg(115, 'lb')).toBe(52.163123);
});

test('read-only weights are shown to 0.5 kg or 1 lb', () => {
  expect(shownWeight(13.7, 'kg')).toBe(13.5);
  expect(shownWeight(100, 'lb')).toBe(220);
  expect([27.5, 42.5, 52.5].map((lb) => shownWeight(toKg(lb, 'lb'), 'lb'))).toEqual([28, 43, 53]);
});

test('a weight typed in the current unit comes back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), fc.constantFrom(...UNITS), (hundredths, unit) => {
      expect(entryWeight(toKg(hundredths / 100, unit), unit, unit)).toBe(hundredths / 100);
    }),
  );
});

test('a weight converted from the other unit is rounded in entry fields too', () => {
  expect(entryWeight(toKg(225, 'lb'), 'lb', 'kg')).toBe(102);
});

test('a comma and a point are both decimal marks', () => {
  expect(['65,5', '65.5', ' 65. ', ',5'].map(parseDecimal)).toEqual([65.5, 65.5, 65, 0.5]);
  expect(['', '.', '1,2,3', '-5', '1e3'].map(parseDecimal)).toEqual([null, null, null, null, null]);
});
