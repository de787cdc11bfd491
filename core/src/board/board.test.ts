import { expect, test } from 'vitest';
import { passedWith, rankBoard } from './board';

const week = { samePointLastWeek: 100, endsAt: 200 };
const entry = (id, xp, xpAtSamePointLastWeek = 0, since = 0) => ({
  lifter: { id },
  xp,
  workouts: 1,
  xpAtSamePointLastWeek,
  since,
});
const moves = (entries) =>
  rankBoard(entries, week).map(({ lifter, rank, moved }) => [lifter.id, rank, moved]);

test('the arrow compares a rank with the one at the same point last week', () => {
  expect(moves([entry('a', 300, 10), entry('b', 200, 20), entry('c', 100, 30)])).toEqual([
    ['a', 1, 2],
    ['b', 2, 0],
    ['c', 3, -2],
  ]);
});

test('someone new has no arrow and is left out of last week’s ranking', () => {
  expect(moves([entry('old', 300, 10), entry('new', 200, 999, 150)])).toEqual([
    ['old', 1, 0],
    ['new', 2, null],
  ]);
});

test('an earlier week leaves out friends made since', () => {
  expect(moves([entry('old', 10), entry('later', 500, 0, 250)])).toEqual([['old', 1, 0]]);
});

test('a workout passes those who were level or ahead without it, and have trained', () => {
  const rows = rankBoard(
    [entry('top', 90), entry('me', 80), entry('level', 80), entry('caught', 60), entry('idle', 0)],
    week,
  );
  expect(passedWith(80, rows[1], rows)).toEqual([{ id: 'caught' }]);
  expect(passedWith(19, rows[1], rows)).toEqual([]);
});
