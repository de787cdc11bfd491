import { expect, test } from 'vitest';
import { SECOND } from '../time/spans';
import { adjustRest, secondsLeft, startRest } from './rest';

const rest = startRest(0, 90);

test('a rest counts down from its deadline, and shows the time over after zero', () => {
  const left = [0, 0.5, 60, 90, 102].map((seconds) => secondsLeft(rest, seconds * SECOND));
  expect(left).toEqual([90, 90, 30, 0, -12]);
});

test('it moves in steps of 15 seconds, and never to before now', () => {
  expect(adjustRest(rest, 1, 0).endsAt).toBe(105 * SECOND);
  expect(adjustRest(rest, -1, 0).endsAt).toBe(75 * SECOND);
  expect(adjustRest(rest, -1, 80 * SECOND).endsAt).toBe(80 * SECOND);
});

test('after zero, 15 more seconds count from now', () => {
  expect(secondsLeft(adjustRest(rest, 1, 200 * SECOND), 200 * SECOND)).toBe(15);
});
