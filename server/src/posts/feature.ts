import { postRoutes } from '@rackmates/core/posts/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { feedPage, postDetail } from './queries';
import { addComment, deleteComment, like, unlike } from './reactions';
import { afterPostDeleted, createPost, deletePost } from './service';
import { comments, likes, posts } from './tables';

const LIKES_PER_MINUTE = 120;
const COMMENTS_PER_MINUTE = 60;

export const postsFeature = (context: Context): Feature => ({
  routes(serve) {
    serve(postRoutes.feed, ({ user, query }) => feedPage(context.db, user.id, query.before));
    serve(postRoutes.detail, ({ user, params }) => postDetail(context.db, user.id, params.postId));
    serve(postRoutes.create, ({ user, body }) => createPost(context, user.id, body));
    serve(postRoutes.remove, ({ user, params }) => deletePost(context, user.id, params.postId));

    serve(postRoutes.like, ({ user, params }) => like(context, user, params.postId), {
      perMinute: LIKES_PER_MINUTE,
    });
    serve(postRoutes.unlike, ({ user, params }) => unlike(context, user, params.postId));
    serve(postRoutes.comment, ({ user, params, body }) => addComment(context, user, params.postId, body), {
      perMinute: COMMENTS_PER_MINUTE,
    });
    serve(postRoutes.removeComment, ({ user, params }) => deleteComment(context, user, params.commentId));
  },

  async beforeWorkoutDeleted(workoutId, { tx, afterCommit }) {
    const going = await tx.select().from(posts).where(eq(posts.workoutId, workoutId));
    for (const post of going) afterCommit(() => afterPostDeleted(context, post));
  },

  exportAccount: async (user, tx) => ({
    posts: await tx.select().from(posts).where(eq(posts.userId, user.id)).orderBy(posts.position),
    likes: await tx.select().from(likes).where(eq(likes.userId, user.id)).orderBy(likes.createdAt),
    comments: await tx
      .select()
      .from(comments)
      .where(eq(comments.userId, user.id))
      .orderBy(comments.createdAt),
  }),
});
