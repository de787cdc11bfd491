import type { Entitlement, Receipt } from '@rackmates/core/premium/contract';
import type { Plan } from '@rackmates/core/premium/plans';
import type { StoreProduct } from './appStore';

export interface Product extends StoreProduct {
  plan: Plan;
}

type PurchaseResult =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'pending' | 'cancelled' | 'refused' };

/** Every entitlement here is the server's: nothing that the phone's store says unlocks anything. */
export interface Billing {
  /** Empty when this build or this server cannot take purchases. */
  getProducts(): Promise<Product[]>;
  /** Rejects when the store sold it but the server did not confirm it. `entitlement` then tries again. */
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
  /** Fires for what happens outside a purchase, such as a renewal or an approved payment. */
  onChange(listener: () => void): () => void;
}

/** The signed-in lifter, and their line to our server. */
export interface Buyer {
  id: string;
  redeem: (receipt: Receipt) => Promise<Entitlement>;
  readEntitlement: () => Promise<Entitlement>;
}

export type BillingSource = (buyer: Buyer) => Billing;
