import type { Entitlement } from '@rackmates/core/premium/contract';
import { isPremiumAt } from '@rackmates/core/premium/gates';
import { STORES } from '@rackmates/core/premium/plans';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { subscriptions } from './tables';

/** The one that runs longest comes first. The store's key stays out, since it is the receipt itself. */
export function listSubscriptions(db: Database, userId: string) {
  const { store, plan, state, renews, isTest, premiumUntil } = subscriptions;
  return db
    .select({ store, plan, state, renews, isTest, premiumUntil })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(sql`${premiumUntil} desc nulls last`);
}

export async function readEntitlement({ db, clock, stores }: Context, userId: string): Promise<Entitlement> {
  const held = await listSubscriptions(db, userId);
  const premiumUntil = held[0]?.premiumUntil ?? null;
  const isPremium = isPremiumAt({ premiumUntil }, clock.now());
  const awaited = isPremium ? undefined : held.find(({ state }) => state === 'pending');
  return {
    isPremium,
    premiumUntil,
    subscription: awaited ?? held[0] ?? null,
    stores: STORES.filter((store) => stores[store]),
  };
}
