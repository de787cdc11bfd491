import { daysBetween, shiftDay, type Day, type DayRange } from '../time/day';
import { rangeAround } from './calendarUnits';

export type PeriodKind = 'week' | 'month' | 'year' | 'all' | 'custom';

export interface Period extends DayRange {
  kind: PeriodKind;
}

export const lengthInDays = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export const calendarPeriod = (kind: 'week' | 'month' | 'year', day: Day): Period => ({
  kind,
  ...rangeAround(kind, day),
});

/** Reaches past today when a workout does, as after a flight west. */
export const allTime = (trained: DayRange | null, today: Day): Period => ({
  kind: 'all',
  from: trained && trained.from < today ? trained.from : today,
  to: trained && trained.to > today ? trained.to : today,
});

/** Moves one end of a range. The other end gives way, so the end is never before the start. */
export const withEnd = (range: DayRange, end: keyof DayRange, day: Day): Period => ({
  kind: 'custom',
  from: end === 'from' || day < range.from ? day : range.from,
  to: end === 'to' || day > range.to ? day : range.to,
});

function neighbour(period: Period, direction: 1 | -1): Period | null {
  const { kind, from, to } = period;
  if (kind === 'all') return null;
  if (kind !== 'custom') return calendarPeriod(kind, shiftDay(direction === 1 ? to : from, direction));
  const days = direction * lengthInDays(period);
  return { kind, from: shiftDay(from, days), to: shiftDay(to, days) };
}

/** No clock reads earlier, and stepping on for ever would run out of four-digit years. */
export const EARLIEST_DAY: Day = '1970-01-01';

export const periodBefore = (period: Period): Period | null =>
  period.from > EARLIEST_DAY ? neighbour(period, -1) : null;

/** Null once the next period would lie wholly in the future. */
export const periodAfter = (period: Period, today: Day): Period | null =>
  period.to < today ? neighbour(period, 1) : null;
