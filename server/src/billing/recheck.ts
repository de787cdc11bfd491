import { STORES, type Store } from '@rackmates/core/premium/plans';
import { nextCheckAt } from '@rackmates/core/premium/subscription';
import { MINUTE } from '@rackmates/core/time/spans';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refused } from '../http/Refused';
import { isSubscription } from './subscriptions';
import { subscriptions, type SubscriptionRow } from './tables';
import { verifyReceipt } from './verify';

const AT_ONCE = 4;
const MAX_ROUNDS = 50;
const RETRY_AFTER = 5 * MINUTE;

/** Moving `checkAt` on keeps other processes off these rows, and is also the retry if the store is down. */
function claimDue({ db, clock }: Context, soldBy: Store) {
  const { store, key, checkAt } = subscriptions;
  const due = db
    .select({ store, key })
    .from(subscriptions)
    .where(and(eq(store, soldBy), lte(checkAt, clock.now())))
    .orderBy(checkAt)
    .limit(AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ checkAt: clock.now() + RETRY_AFTER })
    .where(sql`(${store}, ${key}) in ${due}`)
    .returning();
}

async function recheck(context: Context, { store, key, userId, premiumUntil }: SubscriptionRow) {
  if (await verifyReceipt(context, { store, proof: key }, userId)) return;
  // A wrong key in our settings looks the same as a forgotten purchase, so paid time is left to run out.
  const checkAt = nextCheckAt({ state: 'expired', expiresAt: premiumUntil }, context.clock.now());
  await context.db.update(subscriptions).set({ checkAt }).where(isSubscription(store, key));
}

/** Stops early when nothing more is due, or when the store is down. */
async function recheckStore(context: Context, store: Store) {
  const wasAnswered = (row: SubscriptionRow) =>
    recheck(context, row).then(
      () => true,
      (error: unknown) => {
        if (error instanceof Refused) return false;
        throw error;
      },
    );
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const answers = await Promise.all((await claimDue(context, store)).map(wasAnswered));
    if (!answers.includes(true)) return;
  }
}

/** Follows renewals, failed payments and refunds, whether or not the lifter opens the app. */
export async function recheckDueSubscriptions(context: Context): Promise<void> {
  for (const store of STORES) await recheckStore(context, store);
}
