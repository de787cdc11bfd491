import type { Day } from '../time/day';
import type { WorkoutDigest } from '../workouts/digest';
import { firstDayOf, type CalendarUnit } from './calendarUnits';

/** Workouts under the first day of their day, week, month or year, in the order given. */
export function groupWorkouts(
  unit: CalendarUnit,
  digests: readonly WorkoutDigest[],
): Map<Day, WorkoutDigest[]> {
  const groups = new Map<Day, WorkoutDigest[]>();
  let known = { first: '', through: '' };
  for (const digest of digests) {
    const { day } = digest;
    // Newest first, most workouts fall between a known first day and the workout before: no date sums needed.
    if (day < known.first || day > known.through) known = { first: firstDayOf(unit, day), through: day };
    const group = groups.get(known.first);
    if (group) group.push(digest);
    else groups.set(known.first, [digest]);
  }
  return groups;
}
