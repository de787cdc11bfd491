import { expect, test } from 'vitest';
import { isDatabaseAway } from './errors';

test.each([
  ['EPIPE', true],
  ['ENOSPC', false],
])('isDatabaseAway for a write that fails with %s is %s', (code, expected) => {
  expect(isDatabaseAway(Object.assign(new Error(code), { code, syscall: 'write' }))).toBe(expected);
});
