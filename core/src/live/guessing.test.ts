import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { aBlock, aDraft, kg, START } from '../../test/liveBuilders';
import { builtInExercise } from '../exercises/catalogue';
import { patchRow, rowsOf } from './draft';
import { freshGuess, previewNextRow } from './guessing';
import { planBlock } from './planning';
import { fillRow, removeRow } from './rowEdits';

function after(...sets) {
  const past = { 'bench-press': [aWorkout({ sets })] };
  const draft = aDraft(planBlock(builtInExercise('bench-press'), { past, unit: 'kg', newId: randomUUID }));
  const guessIn = (edited) => freshGuess(edited, edited.blocks[0], past, 'kg');
  return { draft, guessIn, ids: rowsOf(draft).map((row) => row.id) };
}
const lifted = (draft, id, weight) => patchRow(draft, id, { load: kg(weight), completedAt: START });

test('the next row follows what was just lifted, unless the lifter filled it in', () => {
  const { draft, guessIn, ids } = after({ weightKg: 80 }, { weightKg: 80 });
  const heavier = lifted(draft, ids[0], 85);
  expect(guessIn(heavier)).toMatchObject({ rowId: ids[1], load: kg(85) });
  expect(guessIn(fillRow(heavier, ids[1], { reps: 6 }))).toBeNull();
});

test('skipping or removing a row leaves the others as they were', () => {
  const { draft, guessIn, ids } = after({ weightKg: 40 }, { weightKg: 60 }, { weightKg: 80 });
  expect(guessIn(lifted(draft, ids[1], 60))).toBeNull();
  expect(guessIn(removeRow(draft, ids[0]))).toBeNull();
});

test('another warm-up weight does not change the working weight', () => {
  const { draft, guessIn, ids } = after({ weightKg: 40, label: 'warmup' }, { weightKg: 80 });
  expect(guessIn(lifted(draft, ids[0], 50))).toBeNull();
});

test('the empty rows of a first exercise take the set just done', () => {
  const block = aBlock('a', [
    { completedAt: START, label: 'warmup' },
    { load: null, reps: null },
  ]);
  expect(freshGuess(aDraft(block), block, { 'bench-press': [] }, 'kg')).toEqual({
    rowId: 'a2',
    load: kg(60),
    reps: 5,
  });
});

test('previewNextRow after a warm-up returns the warm-up load, as the appended row would', () => {
  const past = { 'bench-press': [aWorkout({ sets: [{ weightKg: 60 }, { weightKg: 80 }] })] };
  const block = aBlock('a', [{ completedAt: START, label: 'warmup' }]);
  expect(previewNextRow(aDraft(block), block, past, 'kg').load).toEqual(kg(60));
});
