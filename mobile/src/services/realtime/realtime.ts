export interface Realtime {} // SEED
