import type { Receipt } from '@rackmates/core/premium/contract';
import { PRODUCT_IDS, type Store } from '@rackmates/core/premium/plans';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import type { AppStore } from '@rackmates/mobile/src/services/billing/appStore';
import type { BillingSource } from '@rackmates/mobile/src/services/billing/billing';
import { createBilling } from '@rackmates/mobile/src/services/billing/createBilling';
import { devStoreRoutes } from '../../server/storeStandIns/contract';
import { apiUrl } from '../apiUrl';
import { createDevState } from '../devState';
import { switches } from '../switches';

export const STORE_ANSWERS = ['purchased', 'cancelled', 'pending', 'slow', 'refused'] as const;

interface BillingState {
  store: Store;
  /** How the next purchase goes. A slow one waits until this changes. */
  answer: (typeof STORE_ANSWERS)[number];
  listsPrices: boolean;
  /** What the store account on this device has bought, for whichever lifter. */
  receipts: Receipt[];
}

export const billingState = createDevState<BillingState>('billing', {
  store: 'apple',
  answer: 'purchased',
  listsPrices: true,
  receipts: [],
});

const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, price: '$2.99', amount: 2.99 },
  { id: PRODUCT_IDS.annual, price: '$23.99', amount: 23.99 },
];

const listeners = new Set<() => void>();

async function nextAnswer(): Promise<Exclude<BillingState['answer'], 'slow'>> {
  const { answer } = billingState.get();
  if (answer !== 'slow') return switches.get().network ? answer : 'refused';
  await new Promise<void>((resolve) => {
    const stop = billingState.subscribe(() => resolve(stop()));
  });
  return nextAnswer();
}

const localStore: AppStore = {
  get store() {
    return billingState.get().store;
  },
  listProducts: () =>
    billingState.get().listsPrices
      ? Promise.resolve(PRODUCTS)
      : Promise.reject(new Error('The store is closed')),
  async buy(productId, accountId) {
    const answer = await nextAnswer();
    if (answer === 'refused') throw new Error('The store refused');
    if (answer === 'cancelled') return { outcome: answer };
    const { store, receipts } = billingState.get();
    const { proof } = await createApiClient({ baseUrl: apiUrl }).call(devStoreRoutes.buy, {
      body: { store, productId, buyerId: accountId, state: answer === 'pending' ? 'pending' : 'active' },
    });
    if (answer === 'pending') return { outcome: answer };
    billingState.change({ receipts: [...receipts.filter((held) => held.store !== store), { store, proof }] });
    return { outcome: answer, proof };
  },
  listProofs() {
    const { store, receipts } = billingState.get();
    return Promise.resolve(receipts.filter((held) => held.store === store).map(({ proof }) => proof));
  },
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
};

/** The app's real billing logic, over a store that sells from the dev server's ledger. */
export const localBilling: BillingSource = (buyer) => createBilling(localStore, buyer);

export const announceStoreChange = (): void => listeners.forEach((listener) => listener());
