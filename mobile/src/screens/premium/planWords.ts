import type { Plan } from '@rackmates/core/premium/plans';

export const PLAN_WORDS: Record<Plan, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'a year' },
  monthly: { name: 'Monthly', period: 'a month' },
};
