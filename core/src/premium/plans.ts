export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const PLANS = ['annual', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** The same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'rackmates.premium.annual',
  monthly: 'rackmates.premium.monthly',
};

export const planOf = (productId: string): Plan | undefined =>
  PLANS.find((plan) => PRODUCT_IDS[plan] === productId);

/** Rounded down, so that the paywall never promises more than it gives. */
export const annualSavingPercent = (prices: Record<Plan, number>): number =>
  Math.max(0, Math.floor(100 - (100 * prices.annual) / (12 * prices.monthly)));
