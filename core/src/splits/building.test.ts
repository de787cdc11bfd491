import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aSplit } from '../../test/splitBuilders';
import { builtInExercise } from '../exercises/catalogue';
import { moveToWeekday, resizeWeek } from './building';
import { splitFormSchema } from './splitSchema';
import { STARTERS } from './starters';

const pushPullLegs = { rotation: STARTERS[0].rotation, newId: randomUUID };
const outline = (days) => days.map(({ name, weekday }) => `${name} ${weekday}`);

test('starters use only exercises from the catalogue', () => {
  const ids = STARTERS.flatMap(({ rotation }) => rotation.flatMap((day) => day.exerciseIds));
  expect(ids.filter((id) => !builtInExercise(id))).toEqual([]);
});

test('more days repeat the rotation and are spread over the week', () => {
  expect(outline(resizeWeek(aSplit().days, 4, pushPullLegs))).toEqual([
    'Push 0',
    'Pull 1',
    'Legs 3',
    'Push 4',
  ]);
});

test('days built from scratch are numbered', () => {
  expect(outline(resizeWeek([], 2, { rotation: [], newId: randomUUID }))).toEqual(['Day 1 0', 'Day 2 3']);
});

test('weekdays that the lifter picked stay when a day is added', () => {
  const { days } = aSplit();
  const picked = moveToWeekday(days, days[2], 6);
  expect(outline(resizeWeek(picked, 4, pushPullLegs))).toEqual(['Push 0', 'Pull 2', 'Legs 6', 'Push 1']);
});

test('moving a day onto a taken weekday swaps the two', () => {
  const { days } = aSplit();
  expect(outline(moveToWeekday(days, days[0], 4))).toEqual(['Push 4', 'Pull 2', 'Legs 0']);
});

test('however a starter is resized and moved, it can be saved', () => {
  const step = fc.record({ count: fc.integer({ min: 1, max: 7 }), weekday: fc.nat(6) });
  fc.assert(
    fc.property(fc.constantFrom(...STARTERS), fc.array(step), ({ name, rotation }, steps) => {
      let days = [];
      for (const { count, weekday } of steps) {
        days = resizeWeek(days, count, { rotation, newId: randomUUID });
        days = moveToWeekday(days, days[0], weekday);
        expect(splitFormSchema.parse({ name, days }).days).toHaveLength(count);
      }
    }),
  );
});
