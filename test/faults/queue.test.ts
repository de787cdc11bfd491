import { loadWorkout } from '@rackmates/mobile/src/store/history/reading';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { selectFailedItems } from '@rackmates/mobile/src/store/queue/selectors';
import { discardItem, retryItem } from '@rackmates/mobile/src/store/queue/thunks';
import { selectSyncStatus } from '@rackmates/mobile/src/store/sync/selectors';
import { expect } from 'vitest';
import { accountOnServer } from '../support/accountOnServer';
import { checkSet, endWorkout, liveWorkoutOn, logWorkout, startWorkout, withSet } from '../support/lifting';
import { answering, onlyFor, unreachable, working } from '../support/networks';
import { test } from '../support/phoneTest';

test('B stays live when A is discarded and B started while A’s request is in flight', async ({
  phone,
  lifter,
}) => {
  const a = startWorkout(phone);
  let b = a;
  phone.network = async (send) => {
    phone.network = working;
    await endWorkout(phone, { state: 'discarded' });
    b = startWorkout(phone);
    return send();
  };
  await phone.sync();

  expect(liveWorkoutOn(phone)).toEqual(b);
  const states = (await accountOnServer(lifter.api)).workouts.map(({ id, state }) => [id, state]);
  expect(Object.fromEntries(states)).toEqual({ [a.id]: 'discarded', [b.id]: 'live' });
});

test('writes to one workout go on folding while the server cannot be reached', async ({ phone, lifter }) => {
  phone.network = unreachable;
  for (let weightKg = 60; weightKg < 70; weightKg++) {
    checkSet(phone, { weightKg });
    await expect(phone.sync()).rejects.toThrow();
  }
  expect(phone.state.queue).toHaveLength(2);
  expect(selectSyncStatus(phone.state)).toMatchObject({ unsent: 1, isOffline: true });

  phone.network = working;
  await phone.sync();
  expect((await accountOnServer(lifter.api)).entries).toHaveLength(10);
  expect(selectSyncStatus(phone.state)).toMatchObject({ unsent: 0, isOffline: false });
});

test.for([408, 429, 500, 503])('a %i is no verdict on an item', async (status, { phone }) => {
  await logWorkout(phone, {});
  phone.network = answering(status);
  await expect(phone.sync()).rejects.toMatchObject({ status });
  expect(selectSyncStatus(phone.state)).toMatchObject({ unsent: 1, failed: 0, isServerFailing: true });
});

test('a refused item fails with its reason, later ones go on, and Retry sends it as since corrected', async ({
  phone,
  lifter,
}) => {
  const { set } = checkSet(phone, { reps: 500, assistKg: 20, weightKg: 0 });
  const base = await endWorkout(phone);
  const later = await logWorkout(phone, {});
  await phone.sync();
  const [failed] = selectFailedItems(phone.state);
  expect(failed.refusal?.message).toBe('Reps must be 1–100');
  expect((await accountOnServer(lifter.api)).workouts).toMatchObject([later]);

  const corrected = withSet(base, set.id, { reps: 5 });
  await phone.dispatch(saveWorkout({ workout: corrected, base }));
  await phone.sync();
  expect(await phone.dispatch(loadWorkout(base.id))).toEqual(corrected);

  phone.dispatch(retryItem(failed.id));
  await phone.sync();
  expect((await accountOnServer(lifter.api)).workouts).toContainEqual({ ...corrected, provisional: false });
  expect(phone.state.queue).toEqual([]);
});

test('a request refused whole fails only the item at fault, and Discard leaves its workout on the phone', async ({
  phone,
  lifter,
}) => {
  await logWorkout(phone, {});
  const atFault = await logWorkout(phone, {});
  await logWorkout(phone, {});
  phone.network = onlyFor(atFault.id, answering(413));
  await phone.sync();
  expect((await accountOnServer(lifter.api)).workouts).toHaveLength(2);
  expect(phone.state.queue).toMatchObject([{ write: { id: atFault.id }, refusal: { code: 'refused' } }]);

  phone.dispatch(discardItem(phone.state.queue[0].id));
  phone.network = working;
  const renamed = { ...atFault, name: 'Chest' };
  await phone.dispatch(saveWorkout({ workout: renamed, base: atFault }));
  await phone.sync();
  expect(selectSyncStatus(phone.state)).toMatchObject({ unsent: 0, failed: 0 });
  expect(await phone.dispatch(loadWorkout(atFault.id))).toEqual(renamed);
});
