import { SECOND } from '@rackmates/core/time/spans';
import { formatClock } from '../../format/durations';
import { useTick } from '../../hooks/workout/useTick';
import { useAppSelector } from '../../store/hooks';
import { selectDraft, selectRest } from '../../store/live/selectors';

/** Elapsed time of the live workout, as a child of `Text`. Ticks in phase with the rest timer, so both render in one frame. */
export function Elapsed() {
  const startedAt = useAppSelector((state) => selectDraft(state)?.startedAt ?? 0);
  const tickOrigin = useAppSelector((state) => selectRest(state)?.endsAt) ?? startedAt;
  return formatClock((useTick(tickOrigin) - startedAt) / SECOND);
}
