import { calendarPeriod, type Period, type PeriodKind } from '@rackmates/core/progress/period';
import { isWithin, shiftDay } from '@rackmates/core/time/day';
import { useCallback, useMemo, useState } from 'react';
import { useAllTime } from '../../../hooks/progress/useAllTime';
import { useToday } from '../../../hooks/useNow';

const FIRST_CUSTOM_DAYS = 30;

/** The period on view. A kind alone means the current one, which moves on when the calendar does. */
export function usePeriodChoice() {
  const today = useToday();
  const allTime = useAllTime();
  const [choice, setChoice] = useState<Period | PeriodKind>('week');

  const period = useMemo((): Period => {
    if (typeof choice !== 'string') return choice;
    if (choice === 'custom') return { kind: choice, from: shiftDay(today, 1 - FIRST_CUSTOM_DAYS), to: today };
    return choice === 'all' ? allTime : calendarPeriod(choice, today);
  }, [choice, allTime, today]);

  const choose = useCallback(
    (next: Period | PeriodKind) =>
      setChoice(
        typeof next !== 'string' && next.kind !== 'custom' && isWithin(today, next) ? next.kind : next,
      ),
    [today],
  );
  return { period, today, choose };
}
