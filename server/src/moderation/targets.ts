import type { ReportKind } from '@rackmates/core/moderation/report';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notBlocked } from '../friends/visibility';
import { commentSeenBy, requirePost } from '../posts/access';
import { comments, posts } from '../posts/tables';
import { requireMember } from '../rivalries/chat';
import { rivalryMessages } from '../rivalries/tables';
import { users } from '../users/tables';
import { workouts } from '../workouts/tables';

interface Target {
  authorId: string;
  words: string;
}

type FindTarget = (db: Database, viewerId: string, id: string) => Promise<Target | undefined>;

/** Posts and cards display the workout's name, which is user text, so a report includes it. */
async function describeWorkout(db: Database, workoutId: string): Promise<string> {
  const [workout] = await db.select({ name: workouts.name }).from(workouts).where(eq(workouts.id, workoutId));
  return `[Workout: ${workout?.name ?? ''}]`;
}

/** Content can be reported only by someone who can see it. */
export const FIND_TARGET: Record<ReportKind, FindTarget> = {
  async post(db, viewerId, id) {
    const { authorId, caption, workoutId } = await requirePost(db, viewerId, eq(posts.id, id));
    return { authorId, words: `${caption} ${await describeWorkout(db, workoutId)}` };
  },

  async comment(db, viewerId, id) {
    const [comment] = await db
      .select({ authorId: comments.userId, words: comments.body, postId: comments.postId })
      .from(comments)
      .innerJoin(users, commentSeenBy(viewerId))
      .where(eq(comments.id, id));
    if (comment) await requirePost(db, viewerId, eq(posts.id, comment.postId));
    return comment;
  },

  async message(db, viewerId, id) {
    const [line] = await db
      .select()
      .from(rivalryMessages)
      .where(and(eq(rivalryMessages.id, id), notBlocked(viewerId, rivalryMessages.userId)));
    if (!line) return undefined;
    await requireMember(db, viewerId, line.rivalryId);
    const words = line.workoutId ? await describeWorkout(db, line.workoutId) : (line.body ?? '');
    return { authorId: line.userId, words };
  },

  // A block is no shelter: either side of one can still report the other.
  async person(db, _viewerId, id) {
    const words = sql<string>`${users.displayName} || ' @' || ${users.handle}`;
    const [person] = await db.select({ authorId: users.id, words }).from(users).where(eq(users.id, id));
    return person;
  },
};
