import { workoutEdit } from '@rackmates/core/sync/change';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { signUp } from '@rackmates/dev/server/signUp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aSet, aWorkout } from '../../core/test/builders';
import { startTestServer, type TestServer } from '../support/testServer';
import { pullPage, pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function startLive(minutesOfSets: number[], startedAt = server.clock.now()) {
  const { api } = await signUp(server);
  const sets = minutesOfSets.map((minutes) => ({ completedAt: startedAt + minutes * MINUTE }));
  const live = aWorkout({ state: 'live', startedAt, sets });
  await pushChanges(api, wholeWorkout(live));
  return { api, live };
}

async function pass(ms: number) {
  server.clock.advance(ms);
  await Promise.all([server.runJobs(), server.runJobs()]);
}

test('at 4 hours the server finishes a live workout at its last set, and pays once', async () => {
  const { api, live } = await startLive([10, 50]);

  await pass(4 * HOUR - MINUTE);
  const { workouts, cursor } = await pullPage(api);
  expect(workouts).toMatchObject([{ state: 'live' }]);
  await pass(MINUTE);

  expect(await pullPage(api, cursor)).toMatchObject({
    me: { xp: 52 },
    workouts: [{ state: 'finished', provisional: true, endedAt: live.startedAt + 50 * MINUTE }],
  });
});

test('a workout that the server discarded as empty is replaced by the device’s later copy', async () => {
  const { api, live } = await startLive([]);
  await pass(DAY);
  expect((await pullPage(api)).workouts).toMatchObject([{ state: 'discarded', provisional: true }]);

  const finished = { ...live, state: 'finished', endedAt: live.startedAt + HOUR, sets: [aSet()] } as const;
  await pushChanges(api, workoutEdit(finished, [], live));

  expect(await pullPage(api)).toMatchObject({
    me: { xp: 51 },
    workouts: [{ ...finished, provisional: false }],
  });
});

test('a workout from a clock that runs a year ahead is still closed 4 hours after it arrived', async () => {
  const { api } = await startLive([5], server.clock.now() + 365 * DAY);

  await pass(4 * HOUR);

  expect((await pullPage(api)).workouts).toMatchObject([{ state: 'finished', provisional: true }]);
});
