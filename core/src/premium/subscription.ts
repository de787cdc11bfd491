import { DAY, HOUR, MINUTE } from '../time/spans';

/** `grace` and `held` both mean that a payment failed: the store keeps access open in the first only. */
export const SUBSCRIPTION_STATES = [
  'active',
  'grace',
  'pending',
  'held',
  'expired',
  'refunded',
  'replaced',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** What a store last said of a subscription. */
export interface Standing {
  state: SubscriptionState;
  /** The end of the paid period, or of its grace. Null until a first payment. */
  expiresAt: number | null;
}

export const grantsPremium = (state: SubscriptionState): boolean => state === 'active' || state === 'grace';

/** When the premium that a subscription gives ends or ended, given what it gave `before`. */
export function premiumEnd(
  { state, expiresAt }: Standing,
  before: number | null,
  now: number,
): number | null {
  if (grantsPremium(state)) return expiresAt;
  return before === null ? null : Math.min(before, now);
}

/** Both stores stop retrying a failed payment within this time. */
const RECOVERY_WINDOW = 60 * DAY;
/** A store renews at some point around expiry, and a lifter who has paid should see no gap. */
const CHECKS_AROUND_EXPIRY = [-HOUR, -2 * MINUTE, 0, 5 * MINUTE, HOUR];

/** When to ask the store again: daily, which catches refunds, and more often around expiry. Null is never. */
export function nextCheckAt({ state, expiresAt }: Standing, now: number): number | null {
  if (state === 'pending') return now + HOUR;
  if (state === 'replaced' || expiresAt === null || now > expiresAt + RECOVERY_WINDOW) return null;
  const ahead = CHECKS_AROUND_EXPIRY.map((offset) => expiresAt + offset).filter((instant) => instant > now);
  return Math.min(now + DAY, ...ahead);
}
