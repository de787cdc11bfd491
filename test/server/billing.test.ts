import { billingRoutes } from '@rackmates/core/premium/contract';
import { PRODUCT_IDS, STORES } from '@rackmates/core/premium/plans';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { userRoutes } from '@rackmates/core/users/contract';
import { signUp } from '@rackmates/dev/server/signUp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../support/refusalOf';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  server.devStores.outage.isOn = false;
});
afterAll(() => server.close());

const redeem = (lifter, { store, proof }) =>
  lifter.api.call(billingRoutes.redeem, { body: { store, proof } });
const isPremium = async (lifter) => (await lifter.api.call(userRoutes.me)).isPremium;

async function aBuyer(store, order = {}) {
  const lifter = await signUp(server);
  const sale = server.devStores.ledger.sell({
    store,
    productId: PRODUCT_IDS.monthly,
    buyerId: lifter.me.id,
    ...order,
  });
  return { lifter, sale, befall: (event) => server.devStores.ledger.apply(sale, event) };
}

async function aSubscriber(store) {
  const buyer = await aBuyer(store);
  await redeem(buyer.lifter, buyer.sale);
  return buyer;
}

async function wait(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

describe.each(STORES)('with %s', (store) => {
  test('a purchase gives premium until the store’s expiry, however often it is redeemed', async () => {
    const { lifter, sale } = await aBuyer(store);
    expect(await isPremium(lifter)).toBe(false);
    const [first, second] = await Promise.all([redeem(lifter, sale), redeem(lifter, sale)]);
    expect(first).toEqual({
      isPremium: true,
      premiumUntil: sale.expiresAt,
      subscription: { store, plan: 'monthly', state: 'active', renews: true },
      stores: STORES,
    });
    expect(second).toEqual(first);
    expect(await lifter.api.call(userRoutes.me)).toMatchObject({
      isPremium: true,
      premiumUntil: sale.expiresAt,
    });
  });

  test('a made-up receipt, or one for another product, unlocks nothing', async () => {
    const { lifter, sale } = await aBuyer(store, { productId: 'other.app.gold' });
    for (const proof of ['2000000123456789', sale.proof]) {
      expect(await refusalOf(redeem(lifter, { store, proof }))).toMatchObject({
        status: 422,
        code: 'unknown_purchase',
      });
    }
    for (const proof of ['', '..', '1/../2', '1?x=2']) {
      expect(await refusalOf(redeem(lifter, { store, proof }))).toMatchObject({ status: 400 });
    }
    expect(await isPremium(lifter)).toBe(false);
  });

  test('another account’s receipt unlocks nothing, even when it arrives first', async () => {
    const { lifter, sale } = await aBuyer(store);
    const other = await signUp(server);
    expect(await refusalOf(redeem(other, sale))).toMatchObject({ status: 409, code: 'purchase_taken' });
    await redeem(lifter, sale);
    expect([await isPremium(lifter), await isPremium(other)]).toEqual([true, false]);
  });

  test('a purchase that names no account goes to exactly one of those who claim it', async () => {
    const { lifter, sale } = await aBuyer(store, { buyerId: null });
    const claimants = [lifter, await signUp(server), await signUp(server)];
    await Promise.allSettled(claimants.map((claimant) => redeem(claimant, sale)));
    expect((await Promise.all(claimants.map(isPremium))).sort()).toEqual([false, false, true]);
  });

  test('a purchase can be restored into a new account once its own is deleted', async () => {
    const { lifter, sale } = await aSubscriber(store);
    await lifter.api.call(userRoutes.remove);
    expect(await redeem(await signUp(server), sale)).toMatchObject({ isPremium: true });
  });

  test('a renewal extends premium without the app being opened', async () => {
    const { lifter } = await aSubscriber(store);
    await wait(30 * DAY + MINUTE);
    expect(await isPremium(lifter)).toBe(true);
  });

  test('a cancelled subscription runs to the end of what was paid for', async () => {
    const { lifter, befall } = await aSubscriber(store);
    befall('cancel');
    await wait(29 * DAY);
    expect(await lifter.api.call(billingRoutes.entitlement)).toMatchObject({
      isPremium: true,
      subscription: { renews: false },
    });
    await wait(DAY);
    expect(await isPremium(lifter)).toBe(false);
  });

  test('a failed payment keeps premium through the grace, loses it on hold, and regains it when paid', async () => {
    const { lifter, befall } = await aSubscriber(store);
    server.clock.advance(30 * DAY);
    befall('grace');
    await wait(DAY);
    expect(await lifter.api.call(billingRoutes.entitlement)).toMatchObject({
      isPremium: true,
      subscription: { state: 'grace' },
    });
    await wait(16 * DAY);
    expect(await isPremium(lifter)).toBe(false);
    befall('renew');
    await wait(DAY);
    expect(await isPremium(lifter)).toBe(true);
  });

  test('a refund ends premium within a day, and the receipt does not bring it back', async () => {
    const { lifter, sale, befall } = await aSubscriber(store);
    befall('refund');
    await wait(DAY);
    expect(await isPremium(lifter)).toBe(false);
    expect(await redeem(lifter, sale)).toMatchObject({ isPremium: false });
  });

  test('a store that is down grants nothing and takes nothing away', async () => {
    const subscriber = await aSubscriber(store);
    const buyer = await aBuyer(store);
    server.devStores.outage.isOn = true;
    expect(await refusalOf(redeem(buyer.lifter, buyer.sale))).toMatchObject({ status: 502 });
    await wait(DAY);
    expect([await isPremium(subscriber.lifter), await isPremium(buyer.lifter)]).toEqual([true, false]);
  });
});

test('an Apple purchase made in another app unlocks nothing', async () => {
  const { lifter, sale } = await aBuyer('apple', { bundleId: 'com.example.other' });
  expect(await refusalOf(redeem(lifter, sale))).toMatchObject({ code: 'unknown_purchase' });
});

test('an Apple subscription that is paid for again from another account moves there', async () => {
  const { lifter, sale } = await aSubscriber('apple');
  const next = await signUp(server);
  sale.buyerId = next.me.id;
  await redeem(next, sale);
  expect([await isPremium(lifter), await isPremium(next)]).toEqual([false, true]);
});

test('a pending Google purchase unlocks nothing, and is acknowledged only once it is paid', async () => {
  const { lifter, sale, befall } = await aBuyer('google', { state: 'pending' });
  expect(await redeem(lifter, sale)).toMatchObject({ isPremium: false, subscription: { state: 'pending' } });
  expect(sale.acknowledged).toBe(false);
  befall('approve');
  await wait(HOUR);
  expect([await isPremium(lifter), sale.acknowledged]).toEqual([true, true]);
});

test('a Google plan change retires the old purchase for good', async () => {
  const { lifter, sale } = await aSubscriber('google');
  const { ledger } = server.devStores;
  const annual = ledger.sell({
    store: 'google',
    productId: PRODUCT_IDS.annual,
    buyerId: null,
    replaces: sale.proof,
  });
  expect(await refusalOf(redeem(await signUp(server), annual))).toMatchObject({ code: 'purchase_taken' });
  expect(await redeem(lifter, annual)).toMatchObject({
    premiumUntil: annual.expiresAt,
    subscription: { plan: 'annual' },
  });

  await redeem(lifter, ledger.apply(annual, 'refund'));
  expect(await redeem(lifter, sale)).toMatchObject({ isPremium: false });
});
