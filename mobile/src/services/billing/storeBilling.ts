import { requireOptionalNativeModule } from 'expo';
import type { AppStore } from './appStore';
import type { BillingSource } from './billing';
import { billingWithoutStore, createBilling } from './createBilling';

export const storeBilling: BillingSource = (buyer) => {
  const appStore = requireOptionalNativeModule<AppStore>('StoreBilling');
  return appStore ? createBilling(appStore, buyer) : billingWithoutStore(buyer);
};
