import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@rackmates/core/time/spans';
import { and, eq, gt, isNull, lte, notExists, or } from 'drizzle-orm';
import type { Context } from '../context';
import { tooManyRequests } from '../http/Refused';
import { posts } from '../posts/tables';
import { photos } from './tables';

const MAX_UNPOSTED_PHOTOS = 50;

export const photoPath = ({ settings }: Context, key: string) => join(settings.MEDIA_DIR, `${key}.jpg`);

/** A restored backup can hold a post whose file is missing, so ENOENT maps to null. */
export const readPhoto = (context: Context, key: string): Promise<Buffer | null> =>
  readFile(photoPath(context, key)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });

export async function storePhoto(
  context: Context,
  ownerId: string,
  { jpeg, aspect }: { jpeg: Buffer; aspect: number },
) {
  const isUnposted = and(eq(photos.ownerId, ownerId), gt(photos.heldUntil, context.clock.now()));
  if ((await context.db.$count(photos, isUnposted)) >= MAX_UNPOSTED_PHOTOS) throw tooManyRequests(HOUR);
  const key = randomUUID();
  await context.db.insert(photos).values({ key, ownerId, aspect, heldUntil: context.clock.now() + DAY });
  await mkdir(context.settings.MEDIA_DIR, { recursive: true });
  await writeFile(photoPath(context, key), jpeg, { flush: true });
  return key;
}

/** Deletes the photos that no post shows or is awaited for: everyone's, or those of one present or former owner. */
export const sweepPhotos = (context: Context, ownerId?: string): Promise<void> =>
  context.db.transaction(async (tx) => {
    const isOwnerless = isNull(photos.ownerId);
    const unused = await tx
      .delete(photos)
      .where(
        and(
          ownerId ? or(isOwnerless, eq(photos.ownerId, ownerId)) : undefined,
          or(isOwnerless, isNull(photos.heldUntil), lte(photos.heldUntil, context.clock.now())),
          notExists(tx.select({ id: posts.id }).from(posts).where(eq(posts.imageKey, photos.key))),
        ),
      )
      .returning({ key: photos.key });
    for (const { key } of unused) await rm(photoPath(context, key), { force: true });
  });
