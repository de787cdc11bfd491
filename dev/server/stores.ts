// SEED
import type { Stores } from '@rackmates/server/billing/stores';
import type { Context } from '@rackmates/server/context';
import type { Feature } from '@rackmates/server/feature';
import type { MovableClock } from './movableClock';

export interface DevStores {
  stores: Stores;
  feature: (context: Context) => Feature;
  close: () => Promise<void>;
}

export const startDevStores = (_clock: MovableClock): Promise<DevStores> =>
  Promise.resolve({ stores: {}, feature: () => ({}), close: () => Promise.resolve() });
