import { isPremiumAt } from '@rackmates/core/premium/gates';
import { MINUTE } from '@rackmates/core/time/spans';
import { useEffect } from 'react';
import { useMe } from '../data/account';
import { useEntitlement } from '../query/billing';
import { useNow } from '../useNow';
import { useBilling } from './useBilling';

/** Hands the store's purchases to the server at launch, when the store has news, and when premium runs out. */
export function usePurchaseUpdates(): void {
  const billing = useBilling();
  const { refetch } = useEntitlement();
  const me = useMe();
  const now = useNow(MINUTE);
  const hasRunOut = me.isPremium && !isPremiumAt(me, now);

  useEffect(() => billing.onChange(() => void refetch()), [billing, refetch]);
  useEffect(() => {
    if (hasRunOut) void refetch();
  }, [hasRunOut, refetch]);
}
