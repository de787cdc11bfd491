import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time/spans';
import { nextCheckAt, premiumEnd } from './subscription';

const expiresAt = 30 * DAY;

test('an active subscription and one in grace give premium until the store’s date', () => {
  expect(premiumEnd({ state: 'active', expiresAt }, null, DAY)).toBe(expiresAt);
  expect(premiumEnd({ state: 'grace', expiresAt }, DAY, 2 * DAY)).toBe(expiresAt);
});

test('a refund ends premium when it is first seen, and later checks do not move that end', () => {
  expect(premiumEnd({ state: 'refunded', expiresAt }, expiresAt, 2 * DAY)).toBe(2 * DAY);
  expect(premiumEnd({ state: 'refunded', expiresAt }, 2 * DAY, 3 * DAY)).toBe(2 * DAY);
});

test('a purchase that was never seen paid gives nothing', () => {
  expect(premiumEnd({ state: 'pending', expiresAt: null }, null, DAY)).toBeNull();
  expect(premiumEnd({ state: 'refunded', expiresAt }, null, DAY)).toBeNull();
});

test('the store is asked daily, and just before and after expiry', () => {
  const after = (now) => nextCheckAt({ state: 'active', expiresAt }, now);
  expect(after(DAY)).toBe(2 * DAY);
  expect(after(expiresAt - 5 * HOUR)).toBe(expiresAt - HOUR);
  expect(after(expiresAt)).toBe(expiresAt + 5 * MINUTE);
});

test('a subscription that can no longer come back is left alone', () => {
  expect(nextCheckAt({ state: 'held', expiresAt }, expiresAt + 59 * DAY)).toBe(expiresAt + 60 * DAY);
  expect(nextCheckAt({ state: 'expired', expiresAt }, expiresAt + 61 * DAY)).toBeNull();
  expect(nextCheckAt({ state: 'replaced', expiresAt }, DAY)).toBeNull();
});
