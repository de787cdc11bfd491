import type { Billing } from '@rackmates/mobile/src/services/billing/billing';

export const localBilling: Billing = {}; // SEED
