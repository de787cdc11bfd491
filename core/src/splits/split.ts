import type { Day } from '../time/day';

export const SCHEDULE_WEEKS = 8;
export const MAX_SPLIT_NAME = 40;
export const MAX_DAY_EXERCISES = 30;

export interface SplitDay {
  id: string;
  name: string;
  /** Monday is 0 and Sunday is 6. */
  weekday: number;
  exerciseIds: string[];
}

export interface Split {
  id: string;
  name: string;
  weeks: number;
  /** The first day of its schedule, and null until it is scheduled. */
  startDate: Day | null;
  /** Minutes after local midnight. */
  timeOfDay: number;
  /**
   * The one device that writes this schedule into a calendar. Event ids are not shared, because on
   * another phone the same id names somebody's dentist appointment.
   */
  calendarDeviceId: string | null;
  days: SplitDay[];
  deletedAt: number | null;
}
