import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@rackmates/core/time/spans';
import { and, eq, isNull, lte, notExists, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { posts } from '../posts/tables';
import type { Settings } from '../settings';
import { photos } from './tables';

/** As much of the server as the operator's command has too. */
export interface PhotoStore extends Pick<Context, 'clock'> {
  db: Database;
  settings: Pick<Settings, 'MEDIA_DIR'>;
}

export const photoPath = ({ settings }: PhotoStore, key: string) => join(settings.MEDIA_DIR, `${key}.jpg`);

export const readPhoto = (store: PhotoStore, key: string): Promise<Buffer> => readFile(photoPath(store, key));

export async function storePhoto(
  store: PhotoStore,
  ownerId: string,
  { jpeg, aspect }: { jpeg: Buffer; aspect: number },
) {
  const key = randomUUID();
  await store.db.insert(photos).values({ key, ownerId, aspect, heldUntil: store.clock.now() + DAY });
  await mkdir(store.settings.MEDIA_DIR, { recursive: true });
  await writeFile(photoPath(store, key), jpeg, { flush: true });
  return key;
}

/** Deletes the photos that no post shows or is awaited for: everyone's, or those of one present or former owner. */
export const sweepPhotos = (store: PhotoStore, ownerId?: string): Promise<void> =>
  store.db.transaction(async (tx) => {
    const isOwnerless = isNull(photos.ownerId);
    const unused = await tx
      .delete(photos)
      .where(
        and(
          ownerId ? or(isOwnerless, eq(photos.ownerId, ownerId)) : undefined,
          or(isOwnerless, isNull(photos.heldUntil), lte(photos.heldUntil, store.clock.now())),
          notExists(tx.select({ id: posts.id }).from(posts).where(eq(posts.imageKey, photos.key))),
        ),
      )
      .returning({ key: photos.key });
    for (const { key } of unused) await rm(photoPath(store, key), { force: true });
  });
