import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { violates } from '../db/errors';
import { inCrewOf } from '../friends/visibility';
import { notFound } from '../http/Refused';
import { hasOpenReport } from '../moderation/hidden';
import type { User } from '../users/tables';
import { postGone, requirePost } from './access';
import { comments, likes, posts } from './tables';

type SeenPost = Awaited<ReturnType<typeof requirePost>>;

/** Only the author and those in the conversation hear at once. Other friends see it when they next read. */
async function tellInvolved({ db, realtime }: Context, actor: User, post: Pick<SeenPost, 'id' | 'authorId'>) {
  const commenters = await db
    .selectDistinct({ id: comments.userId })
    .from(comments)
    .where(and(eq(comments.postId, post.id), inCrewOf(db, post.authorId, comments.userId)));
  const involved = new Set([post.authorId, ...commenters.map(({ id }) => id)]);
  involved.delete(actor.id);
  realtime.emit([...involved], 'feed:changed', { postId: post.id });
}

async function notifyAuthor(
  { db, realtime }: Context,
  actor: User,
  post: SeenPost,
  verb: string,
  body: string,
) {
  if (actor.id === post.authorId || (await hasOpenReport(db, post.authorId, actor.id))) return;
  const title = `${actor.displayName} ${verb} your selfie`;
  realtime.emit([post.authorId], 'push:message', { topic: 'crew', title, body, path: `/posts/${post.id}` });
}

/** The post can be deleted between the check and the write. */
const unlessDeleted = (constraint: string) => (error: unknown) => {
  throw violates(error, constraint) ? postGone() : error;
};

export async function like(context: Context, user: User, postId: string): Promise<void> {
  const post = await requirePost(context.db, user.id, eq(posts.id, postId));
  const { rowCount } = await context.db
    .insert(likes)
    .values({ postId, userId: user.id, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .catch(unlessDeleted('likes_post_id_posts_id_fk'));
  if (!rowCount) return;
  await tellInvolved(context, user, post);
  await notifyAuthor(context, user, post, 'liked', post.caption);
}

export async function unlike(context: Context, user: User, postId: string): Promise<void> {
  const post = await requirePost(context.db, user.id, eq(posts.id, postId));
  const { rowCount } = await context.db
    .delete(likes)
    .where(and(eq(likes.postId, postId), eq(likes.userId, user.id)));
  if (rowCount) await tellInvolved(context, user, post);
}

export async function addComment(
  context: Context,
  user: User,
  postId: string,
  comment: { id: string; body: string },
): Promise<void> {
  const post = await requirePost(context.db, user.id, eq(posts.id, postId));
  const { rowCount } = await context.db
    .insert(comments)
    .values({ ...comment, postId, userId: user.id, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .catch(unlessDeleted('comments_post_id_posts_id_fk'));
  if (!rowCount) return;
  await tellInvolved(context, user, post);
  await notifyAuthor(context, user, post, 'commented on', comment.body);
}

/** A lifter's own words are theirs to delete, even on a post that they can no longer see. */
export async function deleteComment(context: Context, user: User, commentId: string): Promise<void> {
  const isOwn = and(eq(comments.id, commentId), eq(comments.userId, user.id));
  const [post] = await context.db
    .select({ id: posts.id, authorId: posts.userId })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(isOwn);
  if (!post) throw notFound('That comment is gone.');
  await context.db.delete(comments).where(isOwn);
  await tellInvolved(context, user, post);
}
