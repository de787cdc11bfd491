import { CHEER_COOLDOWN } from '@rackmates/core/crew/cheers';
import type { Cheer } from '@rackmates/core/crew/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { visibleTo } from '../friends/visibility';
import { lifterColumns, toLifter } from '../users/lifter';
import { users } from '../users/tables';
import { cheers } from './tables';

export const isCheerFor = (userId: string, workoutId: string) =>
  and(eq(cheers.toUserId, userId), eq(cheers.workoutId, workoutId));

const selectSentSince = prepared('cheers_sent_since', (db, slot: Slot<{ senderId: string; since: number }>) =>
  db
    .select({ workoutId: cheers.workoutId, createdAt: cheers.createdAt })
    .from(cheers)
    .where(
      and(eq(cheers.fromUserId, slot('senderId')), gt(cheers.createdAt, slot('since', cheers.createdAt))),
    ),
);

/** When the sender cheered each workout that they must still wait on. */
export async function lastCheersBy(
  db: Database,
  senderId: string,
  now: number,
): Promise<Map<string, number>> {
  const rows = await selectSentSince(db, { senderId, since: now - CHEER_COOLDOWN });
  return new Map(rows.map(({ workoutId, createdAt }) => [workoutId, createdAt]));
}

export async function cheersFor(db: Database, userId: string, workoutId: string): Promise<Cheer[]> {
  const rows = await db
    .select({ id: cheers.id, emoji: cheers.emoji, createdAt: cheers.createdAt, from: lifterColumns })
    .from(cheers)
    .innerJoin(users, eq(users.id, cheers.fromUserId))
    .where(and(isCheerFor(userId, workoutId), visibleTo(userId)))
    .orderBy(cheers.createdAt);
  return rows.map((row) => ({ ...row, workoutId, from: toLifter(row.from) }));
}
