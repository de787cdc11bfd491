import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { challenge, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { lapsePremium } from '@rackmates/dev/server/grantPremium';
import { signUp } from '@rackmates/dev/server/signUp';
import { block } from '@rackmates/mobile/src/api/crew';
import {
  cancelRivalry,
  createRivalry,
  fetchRivalries,
  joinRivalry,
  leaveRivalry,
} from '@rackmates/mobile/src/api/rivalries';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { readRivalry, standingsFor, train, volumeOf } from '../support/competing';
import { connectSocket } from '../support/connectSocket';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges } from '../support/training';

let server: TestServer;
let noor, theo, omar;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.parse('2027-03-18T12:00Z'));
  [noor, theo, omar] = await Promise.all(
    ['Noor', 'Theo', 'Omar'].map((displayName) => signUp(server, { displayName, timeZone: 'Europe/Berlin' })),
  );
});

test('a bad form is refused at its field, and a free lifter at the gate', async () => {
  const fieldOf = async (terms) => (await refusalOf(challenge(server, noor, [theo], terms))).field;
  expect(await fieldOf({ endDay: '2027-03-24' })).toBe('endDay');
  expect(await fieldOf({ endDay: '2027-05-14' })).toBe('endDay');
  expect(await fieldOf({ metric: 'muscle' })).toBe('muscle');
  for (const inviteeIds of [[], [omar.me.id], [noor.me.id], Array.from({ length: 10 }, () => randomUUID())]) {
    expect(await fieldOf({ inviteeIds })).toBe('inviteeIds');
  }
  const form = {
    id: randomUUID(),
    metric: 'volume',
    muscle: null,
    endDay: '2027-03-28',
    inviteeIds: [noor.me.id],
  };
  expect(await refusalOf(createRivalry(theo.api, form))).toMatchObject({
    status: 403,
    code: 'premium_required',
  });
});

test('a form sent twice makes one rivalry, which ends at the close of its day where its creator lives', async () => {
  const terms = { id: randomUUID(), endDay: '2027-03-28' };
  await challenge(server, noor, [theo], terms);
  await challenge(server, noor, [theo], terms);
  expect(await fetchRivalries(theo.api)).toMatchObject([
    { state: 'pending', myStatus: 'invited', endAt: Date.parse('2027-03-28T22:00Z') },
  ]);
});

test('the first join starts the window, and a later one is scored over all of it', async () => {
  const { id } = await challenge(server, noor, [theo, omar]);
  await train(server, noor, volumeOf(900));
  server.clock.advance(HOUR);
  await joinRivalry(theo.api, id);
  await train(server, omar, volumeOf(500));
  server.clock.advance(5 * DAY);
  await joinRivalry(omar.api, id);
  expect(await standingsFor(noor, id)).toEqual(['1 Omar 500', '2 Noor 0', '2 Theo 0']);
});

test('with no join in 48 hours it is cancelled', async () => {
  const { id } = await challenge(server, noor, [theo]);
  server.clock.advance(47.9 * HOUR);
  expect(await readRivalry(noor, id)).toMatchObject({ state: 'pending' });
  server.clock.advance(0.1 * HOUR);
  expect(await refusalOf(joinRivalry(theo.api, id))).toMatchObject({ status: 404 });
  expect(await readRivalry(noor, id)).toMatchObject({ state: 'cancelled' });
  expect(await fetchRivalries(theo.api)).toEqual([]);
});

test('it is cancelled by its creator while pending, or by the last invitee declining', async () => {
  const [calledOff, declined] = [
    await challenge(server, noor, [theo]),
    await challenge(server, noor, [theo]),
  ];
  const running = await startRivalry(server, noor, [theo]);
  await cancelRivalry(noor.api, calledOff.id);
  await leaveRivalry(theo.api, declined.id);
  expect(await refusalOf(cancelRivalry(noor.api, running.id))).toMatchObject({ status: 409 });
  expect((await fetchRivalries(noor.api)).map(({ state }) => state)).toEqual([
    'active',
    'cancelled',
    'cancelled',
  ]);
});

test('blocking its sender takes an invitation away', async () => {
  await challenge(server, noor, [theo]);
  await block(theo.api, noor.me.id);
  expect(await fetchRivalries(theo.api)).toEqual([]);
});

test('standings move with each set of a live workout, and lose whoever leaves', async () => {
  const { id } = await startRivalry(server, noor, [theo, omar]);
  const updates = [];
  (await connectSocket(server, noor.token)).on('rivalry:standings', (update) => updates.push(update));
  await train(server, theo, { state: 'live', ...volumeOf(600) });
  await expect.poll(() => updates[0]?.standings[0]).toMatchObject({ lifter: { id: theo.me.id }, score: 600 });
  await leaveRivalry(theo.api, id);
  expect(await standingsFor(noor, id)).toEqual(['1 Noor 0', '1 Omar 0']);
});

test('two processes that come back after the end declare the result once', async () => {
  const { endAt } = await startRivalry(server, noor, [theo]);
  await train(server, noor, volumeOf(600));
  const heard = [];
  (await connectSocket(server, noor.token)).on('push:message', ({ body }) => heard.push(body));
  server.clock.set(endAt + 3 * DAY);
  const processes = [server, await server.startPeer()];
  await Promise.all(processes.map((process) => process.runJobs()));
  for (const { context } of processes) context.realtime.emit([noor.me.id], 'push:message', { body: 'Done' });
  await expect.poll(() => [...heard].sort()).toEqual(['Done', 'Done', 'You won!']);
});

test('a declared result stays, whatever is uploaded, deleted or left later', async () => {
  const { id, startAt, endAt } = await startRivalry(server, noor, [theo, omar]);
  const winning = await train(server, theo, volumeOf(600));
  await train(server, omar, volumeOf(600));
  server.clock.set(endAt);
  await server.runJobs();
  await train(server, noor, { startedAt: startAt, endedAt: startAt + HOUR, ...volumeOf(900) });
  await pushChanges(theo.api, { kind: 'deletion', id: winning.id, entries: [] });
  await leaveRivalry(theo.api, id);
  await omar.api.call(userRoutes.remove);
  expect(await readRivalry(noor, id)).toMatchObject({
    state: 'ended',
    standings: [
      { rank: 1, score: 600, lifter: { id: theo.me.id } },
      { rank: 1, score: 600, lifter: null },
      { rank: 3, score: 0 },
    ],
  });
});

test('a rivalry outlives its creator’s lapse and deleted account', async () => {
  const { id, endAt } = await challenge(server, noor, [theo, omar]);
  await lapsePremium(server, noor);
  await joinRivalry(theo.api, id);
  await noor.api.call(userRoutes.remove);
  await block(omar.api, theo.me.id);
  await joinRivalry(omar.api, id);
  await train(server, omar, volumeOf(100));
  server.clock.set(endAt);
  expect(await readRivalry(theo, id)).toMatchObject({ state: 'ended', creator: null });
  expect(await standingsFor(theo, id)).toEqual(['1 Omar 100', '2 Theo 0']);
});
