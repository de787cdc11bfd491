import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { typedText } from '../api/text';
import { lifterSchema } from '../users/contract';
import { MAX_CAPTION, MAX_COMMENT } from './limits';

const captionSchema = typedText(MAX_CAPTION);
const commentBodySchema = typedText(MAX_COMMENT).min(1, 'Write a comment first');

const postParams = z.object({ postId: z.uuid() });

const postSchema = z.object({
  id: z.uuid(),
  author: lifterSchema,
  imageKey: z.uuid(),
  /** The photo's width over its height. */
  aspect: z.number(),
  caption: z.string(),
  createdAt: z.number(),
  workout: z.object({
    name: z.string(),
    durationMs: z.number(),
    volumeKg: z.number(),
    sets: z.int(),
    prs: z.int(),
  }),
  likeCount: z.int(),
  liked: z.boolean(),
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;

const commentSchema = z.object({
  id: z.uuid(),
  author: lifterSchema,
  body: z.string(),
  createdAt: z.number(),
});
export type PostComment = z.infer<typeof commentSchema>;

export const postRoutes = defineRoutes({
  uploadPhoto: {
    method: 'POST',
    url: '/media',
    summary: 'Upload a selfie as the multipart field `photo`',
    reply: z.object({ imageKey: z.uuid() }),
  },
  photo: {
    method: 'GET',
    url: '/media/:imageKey',
    summary: 'Read a selfie as JPEG; for its author and their friends only',
    params: z.object({ imageKey: z.uuid() }),
  },
  exportPhotos: {
    method: 'GET',
    url: '/me/export/photos',
    summary: 'Read every selfie that you have posted, as a ZIP archive',
  },
  feed: {
    method: 'GET',
    url: '/feed',
    summary: 'Read your own and your friends’ posts, newest first; pass `next` as `before` for more',
    query: z.object({ before: z.coerce.number<number>().int().positive().optional() }),
    reply: z.object({ posts: z.array(postSchema), next: z.int().nullable() }),
  },
  create: {
    method: 'POST',
    url: '/posts',
    summary: 'Post an uploaded selfie of a finished workout; a repeat changes nothing',
    body: z.object({ id: z.uuid(), workoutId: z.uuid(), imageKey: z.uuid(), caption: captionSchema }),
  },
  detail: {
    method: 'GET',
    url: '/posts/:postId',
    summary: 'Read a post with who liked it and its comments',
    params: postParams,
    reply: z.object({ post: postSchema, likedBy: z.array(lifterSchema), comments: z.array(commentSchema) }),
  },
  remove: {
    method: 'DELETE',
    url: '/posts/:postId',
    summary: 'Delete your post and its photo',
    params: postParams,
  },
  like: { method: 'PUT', url: '/posts/:postId/like', summary: 'Like a post', params: postParams },
  unlike: {
    method: 'DELETE',
    url: '/posts/:postId/like',
    summary: 'Take your like back',
    params: postParams,
  },
  comment: {
    method: 'POST',
    url: '/posts/:postId/comments',
    summary: 'Comment on a post; a repeat changes nothing',
    params: postParams,
    body: z.object({ id: z.uuid(), body: commentBodySchema }),
  },
  removeComment: {
    method: 'DELETE',
    url: '/comments/:commentId',
    summary: 'Delete your comment',
    params: z.object({ commentId: z.uuid() }),
  },
});
