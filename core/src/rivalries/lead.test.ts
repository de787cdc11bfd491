import { expect, test } from 'vitest';
import { leadChange } from './lead';

test.each([
  [-5, 3, 'tookLead'],
  [0, 3, 'tookLead'],
  [2, 3, 'ahead'],
  [-1, 0, 'drewLevel'],
  [0, 0, 'level'],
  [-5, -1, 'behind'],
])('a workout that turns a margin of %d into %d reads as %s', (marginBefore, marginAfter, change) => {
  expect(leadChange({ marginBefore, marginAfter })).toBe(change);
});
