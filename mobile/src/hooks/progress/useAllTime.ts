import { allTime, type Period } from '@rackmates/core/progress/period';
import { useMemo } from 'react';
import { useLifetimeTotals } from '../data/totals';
import { useToday } from '../useNow';

export function useAllTime(): Period {
  const { firstDay: from, lastDay: to } = useLifetimeTotals();
  const today = useToday();
  return useMemo(() => allTime(from && to ? { from, to } : null, today), [from, to, today]);
}
