import { expect, test } from 'vitest';
import { aDigest } from '../../../../core/test/digests';
import { logRows } from './logRows';

const digests = ['2027-01-06', '2027-01-04', '2027-01-02'].map((day) => aDigest(day));
const typesWhenOpenFrom = (day) =>
  logRows(digests, day, false)
    .map(({ type }) => type)
    .join(' ');

test('workouts stand under their week', () => {
  expect(typesWhenOpenFrom(null)).toBe('week workout workout week workout');
});

test('workouts before the free window stay listed, locked, under one gate', () => {
  expect(typesWhenOpenFrom('2027-01-05')).toBe('week workout gate locked week locked');
  expect(typesWhenOpenFrom('2027-01-04')).toBe('week workout workout gate week locked');
});

test('a week shows no totals until all of it is loaded', () => {
  const counts = (hasMore) =>
    logRows(digests, null, hasMore).flatMap((row) => (row.type === 'week' ? [row.totals?.workouts] : []));
  expect(counts(true)).toEqual([2, undefined]);
  expect(counts(false)).toEqual([2, 1]);
});
