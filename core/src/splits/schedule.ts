import { dateOf, dayOf, daysBetween, shiftDay, weekdayOf, type Day, type DayRange } from '../time/day';
import { SCHEDULE_WEEKS, type Split, type SplitDay } from './split';

export interface Session {
  day: Day;
  startsAt: number;
  splitDay: SplitDay;
}

/** Set on the wall clock, so that 18:00 is still 18:00 after a clock change. */
export const sessionStart = (day: Day, timeOfDay: number): number => dateOf(day).setHours(0, timeOfDay, 0, 0);

/** The split with a new schedule: from today if its time is still ahead, and otherwise from tomorrow. */
export function scheduleSplit(split: Split, timeOfDay: number, now: number): Split {
  const today = dayOf(now);
  const startDate = sessionStart(today, timeOfDay) > now ? today : shiftDay(today, 1);
  return { ...split, timeOfDay, startDate, weeks: SCHEDULE_WEEKS };
}

export const scheduleRange = ({ startDate, weeks }: Split): DayRange | null =>
  startDate === null ? null : { from: startDate, to: shiftDay(startDate, weeks * 7 - 1) };

function sessionsWithin(split: Split, { from, to }: DayRange): Session[] {
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => shiftDay(from, offset));
  return days.flatMap((day) => {
    const weekday = weekdayOf(day);
    const splitDay = split.days.find((candidate) => candidate.weekday === weekday);
    return splitDay ? [{ day, startsAt: sessionStart(day, split.timeOfDay), splitDay }] : [];
  });
}

export function scheduledSessions(split: Split): Session[] {
  const range = scheduleRange(split);
  return range ? sessionsWithin(split, range) : [];
}

export type ScheduleStatus =
  { stage: 'unscheduled' } | { stage: 'running' | 'lastWeek' | 'over'; lastDay: Day };

export function scheduleStatus(split: Split, today: Day): ScheduleStatus {
  const lastDay = scheduleRange(split)?.to;
  if (!lastDay) return { stage: 'unscheduled' };
  if (lastDay < today) return { stage: 'over', lastDay };
  return { stage: daysBetween(today, lastDay) < 7 ? 'lastWeek' : 'running', lastDay };
}

/**
 * What the active split has in store from today on. A schedule runs to its end even after a lapse.
 * Without one, a premium lifter still sees the week ahead.
 */
export function plannedSessions(split: Split, today: Day, isPremium: boolean): Session[] {
  const lastDay = scheduleRange(split)?.to;
  if (lastDay && lastDay >= today) return sessionsWithin(split, { from: today, to: lastDay });
  return isPremium ? sessionsWithin(split, { from: today, to: shiftDay(today, 6) }) : [];
}
