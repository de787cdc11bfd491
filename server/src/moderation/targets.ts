import type { ReportKind } from '@rackmates/core/moderation/report';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { commentSeenBy, requirePost } from '../posts/queries';
import { comments, posts } from '../posts/tables';
import { users } from '../users/tables';

interface Target {
  authorId: string;
  words: string;
}

type FindTarget = (db: Database, viewerId: string, id: string) => Promise<Target | undefined>;

/** Content can be reported only by someone who can see it. */
export const FIND_TARGET: Record<ReportKind, FindTarget> = {
  async post(db, viewerId, id) {
    const { authorId, caption } = await requirePost(db, viewerId, eq(posts.id, id));
    return { authorId, words: caption };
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

  message: () => Promise.resolve(undefined),

  // A block is no shelter: either side of one can still report the other.
  async person(db, _viewerId, id) {
    const words = sql<string>`${users.displayName} || ' @' || ${users.handle}`;
    const [person] = await db.select({ authorId: users.id, words }).from(users).where(eq(users.id, id));
    return person;
  },
};
