import { isDayLocked } from '@rackmates/core/premium/gates';
import { barsOf, type Bar } from '@rackmates/core/progress/bars';
import { totalsByExercise, totalsByMuscle, type MuscleTally } from '@rackmates/core/progress/breakdown';
import { periodBefore, type Period } from '@rackmates/core/progress/period';
import { sliceByRange } from '@rackmates/core/progress/sliceByRange';
import { totalsOf, type Totals } from '@rackmates/core/progress/totals';
import type { ExerciseTally, WorkoutDigest } from '@rackmates/core/workouts/digest';
import { useMemo, useState } from 'react';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useDigests } from '../../../hooks/data/digests';
import type { Stored } from '../../../hooks/data/useStored';
import { usePremium } from '../../../hooks/premium/usePremium';

export interface PeriodFigures {
  period: Period;
  totals: Totals;
  /** The period before. Its workouts are null when the free window locks it. */
  before: { period: Period; workouts: WorkoutDigest[] | null } | null;
  bars: Bar[];
  exercises: ExerciseTally[];
  muscles: MuscleTally[];
}

/** While another period is being read, the last figures stay, so that the page does not blink. */
export function usePeriodFigures(period: Period): Stored<PeriodFigures> {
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
    const workouts = comparable ? sliceByRange(digests, period) : digests;
    const exercises = totalsByExercise(workouts);
    return {
      period,
      totals: totalsOf(workouts),
      before: before && { period: before, workouts: comparable ? sliceByRange(digests, before) : null },
      bars: barsOf(workouts, period),
      exercises,
      muscles: totalsByMuscle(exercises, (id) => exerciseOf(id).primaryMuscle),
    };
  }, [digests, period, before, comparable, exerciseOf]);

  const [last, setLast] = useState(figures);
  if (figures && figures !== last) setLast(figures);
  return { ...reading, data: reading.error ? undefined : (figures ?? last) };
}
