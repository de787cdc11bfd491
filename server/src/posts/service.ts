import type { RouteRequest } from '@rackmates/core/api/contract';
import type { postRoutes } from '@rackmates/core/posts/contract';
import { DAY, HOUR } from '@rackmates/core/time/spans';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { friendIds } from '../friends/visibility';
import { notFound, tooManyRequests } from '../http/Refused';
import { sweepPhotos } from '../media/store';
import { photos } from '../media/tables';
import { lockUser } from '../users/profiles';
import { workouts } from '../workouts/tables';
import { postGone } from './access';
import { posts } from './tables';

const MAX_POSTS_PER_DAY = 50;

type NewPost = RouteRequest<typeof postRoutes.create>['body'];

async function tellCrew({ db, realtime }: Context, authorId: string, postId: string) {
  realtime.emit([authorId, ...(await friendIds(db, authorId))], 'feed:changed', { postId });
}

export const createPost = (context: Context, userId: string, post: NewPost): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    // Sync holds the same lock, so the workout cannot be deleted under the post.
    await lockUser(tx, userId);
    const [earlier] = await tx.select({ userId: posts.userId }).from(posts).where(eq(posts.id, post.id));
    if (earlier?.userId === userId) return;
    if (earlier) throw postGone();

    const isPostable = and(
      eq(workouts.id, post.workoutId),
      eq(workouts.userId, userId),
      eq(workouts.state, 'finished'),
    );
    if ((await tx.$count(workouts, isPostable)) === 0)
      throw notFound('A selfie needs a finished workout, and that one is gone.');

    const now = context.clock.now();
    const recentPostCount = await tx.$count(
      posts,
      and(eq(posts.userId, userId), gt(posts.createdAt, now - DAY)),
    );
    if (recentPostCount >= MAX_POSTS_PER_DAY) throw tooManyRequests(HOUR);

    const { rowCount } = await tx
      .update(photos)
      .set({ heldUntil: null })
      .where(and(eq(photos.key, post.imageKey), eq(photos.ownerId, userId), gt(photos.heldUntil, now)));
    if (!rowCount) throw notFound('The photo didn’t arrive. Try again.');

    await tx.insert(posts).values({ ...post, userId, createdAt: now });
    afterCommit(() => tellCrew(context, userId, post.id));
  });

export async function afterPostDeleted(
  context: Context,
  post: { id: string; userId: string },
): Promise<void> {
  await tellCrew(context, post.userId, post.id);
  await sweepPhotos(context, post.userId);
}

export async function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  const [deleted] = await context.db
    .delete(posts)
    .where(and(eq(posts.id, postId), eq(posts.userId, userId)))
    .returning();
  if (!deleted) throw postGone();
  await afterPostDeleted(context, deleted);
}
