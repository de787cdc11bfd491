import { cheerWait } from '@rackmates/core/crew/cheers';
import { PRESENCE_LIFE } from '@rackmates/core/crew/presence';
import { MAX_LIVE_MS } from '@rackmates/core/workouts/forgotten';
import { and, sql, type Column, type SQL } from 'drizzle-orm';
import { lastCheersBy } from '../cheers/queries';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { presence } from './tables';

const isWithin = (spanMs: number, instant: Column) => (now: number | SQL) =>
  sql`(${instant} >= to_timestamp((${now}::bigint - ${spanMs}) / 1000.0))`;

export const isLive = isWithin(MAX_LIVE_MS, presence.startedAt);
export const isHeard = isWithin(PRESENCE_LIFE, presence.seenAt);

// Longest-running first, so that a friend who starts does not move the others.
const selectTraining = prepared('friends_training', (db, slot: Slot<{ ids: string[]; now: number }>) => {
  const { userId, workoutId, startedAt, doing } = presence;
  return db
    .select({ userId, workoutId, startedAt, doing })
    .from(presence)
    .where(and(isAnyOf(userId, slot('ids')), isLive(slot('now')), isHeard(slot('now'))))
    .orderBy(startedAt);
});

export async function friendsTraining(
  db: Database,
  viewerId: string,
  friends: { id: string }[],
  now: number,
) {
  const rows = await selectTraining(db, { ids: friends.map(({ id }) => id), now });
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
