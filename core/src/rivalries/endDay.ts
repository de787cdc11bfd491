import { isWithin, shiftDay, type Day, type DayRange } from '../time/day';
import { MAX_WEEKS, MIN_WEEKS } from './rivalry';

export const END_DAY_REFUSAL = `Pick a day ${MIN_WEEKS} to ${MAX_WEEKS} weeks from today`;

export const weeksAhead = (today: Day, weeks: number): Day => shiftDay(today, weeks * 7);

export const endDayRange = (today: Day): DayRange => ({
  from: weeksAhead(today, MIN_WEEKS),
  to: weeksAhead(today, MAX_WEEKS),
});

export const isValidEndDay = (endDay: Day, today: Day): boolean => isWithin(endDay, endDayRange(today));
