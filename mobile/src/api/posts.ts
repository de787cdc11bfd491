import type { RouteInput, RouteReply } from '@rackmates/core/api/contract';
import { postRoutes } from '@rackmates/core/posts/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import type { ApiClient } from './client';
import { unlessGone } from './unlessGone';

/** A gym's signal can need far longer for a photo than for any other request. */
const UPLOAD_TIMEOUT = 2 * MINUTE;

export async function uploadPhoto(api: ApiClient, photo: Blob): Promise<string> {
  const form = new FormData();
  form.append('photo', photo);
  const { uploadPhoto: route } = postRoutes;
  const reply = await api.http.postForm<RouteReply<typeof route>>(route.url, form, {
    timeout: UPLOAD_TIMEOUT,
  });
  return reply.data.imageKey;
}

const buildSource = (api: ApiClient, url: string) => ({
  uri: api.http.getUri({ url }),
  headers: { Authorization: `Bearer ${api.token}` },
});

export const photoSource = (api: ApiClient, imageKey: string) =>
  buildSource(api, postRoutes.photo.url.replace(':imageKey', imageKey));

export const buildPhotoArchiveSource = (api: ApiClient) => buildSource(api, postRoutes.exportPhotos.url);

export const createPost = (api: ApiClient, body: RouteInput<typeof postRoutes.create>['body']) =>
  api.call(postRoutes.create, { body });

export const fetchFeed = (api: ApiClient, before?: number) =>
  api.call(postRoutes.feed, { query: { before } });

export const fetchPost = (api: ApiClient, postId: string) =>
  unlessGone(api.call(postRoutes.detail, { params: { postId } }));

export const deletePost = (api: ApiClient, postId: string) =>
  api.call(postRoutes.remove, { params: { postId } });

export const setLike = (api: ApiClient, postId: string, liked: boolean) =>
  api.call(liked ? postRoutes.like : postRoutes.unlike, { params: { postId } });

export const addComment = (api: ApiClient, postId: string, body: { id: string; body: string }) =>
  api.call(postRoutes.comment, { params: { postId }, body });

export const deleteComment = (api: ApiClient, commentId: string) =>
  api.call(postRoutes.removeComment, { params: { commentId } });
