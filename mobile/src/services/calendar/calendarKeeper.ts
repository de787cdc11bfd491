import { calendarChanges, isOwnFutureEvent, type CalendarPlan } from '@rackmates/core/splits/calendarEvents';
import { SCHEDULE_WEEKS } from '@rackmates/core/splits/split';
import { DAY } from '@rackmates/core/time/spans';
import type { PhoneCalendar } from './calendar';

/** Past a schedule's end, to find an event that was dragged there. */
const LOOK_AHEAD = (SCHEDULE_WEEKS + 4) * 7 * DAY;

let lastTask: Promise<unknown> = Promise.resolve();

// Two passes side by side would each find the same events missing, and both add them.
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task, task);
  lastTask = result;
  return result;
}

/** Removes before it adds, so that a failure at any point leaves no session in the calendar twice. */
export const applyCalendarPlan = (calendar: PhoneCalendar, plan: CalendarPlan, now: number): Promise<void> =>
  inTurn(async () => {
    const { remove, add } = calendarChanges(await calendar.list(now, now + LOOK_AHEAD), plan, now);
    for (const event of remove) await event.remove();
    if (add.length > 0) await calendar.add(add);
  });

export const countOwnEvents = (calendar: PhoneCalendar, userId: string, now: number): Promise<number> =>
  inTurn(async () => {
    const events = await calendar.list(now, now + LOOK_AHEAD);
    return events.filter((event) => isOwnFutureEvent(event, userId, now)).length;
  });
