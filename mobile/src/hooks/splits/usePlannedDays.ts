import { plannedSessions } from '@rackmates/core/splits/schedule';
import type { SplitDay } from '@rackmates/core/splits/split';
import type { Day } from '@rackmates/core/time/day';
import { useMemo } from 'react';
import { usePremium } from '../premium/usePremium';
import { useToday } from '../useNow';
import { useActiveSplit } from './useActiveSplit';

function usePlannedSessions(today: Day) {
  const split = useActiveSplit();
  const { isPremium } = usePremium();
  return useMemo(() => (split ? plannedSessions(split, today, isPremium) : []), [split, today, isPremium]);
}

/** The days from today on when the active split has a session. */
export function usePlannedDays(): ReadonlySet<Day> {
  const sessions = usePlannedSessions(useToday());
  return useMemo(() => new Set(sessions.map((session) => session.day)), [sessions]);
}

export function useTodaySplitDay(): SplitDay | null {
  const today = useToday();
  return usePlannedSessions(today).find((session) => session.day === today)?.splitDay ?? null;
}
