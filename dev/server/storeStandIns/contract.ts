import { defineRoutes } from '@rackmates/core/api/contract';
import { STORES } from '@rackmates/core/premium/plans';
import { z } from 'zod';

const storeEventSchema = z.enum(['approve', 'cancel', 'grace', 'hold', 'renew', 'refund', 'lapse']);
/** What can befall a subscription at its store. */
export type StoreEvent = z.infer<typeof storeEventSchema>;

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
    body: z.object({ buyerId: z.uuid(), event: storeEventSchema }),
    reply: z.object({ found: z.boolean() }),
  },
});
