import { expect, test } from 'vitest';
import { aDigest } from '../../test/digests';
import { barsOf, barUnit, periodOfBar } from './bars';

test.each([
  ['2027-01-04', '2027-01-10', 7, 'day'],
  ['2026-12-01', '2026-12-31', 31, 'day'],
  ['2026-10-05', '2027-01-03', 13, 'week'],
  ['2026-01-01', '2026-12-31', 12, 'month'],
  ['2013-05-20', '2027-01-07', 15, 'year'],
])('%s to %s is drawn as %i bars of a %s', (from, to, bars, unit) => {
  expect(barUnit({ from, to })).toBe(unit);
  expect(barsOf([], { from, to })).toHaveLength(bars);
});

test('a bar at the edge of a range holds only the days inside it', () => {
  const [monday, wednesday] = [aDigest('2026-11-02'), aDigest('2026-11-04')];
  const [first] = barsOf([wednesday, monday], { from: '2026-11-04', to: '2026-12-31' });
  expect(first).toMatchObject({ from: '2026-11-04', to: '2026-11-08', workouts: [wednesday] });
});

test('a bar opens into exactly the days that it counts', () => {
  expect(periodOfBar({ from: '2026-11-01', to: '2026-11-30' }, 'month').kind).toBe('month');
  const cutShort = { from: '2026-11-04', to: '2026-11-30' };
  expect(periodOfBar(cutShort, 'month')).toEqual({ kind: 'custom', ...cutShort });
});
