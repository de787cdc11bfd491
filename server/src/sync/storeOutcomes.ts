import type { Workout } from '@rackmates/core/workouts/workout';
import { eq, sql, sum } from 'drizzle-orm';
import { prepared, type Slot } from '../db/prepared';
import type { WorkoutChanged } from '../feature';
import { users } from '../users/tables';
import { deleteWorkouts } from '../workouts/deleteWorkouts';
import { workouts } from '../workouts/tables';
import { writeWorkouts } from '../workouts/writeWorkouts';
import type { AccountWrite } from './accountWrite';

/** What has become of one workout. */
export interface Outcome extends Pick<WorkoutChanged, 'workoutId' | 'before' | 'after'> {
  stamp: number;
}

const wasLoggedHere = (workout: Workout | null) => workout !== null && !workout.imported;
const earnsXp = (workout: Workout | null) => wasLoggedHere(workout) && workout?.state === 'finished';
const isNewlyFinished = ({ before, after }: Outcome) => !earnsXp(before) && earnsXp(after);

/** A recount rather than a running sum, so that it cannot drift. */
const recountXp = prepared('recount_xp', (db, slot: Slot<{ userId: string }>) => {
  const earned = db
    .select({ xp: sum(workouts.xpEarned) })
    .from(workouts)
    .where(eq(workouts.userId, slot('userId')));
  return db
    .update(users)
    .set({ xp: sql`coalesce(${earned}, 0)` })
    .where(eq(users.id, slot('userId')))
    .returning();
});

/** Writes the workouts and the lifter's XP, and tells the other features. */
export async function storeOutcomes(write: AccountWrite, outcomes: Outcome[]): Promise<void> {
  const { tx, features, now } = write;
  const deletions = outcomes.filter(({ after }) => after === null);
  for (const { workoutId } of deletions.filter(({ before }) => before !== null)) {
    for (const feature of features) await feature.beforeWorkoutDeleted?.(workoutId, write);
  }
  await deleteWorkouts(tx, write.user.id, deletions);
  const kept = outcomes.flatMap(({ before, after, stamp }) => (after ? { before, after, stamp } : []));
  await writeWorkouts(tx, write.user.id, kept, now);

  const movesXp = outcomes.some(({ before, after }) => earnsXp(before) || earnsXp(after));
  const [user = write.user] = movesXp ? await recountXp(tx, { userId: write.user.id }) : [];
  for (const [index, { workoutId, before, after }] of outcomes.entries()) {
    if (!wasLoggedHere(before) && !wasLoggedHere(after)) continue;
    const laterFinishedIds = outcomes
      .slice(index + 1)
      .filter(isNewlyFinished)
      .map((later) => later.workoutId);
    for (const feature of features)
      await feature.onWorkoutChanged?.({ user, workoutId, before, after, laterFinishedIds }, write);
  }
}
