import { SECOND } from '@rackmates/core/time/spans';
import { formatClock } from '../../format/durations';
import { useTick } from '../../hooks/workout/useTick';

/** A running clock that goes inside a `Text` and redraws nothing around it. */
export function Elapsed({ since }: { since: number }) {
  return formatClock((useTick(since) - since) / SECOND);
}
