import type { Services } from '../services/services';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { createPost, uploadPhoto } from './posts';

export interface QueuedPost {
  id: string;
  workoutId: string;
  caption: string;
  /** The photo's width over its height. */
  aspect: number;
  createdAt: number;
}

const PHOTO_GONE = { code: 'photo_gone', message: 'The photo is no longer on this phone. Choose it again.' };

export async function deliverPost(
  api: ApiClient,
  { photos }: Pick<Services, 'photos'>,
  post: QueuedPost,
): Promise<void> {
  const { id, workoutId, caption } = post;
  const photo = await photos.formPart(id);
  // As a 4xx, it goes to the failed list and is not retried for ever.
  if (!photo) throw new ApiError(410, PHOTO_GONE);
  await createPost(api, { id, workoutId, caption, imageKey: await uploadPhoto(api, photo) });
}

export const releasePost = ({ photos }: Pick<Services, 'photos'>, post: QueuedPost): Promise<void> =>
  photos.release(post.id);
