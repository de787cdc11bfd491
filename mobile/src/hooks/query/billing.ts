import type { Entitlement } from '@rackmates/core/premium/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { meReceived } from '../../store/account/accountSlice';
import { selectMe } from '../../store/account/selectors';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { useBilling } from '../premium/useBilling';

const keys = { entitlement: ['billing', 'entitlement'], products: ['billing', 'products'] };

/** A lifter returns to the app after every rest, and each check costs the server a call to the store. */
const RECHECK_AFTER = 15 * MINUTE;

const premiumReceived =
  ({ isPremium, premiumUntil }: Entitlement): AppThunk =>
  (dispatch, getState) => {
    dispatch(meReceived({ ...selectMe(getState()), isPremium, premiumUntil }));
  };

export function useEntitlement() {
  const billing = useBilling();
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: keys.entitlement,
    staleTime: RECHECK_AFTER,
    refetchOnMount: 'always',
    async queryFn({ signal }) {
      const entitlement = await billing.entitlement();
      if (!signal.aborted) dispatch(premiumReceived(entitlement));
      return entitlement;
    },
  });
}

export function useAcceptEntitlement() {
  const client = useQueryClient();
  const dispatch = useAppDispatch();
  return async (entitlement: Entitlement) => {
    // A check that set out before the purchase would bring back "free".
    await client.cancelQueries({ queryKey: keys.entitlement });
    client.setQueryData(keys.entitlement, entitlement);
    dispatch(premiumReceived(entitlement));
  };
}

/** Never kept, because a price on the Paywall must be the store's price now. */
export function useProducts() {
  const billing = useBilling();
  return useQuery({
    queryKey: keys.products,
    queryFn: () => billing.getProducts(),
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
}
