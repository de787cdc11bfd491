import { HOUR } from '../time/spans';
import type { SetEntry, WorkoutHeader } from './workout';

export const MAX_LIVE_MS = 4 * HOUR;

export const isForgotten = ({ startedAt }: Pick<WorkoutHeader, 'startedAt'>, now: number): boolean =>
  now - startedAt >= MAX_LIVE_MS;

/** A forgotten workout is finished at its last completed set, or discarded if it has none. */
export function forgottenEnding(
  sets: Pick<SetEntry, 'completedAt'>[],
): { state: 'finished'; endedAt: number } | { state: 'discarded'; endedAt: null } {
  const times = sets.flatMap((set) => set.completedAt ?? []);
  return times.length > 0
    ? { state: 'finished', endedAt: Math.max(...times) }
    : { state: 'discarded', endedAt: null };
}
