import { HOUR, MINUTE } from '@rackmates/core/time/spans';
import { expect, test } from 'vitest';
import { formatAgo, formatNearDay } from './dates';
import { formatClock, formatDuration } from './durations';
import { formatCompact, formatCount, formatOrdinal } from './numbers';
import { formatNames } from './words';

test('clocks and durations grow an hours part when they need one', () => {
  expect([0, 74, 3761].map(formatClock)).toEqual(['0:00', '1:14', '1:02:41']);
  expect([0, 10_000, 57 * MINUTE, 68 * MINUTE].map(formatDuration)).toEqual([
    '0 min',
    '1 min',
    '57 min',
    '1 h 08',
  ]);
});

test('large figures shorten without reading 1000K', () => {
  expect([850, 112_480, 999_600, 12_000_000].map(formatCompact)).toEqual(['850', '112K', '1M', '12M']);
});

test('counts, places and lists read as English', () => {
  expect([1, 2].map((count) => formatCount(count, 'set'))).toEqual(['1 set', '2 sets']);
  expect([1, 2, 3, 4, 11, 22, 113].map(formatOrdinal).join()).toBe('1st,2nd,3rd,4th,11th,22nd,113th');
  expect(formatNames(['A', 'B', 'C', 'D'], 2)).toBe('A, B +2');
});

test('recent moments are told by their age, and distant days with their year', () => {
  const now = new Date(2027, 0, 7, 18).getTime();
  const ages = [-MINUTE, 12 * MINUTE, 2 * HOUR, 25 * HOUR];
  expect(ages.map((age) => formatAgo(now - age, now))).toEqual([
    'Just now',
    '12 min ago',
    '2 h ago',
    'Yesterday',
  ]);
  expect(formatNearDay('2026-01-06', '2027-01-07')).toContain('2026');
});
