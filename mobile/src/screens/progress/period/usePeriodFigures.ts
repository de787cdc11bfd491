import { isDayLocked } from '@rackmates/core/premium/gates';
import { barsOf, type Bar } from '@rackmates/core/progress/bars';
import { totalsByExercise, totalsByMuscle, type MuscleTally } from '@rackmates/core/progress/breakdown';
import { comparableWorkouts } from '@rackmates/core/progress/comparison';
import { periodBefore, type Period } from '@rackmates/core/progress/period';
import { inRange, totalsOf, type Totals } from '@rackmates/core/progress/totals';
import { MINUTE } from '@rackmates/core/time/spans';
import type { ExerciseTally } from '@rackmates/core/workouts/digest';
import { useMemo, useState } from 'react';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useDigests } from '../../../hooks/data/digests';
import type { Stored } from '../../../hooks/data/useStored';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useNow } from '../../../hooks/useNow';

export interface PeriodFigures {
  period: Period;
  totals: Totals;
  /** What the totals are held against. Its own totals are null when the free window locks it. */
  before: { period: Period; totals: Totals | null } | null;
  bars: Bar[];
  exercises: ExerciseTally[];
  muscles: MuscleTally[];
}

/** While another period is being read, the last figures stay, so that the page does not blink. */
export function usePeriodFigures(period: Period): Stored<PeriodFigures> {
  const now = useNow(10 * MINUTE);
  const exerciseOf = useExerciseLookup();
  const { firstOpenDay } = usePremium();
  const before = useMemo(() => periodBefore(period), [period]);
  const comparable = before !== null && !isDayLocked(before.from, firstOpenDay);
  const { data: digests, ...reading } = useDigests({
    from: comparable ? before.from : period.from,
    to: period.to,
  });

  const figures = useMemo(() => {
    if (!digests) return undefined;
    const workouts = inRange(digests, period);
    const exercises = totalsByExercise(workouts);
    return {
      period,
      totals: totalsOf(workouts),
      before: before && {
        period: before,
        totals: comparable ? totalsOf(comparableWorkouts(digests, { period, before, now })) : null,
      },
      bars: barsOf(workouts, period),
      exercises,
      muscles: totalsByMuscle(exercises, (id) => exerciseOf(id).primaryMuscle),
    };
  }, [digests, period, before, comparable, now, exerciseOf]);

  const [last, setLast] = useState(figures);
  if (figures && figures !== last) setLast(figures);
  return { ...reading, data: reading.error ? undefined : (figures ?? last) };
}
