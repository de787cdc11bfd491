import { firstOpenDay, isPremiumAt, type Gate } from '@rackmates/core/premium/gates';
import { dayOf } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useMe } from '../data/account';
import { useNow } from '../useNow';
import { paywallRequest } from './paywallRequest';

export function usePremium() {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow(MINUTE);
  const today = dayOf(now);
  const isPremium = me.isPremium && isPremiumAt(me, now);
  return useMemo(
    () => ({
      isPremium,
      firstOpenDay: firstOpenDay(isPremium, today),
      /** Whether the lifter may go on, after the Paywall if they need it. */
      unlock: (gate: Gate): Promise<boolean> => {
        if (isPremium) return Promise.resolve(true);
        const answer = paywallRequest.ask();
        navigation.navigate('Paywall', { gate });
        return answer;
      },
    }),
    [isPremium, today, navigation],
  );
}
