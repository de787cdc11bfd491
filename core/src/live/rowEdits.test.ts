import { expect, test } from 'vitest';
import { aBlock, aDraft, kg, START } from '../../test/liveBuilders';
import { rowNumber, rowsOf } from './draft';
import { addWarmUps, fillRow } from './rowEdits';

const weights = (draft) => rowsOf(draft).map((row) => row.load?.kg);

test('a changed weight carries to the untouched rows below that held the same weight', () => {
  const draft = aDraft(aBlock('a', [60, 60, 60, 50, 60]), aBlock('b', [60]));
  expect(weights(fillRow(draft, 'a2', { load: kg(65) }))).toEqual([60, 65, 65, 50, 65, 60]);
});

test('it does not carry to a row that is done, or that the lifter filled in', () => {
  const draft = aDraft(aBlock('a', [60, { completedAt: START }, { filledBy: 'lifter' }, 60]));
  expect(weights(fillRow(draft, 'a1', { load: kg(65) }))).toEqual([65, 60, 60, 65]);
});

test('an edit leaves every other row and block as the same object', () => {
  const draft = aDraft(aBlock('a', [60, 70]), aBlock('b', [60]));
  const edited = fillRow(draft, 'a1', { load: kg(65) });
  expect(edited.blocks[0].rows[1]).toBe(draft.blocks[0].rows[1]);
  expect(edited.blocks[1]).toBe(draft.blocks[1]);
});

test('new warm-ups replace those still to do, and the first working set is still set 1', () => {
  const draft = aDraft(aBlock('a', [{ label: 'warmup', load: kg(30) }, 100, 100]));
  const ramp = [20, 60].map((weight) => ({ id: `w${weight}`, load: kg(weight), reps: 5 }));
  const rows = rowsOf(addWarmUps(draft, 'a', ramp));
  expect(rows.map((row) => row.load.kg)).toEqual([20, 60, 100, 100]);
  expect(rows.map((_, index) => rowNumber(rows, index))).toEqual([1, 2, 1, 2]);
  expect(rows.map((row) => row.filledBy)).not.toContain('guess');
});
