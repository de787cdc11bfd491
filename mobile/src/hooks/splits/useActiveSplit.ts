import type { Split } from '@rackmates/core/splits/split';
import { usePreferences, useSplits } from '../data/account';

export function useActiveSplit(): Split | undefined {
  const { activeSplitId } = usePreferences();
  return useSplits().find((split) => split.id === activeSplitId);
}
