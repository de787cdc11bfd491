import { billingRoutes } from '@rackmates/core/premium/contract';
import { PRODUCT_IDS, type Plan } from '@rackmates/core/premium/plans';
import { userRoutes } from '@rackmates/core/users/contract';
import type { DevServer } from './devServer';
import type { SignedUp } from './signUp';
import { devStoreRoutes } from './storeStandIns/contract';

/** Buys in the stand-in store and redeems the receipt, as the app would. Brings `lifter.me` up to date. */
export async function grantPremium(
  server: DevServer,
  lifter: SignedUp,
  plan: Plan = 'annual',
): Promise<void> {
  const order = { store: 'google', productId: PRODUCT_IDS[plan], buyerId: lifter.me.id } as const;
  const { store, proof } = server.devStores.ledger.sell(order);
  await lifter.api.call(billingRoutes.redeem, { body: { store, proof } });
  lifter.me = await lifter.api.call(userRoutes.me);
}

/** Ends the lifter's subscription now. Brings `lifter.me` up to date. */
export async function lapsePremium(server: DevServer, lifter: SignedUp): Promise<void> {
  if (!server.devStores.ledger.latestOf(lifter.me.id))
    throw new Error(`@${lifter.me.handle} never subscribed`);
  await lifter.api.call(devStoreRoutes.cause, { body: { buyerId: lifter.me.id, event: 'lapse' } });
  lifter.me = await lifter.api.call(userRoutes.me);
}
