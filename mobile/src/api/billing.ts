import { billingRoutes, type Receipt } from '@rackmates/core/premium/contract';
import type { ApiClient } from './client';

export const fetchEntitlement = (api: ApiClient) => api.call(billingRoutes.entitlement);

export const redeemReceipt = (api: ApiClient, body: Receipt) => api.call(billingRoutes.redeem, { body });
