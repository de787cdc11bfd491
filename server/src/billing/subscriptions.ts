import type { Plan, Store } from '@rackmates/core/premium/plans';
import { grantsPremium, nextCheckAt, premiumEnd, type Standing } from '@rackmates/core/premium/subscription';
import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { users } from '../users/tables';
import type { StoreSubscription } from './storeClient';
import { subscriptions, type SubscriptionRow } from './tables';

export type Verified = StoreSubscription & { store: Store; plan: Plan };

const REPLACED: Standing = { state: 'replaced', expiresAt: null };

export const isSubscription = (store: Store, key: string) =>
  and(eq(subscriptions.store, store), eq(subscriptions.key, key));

/** Locks the key and not the row, which two accounts may be racing to create. */
async function lockSubscription(tx: Database, store: Store, key: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${key}))`);
  const [held] = await tx.select().from(subscriptions).where(isSubscription(store, key));
  return held;
}

/** Those of the accounts that exist, in the order given. */
async function lockAccounts(tx: Database, candidates: (string | null | undefined)[]) {
  const ids = candidates.flatMap((id) => z.uuid().safeParse(id).data ?? []);
  const found = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return ids.filter((id) => found.some((user) => user.id === id));
}

const save = (tx: Database, row: SubscriptionRow) =>
  tx
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.key], set: row });

async function settleAccounts(tx: Database, userIds: string[]) {
  const latest = tx
    .select({ until: max(subscriptions.premiumUntil) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, users.id));
  await tx
    .update(users)
    .set({ premiumUntil: sql`${latest}` })
    .where(inArray(users.id, userIds));
}

/**
 * Stores what a store said, and returns whose purchase it is: the account that paid, else the one that
 * holds it, else the claimant. The last is how a purchase is restored after its account was deleted.
 */
export const recordSubscription = (db: Database, verified: Verified, claimantId: string, now: number) =>
  db.transaction(async (tx): Promise<string | undefined> => {
    const { store, key, plan, renews, isTest } = verified;
    const endedKey = grantsPremium(verified.state) ? verified.replacesKey : undefined;
    const held = await lockSubscription(tx, store, key);
    const ended = endedKey === undefined ? undefined : await lockSubscription(tx, store, endedKey);
    const accounts = await lockAccounts(tx, [verified.buyerId, held?.userId, ended?.userId, claimantId]);
    const [userId] = accounts;
    if (userId === undefined || held?.state === 'replaced') return userId;

    const rowFor = (standing: Standing, before: SubscriptionRow | undefined) => ({
      state: standing.state,
      premiumUntil: premiumEnd(standing, before?.premiumUntil ?? null, now),
      checkAt: nextCheckAt(standing, now),
    });
    const purchase = { store, key, userId, plan, renews, isTest };
    await save(tx, { ...purchase, ...rowFor(verified, held) });
    if (endedKey)
      await save(tx, { ...purchase, ...ended, ...rowFor(REPLACED, ended), key: endedKey, renews: false });
    await settleAccounts(tx, accounts);
    return userId;
  });
