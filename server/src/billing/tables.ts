import { PLANS, STORES } from '@rackmates/core/premium/plans';
import { SUBSCRIPTION_STATES } from '@rackmates/core/premium/subscription';
import { boolean, index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const storeEnum = pgEnum('store', STORES);
export const planEnum = pgEnum('plan', PLANS);
export const subscriptionStateEnum = pgEnum('subscription_state', SUBSCRIPTION_STATES);

/** Keyed by the store's own key, so that one purchase can belong to only one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeEnum().notNull(),
    key: text().notNull(),
    userId: userReference(),
    plan: planEnum().notNull(),
    state: subscriptionStateEnum().notNull(),
    renews: boolean().notNull(),
    isTest: boolean().notNull(),
    /** An account's `premiumUntil` is the latest of these. */
    premiumUntil: instant(),
    /** When to ask the store again. Null once it can no longer come back. */
    checkAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.key] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.checkAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
