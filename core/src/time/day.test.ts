import { expect, test } from 'vitest';
import { dayOf, daysBetween, isWithin, mondayOf, shiftDay, weekdayOf } from './day';

test('an instant belongs to its local calendar day', () => {
  expect(dayOf(new Date(2027, 0, 11, 0, 55))).toBe('2027-01-11');
  expect(dayOf(new Date(2027, 0, 10, 23, 55))).toBe('2027-01-10');
});

test('weeks start on Monday', () => {
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
  expect(mondayOf('2027-01-11')).toBe('2027-01-11');
  expect([weekdayOf('2027-01-11'), weekdayOf('2027-01-10')]).toEqual([0, 6]);
});

test('days are counted across months and leap years', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2026-12-31', '2027-01-07')).toBe(7);
});

test('a range includes both end days', () => {
  const range = { from: '2027-01-04', to: '2027-01-10' };
  const days = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'];
  expect(days.map((day) => isWithin(day, range))).toEqual([false, true, true, false]);
});
