import { TZDate } from '@date-fns/tz';
import { subWeeks } from 'date-fns/subWeeks';
import { mondayOf, shiftDay, type Day } from '../time/day';
import { dayIn, startOfDayIn } from './zonedDay';

export interface BoardWeek {
  monday: Day;
  startsAt: number;
  endsAt: number;
  lastWeekStartsAt: number;
  /** The same weekday and wall-clock time a week ago, or the close of the week before one that is over. */
  samePointLastWeek: number;
}

export const mondayIn = (instant: number, timeZone: string): Day => mondayOf(dayIn(instant, timeZone));

export function boardWeek(monday: Day, timeZone: string, now: number): BoardWeek {
  const startsAt = startOfDayIn(monday, timeZone);
  const endsAt = startOfDayIn(shiftDay(monday, 7), timeZone);
  return {
    monday,
    startsAt,
    endsAt,
    lastWeekStartsAt: startOfDayIn(shiftDay(monday, -7), timeZone),
    samePointLastWeek: now < endsAt ? subWeeks(new TZDate(now, timeZone), 1).getTime() : startsAt - 1,
  };
}
