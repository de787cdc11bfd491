import { expect, test } from 'vitest';
import { aBlock, aDraft, kg, START } from '../../test/liveBuilders';
import { toKg } from '../weights/units';
import { rowsOf } from './draft';
import { applyTyping, erase, nudge, pressKey } from './typing';

const draft = aDraft(aBlock('a', [60, { completedAt: START }]));
const typed = (keys, options = {}) =>
  [...keys].reduce(pressKey, {
    rowId: 'a1',
    field: 'load',
    unit: 'kg',
    text: null,
    refused: false,
    ...options,
  });
const stands = (typing) => applyTyping(draft, typing) !== null;

test('a weight has one decimal mark, either one, and two decimals', () => {
  const texts = ['65,5', '1.2.5', '13.755', '.5', '007'].map((keys) => typed(keys).text);
  expect(texts).toEqual(['65.5', '1.25', '13.75', '0.5', '7']);
});

test('weight must be 0–1000 kg and reps 1–100', () => {
  expect(['0', '1000', '1000.01'].map((keys) => stands(typed(keys)))).toEqual([true, true, false]);
  expect(['2204', '2205'].map((keys) => stands(typed(keys, { unit: 'lb' })))).toEqual([true, false]);
  const reps = ['0', '1', '100', '101', '8.5'].map((keys) => stands(typed(keys, { field: 'reps' })));
  expect(reps).toEqual([false, true, true, false, false]);
});

test('a minus sign from a hardware keyboard is refused, and not quietly dropped', () => {
  expect(stands(typed('-5'))).toBe(false);
});

test('a set still to do may be left empty, and a logged one may not', () => {
  expect([stands(erase(typed(''))), stands(erase(typed('', { rowId: 'a2' })))]).toEqual([true, false]);
});

test('a field that was opened but not typed into keeps its stored kilograms', () => {
  const converted = aDraft(aBlock('a', [{ load: { kg: toKg(225, 'lb'), typedIn: 'lb' } }]));
  expect(applyTyping(converted, typed(''))).toBe(converted);
});

test('the step keys move the shown weight by one small plate a side, and stop at zero', () => {
  const [row] = rowsOf(draft);
  expect(nudge(typed(''), row, 1).text).toBe('62.5');
  expect(nudge(typed('', { unit: 'lb' }), row, 1).text).toBe('137');
  expect(nudge(typed(''), { ...row, load: kg(1) }, -1).text).toBe('0');
});
