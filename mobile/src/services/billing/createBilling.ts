import { PLANS, PRODUCT_IDS } from '@rackmates/core/premium/plans';
import { SECOND } from '@rackmates/core/time/spans';
import type { AppStore } from './appStore';
import type { Billing, Buyer } from './billing';

const STORE_TIMEOUT_MS = 15 * SECOND;

/** For calls that show no sheet. A lifter may take as long as they like over one that does. */
function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer')), STORE_TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a build without the native module. Premium bought on another device still holds. */
export const billingWithoutStore = (buyer: Buyer): Billing => ({
  getProducts: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ outcome: 'refused' }),
  restore: buyer.readEntitlement,
  entitlement: buyer.readEntitlement,
  onChange: () => () => undefined,
});

export function createBilling(appStore: AppStore, buyer: Buyer): Billing {
  // A purchase is finished only once the server holds it, so that the store offers it again until then.
  async function redeem(proof: string) {
    const entitlement = await buyer.redeem({ store: appStore.store, proof });
    await appStore.finish?.(proof);
    return entitlement;
  }

  async function redeemAll() {
    const attempts = (await inTime(appStore.listProofs())).map(redeem);
    await Promise.allSettled(attempts);
    await Promise.all(attempts);
  }

  async function catchUp() {
    const [redeemed] = await Promise.allSettled([redeemAll()]);
    return { redeemed, entitlement: await buyer.readEntitlement() };
  }

  return {
    async getProducts() {
      const { stores } = await buyer.readEntitlement();
      if (!stores.includes(appStore.store)) return [];
      const products = await inTime(appStore.listProducts(Object.values(PRODUCT_IDS)));
      return PLANS.flatMap((plan) =>
        products.filter(({ id }) => id === PRODUCT_IDS[plan]).map((product) => ({ ...product, plan })),
      );
    },
    async purchase(productId) {
      const sale = await appStore.buy(productId, buyer.id).catch(() => ({ outcome: 'refused' as const }));
      return sale.outcome === 'purchased'
        ? { outcome: 'purchased', entitlement: await redeem(sale.proof) }
        : sale;
    },
    async restore() {
      await appStore.refresh?.();
      const { redeemed, entitlement } = await catchUp();
      if (!entitlement.isPremium && redeemed.status === 'rejected') throw redeemed.reason;
      return entitlement;
    },
    // A silent store, or a purchase of whoever else uses this phone, must not hide what the server holds.
    entitlement: async () => (await catchUp()).entitlement,
    onChange(listener) {
      const subscription = appStore.addListener('purchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
