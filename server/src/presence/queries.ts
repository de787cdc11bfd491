import { cheerWait } from '@rackmates/core/crew/cheers';
import { PRESENCE_LIFE } from '@rackmates/core/crew/presence';
import { MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { and, gte, type SQL } from 'drizzle-orm';
import { lastCheersBy } from '../cheers/queries';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { presence } from './tables';

export const isLive = (now: number): SQL => gte(presence.startedAt, now - MAX_LIVE_MS);

export const isHeard = (now: number): SQL => gte(presence.seenAt, now - PRESENCE_LIFE);

/** Longest-running first, so that a friend who starts does not move the others. */
export async function friendsTraining(
  db: Database,
  viewerId: string,
  friends: { id: string }[],
  now: number,
) {
  const isFriend = isAnyOf(
    presence.userId,
    friends.map(({ id }) => id),
  );
  const rows = await db
    .select({
      userId: presence.userId,
      workoutId: presence.workoutId,
      startedAt: presence.startedAt,
      doing: presence.doing,
    })
    .from(presence)
    .where(and(isFriend, isLive(now), isHeard(now)))
    .orderBy(presence.startedAt);
  if (rows.length === 0) return [];
  const lastCheers = await lastCheersBy(db, viewerId, now);
  return rows.map(({ userId, workoutId, startedAt, doing }) => ({
    userId,
    workoutId,
    ...doing,
    elapsedMs: now - startedAt,
    cheerWaitMs: cheerWait(lastCheers.get(workoutId) ?? null, now),
  }));
}
