import type { Store } from '@rackmates/core/premium/plans';

export interface StoreProduct {
  id: string;
  /** As the store words it, in the buyer's currency. */
  price: string;
  amount: number;
}

type StoreSale = { outcome: 'purchased'; proof: string } | { outcome: 'pending' | 'cancelled' };

/** The phone's own store, as `modules/store-billing` exposes it. A call that the store refuses rejects. */
export interface AppStore {
  store: Store;
  listProducts(ids: string[]): Promise<StoreProduct[]>;
  buy(productId: string, accountId: string): Promise<StoreSale>;
  /** Of every purchase that is current or not yet finished. */
  listProofs(): Promise<string[]>;
  /** Apple only. It asks the lifter to sign in to the store. */
  refresh?(): Promise<void>;
  /** Apple only. Google's purchases are acknowledged by our server. */
  finish?(proof: string): Promise<void>;
  addListener(event: 'purchasesChanged', listener: () => void): { remove(): void };
}
