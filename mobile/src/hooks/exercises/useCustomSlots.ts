import { customSlotsLeft } from '@rackmates/core/premium/gates';
import { useCustomExercises } from '../data/account';
import { usePremium } from '../premium/usePremium';

/** The free limit on custom exercises. `makeRoom` opens the Paywall when that many more would not fit. */
export function useCustomSlots() {
  const { isPremium, unlock } = usePremium();
  const slotsLeft = customSlotsLeft(isPremium, useCustomExercises());
  return { slotsLeft, makeRoom: async (count = 1) => count <= slotsLeft || unlock('customExercises') };
}
