import { expect, test } from 'vitest';
import { createNumberReader } from './numbers';

const read = (cell, others = [], separator = ';') =>
  createNumberReader([cell, ...others], separator)(cell, 2);

test.each([
  ['62,5', 62.5],
  ['1,035.5', 1035.5],
  ['1.035,5', 1035.5],
  ['1\u00a0035,5', 1035.5],
  ['1.4E+02', 140],
  ['１４０', 140],
  ['135 lbs', 135],
  ['', 0],
  ['Infinity', NaN],
  ['0x10', NaN],
  ['1.2.3', NaN],
])('“%s” reads as %d', (cell, value) => {
  expect(read(cell)).toBe(value);
});

test('the file’s other numbers say what a mark before three digits means', () => {
  expect(read('1.035', ['62,5'])).toBe(1035);
  expect(read('1.035', ['62.5'])).toBe(1.035);
  expect(read('1,035', ['62.5'])).toBe(1035);
});

test('with none to go by, only the apps’ own form is taken on trust', () => {
  expect(read('61.235', [], ',')).toBe(61.235);
  expect(() => read('1.035')).toThrow(/ambiguous/);
  expect(() => read('1.035', ['62,5', '62.5'])).toThrow(/ambiguous/);
});
