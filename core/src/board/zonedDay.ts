import { tz, TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, type Day } from '../time/day';

// Hermes lacks named time zones, so only the server runs this.

export const dayIn = (instant: number, timeZone: string): Day => dayOf(new TZDate(instant, timeZone));

export const startOfDayIn = (day: Day, timeZone: string): number =>
  parseISO(day, { in: tz(timeZone) }).getTime();
