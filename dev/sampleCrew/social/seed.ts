import { syncRoutes } from '@rackmates/core/sync/contract';
import { setLike } from '@rackmates/mobile/src/api/posts';
import type { DevServer } from '../../server/devServer';
import type { SignedUp } from '../../server/signUp';
import type { SampleName } from '../people';
import { comment, makeFriends, postSelfie } from './acts';
import { drawSelfie } from './pictures/selfie';
import { SAMPLE_POSTS, type SamplePost } from './samplePosts';

async function prepare(author: SignedUp, post: SamplePost) {
  const { workouts } = await author.api.call(syncRoutes.history, { query: {} });
  const workout = workouts.find(({ name }) => name === post.workoutName);
  if (!workout?.endedAt) return [];
  return [{ ...post, workoutId: workout.id, at: workout.endedAt, jpeg: await drawSelfie(post.author, post) }];
}

async function backdated({ clock }: DevServer, instant: number, act: () => Promise<void>) {
  const span = clock.now() - instant;
  clock.advance(-span);
  await act();
  clock.advance(span);
}

/** Makes them all friends, from the day they joined. */
export function seedFriendships(server: DevServer, crew: Record<SampleName, SignedUp>): Promise<void> {
  const members = Object.values(crew);
  return backdated(server, Math.max(...members.map(({ me }) => me.createdAt)), async () => {
    for (const [index, member] of members.entries()) await makeFriends(member, ...members.slice(index + 1));
  });
}

/** Posts selfies of workouts that they already have, each as its workout ended. */
export async function seedPosts(server: DevServer, crew: Record<SampleName, SignedUp>): Promise<void> {
  const posts = await Promise.all(SAMPLE_POSTS.map((post) => prepare(crew[post.author], post)));
  for (const post of posts.flat().sort((one, other) => one.at - other.at)) {
    await backdated(server, post.at, async () => {
      const { id } = await postSelfie(crew[post.author], post.workoutId, post.jpeg, post.caption);
      for (const name of post.likes) await setLike(crew[name].api, id, true);
      for (const [name, words] of post.comments) await comment(crew[name], id, words);
    });
  }
}
