export interface RestSound {} // SEED
