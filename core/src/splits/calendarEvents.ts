import { HOUR } from '../time/spans';
import { scheduledSessions } from './schedule';
import type { Split } from './split';

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: number;
  endsAt: number;
}

/** What one device's calendar should hold for one lifter. */
export interface CalendarPlan {
  userId: string;
  deviceId: string;
  /** The active split, or null when nothing belongs in any calendar. */
  split: Split | null;
  exerciseName: (exerciseId: string) => string;
}

// The calendar is the only record of what was written, so a crash halfway leaves nothing untracked.
const accountMark = (userId: string) => `Rackmates ref. ${userId.slice(-8)}`;
const deviceMark = ({ userId, deviceId }: CalendarPlan) => `${accountMark(userId)}-${deviceId.slice(-8)}`;

export const isOwnFutureEvent = (event: CalendarEvent, userId: string, now: number): boolean =>
  event.startsAt > now && event.notes.includes(accountMark(userId));

function eventsFor(split: Split, plan: CalendarPlan): CalendarEvent[] {
  return scheduledSessions(split).map(({ startsAt, splitDay }) => ({
    title: `${splitDay.name} · ${split.name}`,
    notes: [...splitDay.exerciseIds.map(plan.exerciseName), '', deviceMark(plan)].join('\n'),
    startsAt,
    endsAt: startsAt + HOUR,
  }));
}

const identity = ({ startsAt, title, notes }: CalendarEvent) => JSON.stringify([startsAt, title, notes]);

/** What to remove from and add to a calendar so that it matches the plan. Past events are history and stay. */
export function calendarChanges<Found extends CalendarEvent>(
  found: readonly Found[],
  plan: CalendarPlan,
  now: number,
): { remove: Found[]; add: CalendarEvent[] } {
  const { split, userId, deviceId } = plan;
  const own = found.filter((event) => isOwnFutureEvent(event, userId, now));
  if (split?.calendarDeviceId && split.calendarDeviceId !== deviceId) {
    // The two devices may share one calendar, so what the other one wrote is left to it.
    return { remove: own.filter((event) => event.notes.includes(deviceMark(plan))), add: [] };
  }
  const wanted = split?.calendarDeviceId
    ? eventsFor(split, plan).filter((event) => event.startsAt > now)
    : [];
  const missing = new Map(wanted.map((event) => [identity(event), event]));
  const remove: Found[] = [];
  for (const event of own) {
    const isFirstCopy = missing.delete(identity(event));
    if (!isFirstCopy) remove.push(event);
  }
  return { remove, add: [...missing.values()] };
}
