import { mondayOf, shiftDay, type Day } from '../time/day';
import type { WorkoutDigest } from '../workouts/digest';
import { groupWorkouts } from './groups';

/** Weeks in a row with a workout. This week cannot break a streak until it is over. */
export function weeklyStreak(digests: readonly WorkoutDigest[], today: Day): number {
  const weeks = groupWorkouts('week', digests);
  const thisMonday = mondayOf(today);
  let streak = weeks.has(thisMonday) ? 1 : 0;
  for (let monday = shiftDay(thisMonday, -7); weeks.has(monday); monday = shiftDay(monday, -7)) streak += 1;
  return streak;
}
