import { edits } from '@rackmates/mobile/src/store/live/editorSlice';
import { selectBests } from '@rackmates/mobile/src/store/records/selectors';
import { userRoutes } from '@rackmates/core/users/contract';
import { expect } from 'vitest';
import { liveScreen } from '../support/liveScreen';
import { test } from '../support/phoneTest';

test('Records: of sets that tie, only the first is a PR', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('squat');
  for (let set = 0; set < 3; set += 1) screen.log(100, 5);
  await screen.add('bench-press');
  screen.log(87.5, 2);
  screen.log(80, 5);
  expect(screen.rows().map((row) => row.isPr)).toEqual([true, false, false, true, false]);
});

test('Records: 860 after a best of 90 is asked about before it counts, on a new set or a logged one', async ({
  phone,
}) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(90, 5);
  screen.type('load', 860, screen.rows()[0].id);
  expect(screen.send(edits.typingDone()).slips).toMatchObject([{ kind: 'max_weight' }]);
  screen.send(edits.erased());
  expect(screen.log(860, 5).slips).toMatchObject([{ kind: 'max_weight' }]);
  expect(selectBests(phone.state)['bench-press'].max_weight).toBe(90);
  expect((await screen.finish()).sets).toMatchObject([{ weightKg: 86 }]);
});

test('Records: Pull Up 0 × 8 and then 0 × 12 is a reps record of 12, with no "0 kg"', async ({ phone }) => {
  const screen = liveScreen(phone);
  for (const reps of [8, 12]) {
    await screen.add('pull-up');
    screen.log(0, reps);
    expect((await screen.finish()).sets).toMatchObject([{ isPr: true }]);
  }
  expect(selectBests(phone.state)).toEqual({ 'pull-up': { max_reps: 12 } });
});

test('Records: an assisted pull-up with 20 kg and then 30 kg is no PR', async ({ phone }) => {
  const screen = liveScreen(phone);
  await screen.add('assisted-pull-up');
  screen.log(20, 8);
  screen.log(30, 8);
  const { sets } = await screen.finish();
  expect(sets).toMatchObject([20, 30].map((assistKg) => ({ assistKg, weightKg: 0, isPr: false })));
  expect(selectBests(phone.state)).toEqual({});
});

test('Records: a PR set that is unchecked and checked again keeps its flag and pays once', async ({
  phone,
  lifter,
}) => {
  const screen = liveScreen(phone);
  await screen.add('bench-press');
  screen.log(100, 5);
  await phone.sync();
  screen.send(edits.rowUnchecked(screen.rows()[0].id));
  await phone.sync();
  expect(screen.check().records).toEqual([]);
  await screen.finish();
  await phone.sync();
  expect((await lifter.api.call(userRoutes.me)).xp).toBe(50 + 1 + 25);
});

test.for([
  { reps: 3, expectedEstimate: 116.666667 },
  { reps: 6, expectedEstimate: 120 },
])(
  'correcting a logged 80 × 10 to 100 × $reps is judged on the final values only',
  async ({ reps, expectedEstimate }, { phone }) => {
    const screen = liveScreen(phone);
    await screen.add('bench-press');
    screen.log(100, 5);
    screen.log(80, 10);
    const rowId = screen.rows()[1].id;
    screen.type('load', 100, rowId);
    screen.type('reps', reps, rowId);
    screen.send(edits.typingDone());
    expect(selectBests(phone.state)['bench-press'].est_1rm).toBe(expectedEstimate);
  },
);
