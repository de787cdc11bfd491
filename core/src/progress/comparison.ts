import { addDays } from 'date-fns/addDays';
import { dayOf, daysBetween, isWithin } from '../time/day';
import type { WorkoutDigest } from '../workouts/digest';
import type { Period } from './period';
import { sliceByRange } from './sliceByRange';

/**
 * The workouts of the period before that a period is held against. An unfinished period meets only the
 * same elapsed part, down to the time of day, or every Monday morning would read as a collapse.
 */
export function comparableWorkouts(
  newestFirst: readonly WorkoutDigest[],
  { period, before, now }: { period: Period; before: Period; now: number },
): WorkoutDigest[] {
  const whole = sliceByRange(newestFirst, before);
  if (!isWithin(dayOf(now), period)) return whole;
  const samePoint = addDays(now, daysBetween(period.from, before.from)).getTime();
  const sameDay = dayOf(samePoint);
  return whole.filter(({ day, startedAt }) => day < sameDay || (day === sameDay && startedAt <= samePoint));
}

export interface Change {
  direction: 'up' | 'down' | 'level';
  /** Whole and unsigned. Null when there was nothing before to take a share of. */
  percent: number | null;
}

export function changeBetween(before: number, now: number): Change {
  if (before === 0)
    return now === 0 ? { direction: 'level', percent: 0 } : { direction: 'up', percent: null };
  const percent = Math.round((100 * Math.abs(now - before)) / before);
  if (percent === 0) return { direction: 'level', percent };
  return { direction: now > before ? 'up' : 'down', percent };
}
