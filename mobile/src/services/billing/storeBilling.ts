import type { Billing } from './billing';

export const storeBilling: Billing = {}; // SEED
