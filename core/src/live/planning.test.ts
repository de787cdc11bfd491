import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aWorkout } from '../../test/builders';
import { aDraft, kg } from '../../test/liveBuilders';
import { builtInExercise } from '../exercises/catalogue';
import { rowsOf } from './draft';
import { planBlock, repeatWorkout } from './planning';

const after = (...workouts) => ({
  past: { 'bench-press': workouts.map(({ id, ...workout }) => ({ workoutId: id, ...workout })) },
  unit: 'kg',
  newId: randomUUID,
});
const repeat = (workout, planner) => repeatWorkout(aDraft(), workout, builtInExercise, planner);

const heavy = aWorkout({
  name: 'Heavy day',
  sets: [
    { weightKg: 40, label: 'warmup' },
    { weightKg: 100, reps: 3, label: 'failure', isPr: true, rpe: 10 },
  ],
});
const light = aWorkout({ name: 'Chest', sets: [{ weightKg: 70, reps: 10 }] });

test('a new exercise arrives with last time’s rows, but not with how they went', () => {
  expect(planBlock(builtInExercise('bench-press'), after(heavy, light)).rows).toMatchObject([
    { load: kg(40), label: 'warmup' },
    { load: kg(100), reps: 3, label: null, isPr: false, rpe: null, completedAt: null },
  ]);
});

test('a first exercise has one empty row, whose weight is 0 if it is a bodyweight one', () => {
  expect(planBlock(builtInExercise('squat'), after()).rows).toMatchObject([{ load: null, reps: null }]);
  expect(planBlock(builtInExercise('pull-up'), after()).rows).toMatchObject([{ load: kg(0) }]);
});

test('a repeated workout brings its own numbers, beside those of last time', () => {
  expect(rowsOf(repeat(heavy, after(light, heavy)))).toMatchObject([
    { load: kg(40), lastTime: null, filledBy: 'plan' },
    { load: kg(100), lastTime: { load: kg(70), reps: 10 }, filledBy: 'plan' },
  ]);
});

test('a repeated workout keeps a name that the lifter gave it, and otherwise goes on naming itself', () => {
  expect([repeat(heavy, after(heavy)).name, repeat(light, after(light)).name]).toEqual(['Heavy day', null]);
});
