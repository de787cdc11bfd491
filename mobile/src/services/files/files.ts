export interface Files {} // SEED
