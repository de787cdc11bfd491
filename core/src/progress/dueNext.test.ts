import { expect, test } from 'vitest';
import { aDigest } from '../../test/digests';
import { shiftDay } from '../time/day';
import { dueNext } from './dueNext';

const ROUTINES = {
  push: ['bench-press', 'overhead-press', 'dip'],
  pushWithFlyes: ['bench-press', 'overhead-press', 'chest-fly'],
  pull: ['pull-up', 'barbell-row'],
  legs: ['squat', 'leg-press'],
  arms: ['dumbbell-curl', 'triceps-pushdown'],
};

const dueAfter = (oldestFirst) =>
  dueNext(
    oldestFirst
      .split(' ')
      .map((name, n) =>
        aDigest(shiftDay('2026-12-01', n), {
          name,
          sets: ROUTINES[name].map((exerciseId) => ({ exerciseId })),
        }),
      )
      .reverse(),
  );

test('nothing is due before the first workout, and after it that workout again', () => {
  expect(dueNext([])).toBeUndefined();
  expect(dueAfter('push').name).toBe('push');
});

test('until a routine has come round twice, the one that has waited longest is due', () => {
  expect(dueAfter('push pull legs').name).toBe('push');
});

test('what has tended to follow the last workout is due, so a one-off is not', () => {
  expect(dueAfter('push pull legs arms push pull legs push').name).toBe('pull');
  expect(dueAfter('push pull push pull push arms push').name).toBe('pull');
});

test('a routine is offered as it was last done, also with an exercise swapped', () => {
  expect(dueAfter('legs push legs pushWithFlyes legs')).toMatchObject({
    name: 'pushWithFlyes',
    day: '2026-12-04',
  });
});
