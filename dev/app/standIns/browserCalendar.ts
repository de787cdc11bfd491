import type { CalendarEvent } from '@rackmates/core/splits/calendarEvents';
import type { PhoneCalendar } from '@rackmates/mobile/src/services/calendar/calendar';
import { createDevState } from '../devState';
import { switches } from '../switches';

interface CalendarState {
  events: CalendarEvent[];
  /** On makes each batch of new events fail after half of them. */
  failsHalfway: boolean;
}

export const calendarState = createDevState<CalendarState>('calendar', { events: [], failsHalfway: false });

const isAllowed = () => Promise.resolve(switches.get().calendar);

async function readEvents() {
  if (!(await isAllowed())) throw new Error('Calendar access is denied');
  return calendarState.get().events;
}

export async function removeEvent(removed: CalendarEvent) {
  calendarState.change({ events: (await readEvents()).filter((event) => event !== removed) });
}

export const browserCalendar: PhoneCalendar = {
  hasAccess: isAllowed,
  requestAccess: isAllowed,
  openSettings: () => Promise.resolve(switches.change({ calendar: true })),
  list: async (from, to) =>
    (await readEvents())
      .filter((event) => event.endsAt > from && event.startsAt < to)
      .map((event) => ({ ...event, remove: () => removeEvent(event) })),
  async add(events) {
    const { failsHalfway } = calendarState.get();
    const added = failsHalfway ? events.slice(0, events.length / 2) : events;
    calendarState.change({ events: [...(await readEvents()), ...added] });
    if (failsHalfway) throw new Error('The calendar failed halfway');
  },
};
