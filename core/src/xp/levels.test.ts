import { expect, test } from 'vitest';
import { levelProgress } from './levels';

test.each([
  [0, 1, 'beginner'],
  [399, 1, 'beginner'],
  [400, 2, 'beginner'],
  [2450, 4, 'beginner'],
  [2500, 5, 'bronze'],
  [10_000, 10, 'silver'],
  [22_500, 15, 'gold'],
  [40_000, 20, 'platinum'],
  [159_999, 39, 'diamond'],
  [160_000, 40, 'mythic'],
])('%i XP is level %i, %s', (xp, level, tier) => {
  expect(levelProgress(xp)).toMatchObject({ level, tier });
});

test('the XP bar runs from this level to the next', () => {
  expect(levelProgress(16_000)).toMatchObject({ level: 12, xpToNext: 900, fraction: 0.64 });
  expect(levelProgress(76)).toMatchObject({ xpToNext: 324, fraction: 0.19 });
});
