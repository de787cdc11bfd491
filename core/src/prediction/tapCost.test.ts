import { expect, test } from 'vitest';
import { replayHistory } from './replay';
import { dockTaps, usualTaps } from './tapCost';

const offer = {
  prefill: { weight: 80, reps: 8 },
  weightKeys: [75, 77.5, 80, 82.5, 85],
  repKeys: [6, 7, 8, 9],
};

test.each([
  ['the prefill', { weight: 80, reps: 8 }, 1, 1],
  ['the prefill, though it is a record', { weight: 80, reps: 8, isGold: true }, 1, 1],
  ['other reps on a key', { weight: 80, reps: 7 }, 1, 3],
  ['other reps on a gold key', { weight: 80, reps: 9, isGold: true }, 2, 3],
  ['another weight on a key', { weight: 82.5, reps: 7 }, 2, 8],
  ['a typed weight', { weight: 100, reps: 8 }, 5, 5],
  ['a typed weight, Next and a rep key', { weight: 100, reps: 6 }, 6, 7],
  ['a typed weight and typed reps', { weight: 40, reps: 20 }, 7, 7],
])('taps for %s', (_, set, byDock, byUsualDesign) => {
  expect(dockTaps(offer, { isGold: false, ...set })).toBe(byDock);
  expect(usualTaps(offer.prefill, set)).toBe(byUsualDesign);
});

test('a replay counts an exercise from its second workout, and knows only earlier sets', () => {
  const row = (workout, exercise, weight, reps) => ({ workout, exercise, weight, unit: 'kg', reps });
  const history = [
    row('1', 'Squat', 100, 5),
    row('1', 'Squat', 100, 5),
    row('2', 'Squat', 100, 6),
    row('2', 'Dip', 0, 10),
    row('2', 'Squat', 171, 6),
  ];
  expect(replayHistory(history)).toEqual({ sets: 2, taps: 2 + 7, usualTaps: 3 + 7 });
});
