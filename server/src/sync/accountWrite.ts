import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Slot } from '../db/prepared';
import { inTransaction, type Transaction } from '../db/transaction';
import type { Feature } from '../feature';
import { lockUser } from '../users/profiles';
import { users, type User } from '../users/tables';

export interface AccountWrite extends Transaction {
  user: User;
  now: number;
  /** Those whose hooks hear of what changes. */
  features: Feature[];
  nextStamp: () => number;
}

export type WriteAccount = (userId: string, work: (write: AccountWrite) => Promise<void>) => Promise<void>;

const saveLastStamp = prepared('save_last_stamp', (db, slot: Slot<{ userId: string; lastStamp: number }>) =>
  db
    .update(users)
    .set({ lastStamp: slot('lastStamp') })
    .where(eq(users.id, slot('userId'))),
);

/**
 * Every write to synced data goes through here. The user's row stays locked from the first stamp to the commit,
 * so stamps become visible in order, and a pull cannot pass one that is still to commit.
 */
export const accountWriter =
  (context: Context, features: Feature[]): WriteAccount =>
  (userId, work) =>
    inTransaction(context, async (transaction) => {
      const user = await lockUser(transaction.tx, userId);
      const now = context.clock.now();
      let { lastStamp } = user;
      // Never behind the clock, so that a database restored from a backup reuses no stamp that a device has seen.
      const nextStamp = () => (lastStamp = Math.max(lastStamp + 1, Math.floor(now)));
      await work({ ...transaction, user, features, now, nextStamp });
      if (lastStamp > user.lastStamp) await saveLastStamp(transaction.tx, { userId, lastStamp });
    });
