import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { expect, test } from 'vitest';
import { formatTimeLeft } from './raceWords';
import { rivalryWords } from './rivalryWords';

const standing = (name, score, rank) => ({ lifter: name && { id: name, displayName: name }, score, rank });
const toNoor = (state, standings, unit = 'kg') =>
  rivalryWords({ metric: 'volume', state, standings, endAt: 0 }, 'Noor', unit);

test('a tie names every winner, the viewer first and a deleted account as a former member', () => {
  const standings = [
    standing('Ines', 4, 1),
    standing('Noor', 4, 1),
    standing(null, 4, 1),
    standing('Lou', 1, 4),
  ];
  expect(toNoor('ended', standings).headline()).toBe('You, Ines and Former member share the win');
});

test('the gap to the next rival is in the viewer’s unit', () => {
  const words = toNoor('active', [standing('Theo', 300, 1), standing('Noor', 200, 2)], 'lb');
  expect([words.place, words.headline()]).toEqual(['2nd of 2', '220 lb behind Theo']);
});

test('the last two days are counted in hours, and the last hour in minutes', () => {
  expect([3.9 * DAY, 47.5 * HOUR, 0.5 * MINUTE, -1].map(formatTimeLeft)).toEqual([
    '3 days left',
    '47 h left',
    '1 min left',
    'Time’s up',
  ]);
});
