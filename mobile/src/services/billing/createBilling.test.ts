import { PRODUCT_IDS } from '@rackmates/core/premium/plans';
import { afterEach, expect, test, vi } from 'vitest';
import { billingWithoutStore, createBilling } from './createBilling';

const FREE = { isPremium: false, premiumUntil: null, subscription: null, stores: ['apple'] };
const PREMIUM = { ...FREE, isPremium: true, premiumUntil: 1000 };

afterEach(() => vi.useRealTimers());

function setUp({ store = {}, server = {} } = {}) {
  let held = FREE;
  const appStore = {
    store: 'apple',
    listProducts: async () =>
      [PRODUCT_IDS.monthly, PRODUCT_IDS.annual].map((id) => ({ id, price: '€1', amount: 1 })),
    buy: vi.fn(async () => ({ outcome: 'purchased', proof: 'mine' })),
    listProofs: async () => [],
    refresh: vi.fn(),
    finish: vi.fn(),
    ...store,
  };
  const buyer = {
    id: 'noor',
    redeem: vi.fn(async ({ proof }) => {
      if (proof !== 'mine') throw new Error('Another account’s');
      return (held = PREMIUM);
    }),
    readEntitlement: async () => held,
    ...server,
  };
  return { appStore, buyer, billing: createBilling(appStore, buyer) };
}

test('the annual plan comes first, whatever order the store uses', async () => {
  expect((await setUp().billing.getProducts()).map(({ plan }) => plan)).toEqual(['annual', 'monthly']);
});

test('nothing is offered in a store that the server cannot ask', async () => {
  expect(await setUp({ store: { store: 'google' } }).billing.getProducts()).toEqual([]);
});

test('a store that never lists its prices is given up on', async () => {
  vi.useFakeTimers();
  const { billing } = setUp({ store: { listProducts: () => new Promise(() => {}) } });
  await Promise.all([
    expect(billing.getProducts()).rejects.toThrow('did not answer'),
    vi.runAllTimersAsync(),
  ]);
});

test('a purchase carries the account, and is finished once the server holds it', async () => {
  const { billing, appStore } = setUp();
  expect(await billing.purchase(PRODUCT_IDS.annual)).toEqual({ outcome: 'purchased', entitlement: PREMIUM });
  expect(appStore.buy).toHaveBeenCalledWith(PRODUCT_IDS.annual, 'noor');
  expect(appStore.finish).toHaveBeenCalledWith('mine');
});

test('a purchase that the server missed stays unfinished, and the next check redeems it', async () => {
  const { billing, appStore, buyer } = setUp({ store: { listProofs: async () => ['mine'] } });
  buyer.redeem.mockRejectedValueOnce(new Error('Offline'));
  await expect(billing.purchase(PRODUCT_IDS.annual)).rejects.toThrow('Offline');
  expect(appStore.finish).not.toHaveBeenCalled();
  expect(await billing.entitlement()).toEqual(PREMIUM);
  expect(appStore.finish).toHaveBeenCalledOnce();
});

test.each([
  ['pending', async () => ({ outcome: 'pending' })],
  ['cancelled', async () => ({ outcome: 'cancelled' })],
  ['refused', () => Promise.reject(new Error('Card declined'))],
])('a %s purchase never reaches the server', async (outcome, buy) => {
  const { billing, buyer } = setUp({ store: { buy } });
  expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual({ outcome });
  expect(buyer.redeem).not.toHaveBeenCalled();
});

test('only Restore asks for the store’s sign-in, and only Restore reports another account’s purchase', async () => {
  const { billing, appStore } = setUp({ store: { listProofs: async () => ['theirs'] } });
  expect(await billing.entitlement()).toEqual(FREE);
  expect(appStore.refresh).not.toHaveBeenCalled();
  await expect(billing.restore()).rejects.toThrow('Another account’s');
  expect(appStore.refresh).toHaveBeenCalledOnce();
  expect(appStore.finish).not.toHaveBeenCalled();
});

test('one refused purchase does not stop another from being restored', async () => {
  const { billing } = setUp({ store: { listProofs: async () => ['theirs', 'mine'] } });
  expect(await billing.restore()).toEqual(PREMIUM);
});

test('a build without the native module sells nothing and still honours the server', async () => {
  const billing = billingWithoutStore(setUp({ server: { readEntitlement: async () => PREMIUM } }).buyer);
  expect(await billing.getProducts()).toEqual([]);
  expect(await billing.restore()).toEqual(PREMIUM);
});
