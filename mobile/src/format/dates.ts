import { dateOf, dayOf, daysBetween, type Day, type DayRange } from '@rackmates/core/time/day';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';

// Months are always words, so that 6 January cannot be read as 1 June.
const STYLES = {
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof STYLES;

const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

// A formatter is slow to make but keeps the time zone it was made in. Ours work in UTC on the local wall
// clock, so they stay right when the lifter travels with the app open.
function format(date: Date, style: DateStyle): string {
  const formatter = (formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...STYLES[style],
    timeZone: 'UTC',
  }));
  return formatter.format(date.getTime() - date.getTimezoneOffset() * MINUTE);
}

export const formatDay = (day: Day, style: Exclude<DateStyle, 'time'> = 'weekdayDate'): string =>
  format(dateOf(day), style);

export const formatTime = (instant: number): string => format(new Date(instant), 'time');

export const formatDayRange = ({ from, to }: DayRange): string =>
  `${formatDay(from, 'date')} – ${formatDay(to, 'date')}`;

const DAYS_THAT_NEED_NO_YEAR = 180;

/** Today, Yesterday, Tue 5 Jan, or with its year once that could be in doubt. */
export function formatNearDay(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  const word = ['Tomorrow', 'Today', 'Yesterday'][daysAgo + 1];
  return word ?? formatDay(day, Math.abs(daysAgo) > DAYS_THAT_NEED_NO_YEAR ? 'fullDate' : 'weekdayDate');
}

/** Just now, 12 min ago, 2 h ago, then the day. */
export function formatAgo(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return formatNearDay(dayOf(instant), dayOf(now));
}
