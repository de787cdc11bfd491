import { defineRoutes } from '@rackmates/core/api/contract';
import { STORES } from '@rackmates/core/premium/plans';
import { z } from 'zod';

/** What can befall a subscription at its store. */
export const STORE_EVENTS = ['approve', 'cancel', 'grace', 'hold', 'renew', 'refund', 'lapse'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export const devStoreRoutes = defineRoutes({
  buy: {
    method: 'POST',
    url: '/dev/store/sales',
    summary: 'Buy in a stand-in store, as its payment sheet would',
    access: 'public',
    body: z.object({
      store: z.enum(STORES),
      productId: z.string(),
      buyerId: z.uuid(),
      state: z.enum(['active', 'pending']),
    }),
    reply: z.object({ proof: z.string() }),
  },
  cause: {
    method: 'POST',
    url: '/dev/store/events',
    summary: 'Make something happen to a buyer’s latest subscription',
    access: 'public',
    body: z.object({ buyerId: z.uuid(), event: z.enum(STORE_EVENTS) }),
    reply: z.object({ found: z.boolean() }),
  },
});
