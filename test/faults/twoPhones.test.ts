import { DAY } from '@rackmates/core/time/spans';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { changePreferences, saveCustomExercise } from '@rackmates/mobile/src/store/account/thunks';
import { deleteWorkout } from '@rackmates/mobile/src/store/history/deleteWorkout';
import { loadAllDigests, loadAllWorkouts, loadWorkout } from '@rackmates/mobile/src/store/history/reading';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { selectXp } from '@rackmates/mobile/src/store/history/selectors';
import { exchangeWithServer } from '@rackmates/mobile/src/store/sync/exchange';
import { selectRecordsKnown, selectRestoring } from '@rackmates/mobile/src/store/sync/selectors';
import { expect } from 'vitest';
import { aCustomExercise } from '../../core/test/exerciseBuilders';
import { accountOnServer } from '../support/accountOnServer';
import { checkSet, liveWorkoutOn, logWorkout } from '../support/lifting';
import { test } from '../support/phoneTest';

test('a workout deleted on one phone stays deleted when another replays its old copy', async ({
  phone,
  addPhone,
  lifter,
}) => {
  const base = await logWorkout(phone, { weightKg: 100 });
  await phone.sync();
  const other = await addPhone();
  await other.dispatch(saveWorkout({ workout: { ...base, name: 'Stale' }, base }));
  await phone.dispatch(deleteWorkout(base.id));
  for (const each of [phone, other, phone]) await each.sync();

  for (const each of [phone, other]) {
    expect(await each.dispatch(loadAllWorkouts())).toEqual([]);
    expect(each.state.records.bests['bench-press']?.max_weight).toBe(100);
  }
  expect(await accountOnServer(lifter.api)).toMatchObject({ workouts: [], me: { xp: 0 } });
});

test('two offline phones that each finish a workout, one with a new exercise, end up with everything', async ({
  phone,
  addPhone,
}) => {
  const other = await addPhone();
  const exercise = aCustomExercise();
  other.clock.advance(400 * DAY);
  other.dispatch(saveCustomExercise(exercise));
  other.dispatch(changePreferences({ unit: 'lb' }));
  phone.dispatch(changePreferences({ restSeconds: 120 }));
  const workouts = [await logWorkout(other, { exerciseId: exercise.id }), await logWorkout(phone, {})];
  for (const each of [phone, other, phone]) await each.sync();

  for (const each of [phone, other]) {
    expect(await each.dispatch(loadAllWorkouts())).toEqual(workouts);
    expect(each.state.account.exercises).toEqual({ [exercise.id]: exercise });
    expect(each.state.account.preferences).toMatchObject({ unit: 'lb', restSeconds: 120 });
    expect(selectXp(each.state)).toBe(152);
  }
});

test('a PR keeps its flag and XP though another phone had set a higher one', async ({ phone, addPhone }) => {
  const other = await addPhone();
  await logWorkout(phone, { weightKg: 100 });
  const lighter = await logWorkout(other, { weightKg: 90 });
  for (const each of [phone, other]) await each.sync();

  expect(await other.dispatch(loadWorkout(lighter.id))).toMatchObject({ sets: [{ isPr: true }] });
  expect(other.state.records.bests['bench-press']?.max_weight).toBe(100);
  expect(other.state.account.me?.xp).toBe(152);
});

test('an edit that was open while another phone’s arrived does not undo it', async ({ phone, addPhone }) => {
  const base = await logWorkout(phone, {});
  await phone.sync();
  const other = await addPhone();
  await other.dispatch(saveWorkout({ workout: { ...base, note: 'Felt heavy' }, base }));
  for (const each of [other, phone]) await each.sync();

  await phone.dispatch(saveWorkout({ workout: { ...base, name: 'Chest' }, base }));
  await phone.sync();
  expect(await phone.dispatch(loadWorkout(base.id))).toMatchObject({ name: 'Chest', note: 'Felt heavy' });
});

test('a new phone restores records first, then the newest workouts, and carries on after a kill', async ({
  newPhone,
  lifter,
}) => {
  const training = sampleTraining({ workouts: 130, until: Date.now() });
  const newestFirst = training.map(({ workout }) => workout).reverse();
  await uploadTraining(lifter, training);
  const phone = newPhone();
  await phone.launch(lifter);
  expect(selectRecordsKnown(phone.state)).toBe(false);

  await phone.dispatch(exchangeWithServer());
  expect(selectRecordsKnown(phone.state)).toBe(true);
  expect(await phone.dispatch(loadAllDigests())).toEqual([]);
  const xpWhileRestoring = selectXp(phone.state);

  await phone.dispatch(exchangeWithServer());
  await phone.saved();
  await phone.launch(lifter);
  expect(selectRestoring(phone.state)).toEqual({ done: 100, total: 130 });
  expect(await phone.dispatch(loadAllWorkouts())).toEqual(newestFirst.slice(0, 100));

  await phone.sync();
  expect(selectRestoring(phone.state)).toBeNull();
  expect(await phone.dispatch(loadAllWorkouts())).toEqual(newestFirst);
  expect(selectXp(phone.state)).toBe(xpWhileRestoring);
});

test('sets logged before a new phone has the records are no false PRs, and the real ones count', async ({
  phone,
  newPhone,
  lifter,
}) => {
  await logWorkout(phone, { weightKg: 100 });
  await phone.sync();
  const fresh = newPhone();
  await fresh.launch(lifter);
  const { id, sets } = await logWorkout(fresh, { weightKg: 60 }, { weightKg: 105 });
  fresh.clock.advance(DAY);
  for (const weightKg of [105, 110]) checkSet(fresh, { weightKg });
  expect(sets).toMatchObject([{ isPr: false }, { isPr: false }]);

  await fresh.sync();
  expect((await fresh.dispatch(loadWorkout(id)))?.sets).toMatchObject([{ isPr: false }, { isPr: true }]);
  expect(liveWorkoutOn(fresh)?.sets).toMatchObject([{ isPr: false }, { isPr: true }]);
  const { entries, me } = await accountOnServer(lifter.api);
  expect(entries.map(({ weightKg }) => weightKg).sort()).toEqual([100, 105, 110]);
  expect(me.xp).toBe(76 + 77);
});

test('a suspected typo logged before a new phone has the records sets no record', async ({
  phone,
  newPhone,
  lifter,
}) => {
  await logWorkout(phone, { weightKg: 90 });
  await phone.sync();
  const secondPhone = newPhone();
  await secondPhone.launch(lifter);
  await logWorkout(secondPhone, { weightKg: 860 }, { weightKg: 95 });
  await secondPhone.sync();
  const { entries } = await accountOnServer(lifter.api);
  expect(entries.map(({ weightKg }) => weightKg).sort()).toEqual([90, 95]);
});
