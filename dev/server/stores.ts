import { PRODUCT_IDS } from '@rackmates/core/premium/plans';
import { subscriptions, type SubscriptionRow } from '@rackmates/server/billing/tables';
import { verifyReceipt } from '@rackmates/server/billing/verify';
import type { Context } from '@rackmates/server/context';
import type { Feature } from '@rackmates/server/feature';
import type { MovableClock } from './movableClock';
import { devStoreRoutes } from './storeStandIns/contract';
import { createLedger, type Ledger, type Sale } from './storeStandIns/ledger';
import { startStoreApis } from './storeStandIns/storeApis';

const toSale = ({ store, key, plan, userId, state, renews, premiumUntil }: SubscriptionRow): Sale => ({
  store,
  renews,
  proof: key,
  productId: PRODUCT_IDS[plan],
  buyerId: userId,
  state: state === 'replaced' ? 'expired' : state,
  expiresAt: premiumUntil ?? 0,
  acknowledged: true,
});

const storeCounter = (context: Context, ledger: Ledger): Feature => ({
  async routes(serve) {
    // The ledger lives in memory, and a store must not forget its sales when the dev server restarts.
    ledger.recall(
      (await context.db.select().from(subscriptions).orderBy(subscriptions.premiumUntil)).map(toSale),
    );

    serve(devStoreRoutes.buy, ({ body }) => ledger.sell(body));

    serve(devStoreRoutes.cause, async ({ body: { buyerId, event } }) => {
      const sale = ledger.latestOf(buyerId);
      // The server would find out at its next check, which can be a day away.
      if (sale) await verifyReceipt(context, ledger.apply(sale, event), buyerId);
      return { found: sale !== undefined };
    });
  },
});

export async function startDevStores(clock: MovableClock) {
  const ledger = createLedger(clock.now);
  return {
    ...(await startStoreApis(ledger)),
    ledger,
    feature: (context: Context) => storeCounter(context, ledger),
  };
}

export type DevStores = Awaited<ReturnType<typeof startDevStores>>;
