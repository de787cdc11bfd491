import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import type { PhoneCalendar } from './calendar';

const OWN_CALENDAR = 'Rackmates';

// Android lists no events from a hidden calendar, so ours could never be found again in one.
const usableCalendars = async () =>
  (await getCalendars(EntityTypes.EVENT)).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );

/** Android has no default calendar, and a phone with no account has no calendar at all. */
async function calendarForNewEvents() {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = await usableCalendars();
  return (
    calendars.find((calendar) => calendar.isPrimary || calendar.name === OWN_CALENDAR) ??
    createCalendar({
      title: OWN_CALENDAR,
      name: OWN_CALENDAR,
      ownerAccount: OWN_CALENDAR,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: OWN_CALENDAR, type: SourceType.LOCAL, isLocalAccount: true },
    })
  );
}

export const deviceCalendar: PhoneCalendar = {
  hasAccess: async () => (await getCalendarPermissions()).granted,
  requestAccess: async () => (await requestCalendarPermissions()).granted,
  openSettings: () => Linking.openSettings(),
  async list(from, to) {
    const calendars = await usableCalendars();
    const events = await Promise.all(
      calendars.map((calendar) => calendar.listEvents(new Date(from), new Date(to))),
    );
    return events.flat().map((event) => ({
      title: event.title,
      notes: event.notes ?? '',
      startsAt: new Date(event.startDate).getTime(),
      endsAt: new Date(event.endDate).getTime(),
      remove: () => event.delete(),
    }));
  },
  async add(events) {
    const calendar = await calendarForNewEvents();
    for (const { title, notes, startsAt, endsAt } of events) {
      await calendar.createEvent({ title, notes, startDate: new Date(startsAt), endDate: new Date(endsAt) });
    }
  },
};
