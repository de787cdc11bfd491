import { describe, expect, test } from 'vitest';
import {
  admitCustomExercise,
  customSlotsLeft,
  firstOpenDay,
  isDayLocked,
  isPremiumAt,
  maySaveSplit,
} from './gates';

const anExercise = (overrides = {}) => ({
  createdAt: 500,
  deletedAt: null,
  historyOnly: false,
  ...overrides,
});

test('premium holds until its expiry, with no word from the server', () => {
  expect(isPremiumAt({ premiumUntil: 1000 }, 999)).toBe(true);
  expect(isPremiumAt({ premiumUntil: 1000 }, 1000)).toBe(false);
  expect(isPremiumAt({ premiumUntil: null }, 0)).toBe(false);
});

test('a free lifter cannot view a day older than 90 days', () => {
  const firstOpen = firstOpenDay(false, '2027-01-07');
  expect(isDayLocked('2026-10-09', firstOpen)).toBe(false);
  expect(isDayLocked('2026-10-08', firstOpen)).toBe(true);
});

test('a premium lifter can view any day', () => {
  expect(isDayLocked('1999-01-01', firstOpenDay(true, '2027-01-07'))).toBe(false);
});

test('three custom exercises means three that are neither deleted nor history-only', () => {
  const two = [anExercise(), anExercise(), anExercise({ deletedAt: 1 }), anExercise({ historyOnly: true })];
  expect(customSlotsLeft(false, two)).toBe(1);
  expect(customSlotsLeft(false, [...two, anExercise()])).toBe(0);
  expect(customSlotsLeft(false, [...two, ...two])).toBe(0);
  expect(customSlotsLeft(true, [...two, ...two])).toBe(Infinity);
});

describe('a custom exercise that reaches the server', () => {
  const isKeptWhole = (arrival = {}, exercise = anExercise()) =>
    !admitCustomExercise(exercise, {
      account: { premiumUntil: null },
      slotsTaken: 3,
      stored: undefined,
      now: 2000,
      ...arrival,
    }).historyOnly;
  const lapsed = { premiumUntil: 1000 };

  test('is kept whole as a free lifter’s third, and as history-only as their fourth', () => {
    expect(isKeptWhole({ slotsTaken: 2 })).toBe(true);
    expect(isKeptWhole({ slotsTaken: 3 })).toBe(false);
  });

  test('is kept whole if it was made while premium, even when it arrives after the lapse', () => {
    expect(isKeptWhole({ account: lapsed }, anExercise({ createdAt: 999 }))).toBe(true);
    expect(isKeptWhole({ account: lapsed }, anExercise({ createdAt: 1001 }))).toBe(false);
  });

  test('keeps its place in the picker when it is edited after a lapse', () => {
    expect(isKeptWhole({ account: lapsed, slotsTaken: 9, stored: anExercise() })).toBe(true);
  });

  test('counts as newly created when it is brought back', () => {
    const stored = anExercise({ deletedAt: 600 });
    expect(isKeptWhole({ account: lapsed, stored })).toBe(false);
    expect(isKeptWhole({ account: { premiumUntil: 3000 }, stored })).toBe(true);
  });
});

test('saving a split needs premium, and deleting one does not', () => {
  expect(maySaveSplit(true, { deletedAt: null })).toBe(true);
  expect(maySaveSplit(false, { deletedAt: null })).toBe(false);
  expect(maySaveSplit(false, { deletedAt: 1 })).toBe(true);
});
