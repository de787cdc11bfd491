import type { Heartbeat, Presence } from '@rackmates/core/crew/contract';
import { MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { and, eq, ne, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transaction';
import { friendIds } from '../friends/visibility';
import { lockUser } from '../users/profiles';
import { deletedWorkouts, workouts } from '../workouts/tables';
import { isHeard, isLive } from './queries';
import { presence } from './tables';

export async function announce(
  { db, realtime }: Context,
  userId: string,
  shown: Presence | null,
): Promise<void> {
  realtime.emit(await friendIds(db, userId), 'presence:update', { userId, presence: shown });
}

async function isOver(tx: Database, userId: string, workoutId: string): Promise<boolean> {
  const endings = await tx
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.id, workoutId), ne(workouts.state, 'live')))
    .unionAll(
      tx
        .select({ id: deletedWorkouts.id })
        .from(deletedWorkouts)
        .where(and(eq(deletedWorkouts.userId, userId), eq(deletedWorkouts.id, workoutId))),
    );
  return endings.length > 0;
}

const recordChange = (context: Context, userId: string, heartbeat: Heartbeat) =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const { workoutId, elapsedMs, ...doing } = heartbeat;
    // Sync holds the same lock, so a heartbeat that crosses a Finish cannot bring the lifter back.
    await lockUser(tx, userId);
    if (await isOver(tx, userId, workoutId)) return;
    const now = context.clock.now();
    const row = { userId, workoutId, doing, startedAt: now - elapsedMs, seenAt: now, announced: true };
    await tx.insert(presence).values(row).onConflictDoUpdate({ target: presence.userId, set: row });
    afterCommit(() => announce(context, userId, heartbeat));
  });

/** Most heartbeats say what the last one did. They cost one prepared statement, and nobody is told. */
export function heartbeatRecorder(context: Context) {
  const renew = context.db
    .update(presence)
    .set({ seenAt: sql`${sql.param(sql.placeholder('now'), presence.seenAt)}` })
    .where(
      and(
        eq(presence.userId, sql.placeholder('userId')),
        eq(presence.workoutId, sql.placeholder('workoutId')),
        eq(presence.doing, sql.placeholder('doing')),
        eq(presence.announced, true),
      ),
    )
    .prepare('renew_presence');

  return async (userId: string, heartbeat: Heartbeat): Promise<void> => {
    const { workoutId, elapsedMs, ...doing } = heartbeat;
    if (elapsedMs >= MAX_LIVE_MS) return;
    const { rowCount } = await renew.execute({ userId, workoutId, doing, now: context.clock.now() });
    if (rowCount === 0) await recordChange(context, userId, heartbeat);
  };
}

/** Each row is claimed by one statement, so only one process tells its friends. */
export async function announceLapses(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const silent = await db
    .update(presence)
    .set({ announced: false })
    .where(and(eq(presence.announced, true), not(isHeard(now))))
    .returning();
  const forgotten = await db
    .delete(presence)
    .where(not(isLive(now)))
    .returning();
  for (const { userId } of [...silent, ...forgotten.filter(({ announced }) => announced)]) {
    await announce(context, userId, null);
  }
}
