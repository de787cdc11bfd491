// SEED
export {};
