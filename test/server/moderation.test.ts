import { existsSync } from 'node:fs';
import { workoutEdit } from '@rackmates/core/sync/change';
import { say, startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { comment, makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { fetchCrew, searchLifters } from '@rackmates/mobile/src/api/crew';
import { fetchFeed, fetchPost } from '@rackmates/mobile/src/api/posts';
import { sendReport } from '@rackmates/mobile/src/api/reports';
import { fetchMessages } from '@rackmates/mobile/src/api/rivalries';
import { photoPath } from '@rackmates/server/media/store';
import { readCommand } from '@rackmates/server/moderation/command';
import { reports } from '@rackmates/server/moderation/tables';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { train } from '../support/competing';
import { liftersNamed } from '../support/lifters';
import { trainAndPost } from '../support/posting';
import { beat, overhear } from '../support/presence';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';
import { pushChanges } from '../support/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let ada, bo, cy, post;
beforeEach(async () => {
  await server.context.db.delete(reports);
  [ada, bo, cy] = await liftersNamed(server, 'Ada', 'Bo', 'Cy');
  await makeFriends(ada, bo, cy);
  post = await trainAndPost(ada, 'Buy pills\u001b[2J');
});

const report = ({ api }, kind, targetId) => sendReport(api, { kind, targetId, reason: 'spam' });
const operate = (...words: string[]) => readCommand(words)(server.context);
const firstOpenReport = async () => (await operate('list')).split(' ')[0];
const postsSeenBy = async ({ api }) => (await fetchFeed(api)).posts.length;

test('a reported post or comment vanishes for its reporter alone', async () => {
  await report(ada, 'comment', await comment(cy, post.id, 'Rude'));
  await report(bo, 'post', post.id);
  await report(bo, 'post', post.id);

  expect([await postsSeenBy(bo), await postsSeenBy(cy)]).toEqual([0, 1]);
  expect(await fetchPost(bo.api, post.id)).toBeNull();
  expect(await fetchPost(ada.api, post.id)).toMatchObject({ post: { commentCount: 0 }, comments: [] });
  expect((await fetchPost(cy.api, post.id)).comments).toHaveLength(1);
});

test('a reported person’s posts are hidden from the reporter until the report is closed', async () => {
  await report(bo, 'person', ada.me.id);
  expect(await postsSeenBy(bo)).toBe(0);

  await expect(operate('remove', await firstOpenReport())).rejects.toThrow('is about a person');
  await operate('close', await firstOpenReport());
  expect(await postsSeenBy(bo)).toBe(1);
});

test('the operator lists reports, and removes a post with its photo for everyone', async () => {
  await report(bo, 'post', post.id);
  await report(cy, 'post', post.id);
  const photo = photoPath(server.context, post.imageKey);
  expect(await operate('list')).toContain(
    `post  @${ada.me.handle}  spam  reported by @${bo.me.handle}\n    "Buy pills\\u001b[2J [Workout: Push]"\n    ${photo}`,
  );

  await operate('remove', await firstOpenReport());
  expect([await postsSeenBy(ada), existsSync(photo)]).toEqual([0, false]);
  expect(await operate('list')).toBe('No report is open.');
});

test('a member reports a chat line, and the operator removes it for everyone', async () => {
  const { id } = await startRivalry(server, ada, [bo]);
  await say(ada, id, 'Rude');
  const linesSeenBy = async ({ api }) => (await fetchMessages(api, id)).messages;
  const [line] = await linesSeenBy(bo);
  expect(await refusalOf(report(cy, 'message', line.id))).toMatchObject({ status: 404 });

  await report(bo, 'message', line.id);
  expect([await linesSeenBy(ada), await linesSeenBy(bo)]).toEqual([[line], []]);
  await operate('remove', await firstOpenReport());
  expect(await linesSeenBy(ada)).toEqual([]);
});

test('a suspended account is signed out and vanishes, until it is reinstated', async () => {
  await beat(ada);
  await operate('suspend', `@${ada.me.handle}`);
  expect(await refusalOf(fetchCrew(ada.api))).toMatchObject({ status: 401 });
  expect(await fetchCrew(bo.api)).toMatchObject({ friends: [], training: [] });
  expect([await postsSeenBy(bo), await searchLifters(bo.api, ada.me.handle)]).toEqual([0, []]);

  await operate('reinstate', ada.me.handle);
  expect(await postsSeenBy(bo)).toBe(1);
});

test('reinstating an account does not restore its revoked sessions', async () => {
  await operate('suspend', ada.me.handle);
  await operate('reinstate', ada.me.handle);
  expect(await refusalOf(fetchCrew(ada.api))).toMatchObject({ status: 401 });
});

test('chat messages of a suspended account are hidden', async () => {
  const { id } = await startRivalry(server, ada, [bo]);
  await say(ada, id, 'Rude');
  await operate('suspend', ada.me.handle);
  expect((await fetchMessages(bo.api, id)).messages).toEqual([]);
});

test('delete removes a suspended account and its photos', async () => {
  await operate('suspend', ada.me.handle);
  await operate('delete', ada.me.handle);
  expect(existsSync(photoPath(server.context, post.imageKey))).toBe(false);
  await expect(operate('reinstate', ada.me.handle)).rejects.toThrow('Nobody has the handle');
});

test('delete rejects an account that is not suspended', async () => {
  await expect(operate('delete', ada.me.handle)).rejects.toThrow('is not suspended');
});

test('a reported user’s comment sends no notification to the reporter', async () => {
  await report(ada, 'person', bo.me.id);
  const getEvents = await overhear(server, ada);
  await comment(bo, post.id, 'Rude');
  await comment(cy, post.id, 'Nice');
  expect(await getEvents('push:message')).toMatchObject([{ body: 'Nice' }]);
});

describe('a reported workout card', () => {
  let rivalry, workout;
  beforeEach(async () => {
    rivalry = await startRivalry(server, ada, [bo]);
    workout = await train(server, ada, { name: 'Rude name' });
    const [card] = (await fetchMessages(bo.api, rivalry.id)).messages;
    await report(bo, 'message', card.id);
  });

  test('is listed with the workout name', async () => {
    expect(await operate('list')).toContain('[Workout: Rude name]');
  });

  test('is not recreated by an edit after the operator removes it', async () => {
    await operate('remove', await firstOpenReport());
    await pushChanges(ada.api, workoutEdit({ ...workout, note: 'Edited' }, [], workout));
    expect((await fetchMessages(ada.api, rivalry.id)).messages).toEqual([]);
  });
});

test('the operator is told of a slip', async () => {
  expect(() => readCommand(['remove'])).toThrow('Usage');
  await expect(operate('remove', 'abc')).rejects.toThrow('There is no report abc.');
  await expect(operate('suspend', 'ghost')).rejects.toThrow('Nobody has the handle @ghost.');
});
