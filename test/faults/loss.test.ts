import { authRoutes } from '@rackmates/core/auth/contract';
import { DAY } from '@rackmates/core/time/spans';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { signUp } from '@rackmates/dev/server/signUp';
import { loadAllWorkouts } from '@rackmates/mobile/src/store/history/reading';
import { fileEndedWorkouts, saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { selectSyncStatus } from '@rackmates/mobile/src/store/sync/selectors';
import { expect, vi } from 'vitest';
import { accountOnServer } from '../support/accountOnServer';
import {
  checkSet,
  endWorkout,
  importTraining,
  liveWorkoutOn,
  logWorkout,
  startWorkout,
  withSet,
} from '../support/lifting';
import { breakDown } from '../support/memoryKeyValue';
import { test } from '../support/phoneTest';

test('a workout trained with no signal arrives whole, though the server had closed it as empty', async ({
  phone,
  server,
  lifter,
}) => {
  startWorkout(phone);
  await phone.sync();
  const workout = await logWorkout(phone, { weightKg: 60 }, { weightKg: 60 });
  server.clock.advance(DAY);
  await server.runJobs();
  expect((await accountOnServer(lifter.api)).workouts).toMatchObject([{ state: 'discarded' }]);

  await phone.sync();
  expect(await accountOnServer(lifter.api)).toMatchObject({ workouts: [workout], me: { xp: 77 } });
});

test('100 kg checked offline and edited to 80 is still the record on a new phone', async ({
  phone,
  addPhone,
}) => {
  const { set } = checkSet(phone, { weightKg: 100 });
  const base = await endWorkout(phone);
  await phone.dispatch(saveWorkout({ workout: withSet(base, set.id, { weightKg: 80 }), base }));
  expect(phone.state.queue).toHaveLength(1);
  await phone.sync();

  const newPhone = await addPhone();
  expect(newPhone.state.records.bests['bench-press']?.max_weight).toBe(100);
  expect(await newPhone.dispatch(loadAllWorkouts())).toMatchObject([
    { sets: [{ weightKg: 80, isPr: true }] },
  ]);
});

test('work that met a 401 is uploaded once, and only for its owner', async ({ phone, server, lifter }) => {
  const workout = await logWorkout(phone, {});
  await lifter.api.call(authRoutes.signOut);
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  expect(selectSyncStatus(phone.state)).toMatchObject({ unsent: 1, failed: 0 });

  const someoneElse = await signUp(server);
  await phone.launch(someoneElse);
  await phone.sync();
  expect(await phone.dispatch(loadAllWorkouts())).toEqual([]);
  expect((await accountOnServer(someoneElse.api)).workouts).toEqual([]);

  const owner = await signUp(server, lifter.me);
  await phone.launch(owner);
  await phone.sync();
  expect(await accountOnServer(owner.api)).toMatchObject({ workouts: [workout], me: { xp: 76 } });
});

test('25,000 sets all return from a capped store, and a chunk that cannot be read is never overwritten', async ({
  phone,
  lifter,
}) => {
  const training = sampleTraining({ workouts: 1700, until: Date.now() + DAY });
  await importTraining(phone, training);
  await phone.launch(lifter);

  phone.storage.beforeRead = breakDown;
  await expect(phone.dispatch(loadAllWorkouts())).rejects.toThrow('could not be read');
  const loggedMeanwhile = await logWorkout(phone, {});
  await phone.saved();
  await expect(phone.launch(lifter)).rejects.toThrow('could not be read');

  phone.storage.beforeRead = vi.fn().mockImplementationOnce(breakDown);
  await phone.launch(lifter);
  await phone.dispatch(fileEndedWorkouts());
  const setIdsIn = (workouts) => workouts.flatMap(({ sets }) => sets.map(({ id }) => id)).sort();
  const returned = setIdsIn(await phone.dispatch(loadAllWorkouts()));
  expect(returned.length).toBeGreaterThan(25_000);
  expect(returned).toEqual(setIdsIn([loggedMeanwhile, ...training.map(({ workout }) => workout)]));
});

test('a full phone says so, keeps what it had, and saves by itself once there is room', async ({
  phone,
  lifter,
  onTestFinished,
}) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  checkSet(phone);
  await phone.saved();
  const before = new Map(phone.storage.values);

  phone.storage.beforeWrite = breakDown;
  checkSet(phone);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(selectSyncStatus(phone.state).cannotSave).toBe(true);
  expect(phone.storage.values).toEqual(before);

  phone.storage.beforeWrite = () => {};
  await vi.advanceTimersByTimeAsync(10_000);
  expect(selectSyncStatus(phone.state).cannotSave).toBe(false);
  await phone.launch(lifter);
  expect(liveWorkoutOn(phone)?.sets).toHaveLength(2);
});

test('neither launch nor a checked set reads or rewrites history', async ({ phone, lifter }) => {
  await importTraining(phone, sampleTraining({ workouts: 100, until: Date.now() }));
  const touched: string[] = [];
  phone.storage.beforeRead = phone.storage.beforeWrite = (key) => void touched.push(key);
  await phone.launch(lifter);
  expect(checkSet(phone, { weightKg: 200 }).entries).toHaveLength(1);
  await phone.saved();
  expect(touched.some((key) => key.includes('/queue@'))).toBe(true);
  expect(touched.filter((key) => /\/(workouts|digests|entries)\b/.test(key))).toEqual([]);
});
