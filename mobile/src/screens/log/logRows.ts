import { isDayLocked } from '@rackmates/core/premium/gates';
import { groupWorkouts } from '@rackmates/core/progress/groups';
import { totalsOf, type Totals } from '@rackmates/core/progress/totals';
import type { Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';

export type LogRow = { key: string } & (
  | { type: 'week'; monday: Day; locked: boolean; totals: Totals | null }
  | { type: 'workout' | 'locked'; workout: WorkoutDigest }
  | { type: 'gate' }
);

/** Each week's heading and then its workouts, with one gate where the free window ends. */
export function logRows(
  newestFirst: readonly WorkoutDigest[],
  firstOpenDay: Day | null,
  hasMore: boolean,
): LogRow[] {
  const weeks = [...groupWorkouts('week', newestFirst)];
  const rows = weeks.flatMap(([monday, workouts], index): LogRow[] => {
    const mayBePartial = hasMore && index === weeks.length - 1;
    const totals = mayBePartial ? null : totalsOf(workouts);
    return [
      { key: monday, type: 'week', monday, locked: isDayLocked(monday, firstOpenDay), totals },
      ...workouts.map((workout): LogRow => ({
        key: workout.id,
        type: isDayLocked(workout.day, firstOpenDay) ? 'locked' : 'workout',
        workout,
      })),
    ];
  });
  const firstLocked = rows.findIndex(({ type }) => type === 'locked');
  const opensItsWeek = rows[firstLocked - 1]?.type === 'week';
  if (firstLocked >= 0) rows.splice(firstLocked - Number(opensItsWeek), 0, { key: 'gate', type: 'gate' });
  return rows;
}
