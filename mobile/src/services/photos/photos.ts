export interface Photos {} // SEED
