import { planOf, type Store } from '@rackmates/core/premium/plans';
import { grantsPremium, type SubscriptionState } from '@rackmates/core/premium/subscription';
import { DAY } from '@rackmates/core/time/spans';
import { randomBytes, randomInt } from 'node:crypto';
import type { StoreEvent } from './contract';

export interface Order {
  store: Store;
  productId: string;
  buyerId: string | null;
  state?: Exclude<SubscriptionState, 'replaced'>;
  /** The proof of the sale that this one takes the place of. */
  replaces?: string;
  /** Apple only. It defaults to our own. */
  bundleId?: string;
}

export interface Sale extends Order {
  proof: string;
  state: NonNullable<Order['state']>;
  /** The end of the paid period, or of its grace. */
  expiresAt: number;
  renews: boolean;
  acknowledged: boolean;
}

export const GRACE = 16 * DAY;

const periodOf = ({ productId }: Order) => (planOf(productId) === 'annual' ? 365 : 30) * DAY;

const EFFECTS: Record<StoreEvent, (sale: Sale, now: number) => Partial<Sale>> = {
  approve: (sale, now) => ({ state: 'active', expiresAt: now + periodOf(sale) }),
  cancel: () => ({ renews: false }),
  grace: (_, now) => ({ state: 'grace', expiresAt: now + GRACE }),
  hold: (_, now) => ({ state: 'held', expiresAt: now }),
  renew: (sale, now) => ({
    state: 'active',
    renews: true,
    expiresAt: Math.max(now, sale.expiresAt) + periodOf(sale),
  }),
  refund: () => ({ state: 'refunded', renews: false }),
  lapse: (_, now) => ({ state: 'expired', renews: false, expiresAt: now }),
};

const newProof = (store: Store) =>
  store === 'apple' ? String(2e15 + randomInt(2 ** 47)) : `rm.${randomBytes(48).toString('base64url')}`;

/** What the two stand-in stores have sold. */
export function createLedger(now: () => number) {
  const sales: Sale[] = [];

  function upToDate(sale: Sale) {
    while (sale.state === 'active' && sale.renews && sale.expiresAt <= now())
      sale.expiresAt += periodOf(sale);
    if (grantsPremium(sale.state) && sale.expiresAt <= now()) sale.state = sale.renews ? 'held' : 'expired';
    return sale;
  }

  return {
    sell(order: Order): Sale {
      const terms = { proof: newProof(order.store), expiresAt: now() + periodOf(order), renews: true };
      const sale: Sale = { ...order, ...terms, state: order.state ?? 'active', acknowledged: false };
      sales.push(sale);
      return sale;
    },
    recall: (earlier: Sale[]) => void sales.unshift(...earlier),
    find: (store: Store, proof: string) =>
      sales.filter((sale) => sale.store === store && sale.proof === proof).map(upToDate)[0],
    latestOf: (buyerId: string) =>
      sales
        .filter((sale) => sale.buyerId === buyerId)
        .map(upToDate)
        .at(-1),
    apply: (sale: Sale, event: StoreEvent) => Object.assign(sale, EFFECTS[event](sale, now())),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
