import type { Refusal } from '@rackmates/core/api/contract';
import { isWorkoutChange, type Change } from '@rackmates/core/sync/change';
import type { Verdict } from '@rackmates/core/sync/contract';
import { readChange } from '@rackmates/core/sync/readChange';
import { byColumn, manyRows, type ByColumn } from '../db/bulk';
import { isBadData } from '../db/errors';
import { prepared, type Slot } from '../db/prepared';
import { Refused } from '../http/Refused';
import type { AccountWrite, WriteAccount } from './accountWrite';
import { applySetupChanges } from './applySetupChanges';
import { applyWorkoutChanges } from './applyWorkoutChanges';
import { syncReceipts } from './tables';

const UNSTORABLE: Refusal = {
  code: 'invalid_change',
  message: 'Rackmates could not store this change. Check its date and numbers, then retry.',
};

interface Item {
  id: string;
  change: Change;
}

const insertReceipts = prepared('insert_receipts', (db, slot: Slot<ByColumn>) =>
  db
    .insert(syncReceipts)
    .select(manyRows(syncReceipts, slot))
    .onConflictDoNothing()
    .returning({ itemId: syncReceipts.itemId }),
);

/** Leaves a receipt for each item, and gives the changes of those that had none. */
async function firstArrivals({ tx, user, now }: AccountWrite, items: Item[]): Promise<Change[]> {
  const rows = items.map(({ id }) => ({ userId: user.id, itemId: id, appliedAt: now }));
  const receipts = await insertReceipts(tx, byColumn(syncReceipts, rows));
  const unseen = new Set(receipts.map(({ itemId }) => itemId));
  return items.filter(({ id }) => unseen.delete(id.toLowerCase())).map(({ change }) => change);
}

async function applyItems(write: AccountWrite, items: Item[]) {
  const changes = await firstArrivals(write, items);
  const setupChanges = changes.filter((change) => !isWorkoutChange(change));
  await applySetupChanges(write, setupChanges);
  await applyWorkoutChanges(write, changes.filter(isWorkoutChange));
}

/** Rethrows any failure that is no verdict on an item, so that the device sends the batch again. */
function refusalFor(error: unknown): Refusal {
  if (error instanceof Refused && error.status !== 401) return error.refusal;
  if (isBadData(error)) return UNSTORABLE;
  throw error;
}

/** A batch is one transaction. When an item in it is refused, each item gets a transaction of its own instead. */
export async function pushItems(
  writeAccount: WriteAccount,
  userId: string,
  sent: { id: string; change: unknown }[],
): Promise<Verdict[]> {
  const refusals = new Map<string, Refusal>();
  const readable: Item[] = [];
  for (const { id, change } of sent) {
    const read = readChange(change);
    if ('refusal' in read) refusals.set(id, read.refusal);
    else readable.push({ id, change: read.change });
  }

  async function apply(items: Item[]) {
    try {
      await writeAccount(userId, (write) => applyItems(write, items));
    } catch (error) {
      const refusal = refusalFor(error);
      for (const item of items) {
        if (items.length === 1) refusals.set(item.id, refusal);
        else await apply([item]);
      }
    }
  }

  if (readable.length > 0) await apply(readable);
  return sent.map(({ id }) => ({ id, refusal: refusals.get(id) ?? null }));
}
