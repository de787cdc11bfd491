// SEED
export type Stores = Record<string, never>;

export const connectStores = (_environment: NodeJS.ProcessEnv): Stores => ({});
