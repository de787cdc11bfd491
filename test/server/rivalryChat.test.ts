import { randomUUID } from 'node:crypto';
import { leadChange } from '@rackmates/core/rivalries/lead';
import { workoutEdit } from '@rackmates/core/sync/change';
import { challenge, say, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { block } from '@rackmates/mobile/src/api/crew';
import { deliverMessage } from '@rackmates/mobile/src/api/messageDelivery';
import { fetchMessages, joinRivalry, markChatRead } from '@rackmates/mobile/src/api/rivalries';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { readRivalry, train, volumeOf } from '../support/competing';
import { liftersNamed } from '../support/lifters';
import { overhear } from '../support/presence';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
let noor, theo, omar, rivalryId;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [noor, theo, omar] = await liftersNamed(server, 'Noor', 'Theo', 'Omar');
  rivalryId = (await startRivalry(server, noor, [theo, omar])).id;
});

const chatOf = async (lifter) => (await fetchMessages(lifter.api, rivalryId)).messages;
const unreadOf = async (lifter) => (await readRivalry(lifter, rivalryId)).unread;

test('a message sent twice at once is stored once, and nobody else can take its id', async () => {
  const message = { id: randomUUID(), rivalryId, body: '<b>Catch me</b>' };
  await Promise.all([deliverMessage(theo.api, message), deliverMessage(theo.api, message)]);
  expect(await refusalOf(deliverMessage(omar.api, message))).toMatchObject({ status: 409 });
  expect(await chatOf(noor)).toMatchObject([{ body: '<b>Catch me</b>', author: { id: theo.me.id } }]);
});

test('lines written at the same time page back without a gap or a repeat', async () => {
  await Promise.all(Array.from({ length: 45 }, (_, index) => say([theo, omar][index % 2], rivalryId, 'Hi')));
  const newest = await fetchMessages(noor.api, rivalryId);
  const oldest = await fetchMessages(noor.api, rivalryId, newest.messages.at(-1).position);
  expect([newest.hasOlder, oldest.hasOlder]).toEqual([true, false]);
  expect([...newest.messages, ...oldest.messages].map(({ position }) => position)).toEqual(
    Array.from({ length: 45 }, (_, index) => 45 - index),
  );
});

test('unread counts others’ lines past the mark, which never goes back or past the end', async () => {
  await say(theo, rivalryId, 'One');
  await say(noor, rivalryId, 'Two');
  expect(await unreadOf(noor)).toBe(1);
  await markChatRead(noor.api, rivalryId, 999);
  await markChatRead(noor.api, rivalryId, 0);
  expect(await unreadOf(noor)).toBe(0);
  await train(server, theo);
  expect(await unreadOf(noor)).toBe(1);
});

test('a finished workout gets one card, which follows its edits and its deletion', async () => {
  await train(server, noor, { state: 'live', ...volumeOf(500) });
  const workout = await train(server, theo, volumeOf(600));
  await pushChanges(theo.api, wholeWorkout(workout));
  const cards = async () =>
    (await chatOf(omar)).map(({ card }) => [card.name, card.volumeKg, leadChange(card)]);
  expect(await cards()).toEqual([['Push', 600, 'tookLead']]);

  const edited = { ...workout, name: 'Light day', sets: [{ ...workout.sets[0], weightKg: 40 }] };
  await pushChanges(theo.api, workoutEdit(edited, [], workout));
  expect(await cards()).toEqual([['Light day', 400, 'behind']]);

  await pushChanges(theo.api, { kind: 'deletion', id: workout.id, entries: [] });
  expect(await cards()).toEqual([]);
});

test('after a block, the two see none of each other’s lines and cards, and the others see all', async () => {
  await say(theo, rivalryId, 'From Theo');
  await train(server, omar);
  await block(omar.api, theo.me.id);
  const authors = async (lifter) => (await chatOf(lifter)).map(({ author }) => author.displayName);
  expect(await Promise.all([theo, omar, noor].map(authors))).toEqual([['Theo'], ['Omar'], ['Omar', 'Theo']]);
  expect(await Promise.all([theo, omar, noor].map(unreadOf))).toEqual([0, 0, 2]);
});

test.each([
  { volumeKg: 600, expected: ['behind', 'tookLead'] },
  { volumeKg: 1500, expected: ['tookLead', 'ahead'] },
])(
  'two $volumeKg kg workouts in one sync batch get the lead changes $expected',
  async ({ volumeKg, expected }) => {
    await train(server, noor, { state: 'live', ...volumeOf(1000) });
    const now = server.clock.now();
    const createChange = () =>
      wholeWorkout(aWorkout({ startedAt: now, endedAt: now, ...volumeOf(volumeKg) }));
    await pushChanges(theo.api, createChange(), createChange());
    const oldestFirst = (await chatOf(omar)).reverse();
    expect(oldestFirst.map(({ card }) => leadChange(card))).toEqual(expected);
  },
);

test('joining sends no notification to a member who blocked the joiner', async () => {
  const { id } = await challenge(server, noor, [theo, omar]);
  await joinRivalry(theo.api, id);
  await block(theo.api, omar.me.id);
  const getEvents = await overhear(server, theo);
  await joinRivalry(omar.api, id);
  expect(await getEvents('push:message')).toEqual([]);
});
