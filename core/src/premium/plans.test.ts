import { expect, test } from 'vitest';
import { annualSavingPercent, planOf, PRODUCT_IDS } from './plans';

test('only our own products are plans', () => {
  expect([planOf(PRODUCT_IDS.monthly), planOf('other.app.gold')]).toEqual(['monthly', undefined]);
});

test('the annual saving is never overstated', () => {
  expect(annualSavingPercent({ annual: 23.99, monthly: 2.99 })).toBe(33);
  expect(annualSavingPercent({ annual: 100, monthly: 10 })).toBe(16);
  expect(annualSavingPercent({ annual: 130, monthly: 10 })).toBe(0);
});
