import type { Standing } from '@rackmates/core/premium/subscription';
import { SECOND } from '@rackmates/core/time/spans';

/** A subscription as its store describes it. */
export interface StoreSubscription extends Standing {
  /** Apple's original transaction id or Google's purchase token: it stays the same through renewals. */
  key: string;
  productId: string;
  /** The account id that the app attached when buying. A purchase made in the store itself has none. */
  buyerId: string | null;
  renews: boolean;
  /** A reviewer's or tester's purchase, for which nobody paid. */
  isTest: boolean;
  /** The key of the subscription that a plan change ended. */
  replacesKey?: string;
  /** Present until the store has been told that the purchase was honoured. */
  acknowledge?: () => Promise<void>;
}

export interface StoreClient {
  /** Null when the store knows of no such purchase in our app. Rejects when it gives no answer. */
  lookUp(proof: string): Promise<StoreSubscription | null>;
}

/** Two calls in a row must fit inside the app's own timeout. */
const STORE_TIMEOUT_MS = 8 * SECOND;

/** The reply's JSON, or null for a status in `meansNothingFound`. Any other failure rejects. */
export async function callStore(
  url: string,
  request: RequestInit,
  meansNothingFound: number[] = [],
): Promise<unknown> {
  const reply = await fetch(url, { ...request, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  const text = await reply.text();
  if (meansNothingFound.includes(reply.status)) return null;
  // The path holds the purchase token, which does not belong in a log.
  if (!reply.ok) throw new Error(`${new URL(url).host} answered ${reply.status}`);
  return JSON.parse(text || '{}');
}
