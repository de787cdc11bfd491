import { createHash, randomUUID } from 'node:crypto';
import { DAY } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import * as crew from '@rackmates/mobile/src/api/crew';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { liftersNamed, namesOf } from '../support/lifters';
import { overhear } from '../support/presence';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges, wholeWorkout } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function circleOf({ api }) {
  const { friends, incoming, outgoing } = await crew.fetchCrew(api);
  return { friends: namesOf(friends), incoming: namesOf(incoming), outgoing: namesOf(outgoing) };
}
const NOBODY = { friends: [], incoming: [], outgoing: [] };

test('a handle is found with or without its @, in any case, the exact one first', async () => {
  const ada = await signUp(server, { handle: 'sam_seeker' });
  for (const handle of ['sam_lifts', 'sam', 'samba']) await signUp(server, { handle });
  const found = async (typed) => (await crew.searchLifters(ada.api, typed)).map(({ handle }) => handle);

  expect(await found(' @SAM')).toEqual(['sam', 'samba', 'sam_lifts']);
  expect(await found('sam_')).toEqual(['sam_lifts']);
  for (const typed of ['%', '@', '', '\0', "'; --"]) expect(await found(typed)).toEqual([]);
});

test('contacts match on hashed addresses, except for a lifter who turned that off', async () => {
  const [ada, bo, cy] = await liftersNamed(server, 'Ada', 'Bo', 'Cy');
  await cy.api.call(userRoutes.update, { body: { findableByContacts: false } });
  const strangers = Array.from({ length: 2500 }, (_, index) => `${index}@example.org`);
  const hashes = [...strangers, ada.me.email, bo.me.email, cy.me.email].map((address) =>
    createHash('sha256').update(address).digest('hex'),
  );

  expect(await crew.matchContacts(ada.api, hashes)).toMatchObject([{ displayName: 'Bo', relation: 'none' }]);
});

test('a request waits until it is accepted, and a removal ends the friendship for both', async () => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  const boHeard = await overhear(server, bo);

  await crew.befriend(ada.api, bo.me.id);
  await crew.befriend(ada.api, bo.me.id);
  expect(await circleOf(ada)).toEqual({ ...NOBODY, outgoing: ['Bo'] });
  expect(await circleOf(bo)).toEqual({ ...NOBODY, incoming: ['Ada'] });
  expect(await boHeard('push:message')).toMatchObject([{ title: 'Ada wants to join your crew' }]);

  await crew.befriend(bo.api, ada.me.id);
  expect(await circleOf(ada)).toEqual({ ...NOBODY, friends: ['Bo'] });

  await crew.unfriend(bo.api, ada.me.id);
  expect([await circleOf(ada), await circleOf(bo)]).toEqual([NOBODY, NOBODY]);
});

test('two people who each send a request become friends, even at the same instant', async () => {
  const [ada, ...others] = await liftersNamed(server, 'Ada', 'Bo', 'Cy', 'Di');
  await Promise.all(
    others.flatMap((other) => [crew.befriend(ada.api, other.me.id), crew.befriend(other.api, ada.me.id)]),
  );

  expect(await circleOf(ada)).toEqual({ ...NOBODY, friends: ['Bo', 'Cy', 'Di'] });
});

test('a declined sender is not told, and the other can still change their mind', async () => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  await crew.befriend(ada.api, bo.me.id);
  const adaHeard = await overhear(server, ada);

  await crew.unfriend(bo.api, ada.me.id);
  await crew.unfriend(bo.api, ada.me.id);
  expect(await crew.befriend(ada.api, bo.me.id)).toEqual({ relation: 'outgoing' });
  expect([await circleOf(ada), await circleOf(bo)]).toEqual([{ ...NOBODY, outgoing: ['Bo'] }, NOBODY]);
  expect(await adaHeard('crew:changed')).toEqual([]);

  expect(await crew.befriend(bo.api, ada.me.id)).toEqual({ relation: 'friend' });
});

test('a blocked sender is not told, and cannot lift the block', async () => {
  const [ada, bo] = await liftersNamed(server, 'Ada', 'Bo');
  const boHeard = await overhear(server, bo);
  await crew.block(ada.api, bo.me.id);
  expect(await boHeard('crew:changed')).toEqual([]);
  await crew.unblock(bo.api, ada.me.id);

  expect(await crew.befriend(bo.api, ada.me.id)).toEqual(await crew.befriend(bo.api, randomUUID()));
  expect(await circleOf(ada)).toEqual(NOBODY);
  expect(await crew.fetchBlocked(bo.api)).toEqual([]);
  expect(await crew.searchLifters(bo.api, ada.me.handle)).toEqual([]);
  expect(await crew.searchLifters(ada.api, bo.me.handle)).toEqual([]);
});

test('a block ends a friendship, outruns a request, and unblocking does not bring either back', async () => {
  const [ada, bo, cy] = await liftersNamed(server, 'Ada', 'Bo', 'Cy');
  await makeFriends(ada, bo);
  await crew.befriend(ada.api, cy.me.id);
  await Promise.all([
    crew.block(ada.api, bo.me.id),
    crew.block(ada.api, cy.me.id),
    crew.befriend(cy.api, ada.me.id),
  ]);
  expect(namesOf(await crew.fetchBlocked(ada.api))).toEqual(['Bo', 'Cy']);

  await crew.unblock(ada.api, bo.me.id);
  expect(await circleOf(ada)).toEqual(NOBODY);
  expect(await crew.searchLifters(bo.api, ada.me.handle)).toMatchObject([{ relation: 'none' }]);
});

test('nobody can befriend or block themselves', async () => {
  const { api, me } = await signUp(server);
  for (const act of [crew.befriend, crew.block]) {
    expect(await refusalOf(act(api, me.id.toUpperCase()))).toMatchObject({ status: 400, code: 'yourself' });
  }
});

test('a friend’s card has this week and recent PRs, and a stranger’s has neither', async () => {
  const thursday = Date.UTC(2027, 0, 7, 12);
  server.clock.set(thursday);
  const [ada, bo, cy] = await liftersNamed(server, 'Ada', 'Bo', 'Cy');
  await makeFriends(ada, bo);
  const sunday = aWorkout({
    startedAt: thursday - 4 * DAY,
    day: '2027-01-03',
    sets: [{ weightKg: 80, isPr: true }],
  });
  const monday = aWorkout({
    startedAt: thursday - 3 * DAY,
    day: '2027-01-04',
    sets: [{ weightKg: 100, isPr: true }],
  });
  await pushChanges(bo.api, wholeWorkout(sunday), wholeWorkout(monday));

  expect((await crew.fetchLifter(ada.api, bo.me.id)).figures).toMatchObject({
    week: { monday: '2027-01-04', workouts: 1, volumeKg: 500, xp: 76, trainedDays: ['2027-01-04'] },
    recentPrs: [{ exerciseName: 'Bench Press', weightKg: 100, reps: 5 }, { weightKg: 80 }],
  });
  expect((await crew.fetchLifter(cy.api, bo.me.id)).figures).toBeNull();
});
