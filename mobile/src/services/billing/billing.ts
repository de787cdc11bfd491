export interface Billing {} // SEED
