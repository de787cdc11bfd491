import { HOUR, MINUTE, SECOND } from '@rackmates/core/time/spans';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { fetchCheers, fetchCrew, postCheer } from '@rackmates/mobile/src/api/crew';
import { deleteMe } from '@rackmates/mobile/src/api/me';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { connectSocket } from '../support/connectSocket';
import { liftersNamed } from '../support/lifters';
import { beat, overhear } from '../support/presence';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let ada, bo;
beforeEach(async () => {
  [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await makeFriends(ada, bo);
});

const seenByBo = async () => (await fetchCrew(bo.api)).training;

test('friends on any process hear of a start, a new exercise and a PR, but not of each heartbeat', async () => {
  const [stranger] = await liftersNamed(server, 'Cy');
  const [boHeard, strangerHeard] = [
    await overhear(server, bo, await server.startPeer()),
    await overhear(server, stranger),
  ];
  const lastPr = { exerciseName: 'Dip', weightKg: 20, reps: 8 };

  const { workoutId } = await beat(ada);
  await beat(ada, { workoutId, elapsedMs: 30 * SECOND });
  await beat(ada, { workoutId, exerciseName: 'Dip' });
  await beat(ada, { workoutId, exerciseName: 'Dip', lastPr });
  await beat(ada, { workoutId, exerciseName: 'Dip', lastPr });

  expect((await boHeard('presence:update')).map(({ presence }) => presence)).toMatchObject([
    { exerciseName: 'Squat', lastPr: null },
    { exerciseName: 'Dip', lastPr: null },
    { exerciseName: 'Dip', lastPr },
  ]);
  expect(await seenByBo()).toMatchObject([{ userId: ada.me.id, workoutId, lastPr }]);
  expect(await strangerHeard('presence:update')).toEqual([]);
});

test('a lifter shows for 2 minutes after a heartbeat, and comes back with the next', async () => {
  const { workoutId } = await beat(ada);
  const boHeard = await overhear(server, bo);
  server.clock.advance(MINUTE);
  await beat(ada, { workoutId });
  server.clock.advance(100 * SECOND);
  expect(await seenByBo()).toHaveLength(1);

  server.clock.advance(21 * SECOND);
  expect(await seenByBo()).toEqual([]);
  await Promise.all([server.runJobs(), server.runJobs()]);
  await beat(ada, { workoutId });
  expect(await boHeard('presence:update')).toMatchObject([{ presence: null }, { presence: { workoutId } }]);
});

test('finishing ends presence and cheers, and a late heartbeat does not bring them back', async () => {
  const workout = aWorkout();
  const cheer = await beat(ada, { workoutId: workout.id });
  const boHeard = await overhear(server, bo);
  await pushChanges(ada.api, wholeWorkout(workout));
  await beat(ada, { workoutId: workout.id });

  expect(await seenByBo()).toEqual([]);
  expect(await boHeard('presence:update')).toEqual([{ userId: ada.me.id, presence: null }]);
  expect(await refusalOf(postCheer(bo.api, cheer))).toMatchObject({ message: 'That workout is over.' });
});

test('nobody is training after 4 hours', async () => {
  const cheer = await beat(ada, { elapsedMs: 4 * HOUR - SECOND });
  server.clock.advance(2 * SECOND);

  expect(await seenByBo()).toEqual([]);
  expect(await refusalOf(postCheer(bo.api, cheer))).toMatchObject({ status: 404 });
});

test('a sender cheers a workout at most once in 60 s, by socket or by HTTP', async () => {
  const cheer = await beat(ada);
  const adaHeard = await overhear(server, ada);
  const socket = await connectSocket(server, bo.token);

  expect(await socket.emitWithAck('cheer:send', { ...cheer, emoji: '💪' })).toBeNull();
  server.clock.advance(30 * SECOND);
  expect(await refusalOf(postCheer(bo.api, cheer))).toMatchObject({ status: 429, code: 'cheer_cooldown' });
  expect(await socket.emitWithAck('cheer:send', cheer)).toMatchObject({ code: 'cheer_cooldown' });
  expect((await seenByBo())[0].cheerWaitMs).toSatisfy((wait) => wait > 0 && wait <= 30 * SECOND);

  server.clock.advance(30 * SECOND);
  expect(await socket.emitWithAck('cheer:send', { ...cheer, emoji: 'any words' })).toMatchObject({
    code: 'invalid',
  });
  await postCheer(bo.api, cheer);
  expect(await adaHeard('cheer:received')).toMatchObject([
    { emoji: '💪', from: { displayName: 'Bo' } },
    { emoji: '🔥' },
  ]);
});

test('of simultaneous cheers, one from each sender gets through', async () => {
  const [cy] = await liftersNamed(server, 'Cy');
  await makeFriends(ada, cy);
  const cheer = await beat(ada);

  await Promise.allSettled([bo, cy, bo, cy, bo, cy, bo, cy].map(({ api }) => postCheer(api, cheer)));

  const cheers = await fetchCheers(ada.api, cheer.workoutId);
  expect(cheers.map(({ from }) => from.displayName).sort()).toEqual(['Bo', 'Cy']);
});

test('a cheer waits for a phone that sleeps, and goes when its workout is deleted', async () => {
  const workout = aWorkout();
  const cheer = await beat(ada, { workoutId: workout.id });
  server.clock.advance(10 * MINUTE);
  await server.runJobs();
  await postCheer(bo.api, cheer);
  await pushChanges(ada.api, wholeWorkout(workout));
  expect(await fetchCheers(ada.api, workout.id)).toHaveLength(1);

  await pushChanges(ada.api, { kind: 'deletion', id: workout.id, entries: [] });
  expect(await fetchCheers(ada.api, workout.id)).toEqual([]);
});

test('presence survives a provisional finish caused by a device clock 5 hours behind', async () => {
  const workout = aWorkout({ state: 'live', startedAt: server.clock.now() - 5 * HOUR, endedAt: null });
  await pushChanges(ada.api, wholeWorkout(workout));
  await server.runJobs();
  await beat(ada, { workoutId: workout.id });
  expect(await seenByBo()).toMatchObject([{ workoutId: workout.id }]);
});

test('friends receive crew:changed when an account is deleted', async () => {
  const getEvents = await overhear(server, bo);
  await deleteMe(ada.api);
  expect(await getEvents('crew:changed')).toEqual([{ userId: ada.me.id }]);
});
