import type { Day } from '../time/day';

export interface SplitDay {
  id: string;
  name: string;
  /** Monday is 0 and Sunday is 6. */
  weekday: number;
  exerciseIds: string[];
  calendarEventIds: string[];
}

export interface Split {
  id: string;
  name: string;
  weeks: number;
  /** The first day of its schedule, and null until it is scheduled. */
  startDate: Day | null;
  /** Minutes after local midnight. */
  timeOfDay: number;
  days: SplitDay[];
  deletedAt: number | null;
}
