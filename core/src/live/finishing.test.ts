import { expect, test } from 'vitest';
import { aBlock, aDraft, START } from '../../test/liveBuilders';
import { HOUR, MINUTE } from '../time/spans';
import { nameOf } from './draft';
import { countTypedOpenRows, finishDraft } from './finishing';
import { fillRow } from './rowEdits';

const draft = aDraft(
  aBlock('a', [{ completedAt: START + 50 * MINUTE }, 60]),
  aBlock('b', [60], { muscle: 'quads' }),
);

test('Finish drops unchecked rows, and the workout is named after what was done', () => {
  const finished = finishDraft(draft, START + HOUR);
  expect(finished).toMatchObject({
    state: 'finished',
    endedAt: START + HOUR,
    blocks: [{ rows: [{ id: 'a1' }] }],
  });
  expect([nameOf(draft), nameOf(finished)]).toEqual(['Full body', 'Chest']);
});

test('Finish asks first only when the lifter typed into an unchecked row', () => {
  expect(countTypedOpenRows(draft)).toBe(0);
  expect(countTypedOpenRows(fillRow(draft, 'a1', { reps: 6 }))).toBe(0);
  expect(countTypedOpenRows(fillRow(draft, 'a2', { reps: 6 }))).toBe(1);
});

test('at 4 hours a workout is finished at its last completed set, or discarded if it has none', () => {
  expect(finishDraft(draft, START + 4 * HOUR)).toMatchObject({
    state: 'finished',
    endedAt: START + 50 * MINUTE,
  });
  expect(finishDraft(aDraft(aBlock('a', [60])), START + 4 * HOUR).state).toBe('discarded');
});

test('a clock that was set back does not end a workout before its start', () => {
  expect(finishDraft(draft, START - HOUR).endedAt).toBe(START);
});
