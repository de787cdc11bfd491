import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { dateOf, dayOf, mondayOf, shiftDay, type Day, type DayRange } from '../time/day';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

const FIRST_DAY: Record<CalendarUnit, (day: Day) => Day> = {
  day: (day) => day,
  week: (day) => mondayOf(day),
  month: (day) => `${day.slice(0, 7)}-01`,
  year: (day) => `${day.slice(0, 4)}-01-01`,
};

const LAST_DAY: Record<CalendarUnit, (day: Day) => Day> = {
  day: (day) => day,
  week: (day) => shiftDay(mondayOf(day), 6),
  month: (day) => dayOf(lastDayOfMonth(dateOf(day))),
  year: (day) => `${day.slice(0, 4)}-12-31`,
};

export const firstDayOf = (unit: CalendarUnit, day: Day): Day => FIRST_DAY[unit](day);

export const rangeAround = (unit: CalendarUnit, day: Day): DayRange => ({
  from: FIRST_DAY[unit](day),
  to: LAST_DAY[unit](day),
});

/** Cuts a range at the unit's borders. The first and last pieces may be partial. */
export function splitRange(unit: CalendarUnit, range: DayRange): DayRange[] {
  const pieces: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const last = LAST_DAY[unit](from);
    pieces.push({ from, to: last < range.to ? last : range.to });
    from = shiftDay(last, 1);
  }
  return pieces;
}

export const daysOfWeek = (day: Day): Day[] =>
  splitRange('day', rangeAround('week', day)).map(({ from }) => from);
