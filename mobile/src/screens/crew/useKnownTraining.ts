import { PRESENCE_LIFE } from '@rackmates/core/crew/presence';
import { SECOND } from '@rackmates/core/time/spans';
import { useIsConnected } from '../../hooks/crew/useRealtime';
import { useCrew, type Training } from '../../hooks/query/crew';
import { useNow } from '../../hooks/useNow';

/** `training` is null once the phone has been cut off for longer than a heartbeat lasts. */
export function useKnownTraining(): { training: Training[] | null; now: number } {
  const { data, dataUpdatedAt } = useCrew();
  const now = useNow(15 * SECOND);
  const isCurrent = useIsConnected() || now - dataUpdatedAt < PRESENCE_LIFE;
  return { training: data && isCurrent ? data.training : null, now };
}
