import { expect, test } from 'vitest';
import { SECOND } from '../time/spans';
import { cheerWait } from './cheers';

test('the first cheer of a workout needs no wait', () => {
  expect(cheerWait(null, 0)).toBe(0);
});

test('a sender can cheer a workout once every 60 s', () => {
  expect(cheerWait(0, 18 * SECOND)).toBe(42 * SECOND);
  expect(cheerWait(0, 60 * SECOND - 1)).toBe(1);
  expect(cheerWait(0, 60 * SECOND)).toBe(0);
});

test('a clock that went back never makes the wait longer than 60 s', () => {
  expect(cheerWait(600 * SECOND, 0)).toBe(60 * SECOND);
});
