import type { Receipt } from '@rackmates/core/premium/contract';
import { planOf } from '@rackmates/core/premium/plans';
import { grantsPremium } from '@rackmates/core/premium/subscription';
import type { Context } from '../context';
import { Refused } from '../http/Refused';
import { recordSubscription, type Verified } from './subscriptions';

async function askStore({ stores, log }: Context, { store, proof }: Receipt): Promise<Verified | null> {
  const client = stores[store];
  if (!client)
    throw new Refused(503, {
      code: 'purchases_unavailable',
      message: 'Purchases aren’t available right now.',
    });
  const found = await client.lookUp(proof).catch((error: unknown) => {
    log.warn({ err: error, store }, 'a store gave no answer');
    throw new Refused(502, {
      code: 'store_silent',
      message: 'The store didn’t answer. Try again in a moment.',
    });
  });
  const plan = found && planOf(found.productId);
  return found && plan ? { ...found, store, plan } : null;
}

/** The only way to premium. Returns the purchase's owner, or undefined when the store knows of no such purchase. */
export async function verifyReceipt(context: Context, receipt: Receipt, claimantId: string) {
  const { db, clock, log } = context;
  const verified = await askStore(context, receipt);
  if (!verified) return undefined;
  const ownerId = await recordSubscription(db, verified, claimantId, clock.now());
  if (ownerId && grantsPremium(verified.state)) {
    // Google allows three days for this, and every later check tries it again.
    await verified
      .acknowledge?.()
      .catch((error: unknown) => log.warn({ err: error }, 'a purchase is unacknowledged'));
  }
  return ownerId;
}
