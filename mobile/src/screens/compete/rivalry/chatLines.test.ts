import { dateOf } from '@rackmates/core/time/day';
import { expect, test } from 'vitest';
import { chatLines } from './chatLines';

const [me, theo] = [{ id: 'me' }, { id: 'theo' }];
const message = (id, author, day) => ({ id, author, body: id, createdAt: dateOf(day).getTime() });

test('a message shows once while it is both queued and heard back', () => {
  const outgoing = [{ id: 'a', isWaiting: true }, { id: 'b' }, { id: 'b' }, { id: 'c', isWaiting: true }];
  const lines = chatLines([message('a', me, '2027-01-07')], outgoing, me, '2027-01-07');
  expect(lines.map(({ id, isWaiting = false }) => [id, isWaiting])).toEqual([
    ['c', true],
    ['b', false],
    ['a', false],
  ]);
});

test('a run of one author’s lines breaks at a new day', () => {
  const messages = [
    message('c', theo, '2027-01-07'),
    message('b', theo, '2027-01-06'),
    message('a', theo, '2027-01-06'),
  ];
  expect(chatLines(messages, [], me, '2027-01-07')).toMatchObject([
    { opensDay: true, opensRun: true, closesRun: true },
    { opensDay: false, opensRun: false, closesRun: true },
    { opensDay: true, opensRun: true, closesRun: false },
  ]);
});
