import type { Subscription } from '@rackmates/core/premium/contract';
import { dayOf } from '@rackmates/core/time/day';
import { formatDay } from '../../format/dates';

interface Standing {
  isPremium: boolean;
  premiumUntil: number | null;
  /** Unknown until the server has been asked. */
  subscription?: Subscription | null;
}

export function describeSubscription({ isPremium, premiumUntil, subscription }: Standing): string {
  const state = subscription?.state;
  if (state === 'pending' && !isPremium) return 'Your payment is waiting for approval';
  if (premiumUntil === null) return 'Logging and your crew are free for good';
  const date = formatDay(dayOf(premiumUntil), 'fullDate');
  if (isPremium) {
    if (state === 'grace') return `Payment failed. Update it in your store account by ${date}`;
    return `${subscription?.renews ? 'Renews on' : 'Paid until'} ${date}`;
  }
  if (state === 'held') return 'Premium is on hold. Check your payment in your store account';
  return `Premium ${state === 'refunded' ? 'was refunded' : 'ended'} on ${date}`;
}
