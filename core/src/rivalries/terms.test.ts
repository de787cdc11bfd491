import { expect, test } from 'vitest';
import { DAY } from '../time/spans';
import { startingTerms } from './terms';

test('a rematch keeps the metric and length, and invites the rivals who are friends', () => {
  const standings = [{ id: 'me' }, { id: 'theo' }, { id: 'stranger' }, null].map((lifter) => ({ lifter }));
  const earlier = { metric: 'muscle', muscle: 'back', startAt: 0, endAt: 20.4 * DAY, standings };
  expect(startingTerms('2027-01-07', [{ id: 'theo' }, { id: 'ines' }], earlier)).toEqual({
    metric: 'muscle',
    muscle: 'back',
    endDay: '2027-01-28',
    inviteeIds: ['theo'],
  });
});
