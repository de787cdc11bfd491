import { eq } from 'drizzle-orm';
import { Zip, ZipPassThrough } from 'fflate';
import { Readable } from 'node:stream';
import type { Context } from '../context';
import { posts } from '../posts/tables';
import { readPhoto } from './store';

type Post = typeof posts.$inferSelect;

/** Yields the archive one photo at a time, so memory use does not grow with the photo count. */
async function* generateArchive(context: Context, ownPosts: Post[]) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function addFile(name: string, content: Uint8Array) {
    const file = new ZipPassThrough(name);
    zip.add(file);
    file.push(content, true);
  }

  const manifest = [];
  for (const { imageKey, caption, workoutId, createdAt } of ownPosts) {
    const postedAt = new Date(createdAt).toISOString();
    const fileName = `${postedAt.slice(0, 10)}-${imageKey}.jpg`;
    const jpeg = await readPhoto(context, imageKey);
    if (jpeg) addFile(fileName, jpeg);
    manifest.push({ file: jpeg && fileName, postedAt, caption, workoutId });
    yield* chunks.splice(0);
  }
  addFile('posts.json', Buffer.from(JSON.stringify(manifest, null, 2)));
  zip.end();
  yield* chunks;
}

/** A ZIP archive of the photos that `userId` has posted, with their captions in `posts.json`. */
export async function streamPhotoArchive(context: Context, userId: string): Promise<Readable> {
  const ownPosts = await context.db
    .select()
    .from(posts)
    .where(eq(posts.userId, userId))
    .orderBy(posts.position);
  return Readable.from(generateArchive(context, ownPosts), { objectMode: false });
}
