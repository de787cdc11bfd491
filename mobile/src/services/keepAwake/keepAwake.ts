export interface KeepAwake {} // SEED
