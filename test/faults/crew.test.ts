import { boardRoutes } from '@rackmates/core/board/contract';
import { makeFriends } from '@rackmates/dev/sampleCrew/social/acts';
import { fetchCrew } from '@rackmates/mobile/src/api/crew';
import { fetchFeed } from '@rackmates/mobile/src/api/posts';
import { expect, onTestFinished, test } from 'vitest';
import { liftersNamed } from '../support/lifters';
import { trainAndPost } from '../support/posting';
import { beat } from '../support/presence';
import { startTestServer } from '../support/testServer';

test('A invites B, B invites C, C invites A: each sees both others in feed, presence and board', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const crew = await liftersNamed(server, 'A', 'B', 'C');
  for (const [index, lifter] of crew.entries()) {
    await makeFriends(lifter, crew[(index + 1) % crew.length]);
    await trainAndPost(lifter);
    await beat(lifter);
  }

  const everyone = crew.map(({ me }) => me.id).sort();
  for (const { api, me } of crew) {
    const { posts } = await fetchFeed(api);
    const { training } = await fetchCrew(api);
    const { rows } = await api.call(boardRoutes.read, { query: {} });
    expect(posts.map(({ author }) => author.id).sort()).toEqual(everyone);
    expect([me.id, ...training.map(({ userId }) => userId)].sort()).toEqual(everyone);
    expect(rows.map(({ lifter }) => lifter.id).sort()).toEqual(everyone);
  }
});
