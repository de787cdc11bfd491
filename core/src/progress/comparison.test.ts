import { expect, test } from 'vitest';
import { aDigest } from '../../test/digests';
import { changeBetween, comparableWorkouts } from './comparison';
import { calendarPeriod, periodBefore } from './period';

const daysCompared = (starts, period, now) =>
  comparableWorkouts(
    starts.map((start) => aDigest(start)),
    { period, before: periodBefore(period), now: new Date(now).getTime() },
  ).map(({ day }) => day);

const lastWeek = ['2027-01-02', '2026-12-31', '2026-12-29', '2026-12-28'];
const thisWeek = calendarPeriod('week', '2027-01-05');

test('on a Tuesday the unfinished week meets only Monday and Tuesday of the week before', () => {
  expect(daysCompared(lastWeek, thisWeek, '2027-01-05T21:00')).toEqual(['2026-12-29', '2026-12-28']);
});

test('a morning is not held against an evening’s workout', () => {
  expect(daysCompared(lastWeek, thisWeek, '2027-01-05T08:00')).toEqual(['2026-12-28']);
});

test('a finished period meets the whole of the one before', () => {
  expect(daysCompared(lastWeek, thisWeek, '2027-01-11T08:00')).toEqual(lastWeek);
});

test('late in March the whole of February has elapsed, and none of March is counted twice', () => {
  const march = calendarPeriod('month', '2027-03-01');
  expect(daysCompared(['2027-03-01', '2027-02-28'], march, '2027-03-30T20:00')).toEqual(['2027-02-28']);
});

test.each([
  [100, 108, 'up', 8],
  [100, 0, 'down', 100],
  [1000, 1001, 'level', 0],
  [0, 0, 'level', 0],
  [0, 5, 'up', null],
])('from %d to %d is %s by %s percent', (before, now, direction, percent) => {
  expect(changeBetween(before, now)).toEqual({ direction, percent });
});
