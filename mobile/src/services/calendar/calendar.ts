import type { CalendarEvent } from '@rackmates/core/splits/calendarEvents';

interface FoundEvent extends CalendarEvent {
  remove(): Promise<void>;
}

export interface PhoneCalendar {
  hasAccess(): Promise<boolean>;
  /** Shows the system's prompt, if the lifter has not answered it yet. */
  requestAccess(): Promise<boolean>;
  /** Opens the phone's settings, where a refusal can be undone. */
  openSettings(): Promise<void>;
  list(from: number, to: number): Promise<FoundEvent[]>;
  /** One by one, so a failure may leave some of them added. */
  add(events: CalendarEvent[]): Promise<void>;
}
