import { randomUUID } from 'node:crypto';
import { HOUR } from '@rackmates/core/time/spans';
import { comment, makeFriends, uploadJpeg } from '@rackmates/dev/sampleCrew/social/acts';
import { befriend, block, unfriend } from '@rackmates/mobile/src/api/crew';
import * as posts from '@rackmates/mobile/src/api/posts';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { aWorkout } from '../../core/test/builders';
import { liftersNamed, namesOf } from '../support/lifters';
import { aPhoto, trainAndPost } from '../support/posting';
import { overhear } from '../support/presence';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let ada, bo, cy;
beforeEach(async () => {
  [ada, bo, cy] = await liftersNamed(server, 'Ada', 'Bo', 'Cy');
  await makeFriends(ada, bo, cy);
});

const captionsIn = (page) => page.posts.map(({ caption }) => caption);

test('the feed has your own and accepted friends’ posts, with their workouts’ figures', async () => {
  await befriend(bo.api, cy.me.id);
  await trainAndPost(cy, 'Only requested');
  await trainAndPost(bo, 'Mine');
  await trainAndPost(ada, '<b>A friend’s</b>', aWorkout({ sets: [{ isPr: true }, {}] }));

  const page = await posts.fetchFeed(bo.api);
  expect(captionsIn(page)).toEqual(['<b>A friend’s</b>', 'Mine']);
  expect(page.posts[0].workout).toEqual({ name: 'Push', durationMs: HOUR, volumeKg: 600, sets: 2, prs: 1 });
});

test('pages neither skip nor repeat a post when a new one arrives', async () => {
  const captions = Array.from({ length: 14 }, (_, index) => `Day ${index}`);
  for (const caption of captions) await trainAndPost(ada, caption);

  const first = await posts.fetchFeed(bo.api);
  await trainAndPost(ada, 'Newer');
  const second = await posts.fetchFeed(bo.api, first.next);

  expect([...captionsIn(first), ...captionsIn(second)]).toEqual(captions.reverse());
  expect(second.next).toBeNull();
});

test('a post or comment that is sent twice appears once', async () => {
  const post = await trainAndPost(ada, 'Once');
  await posts.createPost(ada.api, { ...post, imageKey: await uploadJpeg(ada, await aPhoto().toBuffer()) });
  const words = { id: randomUUID(), body: 'Nice' };
  await Promise.all([posts.addComment(bo.api, post.id, words), posts.addComment(bo.api, post.id, words)]);

  expect((await posts.fetchFeed(bo.api)).posts).toMatchObject([{ imageKey: post.imageKey, commentCount: 1 }]);
});

test('a post needs the author’s own workout and photo, and words within their limits', async () => {
  const [own, theirs] = [await trainAndPost(ada), await trainAndPost(bo)];
  const jpeg = await aPhoto().toBuffer();
  const fresh = { ...own, id: randomUUID(), imageKey: await uploadJpeg(ada, jpeg) };
  const refusal = (change) => refusalOf(posts.createPost(ada.api, { ...fresh, ...change }));

  expect(await refusal({ workoutId: theirs.workoutId })).toMatchObject({ status: 404 });
  expect(await refusal({ imageKey: await uploadJpeg(bo, jpeg) })).toMatchObject({ status: 404 });
  expect(await refusal({ imageKey: own.imageKey })).toMatchObject({ status: 404 });
  expect(await refusal({ caption: 'x'.repeat(201) })).toMatchObject({ message: 'Keep it to 200 characters' });
  expect(await refusalOf(comment(bo, own.id, 'x'.repeat(301)))).toMatchObject({
    message: 'Keep it to 300 characters',
  });
  expect(await refusalOf(comment(bo, own.id, '  '))).toMatchObject({ message: 'Write a comment first' });
});

test('simultaneous likes count once for each lifter, and the author hears of each once', async () => {
  const post = await trainAndPost(ada);
  const adaHeard = await overhear(server, ada);

  await Promise.all([ada, bo, cy, bo, cy, bo].map(({ api }) => posts.setLike(api, post.id, true)));
  await Promise.all([cy, cy].map(({ api }) => posts.setLike(api, post.id, false)));

  const detail = await posts.fetchPost(cy.api, post.id);
  expect(detail.post).toMatchObject({ likeCount: 2, liked: false });
  expect(namesOf(detail.likedBy).sort()).toEqual(['Ada', 'Bo']);
  expect((await adaHeard('push:message')).map(({ title }) => title).sort()).toEqual([
    'Bo liked your selfie',
    'Cy liked your selfie',
  ]);
});

test('blocked people vanish from each other’s comments and likes on a friend’s post', async () => {
  const post = await trainAndPost(ada);
  for (const lifter of [bo, cy]) {
    await comment(lifter, post.id, 'Nice');
    await posts.setLike(lifter.api, post.id, true);
  }
  await block(bo.api, cy.me.id);

  for (const { api, me } of [bo, cy]) {
    expect(await posts.fetchPost(api, post.id)).toMatchObject({
      post: { likeCount: 1, commentCount: 1 },
      likedBy: [{ id: me.id }],
      comments: [{ author: { id: me.id } }],
    });
  }
  expect((await posts.fetchPost(ada.api, post.id)).comments).toHaveLength(2);
});

test('only its writer deletes a comment, also after the friendship has ended', async () => {
  const post = await trainAndPost(ada);
  const commentId = await comment(bo, post.id, 'Oops');
  expect(await refusalOf(posts.deleteComment(cy.api, commentId))).toMatchObject({ status: 404 });

  await unfriend(ada.api, bo.me.id);
  await posts.deleteComment(bo.api, commentId);
  expect((await posts.fetchPost(ada.api, post.id)).comments).toEqual([]);
});
