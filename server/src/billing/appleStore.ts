import type { SubscriptionState } from '@rackmates/core/premium/subscription';
import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { callStore, type StoreClient, type StoreSubscription } from './storeClient';

interface AppleAccess {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
}

const STATES = {
  1: 'active',
  2: 'expired',
  3: 'held',
  4: 'grace',
  5: 'refunded',
} satisfies Record<number, SubscriptionState>;

const UNKNOWN_PURCHASE = [400, 404];
/** Production answers this until the app is approved, while reviewers buy in the sandbox. */
const NOT_YET_APPROVED = 401;

/** The signature is not checked, because the value came straight from Apple over TLS. */
const signed = <Payload extends z.ZodType>(payload: Payload) =>
  z.preprocess((jws) => decodeJwt(String(jws)), payload);

const statusSchema = z.object({
  status: z.literal([1, 2, 3, 4, 5]),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      environment: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().toLowerCase().optional(),
    }),
  ),
  signedRenewalInfo: signed(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});
const replySchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

function toSubscription(found: z.infer<typeof statusSchema>): StoreSubscription {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } = found;
  const state = transaction.revocationDate === undefined ? STATES[found.status] : 'refunded';
  const graceEnd = state === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
  return {
    key: found.originalTransactionId,
    productId: transaction.productId,
    buyerId: transaction.appAccountToken ?? null,
    state,
    expiresAt: graceEnd ?? transaction.expiresDate,
    renews: renewal.autoRenewStatus === 1,
    isTest: transaction.environment !== 'Production',
  };
}

export function createAppleStore(access: AppleAccess): StoreClient {
  async function ask(origin: string, transactionId: string, meansNothingFound: number[]) {
    const token = await new SignJWT({ bid: access.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: access.keyId, typ: 'JWT' })
      .setIssuer(access.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(access.privateKey);
    const url = `${origin}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    return callStore(url, { headers: { authorization: `Bearer ${token}` } }, meansNothingFound);
  }

  return {
    async lookUp(transactionId) {
      const reply =
        (await ask(access.productionUrl, transactionId, [...UNKNOWN_PURCHASE, NOT_YET_APPROVED])) ??
        (await ask(access.sandboxUrl, transactionId, UNKNOWN_PURCHASE));
      if (reply === null) return null;
      const [latest] = replySchema
        .parse(reply)
        .data.flatMap((group) => group.lastTransactions)
        .filter((found) => found.signedTransactionInfo.bundleId === access.bundleId)
        .sort(
          (one, other) => other.signedTransactionInfo.expiresDate - one.signedTransactionInfo.expiresDate,
        );
      return latest ? toSubscription(latest) : null;
    },
  };
}
