import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { PLANS, STORES } from './plans';
import { SUBSCRIPTION_STATES } from './subscription';

const UNREADABLE = 'The store doesn’t know that purchase';

/** Only a pointer: the server believes nothing until it has asked the store about it. */
const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('apple'), proof: z.string().regex(/^\d{1,20}$/, UNREADABLE) }),
  z.object({ store: z.literal('google'), proof: z.string().regex(/^[\w-][\w.-]{0,1999}$/, UNREADABLE) }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

const subscriptionSchema = z.object({
  store: z.enum(STORES),
  plan: z.enum(PLANS),
  state: z.enum(SUBSCRIPTION_STATES),
  renews: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const entitlementSchema = z.object({
  isPremium: z.boolean(),
  premiumUntil: z.number().nullable(),
  subscription: subscriptionSchema.nullable(),
  /** The stores that this server can ask. A purchase made in any other could not be honoured. */
  stores: z.array(z.enum(STORES)),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const billingRoutes = defineRoutes({
  entitlement: {
    method: 'GET',
    url: '/billing/entitlement',
    summary: 'Read your subscription, and which stores take purchases',
    reply: entitlementSchema,
  },
  redeem: {
    method: 'POST',
    url: '/billing/receipts',
    summary: 'Have the server ask a store about a purchase, and apply its answer',
    body: receiptSchema,
    reply: entitlementSchema,
  },
});
