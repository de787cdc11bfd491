import { useMemo } from 'react';
import { fetchEntitlement, redeemReceipt } from '../../api/billing';
import type { Billing } from '../../services/billing/billing';
import { useMe } from '../data/account';
import { useApi } from '../useApi';
import { useServices } from '../useServices';

export function useBilling(): Billing {
  const { billing } = useServices();
  const api = useApi();
  const { id } = useMe();
  return useMemo(
    () =>
      billing({
        id,
        redeem: (receipt) => redeemReceipt(api, receipt),
        readEntitlement: () => fetchEntitlement(api),
      }),
    [billing, api, id],
  );
}
