import type { Heartbeat } from '@rackmates/core/crew/contract';
import { MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { and, eq, ne, not } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Slot } from '../db/prepared';
import { inTransaction } from '../db/transaction';
import { lockUser } from '../users/profiles';
import { deletedWorkouts, workouts } from '../workouts/tables';
import { announce } from './announce';
import { presence } from './tables';

type Beat = typeof presence.$inferSelect;

const isItsWorkout = (slot: Slot<Beat>) =>
  and(eq(presence.userId, slot('userId')), eq(presence.workoutId, slot('workoutId')));

const renew = prepared('renew_presence', (db, slot: Slot<Beat>) =>
  db
    .update(presence)
    .set({ seenAt: slot('seenAt', presence.seenAt) })
    .where(
      and(
        isItsWorkout(slot),
        eq(presence.doing, slot('doing', presence.doing)),
        eq(presence.announced, true),
      ),
    ),
);

const moveOn = prepared('change_presence', (db, slot: Slot<Beat>) =>
  db
    .update(presence)
    .set({ seenAt: slot('seenAt', presence.seenAt), doing: slot('doing', presence.doing), announced: true })
    .where(isItsWorkout(slot)),
);

const selectEndings = prepared('workout_endings', (db, slot: Slot<Beat>) =>
  db
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.id, slot('workoutId')), ne(workouts.state, 'live'), not(workouts.provisional)))
    .unionAll(
      db
        .select({ id: deletedWorkouts.id })
        .from(deletedWorkouts)
        .where(and(eq(deletedWorkouts.userId, slot('userId')), eq(deletedWorkouts.id, slot('workoutId')))),
    ),
);

const begin = (context: Context, beat: Beat): Promise<boolean> =>
  inTransaction(context, async ({ tx }) => {
    // Sync holds the same lock, so a heartbeat that crosses a Finish cannot bring the lifter back.
    await lockUser(tx, beat.userId);
    if ((await selectEndings(tx, beat)).length > 0) return false;
    await tx.insert(presence).values(beat).onConflictDoUpdate({ target: presence.userId, set: beat });
    return true;
  });

/** Most heartbeats say what the last one did. They cost one statement, and nobody is told. */
export async function recordHeartbeat(context: Context, userId: string, heartbeat: Heartbeat): Promise<void> {
  const { workoutId, elapsedMs, ...doing } = heartbeat;
  if (elapsedMs >= MAX_LIVE_MS) return;
  const seenAt = context.clock.now();
  const beat = { userId, workoutId, doing, seenAt, startedAt: seenAt - elapsedMs, announced: true };
  if ((await renew(context.db, beat)).rowCount) return;
  if ((await moveOn(context.db, beat)).rowCount || (await begin(context, beat))) {
    await announce(context, userId, heartbeat);
  }
}
