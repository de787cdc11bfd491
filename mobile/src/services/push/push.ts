export interface PushSource {} // SEED
