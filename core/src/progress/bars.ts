import type { DayRange } from '../time/day';
import type { WorkoutDigest } from '../workouts/digest';
import { splitRange, type CalendarUnit } from './calendarUnits';
import { calendarPeriod, lengthInDays, type Period } from './period';
import { sliceByRange } from './sliceByRange';
import { totalsOf, type Totals } from './totals';

export interface Bar extends DayRange {
  totals: Totals;
  workouts: WorkoutDigest[];
}

/** The finest unit that leaves about 36 bars at most, which is what a phone's width holds. */
export function barUnit(range: DayRange): CalendarUnit {
  const days = lengthInDays(range);
  if (days <= 35) return 'day';
  if (days <= 26 * 7) return 'week';
  return days <= 3 * 366 ? 'month' : 'year';
}

export function barsOf(newestFirst: readonly WorkoutDigest[], range: DayRange): Bar[] {
  return splitRange(barUnit(range), range).map((barRange) => {
    const workouts = sliceByRange(newestFirst, barRange);
    return { ...barRange, workouts, totals: totalsOf(workouts) };
  });
}

/** The period that a bar opens into: its week, month or year, or just its days where the range cut it short. */
export function periodOfBar({ from, to }: DayRange, unit: Exclude<CalendarUnit, 'day'>): Period {
  const whole = calendarPeriod(unit, from);
  return whole.from === from && whole.to === to ? whole : { kind: 'custom', from, to };
}
