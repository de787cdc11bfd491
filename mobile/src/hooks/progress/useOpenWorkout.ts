import { isDayLocked } from '@rackmates/core/premium/gates';
import type { Day } from '@rackmates/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePremium } from '../premium/usePremium';

/** Opens a workout. One outside the free window leads through the Paywall first. */
export function useOpenWorkout() {
  const navigation = useNavigation();
  const { firstOpenDay, unlock } = usePremium();
  return useCallback(
    async ({ id, day }: { id: string; day: Day }) => {
      if (isDayLocked(day, firstOpenDay) && !(await unlock('history'))) return;
      navigation.navigate('WorkoutDetail', { workoutId: id });
    },
    [navigation, firstOpenDay, unlock],
  );
}
