import { digestWorkout } from '@rackmates/core/workouts/digest';
import { edits } from '@rackmates/mobile/src/store/live/editorSlice';
import { selectEditor } from '@rackmates/mobile/src/store/live/selectors';
import { expect } from 'vitest';
import { accountOnServer } from '../support/accountOnServer';
import { liveScreen } from '../support/liveScreen';
import { test } from '../support/phoneTest';

test('Entry: 65,5 for 5 reps is 65.5 kg and a volume of 327.5', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log('65,5', 5);
  const workout = await screen.finish();
  expect([workout.sets[0].weightKg, digestWorkout(workout).volumeKg]).toEqual([65.5, 327.5]);
});

test('Entry: typing 1 then 2 over a prefilled 60 gives 12', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(60, 5);
  screen.type('load', '12');
  screen.check();
  expect(screen.shownWeights()).toEqual([60, 12]);
});

test.for([
  [13.75, 'kg'],
  [42.5, 'lb'],
] as const)(
  'Entry: accepting the prefill after %d %s logs the same weight again',
  async ([weight, unit], { phone }) => {
    const screen = liveScreen(phone);
    screen.switchTo(unit);
    await screen.add('lateral-raise');
    screen.log(weight, 10);
    const first = await screen.finish();
    await screen.add('lateral-raise');
    expect(screen.shownWeights()).toEqual([weight]);
    screen.check();
    expect((await screen.finish()).sets).toMatchObject([{ weightKg: first.sets[0].weightKg, isPr: false }]);
  },
);

test('Entry: Finish with 1 of 15 rows checked saves one set', async ({ phone, lifter }) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press', 'squat', 'deadlift', 'barbell-row', 'dip');
  screen.log(60, 5);
  expect(screen.rows()).toHaveLength(15);
  await screen.finish();
  await phone.sync();
  expect((await accountOnServer(lifter.api)).workouts).toMatchObject([
    { state: 'finished', sets: [{ weightKg: 60 }] },
  ]);
});

test('Entry: the same exercise added twice is two blocks with one record', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(60, 5);
  await screen.add('bench-press');
  screen.log(60, 5);
  expect((await screen.finish()).sets).toMatchObject([
    { block: 0, isPr: true },
    { block: 1, isPr: false },
  ]);
});

test('Entry: a weight or reps out of range logs nothing, and what was typed stays', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(60, 101);
  expect(selectEditor(phone.state).typing).toMatchObject({ field: 'reps', text: '101', refused: true });
  screen.send(edits.erased());
  screen.type('load', 1001);
  screen.check();
  expect(selectEditor(phone.state).typing).toMatchObject({ field: 'load', text: '1001', refused: true });
  expect(screen.rows()).toMatchObject([{ load: { kg: 60 }, reps: 10, completedAt: null }]);
});

test('Units: 225 lb is 225 lb and one PR after a sync and a switch to kg and back', async ({
  phone,
  addPhone,
}) => {
  const screen = liveScreen(phone);
  screen.switchTo('lb');
  await screen.add('bench-press');
  screen.log(225, 5);
  await screen.finish();
  await phone.sync();

  const next = liveScreen(await addPhone());
  next.switchTo('kg');
  await next.add('bench-press');
  expect(next.shownWeights()).toEqual([102]);
  next.check();
  next.switchTo('lb');
  next.log(225, 5);
  expect(next.shownWeights()).toEqual([225, 225]);
  expect(next.rows()).toMatchObject([{ isPr: false }, { isPr: false }]);
});

test('Units: after a switch to lb mid-workout, 115 is stored as 52.163 kg and earlier rows are converted', async ({
  phone,
}) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(50, 5);
  screen.switchTo('lb');
  screen.log(115, 5);
  expect(screen.shownWeights()).toEqual([110, 115]);
  expect((await screen.finish()).sets.map((set) => set.weightKg)).toEqual([50, 52.163123]);
});
