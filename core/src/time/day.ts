import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day with no time zone, as `YYYY-MM-DD`. Days order as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** The day that an instant falls on where this device is. */
export const dayOf = (instant: number | Date): Day => formatISO(instant, { representation: 'date' });

/** Local noon, because midnight does not exist on some clock-change days. */
export const dateOf = (day: Day): Date => new Date(`${day}T12:00:00`);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateOf(to), dateOf(from));

export const mondayOf = (day: Day): Day => dayOf(startOfISOWeek(dateOf(day)));

/** Monday is 0 and Sunday is 6. */
export const weekdayOf = (day: Day): number => getISODay(dateOf(day)) - 1;

export const isWithin = (day: Day, { from, to }: DayRange): boolean => from <= day && day <= to;
