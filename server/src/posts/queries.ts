import type { Post } from '@rackmates/core/posts/contract';
import { and, count, desc, eq, exists, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { photos } from '../media/tables';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { workouts } from '../workouts/tables';
import { authorSeenBy, commentSeenBy, likeSeenBy, postGone, unreportedPost } from './access';
import { comments, likes, posts } from './tables';

const POSTS_PER_PAGE = 12;
const MOST_COMMENTS_READ = 500;

function selectPosts(db: Database, viewerId: string) {
  const countOf = (table: typeof likes | typeof comments, isSeen: SQL | undefined) =>
    sql`${db.select({ total: count() }).from(table).innerJoin(users, isSeen).where(eq(table.postId, posts.id))}`.mapWith(
      Number,
    );
  const ownLike = db
    .select({ userId: likes.userId })
    .from(likes)
    .where(and(eq(likes.postId, posts.id), eq(likes.userId, viewerId)));
  const { id, position, imageKey, caption, createdAt } = posts;
  const { name, startedAt, endedAt, volumeKg, setCount: sets, prCount: prs } = workouts;
  return db
    .select({
      position,
      post: { id, imageKey, caption, createdAt },
      aspect: photos.aspect,
      author: lifterColumns,
      workout: { name, startedAt, endedAt, volumeKg, sets, prs },
      likeCount: countOf(likes, likeSeenBy(viewerId)),
      commentCount: countOf(comments, commentSeenBy(viewerId)),
      liked: exists(ownLike).mapWith(Boolean),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .innerJoin(photos, eq(photos.key, posts.imageKey))
    .innerJoin(workouts, eq(workouts.id, posts.workoutId));
}

function toPost(row: Awaited<ReturnType<typeof selectPosts>>[number]): Post {
  const { post, aspect, likeCount, commentCount, liked } = row;
  const { startedAt, endedAt, ...figures } = row.workout;
  const workout = { ...figures, durationMs: Math.max(0, (endedAt ?? startedAt) - startedAt) };
  return { ...post, aspect, author: toLifter(row.author), workout, likeCount, commentCount, liked };
}

/** Takes no more than a page from each author, so its cost does not grow with the crew's history. */
function newestPositions(db: Database, viewerId: string, before: number | undefined) {
  const newest = db
    .select({ position: posts.position })
    .from(posts)
    .where(and(unreportedPost(viewerId), before ? lt(posts.position, before) : undefined))
    .orderBy(desc(posts.position))
    .limit(POSTS_PER_PAGE + 1)
    .as('newest');
  return db
    .select({ position: newest.position })
    .from(users)
    .crossJoinLateral(newest)
    .where(authorSeenBy(db, viewerId))
    .orderBy(desc(newest.position))
    .limit(POSTS_PER_PAGE + 1);
}

export async function feedPage(db: Database, viewerId: string, before: number | undefined) {
  const rows = await selectPosts(db, viewerId)
    .where(inArray(posts.position, newestPositions(db, viewerId, before)))
    .orderBy(desc(posts.position));
  const page = rows.slice(0, POSTS_PER_PAGE);
  const last = rows.length > POSTS_PER_PAGE ? page.at(-1) : undefined;
  return { posts: page.map(toPost), next: last?.position ?? null };
}

export async function postDetail(db: Database, viewerId: string, postId: string) {
  const [row] = await selectPosts(db, viewerId).where(
    and(eq(posts.id, postId), authorSeenBy(db, viewerId), unreportedPost(viewerId)),
  );
  if (!row) throw postGone();
  const [likers, newestComments] = await Promise.all([
    db
      .select(lifterColumns)
      .from(likes)
      .innerJoin(users, likeSeenBy(viewerId))
      .where(eq(likes.postId, postId))
      .orderBy(desc(likes.createdAt)),
    db
      .select({ id: comments.id, body: comments.body, createdAt: comments.createdAt, author: lifterColumns })
      .from(comments)
      .innerJoin(users, commentSeenBy(viewerId))
      .where(eq(comments.postId, postId))
      .orderBy(desc(comments.createdAt))
      .limit(MOST_COMMENTS_READ),
  ]);
  return {
    post: toPost(row),
    likedBy: likers.map(toLifter),
    comments: newestComments.reverse().map((comment) => ({ ...comment, author: toLifter(comment.author) })),
  };
}
