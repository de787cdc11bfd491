export interface Contacts {} // SEED
