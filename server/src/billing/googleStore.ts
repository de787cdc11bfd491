import type { SubscriptionState } from '@rackmates/core/premium/subscription';
import { z } from 'zod';
import { createGoogleAuth, type ServiceAccount } from './googleAuth';
import { callStore, type StoreClient, type StoreSubscription } from './storeClient';

interface GoogleAccess extends ServiceAccount {
  packageName: string;
  apiUrl: string;
}

/** A state that is not listed grants nothing. */
const STATES: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off, but the period is paid for.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'held',
  SUBSCRIPTION_STATE_PAUSED: 'held',
};

const UNKNOWN_PURCHASE = [400, 404, 410];

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const itemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.tuple([itemSchema], itemSchema),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountSchema }).optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
});

function toSubscription(token: string, purchase: z.infer<typeof purchaseSchema>): StoreSubscription {
  const [item] = purchase.lineItems;
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    key: token,
    productId: item.productId,
    buyerId: account?.obfuscatedExternalAccountId ?? null,
    state: STATES[purchase.subscriptionState] ?? 'expired',
    expiresAt: item.expiryTime ? Date.parse(item.expiryTime) : null,
    renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    isTest: purchase.testPurchase !== undefined,
    replacesKey: purchase.linkedPurchaseToken,
  };
}

export function createGoogleStore(access: GoogleAccess): StoreClient {
  const signedHeaders = createGoogleAuth(access);
  const urlOf = (...path: string[]) =>
    `${access.apiUrl}/androidpublisher/v3/applications/${access.packageName}/purchases/${path.map(encodeURIComponent).join('/')}`;

  async function acknowledge({ productId, key }: StoreSubscription) {
    const url = `${urlOf('subscriptions', productId, 'tokens', key)}:acknowledge`;
    await callStore(url, { method: 'POST', headers: await signedHeaders(), body: '{}' });
  }

  return {
    async lookUp(token) {
      const url = urlOf('subscriptionsv2', 'tokens', token);
      const reply = await callStore(url, { headers: await signedHeaders() }, UNKNOWN_PURCHASE);
      if (reply === null) return null;
      const purchase = purchaseSchema.parse(reply);
      const subscription = toSubscription(token, purchase);
      return purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
        ? { ...subscription, acknowledge: () => acknowledge(subscription) }
        : subscription;
    },
  };
}
