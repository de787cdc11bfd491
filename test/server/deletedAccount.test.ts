import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { authRoutes } from '@rackmates/core/auth/contract';
import { editBetween } from '@rackmates/core/sync/edit';
import { DAY } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { uploadSplit } from '@rackmates/dev/sampleCrew/premium';
import { challenge, say, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { comment, makeFriends, uploadJpeg } from '@rackmates/dev/sampleCrew/social/acts';
import { pushChanges } from '@rackmates/dev/sampleCrew/upload';
import { signUp } from '@rackmates/dev/server/signUp';
import { block, postCheer } from '@rackmates/mobile/src/api/crew';
import { setLike } from '@rackmates/mobile/src/api/posts';
import { sendReport } from '@rackmates/mobile/src/api/reports';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { aSplit } from '../../core/test/splitBuilders';
import { readRivalry, train } from '../support/competing';
import { aPhoto, trainAndPost } from '../support/posting';
import { beat } from '../support/presence';
import { startTestServer, type TestServer } from '../support/testServer';

/** In the leaver's name, handle and address, and in everything that they type. */
const MARK = 'zanzibar';
/** Counts under keyed hashes that last a day, and large socket events that last seconds. */
const SHORT_LIVED = ['sign_in_attempts', 'socket_io_attachments'];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Every table by name, with whether any of its rows holds any of the traces. */
async function searchTables(traces: string[]) {
  const { db } = server.context;
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const holding = { some: [], none: [] };
  for (const { tablename } of tables) {
    const table = sql.identifier(tablename);
    const { rows } = await db.execute(
      sql`select from ${table} as whole where whole::text ~* ${traces.join('|')}`,
    );
    holding[rows.length > 0 ? 'some' : 'none'].push(tablename);
  }
  return holding;
}

const photoFiles = async () =>
  (await readdir(server.mediaDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

async function trainAlone(leaver) {
  const muscles = { primaryMuscle: 'back', secondaryMuscles: [], equipment: 'cable', loadType: 'weighted' };
  const exercise = {
    id: randomUUID(),
    name: MARK,
    ...muscles,
    historyOnly: false,
    createdAt: server.clock.now(),
    deletedAt: null,
  };
  const mistake = await train(server, leaver);
  await pushChanges(leaver, [
    { kind: 'exercise', id: exercise.id, ...editBetween(undefined, exercise) },
    { kind: 'exerciseSettings', id: 'squat', ...editBetween(undefined, { note: MARK, restSeconds: 180 }) },
    { kind: 'deletion', id: mistake.id, entries: [] },
  ]);
  await uploadSplit(leaver, aSplit({ name: MARK }));
  await train(server, leaver, { name: MARK, sets: [{ isPr: true, note: MARK }] });
}

test('after a deletion, no table and no file holds anything of that lifter', async () => {
  const leaver = await signUp(server, { handle: MARK, displayName: MARK });
  const [friend, pest] = [await signUp(server), await signUp(server)];
  await makeFriends(leaver, friend);
  await block(leaver.api, pest.me.id);

  const won = await startRivalry(server, leaver, [friend]);
  await trainAlone(leaver);
  await say(leaver, won.id, MARK);
  server.clock.advance(9 * DAY);
  await server.runJobs();
  await say(leaver, (await startRivalry(server, friend, [leaver])).id, MARK);
  await challenge(server, leaver, [friend]);

  const [own, theirs] = [
    await trainAndPost(leaver, MARK, aWorkout({ name: MARK })),
    await trainAndPost(friend),
  ];
  const unposted = await uploadJpeg(leaver, await aPhoto().toBuffer());
  for (const [from, to, post] of [
    [leaver, friend, theirs],
    [friend, leaver, own],
  ]) {
    await setLike(from.api, post.id, true);
    await comment(from, post.id, MARK);
    await postCheer(from.api, await beat(to));
    await sendReport(from.api, { kind: 'post', targetId: post.id, reason: 'spam' });
  }
  await leaver.api.call(authRoutes.requestCode, { body: { email: leaver.me.email } });

  const traces = [MARK, leaver.me.id, own.id, own.workoutId, own.imageKey, unposted];
  // A new table fails here until this test puts something of the leaver's into it.
  expect((await searchTables(traces)).none.sort()).toEqual(SHORT_LIVED);
  expect(await photoFiles()).toHaveLength(3);

  await leaver.api.call(userRoutes.remove);

  expect((await searchTables(traces)).some).toEqual([]);
  expect(await photoFiles()).toEqual([expect.stringContaining(theirs.imageKey)]);
  expect((await readRivalry(friend, won.id)).standings).toMatchObject([
    { rank: 1, lifter: null },
    { rank: 2 },
  ]);
});
