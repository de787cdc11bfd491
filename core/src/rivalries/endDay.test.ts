import { expect, test } from 'vitest';
import { isValidEndDay } from './endDay';

test('a rivalry ends 1 to 8 weeks ahead', () => {
  const days = ['2027-01-13', '2027-01-14', '2027-03-04', '2027-03-05'];
  expect(days.map((day) => isValidEndDay(day, '2027-01-07'))).toEqual([false, true, true, false]);
});
