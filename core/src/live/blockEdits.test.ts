import { expect, test } from 'vitest';
import { aBlock, aDraft, START } from '../../test/liveBuilders';
import { joinBlocks, moveBlock, removeBlock, replaceBlock, splitSuperset } from './blockEdits';

const layout = (draft) => draft.blocks.map((block) => `${block.id}${block.superset ?? ''}`).join(' ');
const four = aDraft(...['a', 'b', 'c', 'd'].map((id) => aBlock(id, [60])));
const paired = joinBlocks(four, ['b', 'c']);

test('joining an exercise to a superset makes one superset of them all', () => {
  expect(layout(paired)).toBe('a b0 c0 d');
  expect(layout(joinBlocks(paired, ['c', 'd']))).toBe('a b0 c0 d0');
  expect(layout(splitSuperset(paired, 0))).toBe('a b c d');
});

test('moving an exercise never splits a superset', () => {
  expect(layout(moveBlock(paired, 'a', 1))).toBe('b0 c0 a d');
  expect(layout(moveBlock(paired, 'b', 1))).toBe('a c0 b0 d');
  expect(layout(moveBlock(paired, 'c', 1))).toBe('a d b0 c0');
  expect(layout(moveBlock(paired, 'a', -1))).toBe('a b0 c0 d');
});

test('one exercise is no superset', () => {
  expect(layout(removeBlock(paired, 'b'))).toBe('a c d');
});

test('replacing an exercise leaves its logged sets with the exercise that they were done on', () => {
  const squat = aBlock('s', [100], { exerciseId: 'squat' });
  expect(layout(replaceBlock(paired, 'b', squat))).toBe('a s0 c0 d');
  const begun = replaceBlock(aDraft(aBlock('a', [{ completedAt: START }, 60])), 'a', squat);
  expect(begun.blocks.map((block) => [block.exerciseId, block.rows.length])).toEqual([
    ['bench-press', 1],
    ['squat', 1],
  ]);
});
