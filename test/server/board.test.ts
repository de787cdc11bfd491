import { DAY } from '@rackmates/core/time/spans';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { fetchBoard, fetchBoardImpact } from '@rackmates/mobile/src/api/board';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { setsOf, train } from '../support/competing';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let noor, theo;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.parse('2027-01-01T12:00Z'));
  noor = await signUp(server, { displayName: 'Noor', timeZone: 'Asia/Kolkata' });
  theo = await signUp(server, { displayName: 'Theo', timeZone: 'America/New_York' });
  await makeFriends(noor, theo);
});

const boardOf = async (lifter, week?: string) =>
  (await fetchBoard(lifter.api, week)).rows.map(
    (row) => `${row.rank} ${row.lifter.displayName} ${row.xp} ${row.moved ?? 'new'}`,
  );

test('a workout counts in the week in which it started, where the viewer lives', async () => {
  server.clock.set(Date.parse('2027-01-11T00:55+05:30'));
  await train(server, noor, { startedAt: Date.parse('2027-01-10T23:55+05:30'), ...setsOf(1) });
  await train(server, noor, setsOf(2));
  expect(await boardOf(noor)).toEqual(['1 Noor 52 0', '2 Theo 0 -1']);
  expect(await boardOf(noor, '2027-01-10')).toEqual(['1 Noor 51 0', '2 Theo 0 -1']);
  expect(await boardOf(theo)).toEqual(['1 Noor 103 0', '2 Theo 0 -1']);
});

test('a friendship younger than the same point last week is new', async () => {
  const ines = await signUp(server, { displayName: 'Ines' });
  server.clock.advance(2 * DAY);
  await makeFriends(noor, ines);
  server.clock.advance(6 * DAY);
  expect(await boardOf(noor)).toEqual(['1 Noor 0 0', '1 Ines 0 new', '1 Theo 0 0']);
});

test('there is no board before the account was made, or for a week to come', async () => {
  for (const week of ['0001-01-01', '2026-12-27', '2027-01-04']) {
    expect(await refusalOf(fetchBoard(noor.api, week))).toMatchObject({ status: 404 });
  }
});

test('a finished workout tells whom it passed', async () => {
  await train(server, theo, setsOf(1));
  const live = await train(server, noor, { state: 'live' });
  const finished = await train(server, noor, setsOf(2));
  expect(await fetchBoardImpact(noor.api, live.id)).toBeNull();
  expect(await fetchBoardImpact(noor.api, finished.id)).toMatchObject({
    rank: 1,
    passed: [{ id: theo.me.id }],
  });
});
