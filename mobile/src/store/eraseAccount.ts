import { releasePost } from '../api/postDelivery';
import type { Services } from '../services/services';
import { accountKey, keysUnder, removeKeys } from '../storage/accountKeys';
import { openDisk, plainDocument } from '../storage/disk';
import { manifestKey } from '../storage/manifest';
import type { QueueItem } from './queue/queueItem';

async function releaseQueuedPhotos(services: Pick<Services, 'keyValue' | 'photos'>, accountId: string) {
  const disk = await openDisk(services.keyValue, accountId);
  for (const { write } of (await disk.read(plainDocument<QueueItem[]>('queue'))) ?? []) {
    if (write.kind === 'post') await releasePost(services, write.post);
  }
}

/** Removes all that this device holds for an account, which must be closed. */
export async function eraseAccount(
  services: Pick<Services, 'keyValue' | 'photos'>,
  accountId: string,
): Promise<void> {
  const { keyValue } = services;
  // Data that cannot be read must still be erasable.
  await releaseQueuedPhotos(services, accountId).catch(() => undefined);
  // The manifest goes first, so that a kill never leaves one that points at nothing.
  await keyValue.removeItem(manifestKey(accountId));
  await removeKeys(keyValue, await keysUnder(keyValue, accountKey(accountId, '')));
}
