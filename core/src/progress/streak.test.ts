import { expect, test } from 'vitest';
import { aDigest } from '../../test/digests';
import { weeklyStreak } from './streak';

const streakOn = (today, days) =>
  weeklyStreak(
    days.map((day) => aDigest(day)),
    today,
  );

test('the streak counts weeks in a row with a workout, across the new year', () => {
  expect(streakOn('2027-01-07', ['2027-01-05', '2027-01-04', '2027-01-03', '2026-12-21', '2026-12-07'])).toBe(
    3,
  );
});

test('a week cannot break the streak until it is over', () => {
  expect(streakOn('2027-01-10', ['2026-12-28', '2026-12-21'])).toBe(2);
  expect(streakOn('2027-01-11', ['2026-12-28', '2026-12-21'])).toBe(0);
});
