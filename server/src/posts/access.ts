import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { inCrewOf, visibleTo } from '../friends/visibility';
import { notFound } from '../http/Refused';
import { notReported } from '../moderation/hidden';
import { users } from '../users/tables';
import { comments, likes, posts } from './tables';

export const postGone = () => notFound('That post is gone.');

export const authorSeenBy = (db: Database, viewerId: string) =>
  and(isNull(users.suspendedAt), inCrewOf(db, viewerId, users.id));

// Each of these three joins its table to `users`.
export const unreportedPost = (viewerId: string) =>
  and(eq(users.id, posts.userId), notReported(viewerId, 'post', posts.id, posts.userId));

export const likeSeenBy = (viewerId: string) => and(eq(users.id, likes.userId), visibleTo(viewerId));

export const commentSeenBy = (viewerId: string) =>
  and(
    eq(users.id, comments.userId),
    visibleTo(viewerId),
    notReported(viewerId, 'comment', comments.id, comments.userId),
  );

/** Refuses alike a post that does not exist and one that the viewer may not see. */
export async function requirePost(db: Database, viewerId: string, which: SQL) {
  const [post] = await db
    .select({
      id: posts.id,
      authorId: posts.userId,
      imageKey: posts.imageKey,
      caption: posts.caption,
      workoutId: posts.workoutId,
    })
    .from(posts)
    .innerJoin(users, unreportedPost(viewerId))
    .where(and(which, authorSeenBy(db, viewerId)));
  if (!post) throw postGone();
  return post;
}
