import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@rackmates/core/time/spans';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import type { Photos } from '@rackmates/mobile/src/services/photos/photos';
import { eraseAccount } from '@rackmates/mobile/src/store/eraseAccount';
import { deleteWorkout } from '@rackmates/mobile/src/store/history/deleteWorkout';
import { loadAllWorkouts } from '@rackmates/mobile/src/store/history/reading';
import { queuePost } from '@rackmates/mobile/src/store/queue/thunks';
import { selectSyncStatus } from '@rackmates/mobile/src/store/sync/selectors';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { createMemoryRoutes } from '../memoryRoutes/memoryRoutes';
import { accountOnServer } from '../support/accountOnServer';
import { checkSet, importTraining, logWorkout } from '../support/lifting';
import { answering, hanging, onlyFor, unreachable, working } from '../support/networks';
import { createPhone } from '../support/phone';
import { pushChanges, wholeWorkout } from '../support/training';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

async function openApp({ isNew = true } = {}) {
  const routes = createMemoryRoutes();
  const lifter = await routes.signUp();
  const photos = { formPart: vi.fn(async () => new Blob(['jpeg'])), release: vi.fn(async () => {}) };
  const phone = createPhone(routes, { photos: photos as unknown as Photos });
  await phone.launch(lifter, { isNew, autoSync: true });
  const uploaded = async () => (await accountOnServer(lifter.api)).workouts;
  async function logAndPost() {
    const { id: workoutId } = await logWorkout(phone, {});
    const post = { id: randomUUID(), workoutId, caption: '', aspect: 1, createdAt: Date.now() };
    phone.dispatch(queuePost(post));
    return post;
  }
  return { phone, lifter, photos, uploaded, logAndPost };
}

test('nothing is tried in airplane mode, and all is sent on reconnecting', async () => {
  const { phone, uploaded } = await openApp();
  phone.online.set(false);
  phone.network = vi.fn(working);
  await logWorkout(phone, {});
  await pass(5 * MINUTE);
  expect(phone.network).not.toHaveBeenCalled();

  phone.online.set(true);
  await pass(SECOND);
  expect(await uploaded()).toHaveLength(1);
});

test('an unreachable server is tried until it answers', async () => {
  const { phone, uploaded } = await openApp();
  phone.network = unreachable;
  await logWorkout(phone, {});
  await pass(5 * MINUTE);
  expect(selectSyncStatus(phone.state).isOffline).toBe(true);

  phone.network = working;
  await pass(31 * SECOND);
  expect(await uploaded()).toHaveLength(1);
  expect(selectSyncStatus(phone.state)).toMatchObject({ isOffline: false, unsent: 0 });
});

test('a restore whose pages fail backs off, though other requests succeed', async () => {
  const { phone } = await openApp({ isNew: false });
  const failingPage = vi.fn(answering(500));
  phone.network = onlyFor('/sync/history', failingPage);
  await pass(50 * SECOND);
  expect(failingPage.mock.calls.length).toBeOneOf([5, 6, 7, 8]);
  expect(selectSyncStatus(phone.state).isServerFailing).toBe(true);
});

test('another phone’s workout arrives on return to the foreground, and within a minute while in front', async () => {
  const { phone, lifter } = await openApp();
  await pass(SECOND);
  phone.foreground.set(false);
  await pushChanges(lifter.api, wholeWorkout(aWorkout()));
  await pass(5 * MINUTE);
  expect(await phone.dispatch(loadAllWorkouts())).toHaveLength(0);

  phone.foreground.set(true);
  await pass(SECOND);
  expect(await phone.dispatch(loadAllWorkouts())).toHaveLength(1);
  await pushChanges(lifter.api, wholeWorkout(aWorkout()));
  await pass(MINUTE);
  expect(await phone.dispatch(loadAllWorkouts())).toHaveLength(2);
});

test('a stuck import holds up no live set, and uploads in full after a relaunch', async () => {
  const { phone, lifter, uploaded } = await openApp();
  phone.network = onlyFor('"kind":"import"', hanging);
  await importTraining(phone, sampleTraining({ workouts: 150, until: Date.now() }));
  await pass(SECOND);
  checkSet(phone);
  await pass(SECOND);
  expect(await uploaded()).toMatchObject([{ state: 'live' }]);

  phone.network = working;
  await phone.launch(lifter, { autoSync: true });
  await pass(SECOND);
  expect(await uploaded()).toHaveLength(151);
});

test('a post waits for its workout, and its stuck photo holds up no set', async () => {
  const { phone, photos, uploaded, logAndPost } = await openApp();
  phone.network = unreachable;
  await logAndPost();
  await pass(MINUTE);
  expect(photos.formPart).not.toHaveBeenCalled();

  phone.network = onlyFor('/media', hanging);
  await pass(31 * SECOND);
  expect(photos.formPart).toHaveBeenCalledOnce();
  checkSet(phone);
  await pass(SECOND);
  expect(await uploaded()).toHaveLength(2);
});

test('an unsent post goes with its workout, and everything with an erased account', async () => {
  const { phone, lifter, photos, logAndPost } = await openApp();
  phone.online.set(false);
  const [first, second] = [await logAndPost(), await logAndPost()];
  await phone.dispatch(deleteWorkout(first.workoutId));
  await pass(SECOND);
  expect(photos.release.mock.calls).toEqual([[first.id]]);

  phone.kill();
  await eraseAccount({ keyValue: phone.storage, photos }, lifter.me.id);
  expect(photos.release).toHaveBeenLastCalledWith(second.id);
  expect(phone.storage.values.size).toBe(0);
});
