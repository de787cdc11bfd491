import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chaseOf, rankBy } from './ranks';

const scoreOf = ({ score }) => score;
const ranked = (scores) =>
  rankBy(
    scores.map((score) => ({ score })),
    scoreOf,
  );

test('ties rank 1, 1, 3', () => {
  expect(ranked([10, 30, 30]).map(({ rank }) => rank)).toEqual([1, 1, 3]);
});

test('a rank is one more than the number of higher scores', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), (scores) => {
      for (const { score, rank } of ranked(scores)) {
        expect(rank).toBe(1 + scores.filter((other) => other > score).length);
      }
    }),
  );
});

test('everyone chases the next one up, and the leader watches the closest', () => {
  const chases = (rows) =>
    rows.map((row) => chaseOf(rows, row, scoreOf)).map((chase) => chase && `${chase.kind} ${chase.gap}`);
  expect(chases(ranked([90, 50, 50, 20]))).toEqual(['ahead 40', 'behind 40', 'behind 40', 'behind 30']);
  expect(chases(ranked([50, 50]))).toEqual(['level 0', 'level 0']);
  expect(chases(ranked([50]))).toEqual([null]);
});
