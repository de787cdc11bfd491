import { randomUUID } from 'node:crypto';
import { befriend } from '@rackmates/mobile/src/api/crew';
import { addComment, createPost, uploadPhoto } from '@rackmates/mobile/src/api/posts';
import type { SignedUp } from '../../server/signUp';

export async function makeFriends(lifter: SignedUp, ...others: SignedUp[]): Promise<void> {
  for (const other of others) {
    await befriend(lifter.api, other.me.id);
    await befriend(other.api, lifter.me.id);
  }
}

export const uploadJpeg = ({ api }: SignedUp, jpeg: Buffer): Promise<string> =>
  uploadPhoto(api, new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }));

export async function postSelfie(lifter: SignedUp, workoutId: string, jpeg: Buffer, caption = '') {
  const post = { id: randomUUID(), workoutId, caption, imageKey: await uploadJpeg(lifter, jpeg) };
  await createPost(lifter.api, post);
  return post;
}

/** Gives the comment's id. */
export async function comment({ api }: SignedUp, postId: string, body: string): Promise<string> {
  const id = randomUUID();
  await addComment(api, postId, { id, body });
  return id;
}
